import type { SyncRejection } from '@fernday/core';

import { ApiError } from '../api-error';
import type { Clock } from '../services';
import type { ChangePublisher } from './change-publisher';
import { type Cursor, formatCursor, getResetReason } from './cursor';
import { type MergeResult, mergeVersions } from './merge';
import type { ReplyRecord, SyncReply } from './reply';
import type { Snapshot, SyncStore } from './store';
import { formatRecordKey, type NewVersion, serializePayload } from './versions';

/** An attempt fails only when another write to the same account succeeded during it. */
const MAX_ATTEMPTS = 50;

type SyncContext = { store: SyncStore; publisher: ChangePublisher; clock: Clock };

type SyncInput = {
  accountId: string;
  cursor: Cursor | null;
  versions: NewVersion[];
  /** The ops that failed validation. */
  rejections: SyncRejection[];
};

/** A replayed op loses again, and must not bring back a replaced edit that the user dismissed. */
async function findNewReplacedEdits(
  store: SyncStore,
  accountId: string,
  replacedEdits: NewVersion[],
): Promise<NewVersion[]> {
  if (replacedEdits.length === 0) return [];
  const { storedVersions } = await store.readSnapshot(
    accountId,
    replacedEdits,
    Number.MAX_SAFE_INTEGER,
  );
  const storedIds = new Set(storedVersions.map(({ entityId }) => entityId));
  return replacedEdits.filter(({ entityId }) => !storedIds.has(entityId));
}

/** Returns the versions that the client lacks, as they stand after the merge. */
function selectReplyRecords(
  input: SyncInput,
  snapshot: Snapshot,
  merge: MergeResult,
  replacedEdits: NewVersion[],
): ReplyRecord[] {
  if (input.versions.length === 0) return snapshot.page;

  const winners = merge.winners.map((winner) => ({
    ...winner,
    ...serializePayload(winner.payload),
  }));
  const sentOpIds = new Set(input.versions.map(({ opId }) => opId));
  const mergedKeys = new Set([...merge.writes, ...winners, ...replacedEdits].map(formatRecordKey));
  const changes = snapshot.page.filter(
    (row) => !sentOpIds.has(row.opId) && !mergedKeys.has(formatRecordKey(row)),
  );
  return [...changes, ...winners, ...replacedEdits];
}

/** Returns null when a concurrent write invalidated the snapshot. */
async function attemptSync(
  { store, publisher, clock }: SyncContext,
  input: SyncInput,
): Promise<SyncReply | null> {
  const { accountId, cursor } = input;
  const snapshot = await store.readSnapshot(accountId, input.versions, cursor?.seq ?? 0);
  const { state, storedVersions, page, hasMore } = snapshot;
  const now = clock.now();

  const reset = cursor && getResetReason(cursor, state);
  if (reset) {
    const firstCursor = formatCursor(state, 0);
    return {
      serverTime: now,
      reset,
      rejections: [],
      records: [],
      cursor: firstCursor,
      hasMore: true,
    };
  }

  const merge = mergeVersions({
    incomingVersions: input.versions,
    storedVersions,
    recordBytes: state.recordBytes,
    now,
  });
  const replacedEdits = await findNewReplacedEdits(store, accountId, merge.replacedEdits);
  const versions = [...merge.writes, ...replacedEdits];
  if (versions.length > 0) {
    const recordBytes = replacedEdits.reduce(
      (total, edit) => total + edit.sizeBytes,
      merge.recordBytes,
    );
    const isInsertOnly = storedVersions.length === 0;
    const write = { accountId, state, versions, isInsertOnly, recordBytes, now };
    if (!(await store.writeVersions(write))) return null;
  }

  const headSeq = state.headSeq + versions.length;
  // A replay publishes too, since the process that stored it may have died before publishing.
  if (input.versions.length > 0) publisher.publishChange(accountId, headSeq);

  return {
    serverTime: now,
    reset: null,
    rejections: [...input.rejections, ...merge.rejections],
    records: selectReplyRecords(input, snapshot, merge, replacedEdits),
    cursor: formatCursor(state, hasMore ? page.at(-1)!.seq : headSeq),
    hasMore,
  };
}

/** Stores the client's versions atomically and returns one page of changes. */
export async function syncAccount(context: SyncContext, input: SyncInput): Promise<SyncReply> {
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt += 1) {
    const response = await attemptSync(context, input);
    if (response) return response;
  }
  throw new ApiError(503, 'account_busy', 'Your other devices are syncing. Try again in a moment.');
}
