import { compilePattern, MONTH, WEEKDAY } from './grammar';
import type { Phrase, QuickAddField } from './types';
import {
  CONNECTORS,
  endsWithWord,
  getFirstWord,
  getLastWord,
  OBJECT_MARKERS,
  startsWithWord,
  TASK_VERBS,
} from './word-classes';

const SCHEDULE_FIELDS: QuickAddField[] = ['date', 'time', 'repeat'];
const ADJACENT_GAP = /^[\s,]*$/;
const ALTERNATIVE_GAP = /^,?\s*(?:or|and|&|to|through|thru|until|till|[-–/])\s*$/i;
const CALENDAR_NAMES = compilePattern(`\\b(?:${WEEKDAY}s?|${MONTH})\\b`, 'gi');
const CAPITALIZED_WORD = /\b[A-Z][a-z]{2}/;
/** A date in an indirect question belongs to the question: "Ask if Sam is free on Friday". */
const OPEN_QUESTION = /\b(?:if|whether|what)\s[^,.;:?!(–—-]*$/i;
const WORD_START = /^\s*[\p{L}\p{N}]/u;

function isSchedulePhrase(phrase: Phrase): boolean {
  return SCHEDULE_FIELDS.includes(phrase.field);
}

function isTitleCase(text: string): boolean {
  return !/(?:^|\s)(?:[a-z]|[A-Z]{3})/.test(text);
}

/** Returns the text between `phrase` and the next candidate. */
function getTextAfter(text: string, phrase: Phrase, phrases: Phrase[]): string {
  return text.slice(phrase.end, phrases.find((other) => other.start >= phrase.end)?.start);
}

/** Detects a needless capital beside another capitalized word, as in "Psychology Today". */
function isPartOfName(text: string, phrase: Phrase, phrases: Phrase[]): boolean {
  const commonWords = text.slice(phrase.start, phrase.end).replace(CALENDAR_NAMES, '');
  if (!isSchedulePhrase(phrase) || !CAPITALIZED_WORD.test(commonWords)) return false;

  const textBefore = text.slice(0, phrase.start).trim();
  if (textBefore === '') return false;
  if (commonWords.startsWith('The ')) return true;
  if (CAPITALIZED_WORD.test(getFirstWord(getTextAfter(text, phrase, phrases)))) return true;
  return (
    textBefore.includes(' ') &&
    /^[A-Z]\w*$/.test(getLastWord(textBefore)) &&
    !isTitleCase(textBefore)
  );
}

/** "Friday or Saturday" and "May 3 to May 9" name no single value. */
function markAlternatives(text: string, phrases: Phrase[]): Phrase[] {
  const areAlternatives = (first?: Phrase, second?: Phrase): boolean =>
    first !== undefined &&
    first.field === second?.field &&
    isSchedulePhrase(first) &&
    ALTERNATIVE_GAP.test(text.slice(first.end, second.start));

  return phrases.map((phrase, index) =>
    areAlternatives(phrases[index - 1], phrase) || areAlternatives(phrase, phrases[index + 1])
      ? { ...phrase, ambiguity: 'unresolvable' }
      : phrase,
  );
}

/** Groups adjacent phrases that describe one schedule, such as "Friday" and "at 3pm". */
function groupPhrases(text: string, phrases: Phrase[]): Phrase[][] {
  const groups: Phrase[][] = [];
  for (const phrase of phrases) {
    const group = groups.at(-1);
    const canJoin =
      isSchedulePhrase(phrase) &&
      group?.every((member) => isSchedulePhrase(member) && member.field !== phrase.field) &&
      ADJACENT_GAP.test(text.slice(group.at(-1)?.end, phrase.start));
    if (group && canJoin) group.push(phrase);
    else groups.push([phrase]);
  }
  return groups;
}

function isSentenceObject(text: string, phrase: Phrase): boolean {
  const isExplicit = phrase.lead !== '' || text[phrase.start] === '!';
  const textBefore = text.slice(0, phrase.start);
  if (isSchedulePhrase(phrase) && OPEN_QUESTION.test(textBefore)) return true;
  // A capital "A" after the first word is a label ("vitamin A"), not an article.
  return !isExplicit && endsWithWord(textBefore, OBJECT_MARKERS) && !/\sA\s+$/.test(textBefore);
}

function isNounModifier(phrase: Phrase, textAfter: string, isLineStart: boolean): boolean {
  if (phrase.ambiguity === 'none') return false;
  if (!WORD_START.test(textAfter) || startsWithWord(textAfter, CONNECTORS)) return false;
  return !isLineStart || (phrase.ambiguity === 'high' && !startsWithWord(textAfter, TASK_VERBS));
}

function filterGroup(text: string, group: Phrase[], phrases: Phrase[]): Phrase[] {
  const [first, last] = [group[0], group.at(-1)];
  if (!first || !last || group.some((phrase) => phrase.ambiguity === 'unresolvable')) return [];
  // "After 2pm today" names no single time, but it does name the day.
  if (first.field === 'time' && /^after$/i.test(getLastWord(text.slice(0, first.start)))) {
    return filterGroup(text, group.slice(1), phrases);
  }
  if (isSentenceObject(text, first)) return [];

  const isLineStart = text.slice(0, first.start).trim() === '';
  if (!isNounModifier(last, getTextAfter(text, last, phrases), isLineStart)) return group;
  // A date together with a time is a schedule, whatever follows: "Friday 3pm room 4".
  const hasClearTime = group.some(
    ({ field, ambiguity }) => field === 'time' && (ambiguity !== 'high' || isLineStart),
  );
  if (group.length > 1 && hasClearTime) return group;
  return filterGroup(
    text,
    group.slice(0, -1),
    phrases.filter((phrase) => phrase !== last),
  );
}

/** Drops the candidates that their surrounding words show to be part of the title. */
export function filterPhrases(text: string, candidates: Phrase[]): Phrase[] {
  const phrases = markAlternatives(
    text,
    candidates.filter((phrase) => !isPartOfName(text, phrase, candidates)),
  );
  return groupPhrases(text, phrases).flatMap((group) => filterGroup(text, group, phrases));
}
