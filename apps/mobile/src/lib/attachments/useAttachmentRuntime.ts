import { useEffect } from 'react';

import { startFileCleanup } from './file-cleanup';
import { startUploadQueue } from './upload-queue';
import { useAttachmentContext } from './useAttachmentContext';

export function useAttachmentRuntime(): void {
  const context = useAttachmentContext();
  useEffect(() => startFileCleanup(context), [context]);
  useEffect(() => startUploadQueue(context), [context]);
}
