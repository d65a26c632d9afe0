import type { DatedSubTask } from '@/lib/tasks/dated-sub-tasks';
import type { TaskEntry } from '@/lib/tasks/task-pages';

export type TaskListItem =
  | { type: 'heading'; key: string; title: string }
  | ({ type: 'task'; key: string } & TaskEntry)
  | { type: 'subTask'; key: string; subTask: DatedSubTask };

/** Inserts a heading wherever `getHeading` changes. Entries for which it returns undefined get none. */
export function createTaskItems(
  entries: readonly TaskEntry[],
  getHeading: (entry: TaskEntry) => string | undefined,
): TaskListItem[] {
  const items: TaskListItem[] = [];
  let previousTitle: string | undefined;
  for (const entry of entries) {
    const title = getHeading(entry);
    if (title !== undefined && title !== previousTitle) {
      items.push({ type: 'heading', key: `${entry.sectionKey}/${title}`, title });
    }
    previousTitle = title;
    items.push({ type: 'task', key: entry.task.id, ...entry });
  }
  return items;
}

export function createSubTaskItems(subTasks: readonly DatedSubTask[]): TaskListItem[] {
  if (subTasks.length === 0) return [];
  return [
    { type: 'heading', key: 'subTasks', title: 'Sub-tasks' },
    ...subTasks.map((subTask): TaskListItem => ({ type: 'subTask', key: subTask.id, subTask })),
  ];
}
