import type { CalendarDate } from '../dates';
import { type PlannableTask, planDay, type PlanRequest } from './plan-day';

export type LaterDay = PlanRequest<PlannableTask> & { date: CalendarDate };

/**
 * Maps each task to the first of `laterDays` that has room for it, after that day's own tasks and
 * the other suggestions. A task that fits no day is absent.
 */
export function suggestDates<T extends PlannableTask>(
  tasks: readonly T[],
  laterDays: readonly LaterDay[],
): Map<T, CalendarDate> {
  const datesByTask = new Map<T, CalendarDate>();
  let remainingTasks = tasks;
  for (const day of laterDays) {
    if (remainingTasks.length === 0) break;

    const busySpans = [...day.busySpans, ...planDay(day).placements];
    const plan = planDay({ tasks: remainingTasks, busySpans, window: day.window });
    for (const { task } of plan.placements) datesByTask.set(task, day.date);
    remainingTasks = plan.unplacedTasks;
  }
  return datesByTask;
}
