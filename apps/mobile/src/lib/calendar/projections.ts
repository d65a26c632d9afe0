import type { CalendarDate } from '@fernday/core/dates';
import type { RepeatRule, Task } from '@fernday/core/records';
import { countOccurrencesMade, projectDueDates } from '@fernday/core/repeats';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import type { Orm } from '@/lib/db/orm';
import { repeatRules, tasks } from '@/lib/db/schema';
import { IS_OPEN } from '@/lib/tasks/conditions';

/** `taskId` identifies the current task of a series. */
type SeriesContent = Pick<Task, 'title' | 'durationMin' | 'categoryId'> & { taskId: string };

type ActiveSeries = SeriesContent &
  Pick<Task, 'dueDate' | 'occurrenceIndex' | 'skippedCount'> & { rule: RepeatRule };

/** A future occurrence, which is not stored. */
export type Projection = SeriesContent & Pick<Task, 'dueTime'> & { dueDate: CalendarDate };

// Reopening an earlier occurrence leaves a series with two open tasks. Only the last continues it.
const IS_LAST_IN_SERIES = sql`not exists (
  select 1 from tasks successor
  where successor.series_id = tasks.series_id
    and successor.occurrence_index > tasks.occurrence_index
    and successor.deleted_at is null)`;

/** Lists the current task of each series that has not ended, with its rule. */
export async function listActiveSeries(orm: Orm): Promise<ActiveSeries[]> {
  return (
    orm
      .select({
        taskId: tasks.id,
        title: tasks.title,
        durationMin: tasks.durationMin,
        categoryId: tasks.categoryId,
        dueDate: tasks.dueDate,
        occurrenceIndex: tasks.occurrenceIndex,
        skippedCount: tasks.skippedCount,
        rule: repeatRules,
      })
      .from(tasks)
      // A cross join fixes the join order, so the rules of finished series are never read.
      .crossJoin(repeatRules)
      .where(
        and(
          IS_OPEN,
          isNotNull(tasks.repeatRuleId),
          eq(repeatRules.id, tasks.repeatRuleId),
          isNull(repeatRules.deletedAt),
          IS_LAST_IN_SERIES,
        ),
      )
  );
}

/** Lists the projected occurrences of every series from `start` to `end`, inclusive. */
export async function listProjections(
  orm: Orm,
  start: CalendarDate,
  end: CalendarDate,
): Promise<Projection[]> {
  if (start > end) return [];

  const projections: Projection[] = [];
  for (const series of await listActiveSeries(orm)) {
    if (series.dueDate === null) continue;

    const { taskId, title, durationMin, categoryId, rule } = series;
    const current = { dueDate: series.dueDate, occurrencesMade: countOccurrencesMade(series) };
    for (const dueDate of projectDueDates(rule, current, start)) {
      if (dueDate > end) break;
      projections.push({ taskId, title, durationMin, categoryId, dueDate, dueTime: rule.dueTime });
    }
  }
  return projections;
}
