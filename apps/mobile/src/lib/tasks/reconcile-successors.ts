import { countOccurrencesMade, isWithinSeries } from '@fernday/core/repeats';
import { GENERATED_TIMESTAMP_LIMIT } from '@fernday/core/versions';
import { and, eq, isNotNull, lt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { repeatRules, tasks } from '@/lib/db/schema';
import type { Transaction } from '@/lib/db/transaction';

import { IS_OPEN } from './conditions';

const predecessor = alias(tasks, 'predecessor');

// Each branch of the union has its own partial index.
const CANDIDATE_IDS = sql`
  select id from tasks where ${IS_OPEN} and ${isNotNull(tasks.repeatRuleId)}
  union all select id from tasks where ${isNotNull(tasks.deletedAt)}`;

const HAS_USER_EDITS = sql`${tasks.status} = 'done' or exists (
  select 1 from sub_tasks where task_id = ${tasks.id} and updated_at >= ${GENERATED_TIMESTAMP_LIMIT}
  union all
  select 1 from reminders where task_id = ${tasks.id} and updated_at >= ${GENERATED_TIMESTAMP_LIMIT}
  union all
  select 1 from attachments where task_id = ${tasks.id})`.mapWith(Boolean);

const IS_PREDECESSOR_CLOSED = sql`${predecessor.status} = 'done' or (
  ${predecessor.deletedAt} is not null and ${predecessor.updatedAt} >= ${GENERATED_TIMESTAMP_LIMIT}
)`.mapWith(Boolean);

/**
 * Restores the invariant of generated occurrences: one is live exactly when the user has edited it,
 * or its predecessor is completed or deleted and the rule still covers it.
 *
 * The outcome depends on user edits only, so devices that run this after a finished pull agree.
 * It never creates an absent occurrence, which may be a purged deletion.
 */
export async function reconcileSuccessors(transaction: Transaction): Promise<void> {
  const candidates = await transaction.orm
    .select({
      id: tasks.id,
      deletedAt: tasks.deletedAt,
      dueDate: sql<string>`${tasks.dueDate}`,
      occurrenceIndex: tasks.occurrenceIndex,
      skippedCount: tasks.skippedCount,
      rule: repeatRules,
      predecessorId: predecessor.id,
      isPredecessorClosed: IS_PREDECESSOR_CLOSED,
      hasUserEdits: HAS_USER_EDITS,
    })
    .from(tasks)
    .leftJoin(repeatRules, eq(repeatRules.id, tasks.repeatRuleId))
    .leftJoin(
      predecessor,
      and(
        eq(predecessor.seriesId, tasks.seriesId),
        eq(predecessor.occurrenceIndex, sql`${tasks.occurrenceIndex} - 1`),
      ),
    )
    .where(
      and(sql`${tasks.id} in (${CANDIDATE_IDS})`, lt(tasks.updatedAt, GENERATED_TIMESTAMP_LIMIT)),
    );

  function shouldBeLive(task: (typeof candidates)[number]): boolean {
    const { rule, dueDate } = task;
    const isLive = task.deletedAt === null;
    if (task.hasUserEdits) return true;
    if (!rule) return isLive;

    const occurrence = { dueDate, occurrencesMade: countOccurrencesMade(task) };
    if (rule.deletedAt !== null || !isWithinSeries(rule, occurrence)) return false;
    return task.predecessorId === null ? isLive : task.isPredecessorClosed;
  }

  const patches = candidates
    .filter((task) => shouldBeLive(task) !== (task.deletedAt === null))
    .map((task) => ({ id: task.id, deletedAt: task.deletedAt === null ? transaction.now : null }));
  await transaction.updateRecords('task', patches, { generated: true });
}
