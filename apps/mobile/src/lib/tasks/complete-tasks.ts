import type { Task } from '@fernday/core/records';

import type { Transaction } from '@/lib/db/transaction';

import { createSuccessor, type Successor } from './create-successor';
import { getTasks } from './queries';
import { reconcileSuccessors } from './reconcile-successors';

export type CompletedTask = { task: Task; successor: Successor | null };

/** Ignores tasks that are already done, so repeating a call completes no further occurrence. */
export async function completeTasks(
  transaction: Transaction,
  taskIds: readonly string[],
): Promise<CompletedTask[]> {
  const { orm, now, today, timeOfDay } = transaction;
  const openTasks = (await getTasks(orm, taskIds)).filter((task) => task.status === 'open');
  await transaction.putRecords(
    'completion',
    openTasks.map(({ id }) => ({
      id,
      status: 'done',
      completedAt: now,
      completedOn: today,
      completedTime: timeOfDay,
    })),
  );

  const completedTasks: CompletedTask[] = [];
  for (const task of openTasks) {
    completedTasks.push({ task, successor: await createSuccessor(transaction, task, today) });
  }
  return completedTasks;
}

/** Also withdraws each successor that the user has not edited. */
export async function reopenTasks(
  transaction: Transaction,
  taskIds: readonly string[],
): Promise<void> {
  await transaction.updateRecords(
    'completion',
    taskIds.map((id) => ({
      id,
      status: 'open',
      completedAt: null,
      completedOn: null,
      completedTime: null,
    })),
  );
  await reconcileSuccessors(transaction);
}
