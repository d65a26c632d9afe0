import {
  type CalendarDate,
  countDaysBetween,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type WallClock,
} from '../dates';
import type { Task } from '../records';

type DatedTask = Pick<Task, 'dueTime' | 'durationMin'> & { dueDate: CalendarDate };

/** An all-day task ends with its day. A timed task ends at its time plus its duration. */
export function isCompletedOnTime(task: DatedTask, completion: WallClock): boolean {
  if (task.dueTime === null) return completion.date <= task.dueDate;

  const minutesAfterDue =
    countDaysBetween(task.dueDate, completion.date) * MINUTES_PER_DAY +
    toMinuteOfDay(completion.time) -
    toMinuteOfDay(task.dueTime);
  return minutesAfterDue <= (task.durationMin ?? 0);
}
