import { type CalendarDate, countDaysBetween } from '@fernday/core/dates';
import { deriveId, deriveOccurrenceId } from '@fernday/core/ids';
import type { Task } from '@fernday/core/records';
import { countOccurrencesMade, getNextOccurrence } from '@fernday/core/repeats';
import { createSchedule } from '@fernday/core/tasks';
import { GENERATED_TIMESTAMP_LIMIT } from '@fernday/core/versions';
import { and, eq, gt, gte, or } from 'drizzle-orm';
import { pick } from 'es-toolkit/object';

import { tasks } from '@/lib/db/schema';
import type { RecordInput, Transaction } from '@/lib/db/transaction';

import { IS_LIVE } from './conditions';
import { CONTENT_FIELDS } from './create-tasks';
import { getRepeatRule, listReminders, listSubTasks } from './queries';
import { shiftReminder, shiftSubTask } from './shift-children';

export type Successor = { id: string; dueDate: CalendarDate };

const GENERATED = { generated: true };

/** `existing` is not empty when a withdrawn successor is generated again. */
async function replaceChildren<E extends 'subTask' | 'reminder'>(
  transaction: Transaction,
  entity: E,
  existing: { id: string }[],
  copies: RecordInput<E>[],
): Promise<void> {
  const copyIds = new Set(copies.map((copy) => copy.id));
  const obsoleteIds = existing.map((child) => child.id).filter((id) => !copyIds.has(id));
  await transaction.deleteRecords(entity, obsoleteIds, GENERATED);
  await transaction.putRecords(entity, copies, GENERATED);
}

async function copyChildren(
  transaction: Transaction,
  sourceId: string,
  taskId: string,
  dayCount: number,
): Promise<void> {
  const subTasks = await listSubTasks(transaction.orm, [sourceId, taskId]);
  const reminders = await listReminders(transaction.orm, [sourceId, taskId]);
  const isSourceChild = (child: { taskId: string }): boolean => child.taskId === sourceId;
  const isExistingCopy = (child: { taskId: string }): boolean => child.taskId === taskId;

  const subTaskCopies = subTasks.filter(isSourceChild).map((subTask) => ({
    ...shiftSubTask(subTask, dayCount),
    id: deriveId(taskId, subTask.id),
    taskId,
    done: false,
  }));
  const reminderCopies = reminders.filter(isSourceChild).map((reminder) => ({
    ...shiftReminder(reminder, dayCount),
    id: deriveId(taskId, reminder.id),
    taskId,
  }));
  await replaceChildren(transaction, 'subTask', subTasks.filter(isExistingCopy), subTaskCopies);
  await replaceChildren(transaction, 'reminder', reminders.filter(isExistingCopy), reminderCopies);
}

/**
 * Generates the occurrence after `task`. Returns null when the task does not repeat, the series
 * has ended, or a later occurrence exists or was deleted by the user.
 */
export async function createSuccessor(
  transaction: Transaction,
  task: Task,
  completedOn: CalendarDate,
): Promise<Successor | null> {
  const { seriesId, occurrenceIndex, dueDate } = task;
  const rule = await getRepeatRule(transaction.orm, task);
  if (!rule || seriesId === null || occurrenceIndex === null || dueDate === null) return null;

  const current = { dueDate, occurrencesMade: countOccurrencesMade(task) };
  const next = getNextOccurrence(rule, current, completedOn);
  if (!next) return null;

  const laterCount = await transaction.orm.$count(
    tasks,
    and(
      eq(tasks.seriesId, seriesId),
      gt(tasks.occurrenceIndex, occurrenceIndex),
      or(IS_LIVE, gte(tasks.updatedAt, GENERATED_TIMESTAMP_LIMIT)),
    ),
  );
  if (laterCount > 0) return null;

  const successor = {
    ...pick(task, [...CONTENT_FIELDS, 'repeatRuleId', 'seriesId', 'skippedCount', 'sortOrder']),
    ...createSchedule(next.dueDate, rule.dueTime),
    id: deriveOccurrenceId(seriesId, occurrenceIndex + 1),
    occurrenceIndex: occurrenceIndex + 1,
    createdAt: transaction.now,
  };
  await transaction.putRecords('task', [successor], GENERATED);
  await copyChildren(transaction, task.id, successor.id, countDaysBetween(dueDate, next.dueDate));
  return { id: successor.id, dueDate: next.dueDate };
}
