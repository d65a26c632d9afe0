import type { CalendarDate } from '@fernday/core/dates';
import {
  type RoutineOccurrence,
  type RoutineSummary,
  summarizeRoutine,
} from '@fernday/core/insights';
import type { RepeatRule } from '@fernday/core/records';
import { and, desc, eq, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import { uniq, uniqBy } from 'es-toolkit';

import type { Orm } from '@/lib/db/orm';
import { repeatRules, type TableName, tasks } from '@/lib/db/schema';
import { IS_DONE, IS_OPEN } from '@/lib/tasks/conditions';

/** A series, described by its latest open occurrence. */
export type Routine = RoutineOccurrence & {
  taskId: string;
  seriesId: string;
  title: string;
  rule: RepeatRule;
};

type RoutineHistory = RoutineSummary & { completionDates: CalendarDate[] };

export const ROUTINE_TABLES: TableName[] = ['task', 'completion', 'repeatRule'];

const OCCURRENCES_MADE = sql<number>`${tasks.occurrenceIndex} + ${tasks.skippedCount}`;
const OCCURRENCE_COLUMNS = {
  dueDate: sql<CalendarDate>`${tasks.dueDate}`,
  movedFromDate: tasks.movedFromDate,
  occurrencesMade: OCCURRENCES_MADE,
};

/** The routines with the longest history come first. */
export async function listRoutines(orm: Orm): Promise<Routine[]> {
  const rows = await orm
    .select({
      taskId: tasks.id,
      seriesId: sql<string>`${tasks.seriesId}`,
      title: tasks.title,
      ...OCCURRENCE_COLUMNS,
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
    .select({ ...OCCURRENCE_COLUMNS, completedOn: sql<CalendarDate>`${tasks.completedOn}` })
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
  const doneOccurrences = uniqBy(rows, (row) => row.occurrencesMade);
  return {
    ...summarizeRoutine(routine.rule, routine, doneOccurrences, today),
    completionDates: uniq(rows.map((row) => row.completedOn)),
  };
}
