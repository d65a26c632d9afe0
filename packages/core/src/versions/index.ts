/** Identifies one version of a record. `opId` is the id of the SyncOp that wrote it. */
export type RecordVersion = { updatedAt: number; opId: string };

/**
 * Generated records, such as the next occurrence of a series, have an `updatedAt` that counts up
 * from 1 and stays below this limit, so any user edit on any device wins over them.
 */
export const GENERATED_TIMESTAMP_LIMIT = 1_000_000;

export function isGeneratedVersion(version: Pick<RecordVersion, 'updatedAt'>): boolean {
  return version.updatedAt < GENERATED_TIMESTAMP_LIMIT;
}

/** The last-write-wins order. The server applies the same order with `COLLATE "C"`. */
export function isNewerVersion(candidate: RecordVersion, current: RecordVersion): boolean {
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  return candidate.opId > current.opId;
}

/** An edit is newer than the version that it edits, even when the device clock is slow. */
export function getNextUpdatedAt(now: number, previousUpdatedAt: number | undefined): number {
  return Math.max(now, (previousUpdatedAt ?? 0) + 1);
}
