import type { SyncRecord } from '@fernday/core/contract';
import { ENTITIES } from '@fernday/core/records';
import { and, eq, inArray, not, sql } from 'drizzle-orm';

import type { Orm } from '@/lib/db/orm';
import { entityTables, unreadableRecords } from '@/lib/db/schema';
import type { Transaction } from '@/lib/db/transaction';

import { enqueueStoredRecords, hasQueuedOp } from './outbox-updates';
import { matchesAnyKey } from './pulled-records';
import { enqueueChildrenOfRevivedTasks } from './revived-tasks';
import { purgedTasks, revivedTasks, unconfirmedRecords } from './tables';

/** A pull from the first record downloads everything that these tables keep track of. */
async function clearPullState(orm: Orm): Promise<void> {
  await orm.delete(unconfirmedRecords);
  await orm.delete(unreadableRecords);
  await orm.delete(purgedTasks);
}

/** Queues every record, for a server that may have none of them. Deletes no record. */
export async function startFullUpload(transaction: Transaction): Promise<void> {
  const { orm } = transaction;
  await clearPullState(orm);
  for (const entity of ENTITIES) await enqueueStoredRecords(orm, entity);
  transaction.markChanged('syncOp');
}

/** Starts the pull that follows `cursor_expired`, which finds the deletions that were missed. */
export async function startResync(orm: Orm): Promise<void> {
  await clearPullState(orm);
  for (const entity of ENTITIES) {
    await orm
      .insert(unconfirmedRecords)
      .select(sql`select ${entity}, id from ${entityTables[entity]}`);
  }
}

export async function isResyncInProgress(orm: Orm): Promise<boolean> {
  const rows = await orm.select().from(unconfirmedRecords).limit(1);
  return rows.length > 0;
}

export async function confirmRecords(orm: Orm, records: SyncRecord[]): Promise<void> {
  await orm.delete(unconfirmedRecords).where(matchesAnyKey(unconfirmedRecords, records));
}

/** Deletes the records that the server no longer has, unless they have an op in the outbox. */
export async function finishResync(transaction: Transaction): Promise<void> {
  const { orm } = transaction;
  await orm.run(sql`
    insert into ${revivedTasks} select entity_id from ${unconfirmedRecords}
    where entity = 'task' and ${hasQueuedOp('task', unconfirmedRecords.entityId)}
    on conflict do nothing`);
  await enqueueChildrenOfRevivedTasks(orm);

  for (const entity of ENTITIES) {
    const table = entityTables[entity];
    const unconfirmedIds = orm
      .select({ id: unconfirmedRecords.entityId })
      .from(unconfirmedRecords)
      .where(eq(unconfirmedRecords.entity, entity));
    await orm.delete(table).where(and(inArray(table.id, unconfirmedIds), not(hasQueuedOp(entity))));
    transaction.markChanged(entity);
  }
  await orm.delete(unconfirmedRecords);
}
