import type { CalendarDate } from '@fernday/core/dates';
import { countOccurrencesMade, findOccurrenceFrom, rebaseRule } from '@fernday/core/repeats';

import type { Transaction } from '@/lib/db/transaction';

import { getRepeatRule, getTask } from './queries';
import { rescheduleTasks, type TaskMove } from './reschedule-tasks';

/** Moves an occurrence and applies the change of date or time to all future occurrences. */
export async function rescheduleSeries(transaction: Transaction, move: TaskMove): Promise<void> {
  const task = await getTask(transaction.orm, move.id);
  if (!task) return;

  await rescheduleTasks(transaction, [move]);
  const rule = await getRepeatRule(transaction.orm, task);
  const { dueDate, dueTime = task.dueTime } = move;
  if (!rule || task.dueDate === null || dueDate === null) return;

  if (dueDate !== task.dueDate) {
    const rebasedRule = rebaseRule(rule, task.movedFromDate ?? task.dueDate, dueDate);
    await transaction.updateRecords('repeatRule', [rebasedRule]);
    await transaction.updateRecords('task', [{ id: task.id, movedFromDate: null }]);
  }
  if (dueTime !== task.dueTime) {
    await transaction.updateRecords('repeatRule', [{ id: rule.id, dueTime }]);
  }
}

/**
 * Advances an open occurrence to the series' first date on or after `earliest`, and returns that
 * date. Skipped occurrences spend `count`. If none remains, it deletes the task and returns null.
 */
export async function skipOccurrences(
  transaction: Transaction,
  taskId: string,
  earliest: CalendarDate,
): Promise<CalendarDate | null> {
  const task = await getTask(transaction.orm, taskId);
  if (!task?.dueDate) return null;

  const rule = await getRepeatRule(transaction.orm, task);
  if (!rule || task.status === 'done' || task.dueDate >= earliest) return task.dueDate;

  const occurrencesMade = countOccurrencesMade(task);
  const next = findOccurrenceFrom(rule, { dueDate: task.dueDate, occurrencesMade }, earliest);
  if (!next) {
    await transaction.deleteRecords('task', [taskId]);
    return null;
  }

  await rescheduleTasks(transaction, [
    { id: taskId, dueDate: next.dueDate, dueTime: rule.dueTime },
  ]);
  const skippedCount = task.skippedCount + next.occurrencesMade - occurrencesMade;
  await transaction.updateRecords('task', [{ id: taskId, skippedCount, movedFromDate: null }]);
  return next.dueDate;
}
