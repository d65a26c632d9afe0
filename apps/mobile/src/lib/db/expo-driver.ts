import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import { waitForDatabaseAccess } from '@/lib/platform/database-access';

import type { SqliteDriver, SqlValue } from './driver';

const DATABASE_NAME = 'fernday.db';
const STATEMENT_CACHE_SIZE = 100;

/**
 * Call this once per process: on Android a second open shares the native handle, and collecting
 * either wrapper closes both. Only the async API is used, because the sync API fails in browsers.
 */
export async function openExpoDriver(): Promise<SqliteDriver> {
  await waitForDatabaseAccess();
  const connection = await openDatabaseAsync(DATABASE_NAME);
  // Preparing and finalizing a statement are each a round trip to another thread. A statement has
  // one cursor, so it leaves this map while it runs. The first entry is the least recently used.
  const idleStatements = new Map<string, SQLiteStatement>();

  function takeStatement(sql: string): SQLiteStatement | undefined {
    const statement = idleStatements.get(sql);
    idleStatements.delete(sql);
    return statement;
  }

  async function releaseStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    if (idleStatements.has(sql)) return statement.finalizeAsync();

    idleStatements.set(sql, statement);
    const [oldestSql = sql] = idleStatements.keys();
    if (idleStatements.size > STATEMENT_CACHE_SIZE) await takeStatement(oldestSql)?.finalizeAsync();
  }

  return {
    runScript: (sql) => connection.execAsync(sql),
    async runQuery(sql, params) {
      const statement = takeStatement(sql) ?? (await connection.prepareAsync(sql));
      const rows = await readRows(statement, params);
      await releaseStatement(sql, statement);
      return rows;
    },
  };
}

/** Finalizes `statement` if it fails. */
async function readRows(statement: SQLiteStatement, params: SqlValue[]): Promise<unknown[][]> {
  try {
    const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
    return await result.getAllAsync();
  } catch (error) {
    // Finalizing a failed statement throws a second error that would hide the first.
    await statement.finalizeAsync().catch(() => undefined);
    throw error;
  }
}
