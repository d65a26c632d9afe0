import type { Entity } from '@fernday/core/records';
import { isNotNull, isNull } from 'drizzle-orm';

import type { Orm } from '@/lib/db/orm';
import { selectRecordsById, type StoredRecord } from '@/lib/db/rows';
import { syncOps } from '@/lib/db/schema';
import type { Transaction } from '@/lib/db/transaction';

const IS_PENDING = isNull(syncOps.rejection);
const IS_REJECTED = isNotNull(syncOps.rejection);

export type RejectedOp = { entity: Entity; record: StoredRecord<Entity>; reason: string };

export async function countPendingOps(orm: Orm): Promise<number> {
  return orm.$count(syncOps, IS_PENDING);
}

export async function countRejectedOps(orm: Orm): Promise<number> {
  return orm.$count(syncOps, IS_REJECTED);
}

export async function hasPendingOps(orm: Orm): Promise<boolean> {
  const rows = await orm.select().from(syncOps).where(IS_PENDING).limit(1);
  return rows.length > 0;
}

export async function listRejectedOps(orm: Orm, limit: number): Promise<RejectedOp[]> {
  const rows = await orm.select().from(syncOps).where(IS_REJECTED).limit(limit);
  const rejectedOps: RejectedOp[] = [];
  for (const { entity, entityId, rejection } of rows) {
    const [record] = await selectRecordsById(orm, entity, [entityId]);
    if (record && rejection !== null) rejectedOps.push({ entity, record, reason: rejection });
  }
  return rejectedOps;
}

/** Makes the next sync send the rejected ops again. */
export async function clearRejections(transaction: Transaction): Promise<void> {
  await transaction.orm.update(syncOps).set({ rejection: null }).where(IS_REJECTED);
  transaction.markChanged('syncOp');
}
