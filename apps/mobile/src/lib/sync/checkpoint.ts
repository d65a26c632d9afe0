import { defineDeviceValue } from '@/lib/db/device-state';
import type { Transaction } from '@/lib/db/transaction';

type SyncCheckpoint = {
  /** Commits in the same transaction as the page that it follows. */
  cursor: string | null;
  /** The device time of the last finished pull. */
  syncedAt: number | null;
};

export const INITIAL_CHECKPOINT: SyncCheckpoint = { cursor: null, syncedAt: null };

export const syncCheckpoint = defineDeviceValue('syncCheckpoint', INITIAL_CHECKPOINT);

export async function updateCheckpoint(
  transaction: Transaction,
  patch: Partial<SyncCheckpoint>,
): Promise<void> {
  const checkpoint = await syncCheckpoint.read(transaction.orm);
  await syncCheckpoint.write(transaction, { ...checkpoint, ...patch });
}
