import { parsePayload, type SyncRecord } from '@fernday/core/contract';
import { type Entity, entitySchemas, isEntity } from '@fernday/core/records';
import { getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { chunk, groupBy, memoize, partition, pick } from 'es-toolkit';

import { type Orm, startStatement } from '@/lib/db/orm';
import { buildUpsert, type StoredRecord } from '@/lib/db/rows';
import { syncOps, unreadableRecords } from '@/lib/db/schema';

import { revivedTasks } from './tables';

/** Bounds the synchronous work between two statements, so a large pull keeps the UI responsive. */
const CHUNK_SIZE = 500;

type RecordKey = Pick<SyncRecord, 'entity' | 'entityId'>;
type ParsedChunk = { upsert: SQL | null; unreadable: SyncRecord[] };

const getKnownKeys = memoize(
  (entity: Entity) =>
    new Set([...Object.keys(entitySchemas[entity].shape), 'updatedAt', 'deletedAt']),
);

export function formatRecordKey({ entity, entityId }: RecordKey): string {
  return `${entity}/${entityId}`;
}

/** A condition that matches the rows of `table` that have one of `keys`. */
export function matchesAnyKey(table: Record<keyof RecordKey, SQLWrapper>, keys: RecordKey[]): SQL {
  const pairs = keys.map(({ entity, entityId }) => [entity, entityId]);
  return sql`(${table.entity}, ${table.entityId}) in (
    select value ->> 0, value ->> 1 from json_each(${JSON.stringify(pairs)}))`;
}

/** Returns null when this release cannot read the payload. */
function parseRecord(entity: Entity, record: SyncRecord): StoredRecord<Entity> | null {
  const result = parsePayload(entity, record.payload);
  if (!result.success) return null;

  const { payload } = result;
  const knownKeys = getKnownKeys(entity);
  const unknownKeys = Object.keys(payload).filter((key) => !knownKeys.has(key));
  const extra = unknownKeys.length > 0 ? pick(payload, unknownKeys) : null;
  const envelope = { id: record.entityId, opId: record.opId, extra };
  return Object.assign(payload, envelope) as unknown as StoredRecord<Entity>;
}

async function storeUnreadableRecords(orm: Orm, records: SyncRecord[]): Promise<void> {
  for (const recordChunk of chunk(records, CHUNK_SIZE)) {
    await orm
      .insert(unreadableRecords)
      .values(recordChunk)
      .onConflictDoUpdate({
        target: [unreadableRecords.entity, unreadableRecords.entityId],
        set: { opId: sql`excluded.op_id`, payload: sql`excluded.payload` },
      });
  }
}

/** Returns the records that have no op in the outbox. */
async function skipQueuedRecords(orm: Orm, records: SyncRecord[]): Promise<SyncRecord[]> {
  const keyColumns = { entity: syncOps.entity, entityId: syncOps.entityId };
  const [firstOp] = await orm.select(keyColumns).from(syncOps).limit(1);
  if (!firstOp) return records;

  const queuedOps = await orm
    .select(keyColumns)
    .from(syncOps)
    .where(matchesAnyKey(syncOps, records));
  const queuedKeys = new Set(queuedOps.map(formatRecordKey));
  const [skipped, accepted] = partition(records, (record) =>
    queuedKeys.has(formatRecordKey(record)),
  );

  // The queued op replaces this tombstone, possibly after the server has purged its children.
  const revivedTaskRows = skipped
    .filter(({ entity, payload }) => entity === 'task' && payload.deletedAt !== null)
    .map(({ entityId }) => ({ id: entityId }));
  for (const rows of chunk(revivedTaskRows, CHUNK_SIZE)) {
    await orm.insert(revivedTasks).values(rows).onConflictDoNothing();
  }
  return accepted;
}

function parseChunk(entity: string, records: SyncRecord[]): ParsedChunk {
  if (!isEntity(entity)) return { upsert: null, unreadable: records };

  const readable: StoredRecord<Entity>[] = [];
  const unreadable: SyncRecord[] = [];
  for (const record of records) {
    const parsedRecord = parseRecord(entity, record);
    if (parsedRecord) readable.push(parsedRecord);
    else unreadable.push(record);
  }
  return { upsert: buildUpsert(entity, readable), unreadable };
}

async function storeChunk(orm: Orm, { upsert, unreadable }: ParsedChunk): Promise<void> {
  if (upsert) await startStatement(orm, upsert);
  await storeUnreadableRecords(orm, unreadable);
}

/**
 * Stores the server's version of each record that has no op in the outbox, whatever its stamp. A
 * record that has one is skipped, because pushing the op returns the winner. Announces no change.
 */
export async function storePulledRecords(orm: Orm, records: SyncRecord[]): Promise<void> {
  if (records.length === 0) return;

  const recordsByEntity = groupBy(await skipQueuedRecords(orm, records), ({ entity }) => entity);
  // SQLite stores one chunk on its own thread while this thread parses the next.
  let pendingWrite = Promise.resolve();
  try {
    for (const [entity, entityRecords] of Object.entries(recordsByEntity)) {
      for (const recordChunk of chunk(entityRecords, CHUNK_SIZE)) {
        const parsedChunk = parseChunk(entity, recordChunk);
        await pendingWrite;
        pendingWrite = storeChunk(orm, parsedChunk);
      }
    }
  } finally {
    await pendingWrite;
  }
}

export async function countUnreadableRecords(orm: Orm): Promise<number> {
  return orm.$count(unreadableRecords);
}

/** Deletes the unreadable versions of records for which the server now has another version. */
export async function deleteUnreadableRecords(orm: Orm, keys: RecordKey[]): Promise<void> {
  if ((await countUnreadableRecords(orm)) === 0) return;
  await orm.delete(unreadableRecords).where(matchesAnyKey(unreadableRecords, keys));
}

/** Stores the unreadable records that an upgrade has made readable. Returns all that it tried. */
export async function retryUnreadableRecords(orm: Orm): Promise<SyncRecord[]> {
  const records = await orm.delete(unreadableRecords).returning(getTableColumns(unreadableRecords));
  await storePulledRecords(orm, records);
  return records;
}
