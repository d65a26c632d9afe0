import { SYNC_PROTOCOL_VERSION } from '@fernday/core/contract';
import { ENTITIES } from '@fernday/core/records';
import { Mutex } from 'async-mutex';
import mitt from 'mitt';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createSession,
  createSignedOutError,
  type Session,
  type SessionCredentials,
  type SessionEvent,
  type SessionOptions,
} from '@/lib/account/session';
import type { Backend } from '@/lib/api/backend';
import { BackendError, getErrorMessage, hasCode } from '@/lib/api/backend-error';
import type { CrashReporter } from '@/lib/services/phone-services';

import type { SyncContext } from './exchange-pages';
import { retryUnreadableRecords } from './pulled-records';
import { runSync } from './run-sync';

export type SyncStatus = {
  isSyncing: boolean;
  /** The number of records that the current or last sync has pulled. */
  pulledCount: number;
  /** True while the device has no network, or the server cannot be reached. */
  isOffline: boolean;
  /** Why the last sync failed, in the user's words. Null after a success. */
  errorMessage: string | null;
};

export type SyncEvent = SessionEvent | 'synced' | 'reconnected';

export type SyncClient = {
  session: Session;
  statusStore: StoreApi<SyncStatus>;
  /** Resolves after a finished pull that began after this call. One sync runs at a time. */
  syncNow(): Promise<void>;
  /** Resolves when no sync is running. */
  waitUntilIdle(): Promise<void>;
  /** Reports whether the device has a network connection. */
  setConnected(isConnected: boolean): void;
  /** Returns a function that unsubscribes. */
  subscribe(event: SyncEvent, listener: () => void): () => void;
};

type SyncClientOptions = Omit<SessionOptions, 'emitEvent'> & { crashReporter?: CrashReporter };

const IDLE_STATUS: SyncStatus = {
  isSyncing: false,
  pulledCount: 0,
  isOffline: false,
  errorMessage: null,
};

export function createSyncClient(options: SyncClientOptions): SyncClient {
  const { database, crashReporter } = options;
  const events = mitt<Record<SyncEvent, undefined>>();
  const session = createSession({ ...options, emitEvent: events.emit });
  const statusStore = createStore(() => IDLE_STATUS);
  const mutex = new Mutex();
  let queuedSync: Promise<void> | null = null;
  // Only a new release can read more, so one attempt per process is enough.
  let hasRetriedUnreadableRecords = false;
  // Every retry repeats a local error, so it is reported once until a sync succeeds.
  let hasReportedError = false;

  session.store.subscribe(({ account }) => {
    if (!account) statusStore.setState({ errorMessage: null });
  });

  function setConnected(isConnected: boolean): void {
    const wasOffline = statusStore.getState().isOffline;
    statusStore.setState({ isOffline: !isConnected });
    if (isConnected && wasOffline) events.emit('reconnected');
  }

  async function syncSession(backend: Backend, credentials: SessionCredentials): Promise<void> {
    const { deviceId, signal } = credentials;
    const pulledEntities = new Set<string>();
    const context: SyncContext = {
      read: database.read,
      async write(command) {
        const { value } = await database.write((transaction) =>
          signal.aborted ? Promise.reject(createSignedOutError()) : command(transaction),
        );
        return value;
      },
      prepareOps: backend.prepareOps,
      async requestPage(cursor, ops) {
        const request = { protocolVersion: SYNC_PROTOCOL_VERSION, deviceId, cursor, ops };
        const response = await backend.exchangeChanges(credentials, request);
        return { ...response, receivedAt: database.clock.getNow() };
      },
      onRecordsStored(records) {
        records.forEach(({ entity }) => pulledEntities.add(entity));
        statusStore.setState(({ pulledCount }) => ({ pulledCount: pulledCount + records.length }));
      },
    };

    try {
      if (!hasRetriedUnreadableRecords) {
        context.onRecordsStored(await context.write(({ orm }) => retryUnreadableRecords(orm)));
        hasRetriedUnreadableRecords = true;
      }
      await runSync(context);
    } finally {
      // Screens refetch once per sync rather than once per page.
      await database.write(async ({ markChanged }) => {
        ENTITIES.filter((entity) => pulledEntities.has(entity)).forEach(markChanged);
        markChanged('syncOp');
      });
    }
  }

  async function syncAndReport(): Promise<void> {
    statusStore.setState({ isSyncing: true, pulledCount: 0 });
    try {
      await session.callBackend(syncSession);
    } catch (error) {
      if (!(error instanceof BackendError) && !hasReportedError) {
        crashReporter?.reportError(error);
        hasReportedError = true;
      }
      const isSignedIn = session.store.getState().account !== null;
      const errorMessage = isSignedIn ? getErrorMessage(error) : null;
      if (hasCode(error, 'unreachable')) setConnected(false);
      statusStore.setState({ isSyncing: false, errorMessage });
      throw error;
    }
    hasReportedError = false;
    statusStore.setState({ isSyncing: false, errorMessage: null });
    setConnected(true);
    events.emit('synced');
  }

  return {
    session,
    statusStore,
    setConnected,
    syncNow() {
      queuedSync ??= mutex.runExclusive(() => {
        queuedSync = null;
        return syncAndReport();
      });
      return queuedSync;
    },
    waitUntilIdle: () => mutex.waitForUnlock(),
    subscribe(event, listener) {
      events.on(event, listener);
      return () => events.off(event, listener);
    },
  };
}
