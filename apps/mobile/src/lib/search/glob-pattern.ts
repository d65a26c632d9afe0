import { normalizeSearchText } from '@fernday/core/text';
import { groupBy, once, range } from 'es-toolkit';

/** Covers Latin, Greek and Cyrillic letters, and typographic quotes. */
const CODE_POINT_COUNT = 0x2020;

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

/**
 * Returns a SQLite GLOB pattern that finds the normalized `term` in any case and with any accents.
 * It serves columns that have no normalized copy.
 */
export function createGlobPattern(term: string): string {
  return `*${Array.from(term, toCharacterClass).join('')}*`;
}
