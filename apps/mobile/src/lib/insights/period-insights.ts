import { LIMITS } from '@fernday/core/constants';
import { addDays, type CalendarDate, listDates, toWallClock } from '@fernday/core/dates';
import { isCompletedOnTime } from '@fernday/core/insights';
import { and, between, count, eq, gte, isNull, sql } from 'drizzle-orm';
import { countBy } from 'es-toolkit';

import type { Orm } from '@/lib/db/orm';
import { categories, completions, type TableName, tasks } from '@/lib/db/schema';
import { IS_DONE, IS_LIVE } from '@/lib/tasks/conditions';

type Period = { today: CalendarDate; dayCount: number; timeZone: string };

export type Ratio = { count: number; total: number };
export type DailyCount = { date: CalendarDate; count: number };
/** `categoryId` is null for tasks with no category, or a deleted one. */
export type CategoryCount = { categoryId: string | null; count: number };

export type PeriodInsights = {
  /** False until the first task is completed, in any period. */
  hasCompletions: boolean;
  completedCount: number;
  dailyCounts: DailyCount[];
  categoryCounts: CategoryCount[];
  completionRatio: Ratio;
  onTimeRatio: Ratio;
  streakDays: number;
};

export const INSIGHT_TABLES: TableName[] = ['task', 'completion', 'category'];

/** Counts the consecutive days with a completion that end today or yesterday. */
async function countStreakDays(orm: Orm, today: CalendarDate): Promise<number> {
  const [dayCount] = await orm.get<[number]>(sql`
    with recursive streak (day) as (
      select max(completed_on) from tasks
      where ${IS_DONE} and completed_on between ${addDays(today, -1)} and ${today}
      union all
      select date(day, '-1 day') from streak
      where exists (select 1 from tasks where ${IS_DONE} and completed_on = date(day, '-1 day'))
    )
    select count(day) from streak`);
  return dayCount;
}

async function getCompletionRatio(
  orm: Orm,
  start: CalendarDate,
  end: CalendarDate,
): Promise<Ratio> {
  const ratio = await orm
    .select({ count: count(sql`nullif(${tasks.status}, 'open')`), total: count() })
    .from(tasks)
    .where(and(IS_LIVE, between(tasks.dueDate, start, end)))
    .get();
  return ratio ?? { count: 0, total: 0 };
}

export async function getPeriodInsights(
  orm: Orm,
  { today, dayCount, timeZone }: Period,
): Promise<PeriodInsights> {
  const start = addDays(today, 1 - dayCount);
  const rows = await orm
    .select({
      dueDate: tasks.dueDate,
      dueTime: tasks.dueTime,
      durationMin: tasks.durationMin,
      categoryId: categories.id,
      completedOn: sql<CalendarDate>`${tasks.completedOn}`,
      completedAt: sql<number>`${tasks.completedAt}`,
      completedTime: completions.completedTime,
    })
    .from(tasks)
    .leftJoin(completions, eq(completions.id, tasks.id))
    .leftJoin(categories, and(eq(categories.id, tasks.categoryId), isNull(categories.deletedAt)))
    .where(and(IS_DONE, between(tasks.completedOn, start, today)));

  const onTimeResults = rows.flatMap(({ dueDate, ...row }) => {
    if (dueDate === null) return [];
    const time = row.completedTime ?? toWallClock(row.completedAt, timeZone).time;
    return isCompletedOnTime({ ...row, dueDate }, { date: row.completedOn, time });
  });
  const countsByDate = countBy(rows, (row) => row.completedOn);
  const countsByCategory = countBy(rows, (row) => row.categoryId ?? '');
  const [anyCompletion] = await orm
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(IS_DONE, gte(tasks.completedOn, LIMITS.minDate)))
    .limit(1);

  return {
    hasCompletions: anyCompletion !== undefined,
    completedCount: rows.length,
    dailyCounts: listDates(start, dayCount).map((date) => ({
      date,
      count: countsByDate[date] ?? 0,
    })),
    categoryCounts: Object.entries(countsByCategory)
      .map(([categoryId, count]) => ({ categoryId: categoryId || null, count }))
      .sort((first, second) => second.count - first.count),
    completionRatio: await getCompletionRatio(orm, start, today),
    onTimeRatio: { count: onTimeResults.filter(Boolean).length, total: onTimeResults.length },
    streakDays: await countStreakDays(orm, today),
  };
}
