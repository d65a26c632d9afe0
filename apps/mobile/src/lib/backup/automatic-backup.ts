import { MINUTE_MS } from '@fernday/core/dates';
import { debounce, noop } from 'es-toolkit';

import { type BackupContext, lastBackupAt, uploadBackupIfDue } from './upload-backup';

/** Waits for a pause in the user's edits, since each edit restarts a snapshot. */
const IDLE_DELAY_MS = 5000;
const RETRY_DELAY_MS = 15 * MINUTE_MS;

/** Makes the daily backup after a finished sync. Returns a function that stops it. */
export function startAutomaticBackup(
  context: BackupContext,
  idleDelayMs = IDLE_DELAY_MS,
): () => void {
  const { database, client } = context;
  let isRunning = false;
  let nextAttemptAt = 0;

  async function attemptBackup(): Promise<void> {
    if (isRunning || database.clock.getNow() < nextAttemptAt) return;
    isRunning = true;
    try {
      await uploadBackupIfDue(context);
    } catch {
      nextAttemptAt = database.clock.getNow() + RETRY_DELAY_MS;
    } finally {
      isRunning = false;
    }
  }

  const scheduleBackup = debounce(attemptBackup, idleDelayMs);
  const subscriptions = [
    client.subscribe('synced', () => scheduleBackup()),
    client.subscribe('accountChanged', () => {
      nextAttemptAt = 0;
      database.write((transaction) => lastBackupAt.write(transaction, null)).catch(noop);
    }),
  ];
  return () => {
    scheduleBackup.cancel();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
