import { parseQuickAdd } from '../../quick-add';
import type { RepeatPattern } from '../../repeats';
import type { Due, ReadOptions } from '../source-task';
import { toReferenceDate } from './date-text';

export type ParsedSchedule = { due: Due; pattern: RepeatPattern | null };

const PLACEHOLDER_TITLE = 'Task';
const MAX_SCHEDULE_LENGTH = 200;
const MONDAY = 1;

/** Parses English such as "every other day at 9am". Returns null unless every word is understood. */
export function parseScheduleText(
  text: string,
  { today, locale }: ReadOptions,
): ParsedSchedule | null {
  if (text.length > MAX_SCHEDULE_LENGTH) return null;
  const { title, dueDate, dueTime, repeat } = parseQuickAdd(`${PLACEHOLDER_TITLE} ${text}`, {
    now: toReferenceDate(today),
    locale,
    weekStart: MONDAY,
  });
  if (title !== PLACEHOLDER_TITLE || !dueDate) return null;
  return { due: { date: dueDate, time: dueTime ?? null }, pattern: repeat ?? null };
}
