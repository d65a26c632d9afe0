import type { CalendarDate } from '@fernday/core/dates';
import { and, eq, gt, isNotNull, isNull, or, type SQL, sql } from 'drizzle-orm';

import { tasks } from '@/lib/db/schema';
import {
  COMPLETION_ORDER,
  DUE_ORDER,
  IMPORTANCE_ORDER,
  IS_DONE,
  IS_OPEN,
  MANUAL_ORDER,
} from '@/lib/tasks/conditions';
import type { TaskSection } from '@/lib/tasks/task-summaries';

// Also true for a category that is deleted, or that a sync has not delivered yet.
const HAS_NO_CATEGORY = sql`not exists (
  select 1 from categories
  where categories.id = tasks.category_id and categories.deleted_at is null)`;

export const INBOX_SECTION: TaskSection = {
  key: 'inbox',
  where: and(IS_OPEN, isNull(tasks.dueDate)),
  orderBy: MANUAL_ORDER,
};

/** The dated tasks that no category lists. The Inbox shows them, so every task is in some list. */
export const SCHEDULED_SECTION: TaskSection = {
  key: 'scheduled',
  where: and(IS_OPEN, isNotNull(tasks.dueDate), HAS_NO_CATEGORY),
  orderBy: DUE_ORDER,
};

export const IMPORTANT_SECTION: TaskSection = {
  key: 'important',
  where: and(IS_OPEN, or(eq(tasks.urgent, true), eq(tasks.priority, 'high'))),
  orderBy: IMPORTANCE_ORDER,
};

export const COMPLETED_SECTION: TaskSection = {
  key: 'completed',
  where: IS_DONE,
  orderBy: COMPLETION_ORDER,
};

export function getUpcomingSection(today: CalendarDate): TaskSection {
  return { key: 'upcoming', where: and(IS_OPEN, gt(tasks.dueDate, today)), orderBy: DUE_ORDER };
}

export function hasLabel(entity: 'category' | 'tag', labelId: string): SQL {
  if (entity === 'category') return eq(tasks.categoryId, labelId);
  // The other conditions drive the query, because the tag's index covers its whole history.
  return sql`exists (select 1 from task_tags where task_id = tasks.id and tag_id = ${labelId})`;
}

export function getCategorySection(categoryId: string): TaskSection {
  return {
    key: 'category',
    where: and(IS_OPEN, hasLabel('category', categoryId)),
    orderBy: MANUAL_ORDER,
  };
}

export function getTagSection(tagId: string): TaskSection {
  return { key: 'tag', where: and(IS_OPEN, hasLabel('tag', tagId)), orderBy: MANUAL_ORDER };
}

/** The tasks of a category or a tag that were completed on `date`. */
export function getLabelDoneSection(
  entity: 'category' | 'tag',
  labelId: string,
  date: CalendarDate,
): TaskSection {
  return {
    key: 'done',
    where: and(IS_DONE, eq(tasks.completedOn, date), hasLabel(entity, labelId)),
    orderBy: COMPLETION_ORDER,
  };
}
