import { noop } from 'es-toolkit';
import { useEffect } from 'react';

import { useDatabase } from '@/lib/db/DatabaseProvider';
import { useSyncClient } from '@/lib/sync/useSyncClient';

import { startAutomaticBackup } from './automatic-backup';
import { deleteExpiredSafetySnapshot } from './safety-snapshot';

export function useBackupRuntime(): void {
  const database = useDatabase();
  const client = useSyncClient();
  useEffect(() => {
    database.write(deleteExpiredSafetySnapshot).catch(noop);
    return startAutomaticBackup({ database, client });
  }, [database, client]);
}
