import type { CalendarDate } from '@fernday/core/dates';
import { type RoutineSummary, summarizeRoutine } from '@fernday/core/insights';
import type { RepeatRule } from '@fernday/core/records';
import type { Occurrence } from '@fernday/core/repeats';
import { and, desc, eq, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import { uniq, uniqBy } from 'es-toolkit';

import type { Orm } from '@/lib/db/orm';
import { repeatRules, type TableName, tasks } from '@/lib/db/schema';
import { IS_DONE, IS_OPEN } from '@/lib/tasks/conditions';

/** A series, described by its latest open occurrence. */
export type Routine = Occurrence & {
  taskId: string;
  seriesId: string;
  title: string;
  rule: RepeatRule;
};

type RoutineHistory = RoutineSummary & { completionDates: CalendarDate[] };

export const ROUTINE_TABLES: TableName[] = ['task', 'completion', 'repeatRule'];

const OCCURRENCES_MADE = sql<number>`${tasks.occurrenceIndex} + ${tasks.skippedCount}`;

/** The routines with the longest history come first. */
export async function listRoutines(orm: Orm): Promise<Routine[]> {
  const rows = await orm
    .select({
      taskId: tasks.id,
      seriesId: sql<string>`${tasks.seriesId}`,
      title: tasks.title,
      dueDate: sql<CalendarDate>`${tasks.dueDate}`,
      occurrencesMade: OCCURRENCES_MADE,
      rule: repeatRules,
    })
    .from(tasks)
    .innerJoin(
      repeatRules,
      and(eq(repeatRules.id, tasks.repeatRuleId), isNull(repeatRules.deletedAt)),
    )
    .where(and(IS_OPEN, isNotNull(tasks.repeatRuleId)))
    .orderBy(desc(OCCURRENCES_MADE), tasks.title);
  return uniqBy(rows, (row) => row.seriesId);
}

export async function getRoutineHistory(
  orm: Orm,
  routine: Routine,
  today: CalendarDate,
): Promise<RoutineHistory> {
  const rows = await orm
    .select({ index: OCCURRENCES_MADE, completedOn: sql<CalendarDate>`${tasks.completedOn}` })
    .from(tasks)
    .where(
      and(
        eq(tasks.seriesId, routine.seriesId),
        IS_DONE,
        lt(OCCURRENCES_MADE, routine.occurrencesMade),
      ),
    )
    .orderBy(OCCURRENCES_MADE);
  // A skip on one device and a tick on another can give two occurrences the same index.
  const doneIndexes = uniq(rows.map((row) => row.index));
  return {
    ...summarizeRoutine(routine.rule, routine, doneIndexes, today),
    completionDates: uniq(rows.map((row) => row.completedOn)),
  };
}
