// Devices and the server purge a deleted task's children at different times, and without a
// tombstone. When the task comes back, the side that still has the children passes them on.
import type { SyncRecord } from '@fernday/core/contract';
import { eq, inArray, not } from 'drizzle-orm';

import { isAnyOf, type Orm } from '@/lib/db/orm';
import { selectRecordsById } from '@/lib/db/rows';
import { tasks } from '@/lib/db/schema';
import type { Transaction } from '@/lib/db/transaction';

import { enqueueStoredRecords, hasQueuedOp } from './outbox-updates';
import { storePulledRecords } from './pulled-records';
import { purgedTasks, revivedTasks } from './tables';
import { TASK_CHILDREN } from './task-children';

export async function enqueueChildrenOfRevivedTasks(orm: Orm): Promise<void> {
  if ((await orm.$count(revivedTasks)) === 0) return;

  for (const { entity, taskIdColumn } of TASK_CHILDREN) {
    const isChild = inArray(taskIdColumn, orm.select().from(revivedTasks));
    await enqueueStoredRecords(orm, entity, isChild);
  }
  // The server can purge the children until it has received the task itself.
  await orm.delete(revivedTasks).where(not(hasQueuedOp('task', revivedTasks.id)));
}

/** Returns the ids of the tasks that this device purged and now has again. */
export async function listTasksMissingChildren(orm: Orm): Promise<string[]> {
  const rows = await orm
    .select({ id: purgedTasks.id })
    .from(purgedTasks)
    .crossJoin(tasks)
    .where(eq(tasks.id, purgedTasks.id));
  return rows.map(({ id }) => id);
}

/** Stores those of `records` that are children of `taskIds` and absent from this device. */
export async function storeMissingChildren(
  transaction: Transaction,
  taskIds: ReadonlySet<unknown>,
  records: SyncRecord[],
): Promise<void> {
  const { orm } = transaction;
  for (const { entity } of TASK_CHILDREN) {
    const children = records.filter(
      (record) => record.entity === entity && taskIds.has(record.payload.taskId ?? record.entityId),
    );
    if (children.length === 0) continue;

    const childIds = children.map(({ entityId }) => entityId);
    const storedIds = new Set((await selectRecordsById(orm, entity, childIds)).map(({ id }) => id));
    await storePulledRecords(
      orm,
      children.filter(({ entityId }) => !storedIds.has(entityId)),
    );
    transaction.markChanged(entity);
  }
}

/** A child that arrived after this device's purge may since have been purged on the server. */
export async function markPurgedTasksRevived(orm: Orm, taskIds: string[]): Promise<void> {
  const isListed = isAnyOf(purgedTasks.id, taskIds);
  await orm
    .insert(revivedTasks)
    .select(orm.select().from(purgedTasks).where(isListed))
    .onConflictDoNothing();
  await orm.delete(purgedTasks).where(isListed);
}
