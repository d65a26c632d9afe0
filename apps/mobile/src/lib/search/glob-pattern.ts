import { normalizeSearchText } from '@fernday/core/text';
import { type SQL, sql } from 'drizzle-orm';
import { groupBy, once, range } from 'es-toolkit';

/** Covers Latin, Greek and Cyrillic letters, and typographic quotes. */
const CODE_POINT_COUNT = 0x2020;

/** Each normalizes to two letters that NFC does not compose again. The last is a Thai vowel. */
const LIGATURES = ['ß', 'ẞ', 'æ', 'Æ', 'œ', 'Œ', '\u0E33'];

const getVariantsByCharacter = once(() =>
  groupBy(
    range(CODE_POINT_COUNT).map((codePoint) => String.fromCodePoint(codePoint)),
    (character) => normalizeSearchText(character),
  ),
);

function toCharacterClass(character: string): string {
  // In a class, "^" negates and the wildcards are literal.
  if (character === '^') return character;
  return `[${getVariantsByCharacter()[character]?.join('') ?? character}]`;
}

function expandLigatures(text: SQL): SQL {
  return LIGATURES.reduce(
    (expanded, letter) => sql`replace(${expanded}, ${letter}, ${normalizeSearchText(letter)})`,
    text,
  );
}

/**
 * Returns a condition that finds the normalized `term` in any case and with any accents. It serves
 * a `text` that has no normalized copy, and expects it in NFC.
 */
export function matchesTermPattern(text: SQL, term: string): SQL {
  const pattern = `*${Array.from(term.normalize('NFC'), toCharacterClass).join('')}*`;
  return sql`${expandLigatures(text)} glob ${pattern}`;
}
