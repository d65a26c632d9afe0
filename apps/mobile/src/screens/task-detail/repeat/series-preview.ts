import type { CalendarDate } from '@fernday/core/dates';
import type { RepeatRule, Task } from '@fernday/core/records';
import {
  countOccurrencesMade,
  getFirstDueDate,
  getNextOccurrence,
  type Recurrence,
  type RepeatPattern,
} from '@fernday/core/repeats';

import { hasSameDates } from '@/lib/tasks/set-repeat';

export type SeriesPreview = { rule: Recurrence; nextDates: CalendarDate[] };

const NEXT_DATE_COUNT = 3;

/**
 * Returns the rule that `setRepeat` would store for `pattern`, and the dates that follow the task's
 * own if each occurrence is completed on its day. An undated task starts at the first of them.
 */
export function previewSeries(
  task: Task,
  currentRule: RepeatRule | null,
  pattern: RepeatPattern,
  today: CalendarDate,
): SeriesPreview {
  const dueDate = task.dueDate ?? getFirstDueDate(pattern, today);
  const keepsDates = currentRule !== null && hasSameDates(currentRule, pattern);
  const rule = { ...pattern, startDate: keepsDates ? currentRule.startDate : dueDate };

  const nextDates = task.dueDate === null ? [dueDate] : [];
  let next = getNextOccurrence(rule, { dueDate, occurrencesMade: countOccurrencesMade(task) });
  while (next && nextDates.length < NEXT_DATE_COUNT) {
    nextDates.push(next.dueDate);
    next = getNextOccurrence(rule, next);
  }
  return { rule, nextDates };
}
