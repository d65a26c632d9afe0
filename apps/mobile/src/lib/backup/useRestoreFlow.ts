import { assertBackupSize, BackupFormatError } from '@fernday/core/backup';
import { noop } from 'es-toolkit';
import { useState } from 'react';

import { getErrorMessage } from '@/lib/api/backend-error';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { useDatabase } from '@/lib/db/DatabaseProvider';
import { showToast } from '@/lib/feedback/toast';
import { announceMessage } from '@/lib/platform/announce';
import { pickDocument } from '@/lib/platform/pick-document';
import { useSyncClient } from '@/lib/sync/useSyncClient';

import { type BackupSource, createArchiveSource, createJsonSource } from './archive';
import { previewRestore, type RestorePreview } from './preview-restore';
import { restoreBackup } from './restore-backup';
import { loadSafetySnapshot } from './safety-snapshot';
import { useProgress } from './useProgress';

type FlowState =
  | { step: 'choose'; errorMessage?: string }
  | { step: 'checking' }
  | { step: 'preview'; source: BackupSource; preview: RestorePreview }
  | { step: 'restoring' };

export type RestoreFlow = {
  state: FlowState;
  /** The progress of the `checking` or `restoring` step. */
  fraction: number;
  chooseBackup(day: string): void;
  chooseFile(): void;
  chooseSafetySnapshot(): void;
  resetFlow(): void;
  confirmRestore(source: BackupSource): void;
};

export function useRestoreFlow(onRestored: () => void): RestoreFlow {
  const database = useDatabase();
  const client = useSyncClient();
  const { runCommand } = useCommandRunner();
  const [state, setState] = useState<FlowState>({ step: 'choose' });
  const [fraction, onProgress] = useProgress();

  function startStep(step: 'checking' | 'restoring'): void {
    onProgress(0);
    setState({ step });
  }

  function showError(error: unknown): void {
    const errorMessage =
      error instanceof BackupFormatError ? error.message : getErrorMessage(error);
    setState({ step: 'choose', errorMessage });
    announceMessage(errorMessage);
  }

  /** A change that this device has not pulled would escape the restore and arrive after it. */
  async function pullChanges(): Promise<void> {
    if (client.session.store.getState().account) await client.syncNow();
  }

  async function showPreview(loadSource: () => Promise<BackupSource>): Promise<void> {
    startStep('checking');
    const source = await loadSource();
    await pullChanges();
    const preview = await previewRestore(database, source, onProgress);
    setState({ step: 'preview', source, preview });
  }

  async function downloadSource(day: string): Promise<BackupSource> {
    const archive = await client.session.callBackend((backend, credentials) =>
      backend.downloadBackup(credentials, day),
    );
    return createArchiveSource(archive);
  }

  async function previewFile(): Promise<void> {
    const file = await pickDocument();
    if (!file) return;
    assertBackupSize(file.sizeBytes);
    await showPreview(async () => createJsonSource(await file.readBytes()));
  }

  async function undoRestore(): Promise<void> {
    showToast({ message: 'Undoing the restore…' });
    const result = await runCommand(async (transaction) =>
      restoreBackup(transaction, await loadSafetySnapshot(transaction.orm), noop),
    );
    if (result) showToast({ message: 'Undone' });
  }

  async function applyRestore(source: BackupSource): Promise<void> {
    startStep('restoring');
    await pullChanges();
    const result = await runCommand((transaction) =>
      restoreBackup(transaction, source, onProgress),
    );
    setState({ step: 'choose' });
    if (!result) return;

    onRestored();
    const undoAction = { label: 'Undo', onPress: () => void undoRestore() };
    showToast({ message: 'Backup restored', actions: [undoAction] });
  }

  return {
    state,
    fraction,
    chooseBackup: (day) => void showPreview(() => downloadSource(day)).catch(showError),
    chooseFile: () => void previewFile().catch(showError),
    chooseSafetySnapshot: () =>
      void showPreview(() => database.read(loadSafetySnapshot)).catch(showError),
    resetFlow: () => setState({ step: 'choose' }),
    confirmRestore: (source) => void applyRestore(source).catch(showError),
  };
}
