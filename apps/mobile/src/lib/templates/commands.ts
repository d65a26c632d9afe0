import { LIMITS } from '@fernday/core/constants';
import { addDays, type CalendarDate, countDaysBetween } from '@fernday/core/dates';
import type { Fields, FieldsInput, SubTask, TemplateItem } from '@fernday/core/records';
import { truncateText } from '@fernday/core/text';
import { clamp, compact, pick } from 'es-toolkit';

import type { Transaction } from '@/lib/db/transaction';
import { createTasks, type SubTaskDraft } from '@/lib/tasks/create-tasks';
import { getTask, listSubTasks } from '@/lib/tasks/queries';

/** The fields that a task and a template pass to each other unchanged. */
const SHARED_FIELDS = ['notes', 'categoryId', 'priority'] as const;

export async function createTemplate(
  transaction: Transaction,
  fields: FieldsInput<'template'>,
): Promise<void> {
  await transaction.putRecords('template', [{ ...fields, id: transaction.createId() }]);
}

/** Offsets count from `taskDueDate` or, for an undated task, from its earliest sub-task. */
function toTemplateItems(subTasks: SubTask[], taskDueDate: CalendarDate | null): TemplateItem[] {
  const startDate = taskDueDate ?? compact(subTasks.map(({ dueDate }) => dueDate)).sort()[0];
  return subTasks.map(({ title, dueDate, dueTime }) => {
    const dayCount = startDate && dueDate ? countDaysBetween(startDate, dueDate) : 0;
    const dayOffset = clamp(dayCount, -LIMITS.templateDayOffset, LIMITS.templateDayOffset);
    return { title, dayOffset, timeOfDay: dueTime };
  });
}

export async function saveTaskAsTemplate(
  transaction: Transaction,
  taskId: string,
): Promise<'saved' | 'taskNotFound' | 'tooManyItems'> {
  const task = await getTask(transaction.orm, taskId);
  if (!task) return 'taskNotFound';
  const subTasks = await listSubTasks(transaction.orm, [taskId]);
  if (subTasks.length > LIMITS.templateItemCount) return 'tooManyItems';

  await createTemplate(transaction, {
    ...pick(task, SHARED_FIELDS),
    name: truncateText(task.title, LIMITS.templateNameLength),
    items: toTemplateItems(subTasks, task.dueDate),
  });
  return 'saved';
}

/** An untimed item on the start date needs no date of its own, so it becomes an undated sub-task. */
export function toSubTaskDraft(item: TemplateItem, startDate: CalendarDate): SubTaskDraft {
  const { title, dayOffset, timeOfDay } = item;
  if (dayOffset === 0 && timeOfDay === null) return { title };
  return { title, dueDate: addDays(startDate, dayOffset), dueTime: timeOfDay };
}

/** Creates one task on `startDate` with a sub-task for each item, and returns its id. */
export async function createTaskFromTemplate(
  transaction: Transaction,
  template: Fields<'template'>,
  { title, startDate }: { title: string; startDate: CalendarDate },
): Promise<string> {
  const id = transaction.createId();
  const subTasks = template.items.map((item) => toSubTaskDraft(item, startDate));
  await createTasks(transaction, [
    { ...pick(template, SHARED_FIELDS), id, title, dueDate: startDate, subTasks },
  ]);
  return id;
}
