import { randomUUID } from 'expo-crypto';

import { loadDeferredModule } from '@/deferred/load';
import { openDatabase } from '@/lib/db/database';
import { openExpoDriver } from '@/lib/db/expo-driver';
import { deviceClock } from '@/lib/platform/locale';

import { memoizeAsync } from './memoize-async';
import type { Services } from './services';

/** Creates the services that phones and browsers share. Without `serverUrl` there is no sign-in. */
export function createServices(serverUrl: string | undefined): Services {
  const getDriver = memoizeAsync(openExpoDriver);
  return {
    clock: deviceClock,
    getDatabase: memoizeAsync(async () =>
      openDatabase({
        driver: await getDriver(),
        clock: deviceClock,
        createId: randomUUID,
        loadFieldParser: async () => (await loadDeferredModule()).parseFields,
      }),
    ),
    getBackend: serverUrl
      ? memoizeAsync(async () => (await loadDeferredModule()).createHttpBackend(serverUrl))
      : undefined,
  };
}
