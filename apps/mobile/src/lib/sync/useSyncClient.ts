import type { Account } from '@fernday/core/contract';
import { useStore } from 'zustand';

import type { SessionState } from '@/lib/account/session';
import { useDatabase } from '@/lib/db/DatabaseProvider';
import { useServices } from '@/lib/services/services';

import { getSyncClient } from './app-sync-client';
import type { SyncClient, SyncStatus } from './sync-client';

export function useSyncClient(): SyncClient {
  const { getBackend, crashReporter } = useServices();
  return getSyncClient({ database: useDatabase(), getBackend, crashReporter });
}

export function useSessionState<T>(selector: (state: SessionState) => T): T {
  return useStore(useSyncClient().session.store, selector);
}

/** Returns null while signed out. */
export function useAccount(): Account | null {
  return useSessionState((state) => state.account);
}

export function useSyncStatus<T>(selector: (status: SyncStatus) => T): T {
  return useStore(useSyncClient().statusStore, selector);
}
