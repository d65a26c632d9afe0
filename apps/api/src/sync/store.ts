// A sync is one read statement and one write statement, with optimistic concurrency control between
// them. No lock is held across a round trip, and a killed process leaves nothing half written.
import { SYNC_LIMITS } from '@fernday/core';
import { and, eq, sql } from 'drizzle-orm';

import { accounts } from '../accounts/tables';
import { ApiError, UnauthorizedError } from '../api-error';
import { getCalendarColumns } from './calendar-columns';
import type { SyncState } from './cursor';
import type { ReplyRecord } from './reply';
import { records } from './tables';
import type { NewVersion, RecordKey, Version } from './versions';
import { formatArrayLiteral } from '../database/array-literal';
import type { Database } from '../database/connection';

const PAGE_BYTES = 2 * 1024 * 1024;
/** Bounds the memory used by small ops that target large stored records. */
const MAX_STORED_VERSION_BYTES = 4 * SYNC_LIMITS.requestBytes;
/** A larger batch is planned afresh: a plan cached while the table was small scans it per key. */
const MAX_PREPARED_KEY_COUNT = 10;

type PageRow = ReplyRecord & { seq: number; sizeBytes: number };

/** All fields are read from one PostgreSQL snapshot. */
export type Snapshot = {
  state: SyncState;
  storedVersions: Version[];
  page: PageRow[];
  hasMore: boolean;
};

type Write = {
  accountId: string;
  /** The state that `versions` were computed from. */
  state: SyncState;
  versions: NewVersion[];
  /** True when none of the records existed in `state`, which allows a faster statement. */
  isInsertOnly?: boolean;
  recordBytes: number;
  now: number;
};

export type SyncStore = {
  readState(accountId: string): Promise<SyncState>;
  /** Reads the stored versions of `keys`, and the page of changes that follows `afterSeq`. */
  readSnapshot(accountId: string, keys: RecordKey[], afterSeq: number): Promise<Snapshot>;
  /** Returns false, having written nothing, if the account has changed since `write.state`. */
  writeVersions(write: Write): Promise<boolean>;
};

const { placeholder } = sql;

const isRequestedAccount = eq(accounts.id, placeholder('accountId'));

const stateColumns = {
  epoch: accounts.epoch,
  headSeq: accounts.headSeq,
  purgedSeq: accounts.purgedSeq,
  recordBytes: accounts.recordBytes,
};

/**
 * Null when the versions exceed `MAX_STORED_VERSION_BYTES`.
 *
 * `limit 1` and the non-indexable `is not distinct from` force one primary key lookup per key. The
 * planner takes a new account to be empty, and would otherwise scan all its records for each key.
 */
const storedVersionsSubquery = sql<Version[] | null>`(
  select case when bool_or("isTooLarge") then null
    else coalesce(json_agg(stored) filter (where not "isTooLarge"), '[]') end
  from (
    select found.*, sum("sizeBytes") over () > ${MAX_STORED_VERSION_BYTES} as "isTooLarge"
    from unnest(${placeholder('entities')}::text[], ${placeholder('entityIds')}::uuid[])
      as keys (entity, entity_id),
    lateral (
      select entity, entity_id as "entityId", op_id as "opId", base_op_id as "baseOpId",
        device_id as "deviceId", size_bytes as "sizeBytes", payload
      from ${records}
      where entity_id = keys.entity_id and entity = keys.entity
        and account_id is not distinct from ${placeholder('accountId')}
      limit 1
    ) as found
  ) as stored
)`;

/**
 * One line of tab-separated values per record, or null for an empty page. `JSON.stringify` wrote the
 * payloads, so they contain no tab or line feed. Neither PostgreSQL nor the API has to parse them.
 *
 * The subquery hides the limit from the planner, which then reads the index in order. It takes a new
 * account to be smaller than one page, and would otherwise sort all its records for each page.
 */
const pageSubquery = sql<string | null>`(
  select string_agg(
    concat_ws(E'\\t', entity, entity_id, op_id, seq, size_bytes, payload), E'\\n' order by seq)
  from (
    select entity, entity_id, op_id, seq, size_bytes, payload,
      sum(size_bytes) over (order by seq rows unbounded preceding) as end_offset
    from ${records}
    where account_id = ${placeholder('accountId')} and seq > ${placeholder('afterSeq')}
    order by seq
    limit (select ${sql.raw(String(SYNC_LIMITS.recordsPerPage))})
  ) as changes
  where end_offset - size_bytes < ${PAGE_BYTES}
)`;

/** Selects the columns of `records` in table order, and no rows unless `account` was updated. */
const incomingRowsQuery = sql`
  select account.id, entity, entity_id, ${placeholder('headSeq')}::bigint + ordinality,
    op_id, base_op_id, device_id, ${placeholder('receivedAt')}::timestamptz,
    is_deleted, size_bytes, payload::json, due_date, series_id, occurrence_index
  from account, rows from (
    unnest(${placeholder('entities')}::text[]),
    unnest(${placeholder('entityIds')}::uuid[]),
    unnest(${placeholder('opIds')}::uuid[]),
    unnest(${placeholder('baseOpIds')}::uuid[]),
    unnest(${placeholder('deviceIds')}::uuid[]),
    unnest(${placeholder('deletedFlags')}::boolean[]),
    unnest(${placeholder('sizes')}::integer[]),
    string_to_table(${placeholder('payloadLines')}, E'\\n'),
    unnest(${placeholder('dueDates')}::date[]),
    unnest(${placeholder('seriesIds')}::uuid[]),
    unnest(${placeholder('occurrenceIndexes')}::integer[])
  ) with ordinality as incoming (entity, entity_id, op_id, base_op_id, device_id, is_deleted,
    size_bytes, payload, due_date, series_id, occurrence_index)`;

