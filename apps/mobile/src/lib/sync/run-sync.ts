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
  while (true) {
    const isPullFinished = await exchangePages(context);
    if (!isPullFinished) continue;

    await downloadMissingChildren(context);
    await context.write(finishPull);
    if (!(await context.read(hasPendingOps))) return;
  }
}
