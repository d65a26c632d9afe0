import type { TimeOfDay } from '../dates';
import type { Reminder, Task } from '../records';
import type { Recurrence } from '../repeats';

/** A live reminder of an open task. */
export type ReminderSource = {
  reminder: Omit<Reminder, 'taskId' | 'updatedAt' | 'deletedAt'>;
  task: Pick<
    Task,
    'id' | 'title' | 'dueDate' | 'dueTime' | 'seriesId' | 'occurrenceIndex' | 'skippedCount'
  >;
  rule: Recurrence | null;
};

export type PlanOptions = {
  now: number;
  timeZone: string;
  /** The time from which the offsets of an all-day task count. */
  allDayReminderTime: TimeOfDay;
};

/** One moment at which a reminder fires. The due fields are those of the occurrence it is for. */
export type Alert = Pick<Task, 'dueDate' | 'dueTime'> & {
  source: ReminderSource;
  timestamp: number;
  /** True for a future occurrence of a series, which has no stored task yet. */
  isProjected: boolean;
};

export type ReminderPlan = {
  /** In chronological order. */
  alerts: Alert[];
  /** True when further alerts follow the last one in `alerts`. */
  isTruncated: boolean;
};
