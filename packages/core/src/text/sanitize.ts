// With the `u` flag a surrogate pair is one code point, so this range matches lone surrogates only.
const INVALID_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Removes NUL and replaces lone surrogates: SQLite truncates at one, PostgreSQL rejects both. */
export function sanitizeText(text: string): string {
  return text.replace(INVALID_CHARACTERS, (character) => (character === '\0' ? '' : '\uFFFD'));
}

/** Applies `sanitizeText` to every string and key of a JSON value. */
export function sanitizeJson(value: unknown): unknown {
  if (typeof value === 'string') return sanitizeText(value);
  if (Array.isArray(value)) return value.map(sanitizeJson);
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, entry]) => [sanitizeText(key), sanitizeJson(entry)]),
  );
}

/** Truncates to `maxLength` code points, so a surrogate pair is never split. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return Array.from(text.slice(0, maxLength * 2))
    .slice(0, maxLength)
    .join('');
}

/** `maxLength` counts code points. */
export function isWithinLength(text: string, maxLength: number): boolean {
  return truncateText(text, maxLength).length === text.length;
}
