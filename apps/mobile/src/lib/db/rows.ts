// Row access below the write path. Commands use `Transaction`; sync applies pulled rows directly.
import type { Entity, EntityRecord } from '@fernday/core/records';
import { normalizeSearchText } from '@fernday/core/text';
import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { isAnyOf, type Orm } from './orm';
import { entityTables } from './schema';

export type StoredRecord<E extends Entity> = EntityRecord<E> & {
  opId: string;
  extra: Record<string, unknown> | null;
};

type Columns = Record<string, SQLiteColumn>;

const DERIVED_COLUMNS: Partial<Record<Entity, string[]>> = {
  task: ['searchText', 'status', 'completedAt', 'completedOn'],
  subTask: ['searchText'],
};

const SEARCHABLE_FIELDS: Partial<Record<Entity, string[]>> = {
  task: ['title', 'notes'],
  subTask: ['title'],
};

/** Returns the columns of `StoredRecord`, by field name. */
export function getRecordColumns(entity: Entity): Columns {
  const columns = Object.entries(getTableColumns(entityTables[entity]));
  return Object.fromEntries(columns.filter(([key]) => !DERIVED_COLUMNS[entity]?.includes(key)));
}

/** Includes tombstones unless `condition` excludes them. */
export async function selectRecords<E extends Entity>(
  orm: Orm,
  entity: E,
  condition: SQL | undefined,
): Promise<StoredRecord<E>[]> {
  const table = entityTables[entity as Entity];
  const rows = await orm.select(getRecordColumns(entity)).from(table).where(condition);
  return rows as StoredRecord<E>[];
}

export function selectRecordsById<E extends Entity>(
  orm: Orm,
  entity: E,
  ids: readonly string[],
): Promise<StoredRecord<E>[]> {
  return selectRecords(orm, entity, isAnyOf(entityTables[entity].id, ids));
}

/** Returns a statement that inserts or replaces `records`. It validates nothing and queues no op. */
export function buildUpsert<E extends Entity>(entity: E, records: readonly StoredRecord<E>[]): SQL {
  const columns = Object.entries(getRecordColumns(entity));
  const searchableFields = SEARCHABLE_FIELDS[entity];

  const rows = records.map((record: Record<string, unknown>) => {
    const values = columns.map(([key]) => record[key]);
    if (searchableFields) {
      values.push(normalizeSearchText(searchableFields.map((key) => record[key]).join('\n')));
    }
    return values;
  });

  const names = columns.map(([, column]) => column.name);
  if (searchableFields) names.push('search_text');
  const selectList = names.map((_, index) => `value ->> ${index}`);
  const assignments = names
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);

  // Materializing each row as JSONB parses it once, instead of once per column.
  return sql`
    with input as materialized (
      select jsonb(value) as value from json_each(${JSON.stringify(rows)}))
    insert into ${entityTables[entity]} (${sql.raw(names.join())})
    select ${sql.raw(selectList.join())} from input where true
    on conflict (id) do update set ${sql.raw(assignments.join())}`;
}

export async function upsertRecords<E extends Entity>(
  orm: Orm,
  entity: E,
  records: readonly StoredRecord<E>[],
): Promise<void> {
  await orm.run(buildUpsert(entity, records));
}
