import type { CreateSessionResponse } from '@fernday/core/contract';

import type { LocalDataChoice } from '@/lib/account/session';
import type { Backend } from '@/lib/api/backend';
import type { DatabaseOptions } from '@/lib/db/database';
import type { TokenStorage } from '@/lib/platform/token-storage.types';
import type { CrashReporter } from '@/lib/services/phone-services';
import { createSyncClient } from '@/lib/sync/sync-client';

import { openTestDatabase } from '../device/test-database';

type DeviceOptions = Partial<DatabaseOptions> & {
  tokenStorage?: TokenStorage;
  crashReporter?: CrashReporter;
};

function createMemoryTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}

/** Creates the app's sync client on real SQLite. It syncs only when told to. */
export async function createTestDevice(backend: Backend, options: DeviceOptions = {}) {
  const { tokenStorage = createMemoryTokenStorage(), crashReporter, ...databaseOptions } = options;
  const database = await openTestDatabase(databaseOptions);
  const createClient = () =>
    createSyncClient({ database, getBackend: async () => backend, tokenStorage, crashReporter });

  const device = {
    database,
    tokenStorage,
    client: createClient(),
    /** `keptData` answers the question about another account's records. */
    signIn: (response: CreateSessionResponse, keptData: LocalDataChoice | null = null) =>
      device.client.session.signIn(response, async () => keptData),
    /** Discards everything that the app holds only in memory. */
    restartApp() {
      device.client = createClient();
    },
  };
  return device;
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;
