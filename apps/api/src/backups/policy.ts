import type { BackupConflict } from '@fernday/core/backup';

import { ApiError } from '../api-error';
import { getResetReason, parseCursor, type SyncState } from '../sync/cursor';

type BackupMetadata = { day: string; cursor: string; taskCount: number };

type Replacement = {
  candidate: BackupMetadata;
  latest: BackupMetadata | undefined;
  syncState: SyncState;
  allowSmaller: boolean;
};

/** A snapshot with fewer than this share of the tasks needs confirmation to replace a backup. */
const MIN_TASK_RATIO = 0.5;

function createConflictError(code: BackupConflict, message: string): ApiError {
  return new ApiError(409, code, message);
}

function isStale({ candidate, latest, syncState }: Replacement): boolean {
  const cursor = parseCursor(candidate.cursor);
  if (getResetReason(cursor, syncState) !== null) return true;

  const latestCursor = latest && parseCursor(latest.cursor);
  return latestCursor?.epoch === cursor.epoch && cursor.seq < latestCursor.seq;
}

/** Throws a 409 `ApiError` when storing `candidate` could displace a better backup. */
export function assertBackupAllowed(replacement: Replacement): void {
  const { candidate, latest, allowSmaller } = replacement;
  if (isStale(replacement)) {
    throw createConflictError('backup_stale', 'This device must finish syncing before a backup.');
  }
  if (!latest) return;

  if (candidate.taskCount === 0 && latest.taskCount > 0) {
    throw createConflictError(
      'backup_empty',
      'There are no tasks to back up, so your earlier backups were kept.',
    );
  }
  const isMuchSmaller = candidate.taskCount < latest.taskCount * MIN_TASK_RATIO;
  if (candidate.day === latest.day && isMuchSmaller && !allowSmaller) {
    throw createConflictError(
      'backup_smaller',
      `Today’s backup holds ${latest.taskCount} tasks, and the new one would hold only ${candidate.taskCount}.`,
    );
  }
}
