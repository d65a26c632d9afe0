import type { CalendarDate } from '@fernday/core/dates';
import type { Settings } from '@fernday/core/records';

import { findOrCreateCategories } from '@/lib/categories/find-or-create';
import type { Transaction } from '@/lib/db/transaction';
import { formatDue } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/quantities';
import type { Label } from '@/lib/labels/resolve-names';
import { createReminderDraft } from '@/lib/reminders/reminder-draft';
import { findOrCreateTags } from '@/lib/tags/find-or-create';
import { createTasks } from '@/lib/tasks/create-tasks';

import type { ResolvedTask } from './resolve-draft';

/** Creates `tasks`, with the categories and tags that they introduce. Returns the task ids. */
export async function addTasks(
  transaction: Transaction,
  tasks: readonly ResolvedTask[],
  settings: Pick<Settings, 'defaultTone' | 'defaultAlarm'>,
): Promise<string[]> {
  const categoryNames = tasks.flatMap((task) => task.newCategoryName ?? []);
  const tagNames = tasks.flatMap((task) => task.newTagNames);
  const categoryIds =
    categoryNames.length > 0 ? await findOrCreateCategories(transaction, categoryNames) : null;
  const tagIds = tagNames.length > 0 ? await findOrCreateTags(transaction, tagNames) : null;

  return createTasks(
    transaction,
    tasks.map(({ newCategoryName, newTagNames, reminder, ...task }) => ({
      ...task,
      categoryId: newCategoryName ? categoryIds?.get(newCategoryName) : task.categoryId,
      tagIds: [...task.tagIds, ...newTagNames.flatMap((name) => tagIds?.get(name) ?? [])],
      reminders: reminder ? [createReminderDraft(reminder, settings)] : [],
    })),
  );
}

function formatDestination(
  { dueDate, dueTime, categoryId, newCategoryName }: ResolvedTask,
  categories: readonly Label[],
  today: CalendarDate,
): string {
  const categoryName = newCategoryName ?? categories.find(({ id }) => id === categoryId)?.name;
  if (dueDate === null) return `to ${categoryName ?? 'Inbox'}`;

  const due = formatDue(dueDate, dueTime, today);
  return categoryName ? `to ${categoryName} for ${due}` : `for ${due}`;
}

/** Returns "Added to Inbox", "Added to Work for Tomorrow" or "Added 3 tasks". */
export function formatAddedMessage(
  tasks: readonly ResolvedTask[],
  categories: readonly Label[],
  today: CalendarDate,
): string {
  const destinations = new Set(tasks.map((task) => formatDestination(task, categories, today)));
  const subject = tasks.length === 1 ? 'Added' : `Added ${formatCount(tasks.length, 'task')}`;
  return destinations.size === 1 ? [subject, ...destinations].join(' ') : subject;
}
