import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqliteDriver } from './driver';

export type Orm = SqliteRemoteDatabase;

export function createOrm(driver: SqliteDriver): Orm {
  return drizzle(async (query, params, method) => {
    const rows = await driver.runQuery(query, params);
    // For `get`, Drizzle expects the first row, or undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

/** Sends `statement` to SQLite before returning. `orm.run` alone waits until it is awaited. */
export async function startStatement(orm: Orm, statement: SQL): Promise<void> {
  await orm.run(statement).execute();
}

/** `column IN values`, bound as one parameter, so SQLite's variable limit does not apply. */
export function isAnyOf(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
