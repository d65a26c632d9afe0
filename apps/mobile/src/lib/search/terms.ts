import { normalizeSearchText, sanitizeText, truncateText } from '@fernday/core/text';
import { compact, uniq } from 'es-toolkit';

/** Also bounds the number of terms, each of which adds a condition to the query. */
export const MAX_SEARCH_LENGTH = 200;

/** Returns the normalized words of `text`. A task matches when it contains all of them. */
export function parseSearchTerms(text: string): string[] {
  const normalizedText = normalizeSearchText(sanitizeText(truncateText(text, MAX_SEARCH_LENGTH)));
  return uniq(compact(normalizedText.split(/\s+/)));
}
