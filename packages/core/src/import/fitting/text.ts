import { LIMITS } from '../../constants';
import { isWithinLength, sanitizeText, truncateText } from '../../text';
import { addDetail, type SourceTask } from '../source-task';

const UNTITLED = 'Untitled task';
const INBOX_NAME = 'inbox';

export function toSingleLine(text: string): string {
  return sanitizeText(text)
    .replace(/[\r\n]\s*/g, ' ')
    .trim();
}

function shortenText(text: string, maxLength: number): string {
  return isWithinLength(text, maxLength) ? text : `${truncateText(text, maxLength - 1).trimEnd()}…`;
}

export function fitTitle(task: SourceTask): string {
  const fullTitle = toSingleLine(task.title);
  if (!fullTitle) {
    task.adjustments.push('missingTitle');
    const [firstLine = ''] = task.notes.trim().split('\n', 1);
    return shortenText(toSingleLine(firstLine), LIMITS.titleLength) || UNTITLED;
  }
  const title = shortenText(fullTitle, LIMITS.titleLength);
  if (title !== fullTitle) addDetail(task, 'Full title', fullTitle, 'longTitle');
  return title;
}

function fitName(task: SourceTask, label: string, text: string, maxLength: number): string {
  const fullName = toSingleLine(text);
  const name = shortenText(fullName, maxLength);
  if (name !== fullName) addDetail(task, label, fullName, 'longName');
  return name;
}

/** Another app's Inbox maps to ours, which is the absence of a category. */
export function fitCategory(task: SourceTask): string | null {
  const name = fitName(task, 'List', task.category, LIMITS.categoryNameLength);
  return name && name.toLowerCase() !== INBOX_NAME ? name : null;
}

export function fitTags(task: SourceTask): string[] {
  const namesByKey = new Map<string, string>();
  for (const tag of task.tags) {
    const name = fitName(task, 'Tag', tag, LIMITS.tagNameLength);
    const key = name.toLowerCase();
    if (name && !namesByKey.has(key)) namesByKey.set(key, name);
  }
  const names = [...namesByKey.values()];
  addDetail(task, 'More tags', names.slice(LIMITS.tagsPerTask).join(', '), 'tooManyTags');
  return names.slice(0, LIMITS.tagsPerTask);
}

/** Splits `text` into consecutive parts that each fit the length limit of notes. */
export function splitNotes(text: string): string[] {
  const cleanText = sanitizeText(text);
  const parts: string[] = [];
  for (let offset = 0; offset < cleanText.length;) {
    // A code point is at most two UTF-16 units.
    const candidate = cleanText.slice(offset, offset + LIMITS.notesLength * 2);
    const part = truncateText(candidate, LIMITS.notesLength);
    parts.push(part);
    offset += part.length;
  }
  return parts;
}
