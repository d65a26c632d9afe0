import { addDays, type CalendarDate } from '@fernday/core/dates';
import { and, eq, isNull, lt, lte, or } from 'drizzle-orm';

import type { CalendarItem } from '@/lib/calendar/calendar-items';
import { listCalendarDays, NO_LIMIT } from '@/lib/calendar/queries';
import type { Orm } from '@/lib/db/orm';
import { tasks } from '@/lib/db/schema';
import { IMPORTANCE_ORDER, IS_OPEN } from '@/lib/tasks/conditions';
import { listTaskSummaries, type TaskSummary } from '@/lib/tasks/task-summaries';

export type PlanSource = {
  date: CalendarDate;
  /** The untimed tasks of `date`, and the overdue tasks of days before today. */
  tasks: TaskSummary[];
  /** The number of less important tasks beyond `MAX_TASK_COUNT`. */
  omittedTaskCount: number;
  /** The open calendar items from the day before `date` to `LATER_DAY_COUNT` days after it. */
  items: CalendarItem[];
};

export const LATER_DAY_COUNT = 14;

const MAX_TASK_COUNT = 200;

export async function readPlanSource(
  orm: Orm,
  date: CalendarDate,
  today: CalendarDate,
): Promise<PlanSource> {
  const isUntimed = and(eq(tasks.dueDate, date), isNull(tasks.dueTime));
  // Moving an overdue occurrence to a future day would skip the occurrences in between.
  const isOverdue = and(
    lt(tasks.dueDate, today),
    date > today ? isNull(tasks.repeatRuleId) : undefined,
  );
  const where = and(IS_OPEN, lte(tasks.dueDate, date), or(isUntimed, isOverdue));

  const [candidates, candidateCount, days] = await Promise.all([
    listTaskSummaries(orm, { where, orderBy: IMPORTANCE_ORDER }, { limit: MAX_TASK_COUNT }),
    orm.$count(tasks, where),
    listCalendarDays(orm, {
      range: { start: addDays(date, -1), end: addDays(date, LATER_DAY_COUNT) },
      limits: { timed: NO_LIMIT, allDay: MAX_TASK_COUNT },
      today,
    }),
  ]);
  return {
    date,
    tasks: candidates,
    omittedTaskCount: candidateCount - candidates.length,
    items: days.flatMap((day) => day.items).filter((item) => !item.isDone),
  };
}
