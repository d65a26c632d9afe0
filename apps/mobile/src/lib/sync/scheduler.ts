import { MINUTE_MS } from '@fernday/core/dates';
import { debounce, noop } from 'es-toolkit';

import { BackendError } from '@/lib/api/backend-error';
import type { PushChannel } from '@/lib/api/push-channel';
import type { Database } from '@/lib/db/database';

import { syncCheckpoint } from './checkpoint';
import type { SyncClient } from './sync-client';

const CHANGE_DEBOUNCE_MS = 3000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = MINUTE_MS / 2;

type SchedulerOptions = { client: SyncClient; database: Database; pushChannel?: PushChannel };

export type SyncScheduler = {
  /** Syncs at once, and retries with backoff while the app is in the foreground. */
  requestSync(): void;
  setForeground(isForeground: boolean): void;
  stop(): void;
};

/** Exponential backoff. The jitter spreads out the devices that one outage disconnected. */
function getRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  const retryAfterMs = error instanceof BackendError ? error.retryAfterMs : 0;
  return Math.max(backoffMs * (1 - Math.random() / 2), retryAfterMs);
}

/** Decides when a signed-in device syncs. It starts in the foreground, with a sync. */
export function startSyncScheduler(options: SchedulerOptions): SyncScheduler {
  const { client, database, pushChannel } = options;
  let isForeground = true;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let pollController: AbortController | null = null;

  function scheduleRetry(error: unknown): void {
    clearTimeout(retryTimer);
    if (!isForeground) return;
    retryTimer = setTimeout(runScheduledSync, getRetryDelayMs(failureCount, error));
    failureCount += 1;
  }

  function runScheduledSync(): void {
    clearTimeout(retryTimer);
    syncAfterChanges.cancel();
    client.syncNow().catch(scheduleRetry);
  }

  /** Resolves once the server has changes that this device lacks. */
  async function waitForRemoteChanges(signal: AbortSignal): Promise<void> {
    while (true) {
      const { cursor } = await database.read(syncCheckpoint.read);
      if (cursor === null) return;
      const hasChanged = await client.session.callBackend((backend, { token }) =>
        backend.waitForChanges({ token, signal }, cursor),
      );
      // Only a successful poll resets the backoff: a proxy can pass syncs and still break polls.
      failureCount = 0;
      if (!hasChanged) continue;

      // This device's own push also ends the poll, and then moves the cursor.
      await client.waitUntilIdle();
      if ((await database.read(syncCheckpoint.read)).cursor === cursor) return;
    }
  }

  function stopPolling(): void {
    pollController?.abort();
    pollController = null;
  }

  async function pollForChanges(): Promise<void> {
    if (!isForeground || pollController) return;
    pollController = new AbortController();
    const { signal } = pollController;
    try {
      await waitForRemoteChanges(signal);
      if (!signal.aborted) runScheduledSync();
    } catch (error) {
      if (!signal.aborted) scheduleRetry(error);
    }
    if (!signal.aborted) pollController = null;
  }

  function requestSync(): void {
    failureCount = 0;
    // After a change of network, the connection of a running poll may be dead without an error.
    stopPolling();
    runScheduledSync();
  }

  function pauseScheduling(): void {
    isForeground = false;
    clearTimeout(retryTimer);
    stopPolling();
  }

  const syncAfterChanges = debounce(runScheduledSync, CHANGE_DEBOUNCE_MS);
  const unsubscribeFunctions = [
    database.subscribe(({ hasQueuedOps }) => {
      if (hasQueuedOps) syncAfterChanges();
    }),
    client.subscribe('synced', () => void pollForChanges()),
    pushChannel?.subscribe(runScheduledSync) ?? noop,
  ];
  // Without a registration, changes still arrive through the long poll.
  pushChannel?.register().catch(noop);
  requestSync();

  return {
    requestSync,
    setForeground(value) {
      if (value === isForeground) return;
      if (value) {
        isForeground = true;
        requestSync();
      } else {
        pauseScheduling();
        // The OS may suspend the app before the debounce ends.
        syncAfterChanges.flush();
      }
    },
    stop() {
      pauseScheduling();
      syncAfterChanges.cancel();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
