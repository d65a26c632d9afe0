import { addMonths, type CalendarDate } from '../dates';
import type { RepeatRule, Task } from '../records';

export type CalendarEvent = Pick<Task, 'id' | 'title' | 'dueTime' | 'durationMin'> & {
  dueDate: CalendarDate;
};

/** The last task of a series, which is open, with its rule. */
export type CalendarSeries = Pick<
  Task,
  'title' | 'dueDate' | 'durationMin' | 'occurrenceIndex' | 'skippedCount'
> & { rule: RepeatRule };

export type CalendarSource = {
  tasks: (CalendarEvent & Pick<Task, 'status'>)[];
  subTasks: (Omit<CalendarEvent, 'durationMin'> & { taskTitle: string })[];
  series: CalendarSeries[];
};

/** Applies separately to tasks, sub-tasks and projected occurrences. */
export const MAX_EVENTS_PER_KIND = 20_000;

const HISTORY_MONTH_COUNT = 3;

/** Returns the earliest due date that belongs in a `CalendarSource`. */
export function getCalendarStart(today: CalendarDate): CalendarDate {
  return addMonths(today, -HISTORY_MONTH_COUNT);
}
