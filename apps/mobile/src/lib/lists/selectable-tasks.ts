import type { Orm } from '@/lib/db/orm';
import { tasks } from '@/lib/db/schema';
import type { TaskSection, TaskSummary } from '@/lib/tasks/task-summaries';

export type SelectedTask = Pick<TaskSummary, 'id' | 'status' | 'dueDate' | 'dueTime'>;

/** Lists every task of `sections`, including those on pages that a list has not loaded. */
export async function listSelectableTasks(
  orm: Orm,
  sections: readonly TaskSection[],
): Promise<SelectedTask[]> {
  const { id, status, dueDate, dueTime } = tasks;
  const sectionRows: SelectedTask[][] = [];
  for (const { where } of sections) {
    sectionRows.push(await orm.select({ id, status, dueDate, dueTime }).from(tasks).where(where));
  }
  return sectionRows.flat();
}
