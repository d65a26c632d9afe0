import type { SubTask } from '@fernday/core/records';
import { planReorder, SORT_ORDER_GAP } from '@fernday/core/tasks';

import type { Transaction } from '@/lib/db/transaction';
import { listSubTasks } from '@/lib/tasks/queries';

export async function appendSubTasks(
  transaction: Transaction,
  taskId: string,
  titles: readonly string[],
): Promise<void> {
  const siblings = await listSubTasks(transaction.orm, [taskId]);
  const lastSortOrder = siblings.at(-1)?.sortOrder ?? 0;
  await transaction.putRecords(
    'subTask',
    titles.map((title, index) => ({
      id: transaction.createId(),
      taskId,
      title,
      sortOrder: lastSortOrder + (index + 1) * SORT_ORDER_GAP,
    })),
  );
}

/** Does nothing if the sub-task has been deleted or `toIndex` is out of range. */
export async function moveSubTask(
  transaction: Transaction,
  subTask: Pick<SubTask, 'id' | 'taskId'>,
  toIndex: number,
): Promise<void> {
  const siblings = await listSubTasks(transaction.orm, [subTask.taskId]);
  const fromIndex = siblings.findIndex(({ id }) => id === subTask.id);
  await transaction.updateRecords('subTask', planReorder(siblings, fromIndex, toIndex));
}
