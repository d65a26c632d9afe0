import { normalizeSearchText } from '@fernday/core/text';

/** In code points. Short enough that the match stays visible on one line of a narrow card. */
const LEADING_CONTEXT_LENGTH = 14;
const EXCERPT_LENGTH = 160;

/** Returns one line of `text` that starts shortly before the normalized `term`, or null. */
export function createExcerpt(text: string, term: string): string | null {
  const line = text.trim().replace(/\s+/g, ' ');
  const normalizedIndex = normalizeSearchText(line).indexOf(term);
  if (normalizedIndex === -1) return null;

  const characters = Array.from(line);
  const startIndex = findExcerptStart(characters, toSourceIndex(characters, normalizedIndex));
  const excerpt = characters.slice(startIndex, startIndex + EXCERPT_LENGTH).join('');
  return startIndex === 0 ? excerpt : `…${excerpt}`;
}

/** Normalization changes lengths ("ß" becomes "ss"), so this searches for the matching prefix. */
function toSourceIndex(characters: readonly string[], normalizedIndex: number): number {
  let low = 0;
  let high = characters.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const prefix = normalizeSearchText(characters.slice(0, middle + 1).join(''));
    if (prefix.length > normalizedIndex) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Prefers the start of a word within the leading context. */
function findExcerptStart(characters: readonly string[], matchIndex: number): number {
  const earliestIndex = matchIndex - LEADING_CONTEXT_LENGTH;
  if (earliestIndex <= 0) return 0;

  const spaceIndex = characters.indexOf(' ', earliestIndex - 1);
  return spaceIndex !== -1 && spaceIndex < matchIndex ? spaceIndex + 1 : earliestIndex;
}
