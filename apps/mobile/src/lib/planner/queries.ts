import { addDays, type CalendarDate } from '@fernday/core/dates';
import { and, eq, isNotNull, isNull, lt, lte, or } from 'drizzle-orm';

import { type CalendarItem, createSubTaskItem } from '@/lib/calendar/calendar-items';
import type { DateRange } from '@/lib/calendar/periods';
import { listCalendarDays, NO_LIMIT } from '@/lib/calendar/queries';
import type { Orm } from '@/lib/db/orm';
import { subTasks, tasks } from '@/lib/db/schema';
import { IMPORTANCE_ORDER, IS_OPEN } from '@/lib/tasks/conditions';
import { listOpenSubTasks } from '@/lib/tasks/dated-sub-tasks';
import { listTaskSummaries, type TaskSummary } from '@/lib/tasks/task-summaries';

export type PlanSource = {
  date: CalendarDate;
  /** The untimed tasks of `date`, and the overdue tasks of earlier days. */
  tasks: TaskSummary[];
  /** The number of less important tasks beyond `MAX_TASK_COUNT`. */
  omittedTaskCount: number;
  /** The open calendar items from the day before `date` to `LATER_DAY_COUNT` days after it. */
  items: CalendarItem[];
};

type SourceRequest = {
  date: CalendarDate;
  today: CalendarDate;
  /** True after today's planning hours, when a future day also takes today's untimed tasks. */
  isTodayOver: boolean;
};

export const LATER_DAY_COUNT = 14;

const MAX_TASK_COUNT = 200;

// The calendar omits these sub-tasks, but their time is taken.
const IS_TIMED_ON_PARENT_DATE = and(
  isNotNull(subTasks.dueTime),
  eq(subTasks.dueDate, tasks.dueDate),
);

async function listOpenItems(
  orm: Orm,
  range: DateRange,
  today: CalendarDate,
): Promise<CalendarItem[]> {
  const [days, hiddenSubTasks] = await Promise.all([
    listCalendarDays(orm, { range, limits: { timed: NO_LIMIT, allDay: MAX_TASK_COUNT }, today }),
    listOpenSubTasks(orm, range.start, range.end, IS_TIMED_ON_PARENT_DATE),
  ]);
  return [
    ...days.flatMap((day) => day.items).filter((item) => !item.isDone),
    ...hiddenSubTasks.map((subTask) => createSubTaskItem(subTask)),
  ];
}

export async function readPlanSource(
  orm: Orm,
  { date, today, isTodayOver }: SourceRequest,
): Promise<PlanSource> {
  const isUntimed = and(eq(tasks.dueDate, date), isNull(tasks.dueTime));
  const isUntimedToday = and(eq(tasks.dueDate, today), isNull(tasks.dueTime));
  // Moving an overdue occurrence to a future day would skip the occurrences in between.
  const isOverdue = and(
    or(lt(tasks.dueDate, today), isTodayOver ? isUntimedToday : undefined),
    date > today ? isNull(tasks.repeatRuleId) : undefined,
  );
  const where = and(IS_OPEN, lte(tasks.dueDate, date), or(isUntimed, isOverdue));

  const [candidates, candidateCount, items] = await Promise.all([
    listTaskSummaries(orm, { where, orderBy: IMPORTANCE_ORDER }, { limit: MAX_TASK_COUNT }),
    orm.$count(tasks, where),
    listOpenItems(orm, { start: addDays(date, -1), end: addDays(date, LATER_DAY_COUNT) }, today),
  ]);
  return {
    date,
    tasks: candidates,
    omittedTaskCount: candidateCount - candidates.length,
    items,
  };
}
