// A browser lets one tab open the database files, and frees them only when that tab unloads.
// A Web Lock decides which tab that is.
import { once } from 'es-toolkit/function';
import { create } from 'zustand';

import type { DatabaseAccess } from './database-access';

const LOCK_NAME = 'fernday-database';

export const useDatabaseAccess = create<DatabaseAccess>(() => ({ requestTakeover: null }));

function requestLock(onGranted: () => void): void {
  const takeoverChannel = new BroadcastChannel(LOCK_NAME);

  function holdLock(): Promise<never> {
    // Reloading releases the lock to the waiting tab, and leaves this one blocked.
    takeoverChannel.onmessage = () => location.reload();
    // Without this the browser may evict the database when disk space is low.
    void navigator.storage.persist();
    useDatabaseAccess.setState({ requestTakeover: null });
    onGranted();
    return new Promise(() => undefined);
  }

  function waitForLock(): void {
    const request = new AbortController();
    navigator.locks.request(LOCK_NAME, { signal: request.signal }, holdLock).catch(() => undefined);
    // When a third tab requests a takeover, this tab moves behind it in the lock's queue.
    takeoverChannel.onmessage = () => {
      request.abort();
      waitForLock();
    };
  }

  void navigator.locks.request(LOCK_NAME, { ifAvailable: true }, (lock) => {
    if (lock) return holdLock();

    waitForLock();
    useDatabaseAccess.setState({ requestTakeover: () => takeoverChannel.postMessage('takeover') });
  });
}

export const waitForDatabaseAccess = once(() => new Promise<void>(requestLock));
