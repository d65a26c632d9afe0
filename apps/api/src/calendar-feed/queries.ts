// Each query reads only the rows that it returns, however long the account's history is.
import type { CalendarDate, Entity, EntityRecord } from '@fernday/core';
import { getCalendarStart, MAX_EVENTS_PER_KIND } from '@fernday/core/calendar-file';
import { type SQL, sql } from 'drizzle-orm';

import { formatArrayLiteral } from '../database/array-literal';
import type { Transaction } from '../database/connection';
import { records } from '../sync/tables';

export type AccountScope = { transaction: Transaction; accountId: string };
type FeedRecord<E extends Entity> = Omit<EntityRecord<E>, 'notes'>;
type DatedRecord<E extends Entity> = FeedRecord<E> & { dueDate: CalendarDate };

/** A larger payload loses its notes in PostgreSQL, which is slow but bounds the API's memory. */
const MAX_WHOLE_PAYLOAD_BYTES = 1024;

/** `source` selects rows of `records`. */
async function selectRecords<T>(transaction: Transaction, source: SQL): Promise<T[]> {
  const { rows } = await transaction.execute<{ id: string; payload: object }>(sql`
    select entity_id as id, case when size_bytes <= ${MAX_WHOLE_PAYLOAD_BYTES} then payload
      else (payload::jsonb - 'notes')::json end as payload
    from (${source}) as source`);
  return rows.map(({ id, payload }) => Object.assign(payload, { id }) as T);
}

/** Past the limit, the records nearest to `today` are kept. */
export function listDatedRecords<E extends 'task' | 'subTask'>(
  { transaction, accountId }: AccountScope,
  entity: E,
  today: CalendarDate,
): Promise<DatedRecord<E>[]> {
  // The inner order makes the planner use the due date index in an account that it takes to be empty.
  return selectRecords(
    transaction,
    sql`
      select * from (
        select * from ${records}
        where account_id = ${accountId} and due_date >= ${getCalendarStart(today)} and entity = ${entity}
        order by due_date
      ) as dated
      order by abs(due_date - ${today}::date), entity_id
      limit ${MAX_EVENTS_PER_KIND}`,
  );
}

/** Omits deleted records. `storedVersionsSubquery` in `sync/store.ts` explains the lookup's form. */
export async function getRecordsById<E extends Entity>(
  { transaction, accountId }: AccountScope,
  entity: E,
  ids: string[],
): Promise<Map<string | null, FeedRecord<E>>> {
  const found = await selectRecords<FeedRecord<E> & { id: string }>(
    transaction,
    sql`
      select found.* from unnest(${formatArrayLiteral(ids)}::uuid[]) as keys (id), lateral (
        select * from ${records}
        where entity_id = keys.id and entity = ${entity} and account_id is not distinct from ${accountId}
        limit 1
      ) as found
      where not is_deleted`,
  );
  return new Map(found.map((record) => [record.id, record]));
}

/** Walks the series index backwards, with one lookup per series. */
export async function listLastOccurrenceIds({
  transaction,
  accountId,
}: AccountScope): Promise<string[]> {
  const selectLastOccurrence = (seriesCondition: SQL): SQL => sql`(
    select series_id, entity_id from ${records}
    where account_id = ${accountId} and ${seriesCondition}
    order by series_id desc, occurrence_index desc
    limit 1)`;
  const { rows } = await transaction.execute<{ id: string }>(sql`
    with recursive previous as (
      ${selectLastOccurrence(sql`series_id is not null`)}
      union all
      select next.* from previous,
        lateral ${selectLastOccurrence(sql`series_id < previous.series_id`)} as next
    )
    select entity_id as id from previous order by series_id`);
  return rows.map(({ id }) => id);
}
