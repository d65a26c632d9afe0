import { createInvalidResponseError } from '@/lib/api/backend-error';
import type { Transaction } from '@/lib/db/transaction';
import { reconcileSuccessors } from '@/lib/tasks/reconcile-successors';

import { updateCheckpoint } from './checkpoint';
import { exchangePages, type SyncContext } from './exchange-pages';
import { hasPendingOps } from './outbox-status';
import { purgeExpiredRecords } from './purge';
import { finishResync, isResyncInProgress } from './resets';
import {
  enqueueChildrenOfRevivedTasks,
  listTasksMissingChildren,
  markPurgedTasksRevived,
  storeMissingChildren,
} from './revived-tasks';

/**
 * A reset, a restamp and a repair each need a further round. The limit ends a sync that a faulty
 * server or continuous editing would prolong. Later edits trigger their own sync.
 */
const MAX_ROUND_COUNT = 8;

/** Reads the whole account with a cursor of its own, so the stored cursor still detects a reset. */
async function downloadMissingChildren(context: SyncContext): Promise<void> {
  const taskIds = await context.read(listTasksMissingChildren);
  if (taskIds.length === 0) return;

  const taskIdSet = new Set(taskIds);
  let cursor: string | null = null;
  do {
    const page = await context.requestPage(cursor, []);
    await context.write((transaction) =>
      storeMissingChildren(transaction, taskIdSet, page.records),
    );
    cursor = page.hasMore ? page.cursor : null;
  } while (cursor !== null);
  await context.write(({ orm }) => markPurgedTasksRevived(orm, taskIds));
}

/** The repairs that need all of the server's records. Running them again changes nothing. */
async function finishPull(transaction: Transaction): Promise<void> {
  const { orm, now } = transaction;
  if (await isResyncInProgress(orm)) await finishResync(transaction);
  await reconcileSuccessors(transaction);
  await enqueueChildrenOfRevivedTasks(orm);
  await purgeExpiredRecords(transaction);
  await updateCheckpoint(transaction, { syncedAt: now });
}

/** Syncs until the pull is finished and only rejected ops remain. It may be interrupted anywhere. */
export async function runSync(context: SyncContext): Promise<void> {
  let isPullFinished = false;
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    isPullFinished = await exchangePages(context);
    if (!isPullFinished) continue;

    await downloadMissingChildren(context);
    await context.write(finishPull);
    if (!(await context.read(hasPendingOps))) return;
  }
  if (!isPullFinished) throw createInvalidResponseError();
}
