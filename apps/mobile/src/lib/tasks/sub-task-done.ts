import type { Transaction } from '@/lib/db/transaction';

import { getTask, listSubTasks } from './queries';

/** Returns true when the parent task is still open and all its sub-tasks are now done. */
export async function setSubTaskDone(
  transaction: Transaction,
  subTask: { id: string; taskId: string },
  done: boolean,
): Promise<boolean> {
  await transaction.updateRecords('subTask', [{ id: subTask.id, done }]);
  const task = await getTask(transaction.orm, subTask.taskId);
  const siblings = await listSubTasks(transaction.orm, [subTask.taskId]);
  return task?.status === 'open' && siblings.every((sibling) => sibling.done);
}
