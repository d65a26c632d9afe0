import type { SyncResponse } from '@fernday/core';

/** A position in an account's changes, with the account's state at the time it was issued. */
export type Cursor = { epoch: string; seq: number; purgedSeq: number };

/** The sync columns of an account. */
export type SyncState = { epoch: string; headSeq: number; purgedSeq: number; recordBytes: number };

const CURSOR_PATTERN = /^([0-9a-f-]{36})\.(\d{1,15})\.(\d{1,15})$/;

export function formatCursor({ epoch, purgedSeq }: SyncState, seq: number): string {
  return `${epoch}.${seq}.${purgedSeq}`;
}

/** Malformed text gets an epoch that matches no account, so its client recovers with a reset. */
export function parseCursor(text: string): Cursor {
  const [, epoch = '', seq = 0, purgedSeq = 0] = CURSOR_PATTERN.exec(text) ?? [];
  return { epoch, seq: Number(seq), purgedSeq: Number(purgedSeq) };
}

export function getResetReason(cursor: Cursor, state: SyncState): SyncResponse['reset'] {
  if (cursor.epoch !== state.epoch || cursor.seq > state.headSeq) return 'epoch_changed';

  // The later pages of a full pull are also below `purgedSeq`, but have missed no purge.
  const wasIssuedBeforePurge = cursor.purgedSeq !== state.purgedSeq;
  return wasIssuedBeforePurge && cursor.seq < state.purgedSeq ? 'cursor_expired' : null;
}
