import { deriveRepeatRuleId, deriveSeriesId } from '@fernday/core/ids';
import type { FieldsInput } from '@fernday/core/records';
import { countOccurrencesMade, getFirstDueDate, type RepeatPattern } from '@fernday/core/repeats';
import { createSchedule, createSortOrder, SORT_ORDER_GAP } from '@fernday/core/tasks';
import { omit, pick } from 'es-toolkit/object';

import type { RecordInput, Transaction } from '@/lib/db/transaction';

import { getRepeatRule, getTask, listReminders, listSubTasks } from './queries';

/** The fields that a duplicate or a successor copies from its source. */
export const CONTENT_FIELDS = [
  'title',
  'notes',
  'durationMin',
  'priority',
  'urgent',
  'categoryId',
  'tagIds',
] as const;

type OptionalId = { id?: string };
export type SubTaskDraft = OptionalId & Omit<FieldsInput<'subTask'>, 'taskId' | 'sortOrder'>;
export type ReminderDraft = OptionalId & Omit<FieldsInput<'reminder'>, 'taskId'>;

export type TaskDraft = OptionalId &
  Pick<FieldsInput<'task'>, (typeof CONTENT_FIELDS)[number] | 'dueDate' | 'dueTime'> & {
    createdAt?: number;
    sortOrder?: number;
    /** The series of a repeating task. It defaults to an id derived from the task's. */
    seriesId?: string;
    repeat?: RepeatPattern | null;
    subTasks?: SubTaskDraft[];
    reminders?: ReminderDraft[];
    /** Creates the task as done. */
    completion?: Omit<FieldsInput<'completion'>, 'status'> | null;
  };

/** Creates each task with its rule and children, and returns the task ids in order. */
export async function createTasks(
  transaction: Transaction,
  drafts: readonly TaskDraft[],
): Promise<string[]> {
  const { createId, now, today } = transaction;
  const tasks: RecordInput<'task'>[] = [];
  const completions: RecordInput<'completion'>[] = [];
  const rules: RecordInput<'repeatRule'>[] = [];
  const subTasks: RecordInput<'subTask'>[] = [];
  const reminders: RecordInput<'reminder'>[] = [];

  for (const [draftIndex, draft] of drafts.entries()) {
    const taskId = draft.id ?? createId();
    const dueDate = draft.dueDate ?? (draft.repeat && getFirstDueDate(draft.repeat, today));
    const task: RecordInput<'task'> = {
      ...pick(draft, CONTENT_FIELDS),
      ...createSchedule(dueDate, draft.dueTime),
      id: taskId,
      sortOrder: draft.sortOrder ?? createSortOrder(now, draftIndex),
      createdAt: draft.createdAt ?? now,
    };
    if (draft.repeat && dueDate) {
      task.seriesId = draft.seriesId ?? deriveSeriesId(taskId);
      task.repeatRuleId = deriveRepeatRuleId(task.seriesId);
      task.occurrenceIndex = 0;
      rules.push({
        ...draft.repeat,
        id: task.repeatRuleId,
        startDate: dueDate,
        dueTime: task.dueTime,
      });
    }
    tasks.push(task);

    if (draft.completion) completions.push({ ...draft.completion, id: taskId, status: 'done' });
    draft.subTasks?.forEach((subTask, index) => {
      const sortOrder = index * SORT_ORDER_GAP;
      subTasks.push({ ...subTask, id: subTask.id ?? createId(), taskId, sortOrder });
    });
    draft.reminders?.forEach((reminder) => {
      reminders.push({ ...reminder, id: reminder.id ?? createId(), taskId });
    });
  }

  await transaction.putRecords('repeatRule', rules);
  await transaction.putRecords('task', tasks);
  await transaction.putRecords('completion', completions);
  await transaction.putRecords('subTask', subTasks);
  await transaction.putRecords('reminder', reminders);
  return tasks.map((task) => task.id);
}

/** Creates an open copy without attachments, in a new series if the task repeats. Returns its id. */
export async function duplicateTask(
  transaction: Transaction,
  taskId: string,
): Promise<string | undefined> {
  const { orm } = transaction;
  const task = await getTask(orm, taskId);
  if (!task) return undefined;

  const rule = await getRepeatRule(orm, task);
  const remainingCount = rule?.count && Math.max(1, rule.count - countOccurrencesMade(task));
  const subTasks = await listSubTasks(orm, [taskId]);
  const reminders = await listReminders(orm, [taskId]);
  const [copyId] = await createTasks(transaction, [
    {
      ...pick(task, [...CONTENT_FIELDS, 'dueDate', 'dueTime']),
      repeat: rule && { ...rule, count: remainingCount },
      subTasks: subTasks.map((subTask) => omit(subTask, ['id', 'done'])),
      reminders: reminders.map((reminder) => omit(reminder, ['id', 'snoozedUntil'])),
    },
  ]);
  return copyId;
}
