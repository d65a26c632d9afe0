import { isNewerVersion, SYNC_LIMITS, type SyncRejection } from '@fernday/core';

import { areConcurrentEdits, createReplacedEdit } from './replaced-edits';
import { formatRecordKey, type NewVersion, type Version } from './versions';

export const MAX_ACCOUNT_RECORD_BYTES = 256 * 1024 * 1024;
/** The most that the timestamps of a deletion add to a payload. */
const TOMBSTONE_OVERHEAD_BYTES = 32;

const CLOCK_AHEAD_MESSAGE = 'The clock on this device is ahead. Check its date and time.';
const QUOTA_EXCEEDED_MESSAGE =
  'Your account is full. Deleted tasks free their space after 30 days.';

type MergeInput = {
  incomingVersions: NewVersion[];
  /** The stored version of each incoming record that exists. */
  storedVersions: Version[];
  recordBytes: number;
  now: number;
};

export type MergeResult = {
  /** The versions to store, at most one per record. */
  writes: NewVersion[];
  /** The final version of each record for which an incoming version lost or was ahead. */
  winners: Version[];
  replacedEdits: NewVersion[];
  rejections: SyncRejection[];
  /** The account's size after `writes`. */
  recordBytes: number;
};

function isNewerThan(candidate: Version, current: Version): boolean {
  return isNewerVersion(
    { updatedAt: candidate.payload.updatedAt, opId: candidate.opId },
    { updatedAt: current.payload.updatedAt, opId: current.opId },
  );
}

function isClockAhead(incoming: Version, current: Version | undefined, now: number): boolean {
  const latestKnownTime = Math.max(now, current?.payload.updatedAt ?? 0);
  return incoming.payload.updatedAt > latestKnownTime + SYNC_LIMITS.clockSkewMs;
}

/** A full account still accepts deletions, and edits that do not grow a record. */
function exceedsQuota(
  incoming: Version,
  current: Version | undefined,
  totalBytes: number,
): boolean {
  if (totalBytes <= MAX_ACCOUNT_RECORD_BYTES) return false;
  if (!current) return true;
  const isDeletion = incoming.payload.deletedAt !== null && current.payload.deletedAt === null;
  return incoming.sizeBytes > current.sizeBytes + (isDeletion ? TOMBSTONE_OVERHEAD_BYTES : 0);
}

/** Applies last write wins to the incoming versions, in order. Performs no I/O. */
export function mergeVersions(input: MergeInput): MergeResult {
  const { incomingVersions, storedVersions, now } = input;
  const currentByKey = new Map(storedVersions.map((stored) => [formatRecordKey(stored), stored]));
  const writesByKey = new Map<string, NewVersion>();
  const replacedEditsByKey = new Map<string, NewVersion>();
  const losingKeys = new Set<string>();
  const rejections: SyncRejection[] = [];
  let { recordBytes } = input;

  for (const incoming of incomingVersions) {
    const { opId } = incoming;
    const key = formatRecordKey(incoming);
    const current = currentByKey.get(key);
    const isReplay = current?.opId === opId;
    if (isReplay) continue;

    if (isClockAhead(incoming, current, now)) {
      rejections.push({ opId, code: 'clock_ahead', message: CLOCK_AHEAD_MESSAGE });
      // The client needs the stored version to choose an `updatedAt` that is newer than it.
      if (current) losingKeys.add(key);
      continue;
    }

    const isWinner = !current || isNewerThan(incoming, current);
    if (isWinner) {
      const addedBytes = incoming.sizeBytes - (current?.sizeBytes ?? 0);
      if (exceedsQuota(incoming, current, recordBytes + addedBytes)) {
        rejections.push({ opId, code: 'quota_exceeded', message: QUOTA_EXCEEDED_MESSAGE });
        continue;
      }
      recordBytes += addedBytes;
      currentByKey.set(key, incoming);
      writesByKey.set(key, incoming);
    } else {
      losingKeys.add(key);
    }

    if (current && areConcurrentEdits(incoming, current)) {
      const replacedEdit = isWinner
        ? createReplacedEdit(current, incoming, now)
        : createReplacedEdit(incoming, current, now);
      if (replacedEdit) replacedEditsByKey.set(formatRecordKey(replacedEdit), replacedEdit);
    }
  }

  return {
    writes: [...writesByKey.values()],
    winners: [...losingKeys].map((key) => currentByKey.get(key)!),
    // After a restore, a client uploads the replaced edits that it already holds.
    replacedEdits: [...replacedEditsByKey.values()].filter(
      (edit) => !currentByKey.has(formatRecordKey(edit)),
    ),
    rejections,
    recordBytes,
  };
}
