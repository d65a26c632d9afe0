import { type CalendarDate, type Clock, type TimeOfDay, toWallClock } from '@fernday/core/dates';
import { createTimeOrderedId } from '@fernday/core/ids';
import type { Entity, Fields, FieldsInput, parseFields } from '@fernday/core/records';
import { getNextUpdatedAt, isGeneratedVersion } from '@fernday/core/versions';
import type { SQL } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { clockOffsetMs } from './device-state';
import { type Orm, startStatement } from './orm';
import { enqueueOps, type QueuedOp } from './outbox';
import { buildUpsert, selectRecordsById, type StoredRecord } from './rows';
import type { TableName } from './schema';

type RecordKey = { id: string; deletedAt?: number | null };
export type RecordInput<E extends Entity> = RecordKey & FieldsInput<E>;
export type RecordPatch<E extends Entity> = RecordKey & Partial<Fields<E>>;

/** One user edit. `previous` holds the earlier values of the changed fields, or null if created. */
export type Edit = { entity: Entity; id: string; previous: Record<string, unknown> | null };

type WriteOptions = {
  /** Writes a generated version: it never replaces a user's edit, and undo does not record it. */
  generated?: boolean;
  /** Writes a new version even when no field differs. */
  force?: boolean;
};

export type Transaction = {
  orm: Orm;
  /** The device time at the start of the transaction. */
  now: number;
  today: CalendarDate;
  timeOfDay: TimeOfDay;
  createId(): string;
  /** Includes tombstones. */
  getRecord<E extends Entity>(entity: E, id: string): Promise<StoredRecord<E> | undefined>;
  /** Creates records, or replaces all fields of existing ones. A tombstone becomes live again. */
  putRecords<E extends Entity>(
    entity: E,
    inputs: readonly RecordInput<E>[],
    options?: WriteOptions,
  ): Promise<void>;
  /** Changes the given fields of existing records, and ignores unknown ids. */
  updateRecords<E extends Entity>(
    entity: E,
    patches: readonly RecordPatch<E>[],
    options?: WriteOptions,
  ): Promise<void>;
  /** Writes tombstones. Children stay live and are hidden through their parent. */
  deleteRecords(entity: Entity, ids: readonly string[], options?: WriteOptions): Promise<void>;
  /** Announces a change that was made directly through `orm`. */
  markChanged(table: TableName): void;
};

export type TransactionLog = { tables: Set<TableName>; edits: Edit[]; hasQueuedOps: boolean };

export type TransactionContext = {
  orm: Orm;
  clock: Clock;
  createId: () => string;
  parseFields: typeof parseFields;
  log: TransactionLog;
};

type PreparedBatch = { upsert: SQL; ops: QueuedOp[] };

/** Bounds the synchronous work between two statements, so bulk writes keep the UI responsive. */
const BATCH_SIZE = 500;

/** Returns the values that `current` has for the fields that differ in `next`. */
function getChangedFields(
  current: Record<string, unknown>,
  next: Record<string, unknown>,
): Record<string, unknown> {
  const keys = Object.keys(next).filter((key) => !isEqual(current[key], next[key]));
  return Object.fromEntries(keys.map((key) => [key, current[key]]));
}

export function createTransaction(context: TransactionContext): Transaction {
  const { orm, clock, createId, parseFields, log } = context;
  const now = clock.getNow();
  const wallClock = toWallClock(now, clock.getTimeZone());
  let serverNow: number | undefined;

  /** Returns null when no input differs from its `stored` record. */
  function prepareBatch(
    entity: Entity,
    inputs: readonly RecordKey[],
    stored: StoredRecord<Entity>[],
    { merge, generated, force, editedAt }: WriteOptions & { merge: boolean; editedAt: number },
  ): PreparedBatch | null {
    const storedById = new Map(stored.map((record) => [record.id, record]));
    const records: StoredRecord<Entity>[] = [];
    const ops: QueuedOp[] = [];

    for (const input of inputs) {
      const { id } = input;
      const current = storedById.get(id);
      if (merge && !current) continue;
      if (generated && current && !isGeneratedVersion(current)) continue;

      const source = merge ? { ...current, ...input } : input;
      const fields = parseFields(entity, source);
      const deletedAt = source.deletedAt ?? null;
      const previous = current ? getChangedFields(current, { ...fields, deletedAt }) : null;
      if (previous && Object.keys(previous).length === 0 && !force) continue;

      const opId = createId();
      const updatedAt = getNextUpdatedAt(generated ? 0 : editedAt, current?.updatedAt);
      records.push({ ...fields, id, updatedAt, deletedAt, opId, extra: current?.extra ?? null });
      ops.push({ id: opId, entityId: id, baseOpId: current?.opId ?? null });
      if (!generated) log.edits.push({ entity, id, previous });
    }
    return records.length > 0 ? { upsert: buildUpsert(entity, records), ops } : null;
  }

  async function storeBatch(entity: Entity, batch: PreparedBatch | null): Promise<void> {
    if (!batch) return;
    await startStatement(orm, batch.upsert);
    await enqueueOps(orm, entity, batch.ops, now);
    log.tables.add(entity).add('syncOp');
    log.hasQueuedOps = true;
  }

  async function writeRecords(
    entity: Entity,
    inputs: readonly RecordKey[],
    options: WriteOptions & { merge: boolean },
  ): Promise<void> {
    let batch: PreparedBatch | null = null;
    for (const batchInputs of chunk(inputs, BATCH_SIZE)) {
      serverNow ??= now + (await clockOffsetMs.read(orm));
      const ids = batchInputs.map(({ id }) => id);
      const stored = await selectRecordsById(orm, entity, ids);
      // SQLite stores the previous batch on its own thread while this thread prepares the next.
      const pendingWrite = storeBatch(entity, batch);
      try {
        batch = prepareBatch(entity, batchInputs, stored, { ...options, editedAt: serverNow });
      } finally {
        await pendingWrite;
      }
    }
    await storeBatch(entity, batch);
  }

  return {
    orm,
    now,
    today: wallClock.date,
    timeOfDay: wallClock.time,
    createId: () => createTimeOrderedId(clock.getNow(), createId()),
    getRecord: async (entity, id) => (await selectRecordsById(orm, entity, [id]))[0],
    putRecords: (entity, inputs, options) =>
      writeRecords(entity, inputs, { ...options, merge: false }),
    updateRecords: (entity, patches, options) =>
      writeRecords(entity, patches, { ...options, merge: true }),
    deleteRecords(entity, ids, options) {
      const patches = ids.map((id) => ({ id, deletedAt: now }));
      return writeRecords(entity, patches, { ...options, merge: true });
    },
    markChanged(table) {
      log.tables.add(table);
    },
  };
}
