import type { CalendarDate, TimeOfDay } from '@fernday/core/dates';
import type { Category } from '@fernday/core/records';
import { sortBy } from 'es-toolkit';

import type { DatedSubTask } from '@/lib/tasks/dated-sub-tasks';
import type { TaskSummary } from '@/lib/tasks/task-summaries';

import type { Projection } from './projections';

type ItemFields = {
  /** Unique within a calendar. */
  key: string;
  /** The task that a press opens. */
  taskId: string;
  title: string;
  dueDate: CalendarDate;
  dueTime: TimeOfDay | null;
  durationMin: number | null;
  category: Category | undefined;
  isDone: boolean;
};

export type TaskItem = ItemFields & { kind: 'task'; task: TaskSummary };
export type SubTaskItem = ItemFields & { kind: 'subTask'; subTask: DatedSubTask };
export type ProjectionItem = ItemFields & { kind: 'projection' };

/** Anything that the calendar draws on a day. */
export type CalendarItem = TaskItem | SubTaskItem | ProjectionItem;

/** `task` must have a due date. */
export function createTaskItem(task: TaskSummary, category?: Category): TaskItem {
  return {
    kind: 'task',
    key: task.id,
    taskId: task.id,
    title: task.title,
    dueDate: task.dueDate as CalendarDate,
    dueTime: task.dueTime,
    durationMin: task.durationMin,
    category,
    isDone: task.status === 'done',
    task,
  };
}

export function createSubTaskItem(subTask: DatedSubTask, category?: Category): SubTaskItem {
  const { id, taskId, title, dueDate, dueTime } = subTask;
  return {
    kind: 'subTask',
    key: id,
    taskId,
    title,
    dueDate,
    dueTime,
    durationMin: null,
    category,
    isDone: false,
    subTask,
  };
}

export function createProjectionItem(projection: Projection, category?: Category): ProjectionItem {
  const key = `${projection.taskId}/${projection.dueDate}`;
  return { ...projection, kind: 'projection', key, category, isDone: false };
}

/**
 * Keeps up to `limit` items, in their given order. Done items are dropped first, then projections,
 * so that a daily habit never hides a one-off task.
 */
export function limitItems(items: readonly CalendarItem[], limit: number): CalendarItem[] {
  const rankedItems = sortBy(items, ['isDone', (item) => item.kind === 'projection']);
  const keptItems = new Set(rankedItems.slice(0, limit));
  return items.filter((item) => keptItems.has(item));
}
