import { defineDeviceValue } from '@/lib/db/device-state';

export type SyncCheckpoint = {
  cursor: string | null;
  /** True from the first page of a pull until the repairs that follow its last page. */
  isPullIncomplete: boolean;
};

export const INITIAL_CHECKPOINT: SyncCheckpoint = { cursor: null, isPullIncomplete: false };

/** Commits in the same transaction as the page that it describes. */
export const syncCheckpoint = defineDeviceValue('syncCheckpoint', INITIAL_CHECKPOINT);

/** The device time of the last finished sync with the current account. */
export const lastSyncedAt = defineDeviceValue<number | null>('lastSyncedAt', null);
