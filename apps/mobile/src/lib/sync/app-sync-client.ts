import AsyncStorage from '@react-native-async-storage/async-storage';
import { memoize, noop } from 'es-toolkit';

import type { Database } from '@/lib/db/database';
import { tokenStorage } from '@/lib/platform/token-storage';
import type { Services } from '@/lib/services/services';

import { syncCheckpoint } from './checkpoint';
import { createSyncClient, type SyncClient } from './sync-client';

const CURSOR_STORAGE_KEY = 'fernday.lastSyncCursor';

type ClientOptions = Pick<Services, 'getBackend' | 'crashReporter'> & { database: Database };

/** Sync reads only the cursor in SQLite, since this copy can outlive the records. */
async function mirrorCursor(database: Database): Promise<void> {
  const { cursor } = await database.read(syncCheckpoint.read);
  if (cursor === null) await AsyncStorage.removeItem(CURSOR_STORAGE_KEY);
  else await AsyncStorage.setItem(CURSOR_STORAGE_KEY, cursor);
}

function createAppSyncClient(options: ClientOptions): SyncClient {
  const client = createSyncClient({ ...options, tokenStorage });
  for (const event of ['synced', 'erased', 'accountChanged'] as const) {
    client.subscribe(event, () => void mirrorCursor(options.database).catch(noop));
  }
  return client;
}

/** Screens and background tasks share one client per database, so that syncs never overlap. */
export const getSyncClient = memoize(createAppSyncClient, {
  getCacheKey: ({ database }) => database,
});

/** Syncs once without any screen. It calls no backend when signed out, and never rejects. */
export async function syncInBackground({
  getDatabase,
  getBackend,
  crashReporter,
}: Services): Promise<void> {
  try {
    await getSyncClient({ database: await getDatabase(), getBackend, crashReporter }).syncNow();
  } catch {
    // The ops stay queued for the next trigger.
  }
}
