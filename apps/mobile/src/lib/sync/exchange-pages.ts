import type { SyncOp, SyncRecord } from '@fernday/core/contract';
import { attemptAsync } from 'es-toolkit';

import { hasStatus } from '@/lib/api/backend-error';
import type { Command } from '@/lib/db/database';
import { clockOffsetMs } from '@/lib/db/device-state';
import type { Orm } from '@/lib/db/orm';
import type { Transaction } from '@/lib/db/transaction';

import { syncCheckpoint, updateCheckpoint } from './checkpoint';
import { MAX_BATCH_OP_COUNT, type OutboxBatch, readOutboxBatch } from './outbox-batches';
import { applyPushResults } from './outbox-updates';
import { type Page, pullPages } from './pull-pages';
import { deleteUnreadableRecords, storePulledRecords } from './pulled-records';
import { confirmRecords, isResyncInProgress, startFullUpload, startResync } from './resets';

/** The database and the server, as seen by one sync of one session. */
export type SyncContext = {
  read<T>(query: (orm: Orm) => Promise<T>): Promise<T>;
  /** Rejects without writing once the session has ended. */
  write<T>(command: Command<T>): Promise<T>;
  prepareOps?(ops: SyncOp[]): void;
  requestPage(cursor: string | null, ops: SyncOp[]): Promise<Page>;
  onRecordsStored(records: SyncRecord[]): void;
};

async function applyPage(transaction: Transaction, batch: OutboxBatch, page: Page): Promise<void> {
  const { orm } = transaction;
  if (page.reset === 'epoch_changed') {
    await startFullUpload(transaction);
  } else if (page.reset === 'cursor_expired') {
    await startResync(orm);
  } else {
    await applyPushResults(transaction, batch, page);
    await deleteUnreadableRecords(orm, [...batch.ops, ...page.records]);
    await storePulledRecords(orm, page.records);
    if (await isResyncInProgress(orm)) await confirmRecords(orm, page.records);
  }
  await updateCheckpoint(transaction, { cursor: page.cursor });
  await clockOffsetMs.write(transaction, page.serverTime - page.receivedAt);
}

/**
 * Pushes the outbox and pulls up to the last page. Returns false when the server reset the cursor
 * instead. While a request is in flight, it applies the previous page and reads the next batch.
 */
export async function exchangePages(context: SyncContext): Promise<boolean> {
  // A resync must see what the server lacks before anything is pushed.
  let maxOpCount = (await context.read(isResyncInProgress)) ? 0 : MAX_BATCH_OP_COUNT;
  const readBatch = (afterSequence: number): Promise<OutboxBatch> =>
    context.read((orm) => readOutboxBatch(orm, afterSequence, maxOpCount));

  let { cursor } = await context.read(syncCheckpoint.read);
  let batch = await readBatch(0);
  let isStoring = false;
  // The error is returned, because a rejection during the database work would go unhandled.
  const startRequest = (): Promise<[null, Page] | [unknown, null]> =>
    attemptAsync(() =>
      batch.ops.length > 0
        ? context.requestPage(cursor, batch.ops)
        : pullPages(
            (pageCursor) => context.requestPage(pageCursor, []),
            cursor,
            () => isStoring,
          ),
    );
  let request = startRequest();

  while (true) {
    const nextBatch = await readBatch(batch.lastSequence);
    context.prepareOps?.(nextBatch.ops);
    const [error, page] = await request;
    if (!page) {
      if (!hasStatus(error, 413) || batch.ops.length <= 1) throw error;
      maxOpCount = Math.ceil(batch.ops.length / 2);
      batch = await readBatch(batch.afterSequence);
      request = startRequest();
      continue;
    }

    const sentBatch = batch;
    const isLastPage = page.reset !== null || (!page.hasMore && nextBatch.ops.length === 0);
    if (!isLastPage) {
      cursor = page.cursor;
      batch = nextBatch;
      request = startRequest();
    }
    isStoring = true;
    try {
      await context.write((transaction) => applyPage(transaction, sentBatch, page));
    } finally {
      isStoring = false;
    }
    context.onRecordsStored(page.records);
    if (isLastPage) return page.reset === null;
  }
}
