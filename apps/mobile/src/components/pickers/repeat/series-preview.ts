import type { CalendarDate } from '@fernday/core/dates';
import {
  getFirstDueDate,
  getNextOccurrence,
  type Recurrence,
  type RepeatPattern,
} from '@fernday/core/repeats';

import { hasSameDates } from '@/lib/tasks/set-repeat';

/** The task whose rule is edited. `occurrencesMade` counts the occurrences before it. */
export type EditedOccurrence = { dueDate: CalendarDate | null; occurrencesMade: number };

export type SeriesPreview = { rule: Recurrence; nextDates: CalendarDate[] };

const NEXT_DATE_COUNT = 3;

/**
 * Returns the rule that `setRepeat` would store for `pattern`, and the dates that follow the task's
 * own if each occurrence is completed on its day. An undated task starts at the first of them.
 */
export function previewSeries(
  occurrence: EditedOccurrence,
  currentRule: Recurrence | null,
  pattern: RepeatPattern,
  today: CalendarDate,
): SeriesPreview {
  const dueDate = occurrence.dueDate ?? getFirstDueDate(pattern, today);
  const keepsDates = currentRule !== null && hasSameDates(currentRule, pattern);
  const rule = { ...pattern, startDate: keepsDates ? currentRule.startDate : dueDate };

  const nextDates = occurrence.dueDate === null ? [dueDate] : [];
  let next = getNextOccurrence(rule, { ...occurrence, dueDate });
  while (next && nextDates.length < NEXT_DATE_COUNT) {
    nextDates.push(next.dueDate);
    next = getNextOccurrence(rule, next);
  }
  return { rule, nextDates };
}
