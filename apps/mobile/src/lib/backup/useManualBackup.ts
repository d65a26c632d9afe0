import type { BackupConflict } from '@fernday/core/backup';
import { useMutation } from '@tanstack/react-query';

import { hasCode } from '@/lib/api/backend-error';
import { useDatabase } from '@/lib/db/DatabaseProvider';
import { showDialog } from '@/lib/feedback/dialog';
import { showErrorToast } from '@/lib/feedback/error-toast';
import { showToast } from '@/lib/feedback/toast';
import { useSyncClient } from '@/lib/sync/useSyncClient';

import { uploadBackup } from './upload-backup';
import { useProgress } from './useProgress';

/** `fraction` is null while no backup is running. */
type ManualBackup = { fraction: number | null; startBackup(): void };

const SMALLER_BACKUP_CODE: BackupConflict = 'backup_smaller';

export function useManualBackup(): ManualBackup {
  const context = { database: useDatabase(), client: useSyncClient() };
  const [fraction, onProgress] = useProgress();

  const { mutate, isPending } = useMutation({
    mutationFn({ allowSmaller }: { allowSmaller: boolean }) {
      onProgress(0);
      return uploadBackup(context, { allowSmaller, onProgress });
    },
    onSuccess: () => showToast({ message: 'Backed up' }),
    onError(error) {
      if (hasCode(error, SMALLER_BACKUP_CODE)) {
        void confirmSmallerBackup(error.message);
      } else {
        showErrorToast(error);
      }
    },
  });

  async function confirmSmallerBackup(message: string): Promise<void> {
    const choice = await showDialog({
      title: 'Replace today’s backup?',
      message,
      choices: [{ value: 'replace', label: 'Replace backup', variant: 'danger' }],
    });
    if (choice) mutate({ allowSmaller: true });
  }

  return {
    fraction: isPending ? fraction : null,
    startBackup: () => mutate({ allowSmaller: false }),
  };
}
