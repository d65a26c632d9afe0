import { and, eq, gt } from 'drizzle-orm';

import { tasks } from '@/lib/db/schema';
import type { Transaction } from '@/lib/db/transaction';

import { IS_OPEN } from './conditions';
import { createSuccessor, type Successor } from './create-successor';
import { getTask, getTasks } from './queries';
import { reconcileSuccessors } from './reconcile-successors';

/** Deletes single occurrences: a series continues. Returns the successors. */
export async function deleteTasks(
  transaction: Transaction,
  taskIds: readonly string[],
): Promise<Successor[]> {
  const { orm, today } = transaction;
  const liveTasks = await getTasks(orm, taskIds);
  await transaction.deleteRecords(
    'task',
    liveTasks.map((task) => task.id),
  );

  const successors: Successor[] = [];
  for (const task of liveTasks) {
    if (task.status !== 'open' || task.dueDate === null) continue;
    const anchorDate = task.dueDate > today ? task.dueDate : today;
    const successor = await createSuccessor(transaction, task, anchorDate);
    if (successor) successors.push(successor);
  }
  return successors;
}

/** Deletes the task, its rule and its later open occurrences. Other done occurrences remain. */
export async function deleteFutureOccurrences(
  transaction: Transaction,
  taskId: string,
): Promise<void> {
  const task = await getTask(transaction.orm, taskId);
  if (!task) return;

  await transaction.deleteRecords('task', [taskId]);
  const { repeatRuleId, seriesId, occurrenceIndex } = task;
  if (repeatRuleId === null || seriesId === null || occurrenceIndex === null) return;

  const laterTasks = await transaction.orm
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(eq(tasks.seriesId, seriesId), gt(tasks.occurrenceIndex, occurrenceIndex), IS_OPEN));
  await transaction.deleteRecords(
    'task',
    laterTasks.map(({ id }) => id),
  );
  await transaction.deleteRecords('repeatRule', [repeatRuleId]);
}

/** Restores deleted tasks. An open occurrence also restores its rule, so the series continues. */
export async function restoreTasks(
  transaction: Transaction,
  taskIds: readonly string[],
): Promise<void> {
  await transaction.updateRecords(
    'task',
    taskIds.map((id) => ({ id, deletedAt: null })),
  );

  const restoredTasks = await getTasks(transaction.orm, taskIds);
  const ruleIds = restoredTasks.flatMap(({ status, repeatRuleId }) =>
    status === 'open' && repeatRuleId !== null ? [repeatRuleId] : [],
  );
  await transaction.updateRecords(
    'repeatRule',
    [...new Set(ruleIds)].map((id) => ({ id, deletedAt: null })),
  );
  await reconcileSuccessors(transaction);
}
