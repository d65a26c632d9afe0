import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import { waitForDatabaseAccess } from '@/lib/platform/database-access';

import type { SqliteDriver } from './driver';

const DATABASE_NAME = 'fernday.db';
const STATEMENT_CACHE_SIZE = 100;

/**
 * Call this once per process: on Android a second open shares the native handle, and collecting
 * either wrapper closes both. Only the async API is used, because the sync API fails in browsers.
 */
export async function openExpoDriver(): Promise<SqliteDriver> {
  await waitForDatabaseAccess();
  const connection = await openDatabaseAsync(DATABASE_NAME);
  // Preparing and finalizing a statement are each a round trip to another thread.
  const statements = new Map<string, SQLiteStatement>();

  async function evictStatement(sql: string): Promise<void> {
    // Finalizing a failed statement throws a second error that would hide the first.
    await statements
      .get(sql)
      ?.finalizeAsync()
      .catch(() => undefined);
    statements.delete(sql);
  }

  async function prepareStatement(sql: string): Promise<SQLiteStatement> {
    const [oldestSql] = statements.keys();
    if (oldestSql && statements.size >= STATEMENT_CACHE_SIZE) await evictStatement(oldestSql);
    const statement = await connection.prepareAsync(sql);
    statements.set(sql, statement);
    return statement;
  }

  return {
    runScript: (sql) => connection.execAsync(sql),
    async runQuery(sql, params) {
      const statement = statements.get(sql) ?? (await prepareStatement(sql));
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } catch (error) {
        await evictStatement(sql);
        throw error;
      }
    },
  };
}
