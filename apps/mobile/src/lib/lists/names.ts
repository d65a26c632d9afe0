/** Compares the names of two categories or tags, ignoring case and surrounding spaces. */
export function isSameName(first: string, second: string): boolean {
  return first.trim().toLowerCase() === second.trim().toLowerCase();
}
