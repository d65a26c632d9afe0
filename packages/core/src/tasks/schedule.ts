import type { CalendarDate, TimeOfDay, WallClock } from '../dates';
import type { Task } from '../records';

export type Schedule = Pick<Task, 'dueDate' | 'dueTime' | 'allDay'>;

/** Returns consistent due fields: no `dueTime` without a `dueDate`, and `allDay` derived. */
export function createSchedule(
  dueDate: CalendarDate | null = null,
  dueTime: TimeOfDay | null = null,
): Schedule {
  if (dueDate === null) return { dueDate: null, dueTime: null, allDay: false };
  return { dueDate, dueTime, allDay: dueTime === null };
}

export function isOverdue(
  task: Pick<Task, 'status' | 'dueDate' | 'dueTime'>,
  now: WallClock,
): boolean {
  if (task.status !== 'open' || task.dueDate === null) return false;
  if (task.dueDate !== now.date) return task.dueDate < now.date;
  return task.dueTime !== null && task.dueTime < now.time;
}
