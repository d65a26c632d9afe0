import type { Fields } from '@fernday/core/records';
import { planReorder, SORT_ORDER_GAP } from '@fernday/core/tasks';
import { union } from 'es-toolkit';

import { listCategories } from '@/lib/categories/queries';
import { tasks } from '@/lib/db/schema';
import type { Transaction } from '@/lib/db/transaction';
import { deleteFutureOccurrences } from '@/lib/tasks/delete-tasks';
import { getTasks } from '@/lib/tasks/queries';
import type { TaskSection } from '@/lib/tasks/task-summaries';

import { isSameName } from './names';
import { getCategorySection } from './sections';

export type CategoryDraft = Omit<Fields<'category'>, 'sortOrder'>;

/** The fields that can be set on several tasks at once. */
export type SharedTaskFields = Partial<Pick<Fields<'task'>, 'categoryId' | 'priority'>>;

/** Appends a category and returns its id. A name that exists returns that category's id instead. */
export async function createCategory(
  transaction: Transaction,
  draft: CategoryDraft,
): Promise<string> {
  const categories = await listCategories(transaction.orm);
  const existing = categories.find(({ name }) => isSameName(name, draft.name));
  if (existing) return existing.id;

  const id = transaction.createId();
  const sortOrder = (categories.at(-1)?.sortOrder ?? 0) + SORT_ORDER_GAP;
  await transaction.putRecords('category', [{ ...draft, id, sortOrder }]);
  return id;
}

export async function reorderCategory(
  transaction: Transaction,
  categoryId: string,
  toIndex: number,
): Promise<void> {
  const categories = await listCategories(transaction.orm);
  const fromIndex = categories.findIndex(({ id }) => id === categoryId);
  await transaction.updateRecords('category', planReorder(categories, fromIndex, toIndex));
}

/** Deletes the category and its open tasks, and ends their series. Done tasks remain as history. */
export async function deleteCategoryWithTasks(
  transaction: Transaction,
  categoryId: string,
): Promise<void> {
  const openTasks = await transaction.orm
    .select({ id: tasks.id, repeatRuleId: tasks.repeatRuleId })
    .from(tasks)
    .where(getCategorySection(categoryId).where);

  const singleTaskIds: string[] = [];
  for (const { id, repeatRuleId } of openTasks) {
    if (repeatRuleId === null) singleTaskIds.push(id);
    else await deleteFutureOccurrences(transaction, id);
  }
  await transaction.deleteRecords('task', singleTaskIds);
  await transaction.deleteRecords('category', [categoryId]);
}

/** Moves a task by `indexOffset` rows within `section`, which must be in `MANUAL_ORDER`. */
export async function reorderTask(
  transaction: Transaction,
  section: TaskSection,
  taskId: string,
  indexOffset: number,
): Promise<void> {
  const siblings = await transaction.orm
    .select({ id: tasks.id, sortOrder: tasks.sortOrder })
    .from(tasks)
    .where(section.where)
    .orderBy(...section.orderBy);
  const fromIndex = siblings.findIndex(({ id }) => id === taskId);
  await transaction.updateRecords(
    'task',
    planReorder(siblings, fromIndex, fromIndex + indexOffset),
  );
}

export function setTasksFields(
  transaction: Transaction,
  taskIds: readonly string[],
  fields: SharedTaskFields,
): Promise<void> {
  return transaction.updateRecords(
    'task',
    taskIds.map((id) => ({ ...fields, id })),
  );
}

export async function addTasksTag(
  transaction: Transaction,
  taskIds: readonly string[],
  tagId: string,
): Promise<void> {
  const currentTasks = await getTasks(transaction.orm, taskIds);
  await transaction.updateRecords(
    'task',
    currentTasks.map(({ id, tagIds }) => ({ id, tagIds: union(tagIds, [tagId]) })),
  );
}
