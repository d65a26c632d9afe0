import type { CalendarDate } from '@fernday/core/dates';
import { sql } from 'drizzle-orm';

import type { Orm } from '@/lib/db/orm';
import { IS_OPEN } from '@/lib/tasks/conditions';

import { getUpcomingSection, IMPORTANT_SECTION, INBOX_SECTION } from './sections';

/** The number of open tasks by list id. A category or tag that has none is absent. */
export type OpenCounts = Record<string, number>;

export async function countOpenTasks(orm: Orm, today: CalendarDate): Promise<OpenCounts> {
  const rows = await orm.values<[string, number]>(sql`
    select 'inbox', count(*) from tasks where ${INBOX_SECTION.where}
    union all
    select 'upcoming', count(*) from tasks where ${getUpcomingSection(today).where}
    union all
    select 'important', count(*) from tasks where ${IMPORTANT_SECTION.where}
    union all
    select category_id, count(*) from tasks
    where ${IS_OPEN} and category_id is not null group by category_id
    union all
    select tag_id, count(*) from tasks cross join task_tags
    where ${IS_OPEN} and tag_ids <> '[]' and task_id = tasks.id group by tag_id`);
  return Object.fromEntries(rows);
}
