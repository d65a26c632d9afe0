/** "- ", "• ", "1. " and "- [ ] ", as lists are copied from notes and messages. */
const LIST_MARKER = /^\s*(?:(?:[-*•◦–☐]|\d{1,3}[.)])(?:\s+|$))?(?:\[ ?\]\s*)?/;

/** Returns the lines of `text` that are not blank, without their list markers. */
export function splitLines(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]/)
    .map((line) => line.replace(LIST_MARKER, '').trim())
    .filter((line) => line !== '');
}
