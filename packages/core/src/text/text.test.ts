import { normalizeSearchText, sanitizeJson, sanitizeText, truncateText } from '.';

test('sanitizeText removes NUL, replaces lone surrogates and keeps pairs', () => {
  expect(sanitizeText('a\0b\uD83C 🌿')).toBe('ab\uFFFD 🌿');
});

test('sanitizeJson covers nested values and keys', () => {
  expect(sanitizeJson({ 'a\0': [{ b: 'c\0' }, 1, null] })).toEqual({ a: [{ b: 'c' }, 1, null] });
});

test('truncateText counts code points', () => {
  expect(truncateText('a🌿🌿🌿', 2)).toBe('a🌿');
});

test('normalizeSearchText folds case, diacritics and typographic quotes', () => {
  expect(normalizeSearchText('CAFÉ Łódź Straße Dad’s')).toBe("cafe lodz strasse dad's");
});
