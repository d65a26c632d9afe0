import type { SyncRecord, SyncResponse } from '@fernday/core/contract';
import type { Entity } from '@fernday/core/records';
import { getNextUpdatedAt } from '@fernday/core/versions';
import { and, gt, lte, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { groupBy, partition } from 'es-toolkit';

import { isAnyOf, type Orm } from '@/lib/db/orm';
import { enqueueOps } from '@/lib/db/outbox';
import { selectRecordsById, upsertRecords } from '@/lib/db/rows';
import { entityTables, syncOps } from '@/lib/db/schema';
import type { Transaction } from '@/lib/db/transaction';

import type { OutboxBatch } from './outbox-batches';

/** A condition that is true when the record has an op in the outbox, rejected or not. */
export function hasQueuedOp(entity: Entity, id: SQLWrapper = entityTables[entity].id): SQL {
  return sql`exists (
    select 1 from ${syncOps} where ${syncOps.entityId} = ${id} and ${syncOps.entity} = ${entity})`;
}

/** Queues stored versions with their original stamps. The server ignores those that it has. */
export async function enqueueStoredRecords(
  orm: Orm,
  entity: Entity,
  condition: SQL = sql`true`,
): Promise<void> {
  await orm.run(sql`
    insert into ${syncOps} (id, entity, entity_id, created_at)
    select op_id, ${entity}, id, updated_at from ${entityTables[entity]} where ${condition}
    on conflict (entity_id, entity) do nothing`);
}

/**
 * Gives each op's record a stamp that the server accepts. It is newer than the server's version,
 * which may be the version that the edit was made from.
 */
async function restampRecords(
  { orm, now, createId }: Transaction,
  entity: Entity,
  ops: OutboxBatch['ops'],
  { serverTime, records: serverRecords }: SyncResponse,
): Promise<void> {
  const serverPayloads = new Map<string, SyncRecord['payload']>(
    serverRecords
      .filter((record) => record.entity === entity)
      .map(({ entityId, payload }) => [entityId, payload]),
  );
  const ids = ops.map((op) => op.entityId);
  const records = (await selectRecordsById(orm, entity, ids)).map((record) => ({
    ...record,
    opId: createId(),
    updatedAt: getNextUpdatedAt(serverTime, Number(serverPayloads.get(record.id)?.updatedAt ?? 0)),
  }));

  await upsertRecords(orm, entity, records);
  const queuedOps = records.map(({ id, opId }) => ({ id: opId, entityId: id, baseOpId: null }));
  await enqueueOps(orm, entity, queuedOps, now);
}

/**
 * Removes the acknowledged ops of `batch`, and marks or restamps the rejected ones. An op is
 * matched by its id, so an edit made during the request stays queued.
 */
export async function applyPushResults(
  transaction: Transaction,
  batch: OutboxBatch,
  response: SyncResponse,
): Promise<void> {
  if (batch.ops.length === 0) return;

  const { orm } = transaction;
  const isInBatch = and(
    gt(syncOps.sequence, batch.afterSequence),
    lte(syncOps.sequence, batch.lastSequence),
  );
  const rejectedIds = new Set(response.rejections.map(({ opId }) => opId));
  const acknowledgedIds = batch.ops.map(({ id }) => id).filter((id) => !rejectedIds.has(id));
  await orm.delete(syncOps).where(and(isInBatch, isAnyOf(syncOps.id, acknowledgedIds)));

  const [clockRejections, otherRejections] = partition(
    response.rejections,
    ({ code }) => code === 'clock_ahead',
  );
  const rejectionsByMessage = groupBy(otherRejections, ({ message }) => message);
  for (const [rejection, rejections] of Object.entries(rejectionsByMessage)) {
    const opIds = rejections.map(({ opId }) => opId);
    await orm
      .update(syncOps)
      .set({ rejection })
      .where(and(isInBatch, isAnyOf(syncOps.id, opIds)));
  }

  const futureOpIds = new Set(clockRejections.map(({ opId }) => opId));
  const futureOps = batch.ops.filter(({ id }) => futureOpIds.has(id));
  for (const [entity, ops] of Object.entries(groupBy(futureOps, (op) => op.entity))) {
    await restampRecords(transaction, entity as Entity, ops, response);
  }
}
