import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { use } from 'react';

import { ScreenVisibilityContext } from '@/lib/navigation/screen-visibility';
import { useAccount } from '@/lib/sync/useSyncClient';

import { ensureLocalFile } from './local-files';
import { useAttachmentContext } from './useAttachmentContext';

type LocalFile = { path: string; uri: string };

export const LOCAL_FILE_QUERY_KEY = 'localFile';

/** Loads this device's copy of an attachment's file, and downloads it first if there is none. */
export function useLocalFile(attachmentId: string): UseQueryResult<LocalFile> {
  const context = useAttachmentContext();
  const account = useAccount();
  return useQuery({
    queryKey: [LOCAL_FILE_QUERY_KEY, attachmentId, account?.id],
    async queryFn() {
      const path = await ensureLocalFile(context, attachmentId);
      const uri = await context.fileStore.getUri(path);
      if (uri === null) throw new Error(`No file is stored at path ${path}.`);
      return { path, uri };
    },
    // A record can sync before its file is uploaded. Retries back off, and end when it is hidden.
    retry: account !== null,
    subscribed: use(ScreenVisibilityContext),
  });
}
