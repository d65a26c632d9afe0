import { titleSchema } from '@fernday/core/records';
import { z } from 'zod';

export const MAX_LINE_COUNT = 500;
export const TOO_MANY_LINES_MESSAGE = `Add ${MAX_LINE_COUNT} lines or fewer at a time.`;

/** "- ", "• ", "1. " and "- [ ] ", as lists are copied from notes and messages. */
const LIST_MARKER = /^\s*(?:(?:[-*•◦–☐]|\d{1,3}[.)])(?:\s+|$))?(?:\[ ?\]\s*)?/;

/** Returns the lines of `text` that are not blank, without their list markers. */
export function splitLines(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]/)
    .map((line) => line.replace(LIST_MARKER, '').trim())
    .filter((line) => line !== '');
}

/** Returns one title for each line of `text`. A single line was typed, so it keeps its marker. */
export function splitTitles(text: string): string[] {
  const lines = splitLines(text);
  return lines.length === 1 ? [text.trim()] : lines;
}

export const titleListSchema = z.array(titleSchema).max(MAX_LINE_COUNT, TOO_MANY_LINES_MESSAGE);
