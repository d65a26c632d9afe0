import {
  addDays,
  type CalendarDate,
  DAY_MS,
  deriveId,
  SORT_ORDER_GAP,
  toTimestamp,
} from '@fernday/core';

import type { Transaction } from '@/lib/db/transaction';
import { getDefaultLabelColor } from '@/lib/labels/colors';
import { completeTasks } from '@/lib/tasks/complete-tasks';
import type { Successor } from '@/lib/tasks/create-successor';
import { createTasks } from '@/lib/tasks/create-tasks';
import { createTemplate } from '@/lib/templates/commands';

import { CATEGORY_ICONS, DEMO_TASKS, DEMO_TEMPLATES, type DemoTask, TAG_NAMES } from './content';

const DEFAULT_COMPLETION_TIME = '17:00';

function getLabelId(name: string): string {
  return deriveId('demo', name);
}

async function createLabels(transaction: Transaction): Promise<void> {
  const createLabel = (
    name: string,
    index: number,
  ): { id: string; name: string; color: string } => ({
    id: getLabelId(name),
    name,
    color: getDefaultLabelColor(index),
  });
  const categories = Object.entries(CATEGORY_ICONS).map(([name, icon], index) => ({
    ...createLabel(name, index),
    icon,
    sortOrder: index * SORT_ORDER_GAP,
  }));
  await transaction.putRecords('category', categories);
  await transaction.putRecords(
    'tag',
    TAG_NAMES.map((name, index) => createLabel(name, categories.length + index)),
  );
}

/** Completes `first` and its successors for as long as their day of completion is in the past. */
async function completePastOccurrences(
  transaction: Transaction,
  { dueTime, delayDays = 0 }: DemoTask,
  first: Successor,
  timeZone: string,
): Promise<void> {
  let occurrence: Successor | null = first;
  while (occurrence) {
    const today: CalendarDate = addDays(occurrence.dueDate, delayDays);
    if (today >= transaction.today) return;

    const timeOfDay = dueTime ?? DEFAULT_COMPLETION_TIME;
    const now = toTimestamp({ date: today, time: timeOfDay }, timeZone);
    const [completed] = await completeTasks({ ...transaction, now, today, timeOfDay }, [
      occurrence.id,
    ]);
    occurrence = completed?.successor ?? null;
  }
}

/** Creates the past month and the coming weeks of one planner, through the app's own commands. */
export async function createDemoRecords(transaction: Transaction, timeZone: string): Promise<void> {
  await createLabels(transaction);
  for (const template of DEMO_TEMPLATES) await createTemplate(transaction, template);

  for (const task of DEMO_TASKS) {
    const { dayOffset, category, tag } = task;
    const id = transaction.createId();
    const dueDate = dayOffset === undefined ? null : addDays(transaction.today, dayOffset);
    const categoryId = category ? getLabelId(category) : null;
    const tagIds = tag ? [getLabelId(tag)] : [];
    const createdAt = transaction.now + (Math.min(dayOffset ?? 0, 0) - 2) * DAY_MS;
    await createTasks(transaction, [{ ...task, id, dueDate, categoryId, tagIds, createdAt }]);
    if (dueDate) await completePastOccurrences(transaction, task, { id, dueDate }, timeZone);
  }
}
