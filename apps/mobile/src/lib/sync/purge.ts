import { TOMBSTONE_RETENTION_DAYS } from '@fernday/core/constants';
import { DAY_MS } from '@fernday/core/dates';
import { ENTITIES, type Entity } from '@fernday/core/records';
import { and, eq, lt, not, type SQL, sql } from 'drizzle-orm';

import { accountLink } from '@/lib/account/account-link';
import { clockOffsetMs } from '@/lib/db/device-state';
import { isAnyOf, type Orm } from '@/lib/db/orm';
import { entityTables, replacedEdits, syncOps, tasks } from '@/lib/db/schema';
import type { Transaction } from '@/lib/db/transaction';

import { hasQueuedOp } from './outbox-updates';
import { purgedTasks } from './tables';
import { TASK_CHILDREN } from './task-children';

const HAS_NO_UNSENT_CHILD = and(
  ...TASK_CHILDREN.map(
    ({ entity, taskIdColumn }) => sql`not exists (
      select 1 from ${entityTables[entity]}
      where ${taskIdColumn} = ${tasks.id} and ${hasQueuedOp(entity)})`,
  ),
);

/** Both timestamps count, so that one wrong clock does not empty Trash early. */
function isExpiredTombstone(entity: Entity, cutoff: number): SQL | undefined {
  const { deletedAt, updatedAt } = entityTables[entity];
  return and(lt(deletedAt, cutoff), lt(updatedAt, cutoff));
}

/** The purge runs after every sync, and this one statement usually ends it. */
async function hasPurgeCandidates(orm: Orm, cutoff: number): Promise<boolean> {
  const queries = [
    ...Object.values(entityTables).map(
      (table) => sql`select 1 from ${table} where deleted_at < ${cutoff}`,
    ),
    sql`select 1 from ${replacedEdits} where created_at < ${cutoff}`,
  ];
  const rows = await orm.values(sql`${sql.join(queries, sql` union all `)} limit 1`);
  return rows.length > 0;
}

/** Deletes the matching rows and their ops, and returns their ids. */
async function deleteRows(
  transaction: Transaction,
  entity: Entity,
  condition: SQL | undefined,
): Promise<string[]> {
  const { orm } = transaction;
  const table = entityTables[entity];
  const rows = await orm.delete(table).where(condition).returning({ id: table.id });
  const ids = rows.map(({ id }) => id);
  if (ids.length > 0) {
    await orm
      .delete(syncOps)
      .where(and(isAnyOf(syncOps.entityId, ids), eq(syncOps.entity, entity)));
    transaction.markChanged(entity);
    transaction.markChanged('syncOp');
  }
  return ids;
}

async function purgeTasks(transaction: Transaction, condition: SQL | undefined): Promise<void> {
  const taskIds = await deleteRows(transaction, 'task', condition);
  if (taskIds.length === 0) return;

  for (const { entity, taskIdColumn } of TASK_CHILDREN) {
    await deleteRows(transaction, entity, isAnyOf(taskIdColumn, taskIds));
  }
  await transaction.orm.run(sql`
    insert into ${purgedTasks} select value from json_each(${JSON.stringify(taskIds)}) where true
    on conflict do nothing`);
}

/**
 * Deletes tombstones and replaced edits past their retention, and the children of those tasks.
 * Once the device has been linked to an account, a change that the account lacks is kept.
 */
export async function purgeExpiredRecords(transaction: Transaction): Promise<void> {
  const { orm, now } = transaction;
  const cutoff = now + (await clockOffsetMs.read(orm)) - TOMBSTONE_RETENTION_DAYS * DAY_MS;
  if (!(await hasPurgeCandidates(orm, cutoff))) return;

  const link = await accountLink.read(orm);
  const isSent = (entity: Entity): SQL | undefined => (link ? not(hasQueuedOp(entity)) : undefined);

  await purgeTasks(
    transaction,
    and(isExpiredTombstone('task', cutoff), isSent('task'), link ? HAS_NO_UNSENT_CHILD : undefined),
  );
  for (const entity of ENTITIES.filter((name) => name !== 'task')) {
    await deleteRows(transaction, entity, and(isExpiredTombstone(entity, cutoff), isSent(entity)));
  }
  await deleteRows(transaction, 'replacedEdit', lt(replacedEdits.createdAt, cutoff));
}

/** A signed-in device purges after each finished pull instead, when it knows the server's time. */
export async function purgeWhileSignedOut(transaction: Transaction): Promise<void> {
  const link = await accountLink.read(transaction.orm);
  if (link?.status !== 'signedIn') await purgeExpiredRecords(transaction);
}
