import { LIMITS } from '../constants';
import type { Phrase, PhraseValues } from './types';

/** "For" often introduces the occasion, not the due date: "Buy a cake tomorrow for Saturday". */
function getRank(phrase: Phrase): number {
  if (phrase.lead === 'for') return 0;
  return phrase.lead !== '' || phrase.ambiguity === 'none' ? 2 : 1;
}

function hasConflict(first: Phrase, second: Phrase): boolean {
  if (first.field === 'tag') return false;
  return first.field === second.field || Boolean(first.values.dueDate && second.values.dueDate);
}

function hasRequiredField(phrase: Phrase, phrases: Phrase[]): boolean {
  const { requiredFields } = phrase;
  if (!requiredFields) return true;
  return phrases.some((other) => other.end <= phrase.start && requiredFields.includes(other.field));
}

/** Keeps one phrase for each field but tags: the highest in rank, then the last in the text. */
export function selectPhrases(phrases: Phrase[]): Phrase[] {
  const excessTags = phrases.filter(({ field }) => field === 'tag').slice(LIMITS.tagsPerTask);
  const candidates = phrases
    .filter((phrase) => hasRequiredField(phrase, phrases) && !excessTags.includes(phrase))
    .sort((first, second) => getRank(second) - getRank(first) || second.start - first.start);

  const selected: Phrase[] = [];
  for (const candidate of candidates) {
    if (!selected.some((phrase) => hasConflict(phrase, candidate))) selected.push(candidate);
  }
  return selected.sort((first, second) => first.start - second.start);
}

export function mergeValues(phrases: Phrase[]): PhraseValues {
  return Object.assign({}, ...phrases.map((phrase) => phrase.values));
}
