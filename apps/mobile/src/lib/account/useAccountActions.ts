import type { Account } from '@fernday/core/contract';
import { useMutation } from '@tanstack/react-query';
import { noop, withTimeout } from 'es-toolkit';

import { useDatabase } from '@/lib/db/DatabaseProvider';
import { showErrorToast } from '@/lib/feedback/error-toast';
import { showToast } from '@/lib/feedback/toast';
import { hasPendingOps } from '@/lib/sync/outbox-status';
import { useSyncClient } from '@/lib/sync/useSyncClient';

import { askDeleteAccountChoice, askSignOutChoice } from './dialogs';
import { countUnsentData } from './local-data';

const FINAL_SYNC_TIMEOUT_MS = 3000;

/** Each action asks its questions first, and tells the user the outcome. */
type AccountActions = { isPending: boolean; signOut: () => void; deleteAccount: () => void };

export function useAccountActions(account: Account): AccountActions {
  const database = useDatabase();
  const { session, syncNow } = useSyncClient();
  const { mutate: runAction, isPending } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onError: showErrorToast,
  });

  async function signOut(): Promise<void> {
    // The dialog warns of whatever this sync fails to send.
    if (await database.read(hasPendingOps)) {
      await withTimeout(syncNow, FINAL_SYNC_TIMEOUT_MS).catch(noop);
    }
    const localData = await askSignOutChoice(await database.read(countUnsentData));
    if (localData === null) return;
    await session.signOut(localData);
    showToast({ message: 'Signed out' });
  }

  async function deleteAccount(): Promise<void> {
    const localData = await askDeleteAccountChoice(account);
    if (localData === null) return;
    await session.deleteAccount(localData);
    showToast({ message: 'Account deleted' });
  }

  return {
    isPending,
    signOut: () => runAction(signOut),
    deleteAccount: () => runAction(deleteAccount),
  };
}
