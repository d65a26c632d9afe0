import type { TextRange } from './types';

const LEADING_SEPARATOR = /^[,.;:–—-](?:\s+|$)/;
const TRAILING_SEPARATOR = /(?:[,:]|\s[–—-])$/;
const ATTACHED_PUNCTUATION = /^(?:[,.!?)]+|[;:])(?:\s|$)/;

/** Joins the text on both sides of a removed phrase, without the punctuation that set it off. */
function joinFragments(left: string, right: string): string {
  if (left.endsWith('(') && right.startsWith(')')) {
    return joinFragments(left.slice(0, -1).trimEnd(), right.slice(1).trimStart());
  }
  const content = right.replace(LEADING_SEPARATOR, '');
  if (content === '') return left;
  if (left === '' || left.endsWith('(')) return left + content;
  if (right.startsWith(')')) return left.replace(TRAILING_SEPARATOR, '') + right;
  if (TRAILING_SEPARATOR.test(left)) return `${left} ${content}`;
  return ATTACHED_PUNCTUATION.test(right) ? left + right : `${left} ${right}`;
}

/** Returns `text` without `ranges`, which must be in text order and must not overlap. */
export function buildTitle(text: string, ranges: TextRange[]): string {
  if (ranges.length === 0) return text.trim();

  const fragmentStarts = [0, ...ranges.map((range) => range.end)];
  return fragmentStarts
    .map((start, index) => text.slice(start, ranges[index]?.start).trim())
    .reduce(joinFragments)
    .replace(TRAILING_SEPARATOR, '')
    .trimEnd();
}
