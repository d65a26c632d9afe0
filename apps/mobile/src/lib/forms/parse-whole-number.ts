/** Returns NaN unless `text` is digits. `Number` alone would accept "", "1e1" and "0x10". */
export function parseWholeNumber(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}
