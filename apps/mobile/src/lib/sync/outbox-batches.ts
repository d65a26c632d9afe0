import type { SyncOp } from '@fernday/core/contract';
import type { Entity } from '@fernday/core/records';
import { and, gt, isNull } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import type { Orm } from '@/lib/db/orm';
import { selectRecordsById, type StoredRecord } from '@/lib/db/rows';
import { syncOps } from '@/lib/db/schema';

export const MAX_BATCH_OP_COUNT = 1000;
/** In UTF-16 code units of JSON. It keeps a request below `SYNC_LIMITS.requestBytes`. */
const MAX_BATCH_LENGTH = 1_000_000;

type OutboxRow = typeof syncOps.$inferSelect;

export type OutboxBatch = {
  ops: (SyncOp & { entity: Entity })[];
  /** The batch covers the outbox rows in the range (`afterSequence`, `lastSequence`]. */
  afterSequence: number;
  lastSequence: number;
};

async function selectRecordsByOpId(
  orm: Orm,
  rows: OutboxRow[],
): Promise<Map<string, StoredRecord<Entity>>> {
  const recordsByOpId = new Map<string, StoredRecord<Entity>>();
  for (const [entity, entityRows] of Object.entries(groupBy(rows, (row) => row.entity))) {
    const ids = entityRows.map((row) => row.entityId);
    for (const record of await selectRecordsById(orm, entity as Entity, ids)) {
      recordsByOpId.set(record.opId, record);
    }
  }
  return recordsByOpId;
}

function createOp(row: OutboxRow, record: StoredRecord<Entity>): OutboxBatch['ops'][number] {
  const { id, opId, extra, ...fields } = record;
  return {
    id: opId,
    entity: row.entity,
    entityId: id,
    op: fields.deletedAt === null ? 'upsert' : 'delete',
    payload: extra ? { ...extra, ...fields } : fields,
    baseOpId: row.baseOpId,
    createdAt: row.createdAt,
  };
}

/** Reads the next ops that are not rejected, each with its record's current row as the payload. */
export async function readOutboxBatch(
  orm: Orm,
  afterSequence: number,
  maxOpCount: number,
): Promise<OutboxBatch> {
  const rows = await orm
    .select()
    .from(syncOps)
    .where(and(gt(syncOps.sequence, afterSequence), isNull(syncOps.rejection)))
    .orderBy(syncOps.sequence)
    .limit(maxOpCount);
  const recordsByOpId = await selectRecordsByOpId(orm, rows);

  const batch: OutboxBatch = { ops: [], afterSequence, lastSequence: afterSequence };
  let batchLength = 0;
  for (const row of rows) {
    const record = recordsByOpId.get(row.id);
    if (!record) throw new Error(`No ${row.entity} row has the opId of outbox row ${row.id}.`);

    const op = createOp(row, record);
    batch.ops.push(op);
    batch.lastSequence = row.sequence;
    batchLength += JSON.stringify(op).length;
    if (batchLength >= MAX_BATCH_LENGTH) break;
  }
  return batch;
}
