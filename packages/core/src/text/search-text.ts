const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;

// Letters that Unicode decomposition and lower-casing leave distinct from their base form.
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Folds case, diacritics and typographic quotes. SQLite folds ASCII case only. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_DIACRITICS, '')
    .replace(VARIANT_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter);
}
