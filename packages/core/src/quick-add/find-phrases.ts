import { RECOGNIZERS } from './recognizers';
import type { ParseContext, Phrase, Recognizer, TextRange } from './types';

const QUOTATION = /(?<=^|[\s(])(?:["“][^"“”]*["”]|['‘][^'‘’]*['’](?!\w)|`[^`]*`)/g;

export function hasOverlap(range: TextRange, others: readonly TextRange[]): boolean {
  return others.some((other) => range.start < other.end && other.start < range.end);
}

function getRange(match: RegExpExecArray): TextRange {
  return { start: match.index, end: match.index + match[0].length };
}

function runRecognizer(recognizer: Recognizer, text: string, context: ParseContext): Phrase[] {
  return [...text.matchAll(recognizer.pattern)].flatMap((match) => {
    const range = getRange(match);
    const groups = Object.fromEntries(
      Object.entries<string | undefined>(match.groups ?? {}).map(([name, value]) => [
        name,
        value?.toLowerCase().replace(/\s+/g, ' '),
      ]),
    );
    const lead = groups.lead ?? '';
    const interpretation = recognizer.interpret(
      {
        lead,
        groups,
        body: match.groups?.body ?? '',
        textBefore: text.slice(0, range.start),
        textAfter: text.slice(range.end),
      },
      context,
    );
    return interpretation ? [{ ...range, ...interpretation, field: recognizer.field, lead }] : [];
  });
}

/** Returns the candidates outside quotation marks, in text order. The longest wins an overlap. */
export function findPhrases(text: string, context: ParseContext): Phrase[] {
  const quotations = [...text.matchAll(QUOTATION)].map(getRange);
  const candidates = RECOGNIZERS.flatMap((recognizer) => runRecognizer(recognizer, text, context))
    .filter((candidate) => !hasOverlap(candidate, quotations))
    .sort((first, second) => second.end - second.start - (first.end - first.start));

  const phrases: Phrase[] = [];
  for (const candidate of candidates) {
    if (!hasOverlap(candidate, phrases)) phrases.push(candidate);
  }
  return phrases.sort((first, second) => first.start - second.start);
}
