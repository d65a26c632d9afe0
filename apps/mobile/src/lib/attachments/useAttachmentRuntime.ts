import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { startFileCleanup } from './file-cleanup';
import { startUploadQueue } from './upload-queue';
import { useAttachmentContext } from './useAttachmentContext';
import { LOCAL_FILE_QUERY_KEY } from './useLocalFile';

export function useAttachmentRuntime(): void {
  const context = useAttachmentContext();
  const queryClient = useQueryClient();
  useEffect(() => startFileCleanup(context), [context]);
  useEffect(() => startUploadQueue(context), [context]);
  useEffect(() => {
    const clearCachedUris = (): void =>
      queryClient.removeQueries({ queryKey: [LOCAL_FILE_QUERY_KEY] });
    return context.client.subscribe('erased', clearCachedUris);
  }, [context, queryClient]);
}