const replacedColumns = {
  seq: sql`excluded.seq`,
  opId: sql`excluded.op_id`,
  baseOpId: sql`excluded.base_op_id`,
  deviceId: sql`excluded.device_id`,
  receivedAt: sql`excluded.received_at`,
  isDeleted: sql`excluded.is_deleted`,
  sizeBytes: sql`excluded.size_bytes`,
  payload: sql`excluded.payload`,
  dueDate: sql`excluded.due_date`,
  seriesId: sql`excluded.series_id`,
  occurrenceIndex: sql`excluded.occurrence_index`,
};

/** The account can be deleted after its request was authenticated. */
function requireAccountRow<Row>([row]: Row[]): Row {
  if (!row) throw new UnauthorizedError();
  return row;
}

function getKeyColumns(keys: RecordKey[]): { entities: string; entityIds: string } {
  return {
    entities: formatArrayLiteral(keys.map(({ entity }) => entity)),
    entityIds: formatArrayLiteral(keys.map(({ entityId }) => entityId)),
  };
}

function getVersionColumns(versions: NewVersion[]): Record<string, string> {
  const calendarRows = versions.map(getCalendarColumns);
  return {
    ...getKeyColumns(versions),
    opIds: formatArrayLiteral(versions.map(({ opId }) => opId)),
    baseOpIds: formatArrayLiteral(versions.map(({ baseOpId }) => baseOpId)),
    deviceIds: formatArrayLiteral(versions.map(({ deviceId }) => deviceId)),
    deletedFlags: formatArrayLiteral(versions.map(({ payload }) => payload.deletedAt !== null)),
    sizes: formatArrayLiteral(versions.map(({ sizeBytes }) => sizeBytes)),
    payloadLines: versions.map(({ payloadJson }) => payloadJson).join('\n'),
    dueDates: formatArrayLiteral(calendarRows.map(({ dueDate }) => dueDate)),
    seriesIds: formatArrayLiteral(calendarRows.map(({ seriesId }) => seriesId)),
    occurrenceIndexes: formatArrayLiteral(calendarRows.map((row) => row.occurrenceIndex)),
  };
}

function parsePageLine(line: string): PageRow {
  const [entity = '', entityId = '', opId = '', seq, sizeBytes, payloadJson = ''] =
    line.split('\t');
  return { entity, entityId, opId, seq: Number(seq), sizeBytes: Number(sizeBytes), payloadJson };
}

function isPageFull(page: PageRow[]): boolean {
  const pageBytes = page.reduce((total, row) => total + row.sizeBytes, 0);
  return page.length === SYNC_LIMITS.recordsPerPage || pageBytes >= PAGE_BYTES;
}

export function createSyncStore(database: Database): SyncStore {
  const selectState = database
    .select(stateColumns)
    .from(accounts)
    .where(isRequestedAccount)
    .prepare('select_sync_state');

  const snapshotQuery = database
    .select({
      state: stateColumns,
      storedVersions: storedVersionsSubquery,
      pageLines: pageSubquery,
    })
    .from(accounts)
    .where(isRequestedAccount);
  const preparedSnapshotQuery = snapshotQuery.prepare('select_sync_snapshot');

  // This update holds the account's row lock until commit, so sequence order is commit order.
  const updatedAccount = database.$with('account').as(
    database
      .update(accounts)
      .set({
        headSeq: sql`${placeholder('nextHeadSeq')}`,
        recordBytes: sql`${placeholder('recordBytes')}`,
      })
      .where(and(isRequestedAccount, eq(accounts.headSeq, placeholder('headSeq'))))
      .returning({ id: accounts.id }),
  );
  const insertBuilder = database.with(updatedAccount).insert(records);
  const insertVersions = insertBuilder.select(incomingRowsQuery).prepare('insert_versions');
  const upsertVersions = insertBuilder
    .select(incomingRowsQuery)
    .onConflictDoUpdate({
      target: [records.accountId, records.entity, records.entityId],
      set: replacedColumns,
    })
    .prepare('upsert_versions');

  return {
    async readState(accountId) {
      return requireAccountRow(await selectState.execute({ accountId }));
    },

    async readSnapshot(accountId, keys, afterSeq) {
      const query = keys.length > MAX_PREPARED_KEY_COUNT ? snapshotQuery : preparedSnapshotQuery;
      const { state, storedVersions, pageLines } = requireAccountRow(
        await query.execute({ accountId, afterSeq, ...getKeyColumns(keys) }),
      );
      if (!storedVersions) throw new ApiError(413, 'too_large', 'Send fewer changes at a time.');
      const page = pageLines?.split('\n').map(parsePageLine) ?? [];
      const hasMore = isPageFull(page) && page.at(-1)!.seq < state.headSeq;
      return { state, storedVersions, page, hasMore };
    },

    async writeVersions({ accountId, state, versions, isInsertOnly, recordBytes, now }) {
      const statement = isInsertOnly ? insertVersions : upsertVersions;
      const { rowCount } = await statement.execute({
        accountId,
        headSeq: state.headSeq,
        nextHeadSeq: state.headSeq + versions.length,
        recordBytes,
        receivedAt: new Date(now).toISOString(),
        ...getVersionColumns(versions),
      });
      return rowCount === versions.length;
    },
  };
}
