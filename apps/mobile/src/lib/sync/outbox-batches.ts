import type { SyncOp } from '@fernday/core/contract';
import { ENTITIES, type Entity } from '@fernday/core/records';
import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import { isNull, omit, omitBy } from 'es-toolkit';

import { formatJsonMembers } from '@/lib/db/json-members';
import type { Orm } from '@/lib/db/orm';
import { getRecordColumns } from '@/lib/db/rows';
import { entityTables, syncOps } from '@/lib/db/schema';

export const MAX_BATCH_OP_COUNT = 1000;
/** In UTF-16 code units of JSON. It keeps a request below `SYNC_LIMITS.requestBytes`. */
const MAX_BATCH_LENGTH = 1_000_000;

type OutboxRow = typeof syncOps.$inferSelect;
type JsonObject = Record<string, unknown>;
type RecordRow = [fields: JsonObject, extra: JsonObject | null];

export type OutboxBatch = {
  ops: (SyncOp & { entity: Entity })[];
  /** The batch covers the outbox rows in the range (`afterSequence`, `lastSequence`]. */
  afterSequence: number;
  lastSequence: number;
};

function formatRecordCase(entity: Entity): string {
  const fields = formatJsonMembers(omit(getRecordColumns(entity), ['id', 'opId', 'extra']));
  return `when '${entity}' then (
    select json_array(json_object(${fields}), json(extra)) from ${getTableName(entityTables[entity])}
    where id = sync_ops.entity_id and op_id = sync_ops.id)`;
}

const OUTBOX_ROW_JSON = sql.raw(`json_object(${formatJsonMembers(getTableColumns(syncOps))})`);
const RECORD_ROW_JSON = sql.raw(`case entity ${ENTITIES.map(formatRecordCase).join(' ')} end`);

function createOp(row: OutboxRow, [fields, extra]: RecordRow): OutboxBatch['ops'][number] {
  // Every nullable field defaults to null, so a quarter of the request need not be sent.
  const payload = omitBy(fields, isNull);
  return {
    id: row.id,
    entity: row.entity,
    entityId: row.entityId,
    op: fields.deletedAt === null ? 'upsert' : 'delete',
    payload: extra ? { ...omit(extra, Object.keys(fields)), ...payload } : payload,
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
  const rows = await orm.values<[string, string | null]>(sql`
    select ${OUTBOX_ROW_JSON}, ${RECORD_ROW_JSON} from ${syncOps}
    where sequence > ${afterSequence} and rejection is null
    order by sequence limit ${maxOpCount}`);

  const batch: OutboxBatch = { ops: [], afterSequence, lastSequence: afterSequence };
  let batchLength = 0;
  for (const [rowJson, recordJson] of rows) {
    const row = JSON.parse(rowJson) as OutboxRow;
    if (!recordJson) throw new Error(`No ${row.entity} row has the opId of outbox row ${row.id}.`);

    batch.ops.push(createOp(row, JSON.parse(recordJson) as RecordRow));
    batch.lastSequence = row.sequence;
    batchLength += rowJson.length + recordJson.length;
    if (batchLength >= MAX_BATCH_LENGTH) break;
  }
  return batch;
}
