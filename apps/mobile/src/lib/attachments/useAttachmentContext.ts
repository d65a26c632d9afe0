import { useMemo } from 'react';

import { useDatabase } from '@/lib/db/DatabaseProvider';
import { fileStore } from '@/lib/platform/file-store';
import { useSyncClient } from '@/lib/sync/useSyncClient';

import type { AttachmentContext } from './context';

export function useAttachmentContext(): AttachmentContext {
  const database = useDatabase();
  const client = useSyncClient();
  return useMemo(() => ({ database, client, fileStore }), [database, client]);
}
