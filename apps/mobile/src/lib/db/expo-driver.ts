import { openDatabaseAsync } from 'expo-sqlite';

import { waitForDatabaseAccess } from '@/lib/platform/database-access';

import type { SqliteDriver } from './driver';

const DATABASE_NAME = 'fernday.db';

/**
 * Call this once per process: on Android a second open shares the native handle, and collecting
 * either wrapper closes both. Only the async API is used, because the sync API fails in browsers.
 */
export async function openExpoDriver(): Promise<SqliteDriver> {
  await waitForDatabaseAccess();
  const connection = await openDatabaseAsync(DATABASE_NAME);
  return {
    runScript: (sql) => connection.execAsync(sql),
    async runQuery(sql, params) {
      const statement = await connection.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } finally {
        // Finalizing a failed statement throws a second error that would hide the first.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
