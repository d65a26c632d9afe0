import { useEffect } from 'react';

import { useDatabase } from '@/lib/db/DatabaseProvider';
import { useServices } from '@/lib/services/services';
import { useSyncClient } from '@/lib/sync/useSyncClient';

import { startDraftStorage } from './draft-storage';
import { takeDraft } from './draft-store';

export function useQuickAddRuntime(): void {
  const database = useDatabase();
  const client = useSyncClient();
  const { crashReporter } = useServices();
  useEffect(
    () => startDraftStorage(database, (error) => crashReporter?.reportError(error)),
    [database, crashReporter],
  );
  useEffect(() => client.subscribe('erased', takeDraft), [client]);
}
