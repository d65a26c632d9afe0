import { deriveRepeatRuleId, deriveSeriesId } from '@fernday/core/ids';
import type { Task } from '@fernday/core/records';
import { getFirstDueDate, type RepeatPattern } from '@fernday/core/repeats';
import { createSchedule } from '@fernday/core/tasks';
import { isEqual } from 'es-toolkit/predicate';

import type { Transaction } from '@/lib/db/transaction';

import { createSuccessor } from './create-successor';
import { getRepeatRule, getTask } from './queries';
import { reconcileSuccessors } from './reconcile-successors';

const DATE_FIELDS = ['freq', 'interval', 'weekdays', 'monthDay', 'nthWeekday'] as const;

export function hasSameDates(first: RepeatPattern, second: RepeatPattern): boolean {
  return DATE_FIELDS.every((key) => isEqual(first[key] ?? null, second[key] ?? null));
}

// The task keeps `seriesId` and `occurrenceIndex`, so a later rule continues the same series.
async function removeRule(transaction: Transaction, task: Task): Promise<void> {
  if (task.repeatRuleId === null) return;
  await transaction.updateRecords('task', [
    { id: task.id, repeatRuleId: null, movedFromDate: null },
  ]);
  await transaction.deleteRecords('repeatRule', [task.repeatRuleId]);
}

async function saveRule(
  transaction: Transaction,
  task: Task,
  pattern: RepeatPattern,
): Promise<void> {
  const currentRule = await getRepeatRule(transaction.orm, task);
  const seriesId = task.seriesId ?? deriveSeriesId(task.id);
  const repeatRuleId = deriveRepeatRuleId(seriesId);
  const dueDate = task.dueDate ?? getFirstDueDate(pattern, transaction.today);

  // This occurrence may be moved or clamped, so it restarts the rule only when the dates change.
  const keepsDates = currentRule !== null && hasSameDates(currentRule, pattern);
  const { startDate, dueTime } = keepsDates
    ? currentRule
    : { startDate: dueDate, dueTime: task.dueTime };
  await transaction.putRecords('repeatRule', [
    { ...pattern, id: repeatRuleId, startDate, dueTime },
  ]);

  const patch = {
    ...createSchedule(dueDate, task.dueTime),
    id: task.id,
    seriesId,
    repeatRuleId,
    occurrenceIndex: task.occurrenceIndex ?? 0,
    movedFromDate: keepsDates ? task.movedFromDate : null,
  };
  // `force` marks a generated task as edited, so an earlier end of the rule cannot withdraw it.
  await transaction.updateRecords('task', [patch], { force: true });
  if (task.status === 'done') {
    await createSuccessor(
      transaction,
      { ...task, ...patch },
      task.completedOn ?? transaction.today,
    );
  }
}

/** Sets the rule of the task's series, or ends the series when `pattern` is null. */
export async function setRepeat(
  transaction: Transaction,
  taskId: string,
  pattern: RepeatPattern | null,
): Promise<void> {
  const task = await getTask(transaction.orm, taskId);
  if (!task) return;

  if (pattern) await saveRule(transaction, task, pattern);
  else await removeRule(transaction, task);
  await reconcileSuccessors(transaction);
}
