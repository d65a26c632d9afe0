import { GENERATED_TIMESTAMP_LIMIT } from '@fernday/core/versions';
import { and, isNotNull, sql } from 'drizzle-orm';

import { isAnyOf } from '@/lib/db/orm';
import { tasks } from '@/lib/db/schema';
import type { Transaction } from '@/lib/db/transaction';
import { IS_LIVE, IS_OPEN } from '@/lib/tasks/conditions';
import { reconcileSuccessors } from '@/lib/tasks/reconcile-successors';

const LATER_OCCURRENCES = sql.raw(`select 1 from tasks later
  where later.series_id = tasks.series_id and later.occurrence_index > tasks.occurrence_index`);

/**
 * An occurrence that the user deleted is never generated again, so a series that was rewound to
 * before one would end at its next completion. A new series id gives it unused successor ids.
 */
async function restartBlockedSeries(transaction: Transaction): Promise<void> {
  const blockedTasks = await transaction.orm
    .select({ id: tasks.id })
    .from(tasks)
    .where(
      and(
        IS_OPEN,
        isNotNull(tasks.repeatRuleId),
        sql`not exists (${LATER_OCCURRENCES} and later.deleted_at is null)`,
        sql`exists (${LATER_OCCURRENCES} and later.updated_at >= ${GENERATED_TIMESTAMP_LIMIT})`,
      ),
    );
  const patches = blockedTasks.map(({ id }) => ({ id, seriesId: transaction.createId() }));
  await transaction.updateRecords('task', patches);
}

async function filterLiveIds({ orm }: Transaction, taskIds: string[]): Promise<string[]> {
  const rows = await orm
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(isAnyOf(tasks.id, taskIds), IS_LIVE));
  return rows.map(({ id }) => id);
}

/** Deletes the tasks that a backup lacks, and leaves every restored series able to continue. */
export async function removeTasks(transaction: Transaction, taskIds: string[]): Promise<void> {
  // Generated occurrences are only withdrawn, which keeps them out of Trash.
  await transaction.deleteRecords('task', taskIds, { generated: true });

  await transaction.deleteRecords('task', await filterLiveIds(transaction, taskIds));

  // The repair that follows each sync could revive a withdrawn occurrence and so undo part of the
  // restore. It runs here instead, and whatever it revives is deleted as a user's edit.
  const tombstones = await transaction.orm
    .select({ id: tasks.id })
    .from(tasks)
    .where(isNotNull(tasks.deletedAt));
  const deletedIds = tombstones.map(({ id }) => id);
  let revivedIds: string[];
  do {
    await reconcileSuccessors(transaction);
    revivedIds = await filterLiveIds(transaction, deletedIds);
    await transaction.deleteRecords('task', revivedIds);
  } while (revivedIds.length > 0);

  await restartBlockedSeries(transaction);
}
