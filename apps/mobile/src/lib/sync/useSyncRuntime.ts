import NetInfo from '@react-native-community/netinfo';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDatabase } from '@/lib/db/DatabaseProvider';
import { showErrorToast } from '@/lib/feedback/error-toast';
import { useServices } from '@/lib/services/services';
import { useToday } from '@/lib/time/current-time';

import { useManualSync } from './manual-sync';
import { purgeWhileSignedOut } from './purge';
import { startSyncScheduler, type SyncScheduler } from './scheduler';
import type { SyncClient } from './sync-client';
import { useAccount, useSyncClient } from './useSyncClient';

/** Returns a function that unsubscribes. */
function subscribeToNetwork(client: SyncClient, scheduler: SyncScheduler): () => void {
  // By default netinfo tests the connection against a third party's URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let previousType: string | undefined;
  return NetInfo.addEventListener(({ isConnected, type }) => {
    if (isConnected === null) return;
    client.setConnected(isConnected);
    const currentType = isConnected ? type : 'none';
    const hasNetworkChanged = previousType !== undefined && previousType !== currentType;
    previousType = currentType;
    if (isConnected && hasNetworkChanged) scheduler.requestSync();
  });
}

export function useSyncRuntime(): void {
  const client = useSyncClient();
  const database = useDatabase();
  const { pushChannel } = useServices();
  const account = useAccount();
  const today = useToday();

  useEffect(() => {
    // The keychain cannot be read before the first unlock, so each foreground tries again.
    const loadSession = (): void => void client.session.load().catch(noop);
    loadSession();
    const subscription = AppState.addEventListener('change', loadSession);
    return () => subscription.remove();
  }, [client]);

  useEffect(() => {
    // A purge that fails runs again on the next day or launch.
    database.write(purgeWhileSignedOut).catch(noop);
  }, [database, today]);

  useEffect(() => {
    if (!account) return undefined;

    const scheduler = startSyncScheduler({ client, database, pushChannel });
    scheduler.setForeground(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      scheduler.setForeground(state !== 'background'),
    );
    const unsubscribeFromNetwork = subscribeToNetwork(client, scheduler);
    useManualSync.setState({ runManualSync: () => client.syncNow().catch(showErrorToast) });
    return () => {
      useManualSync.setState({ runManualSync: null });
      unsubscribeFromNetwork();
      subscription.remove();
      scheduler.stop();
    };
  }, [account, client, database, pushChannel]);
}
