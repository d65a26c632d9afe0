import { addDays, type CalendarDate, type WallClock } from '@fernday/core/dates';
import { and, eq, gt, gte, isNull, lt, lte, or, type SQL, sql } from 'drizzle-orm';

import type { Orm } from '@/lib/db/orm';
import { subTasks, tasks } from '@/lib/db/schema';
import { COMPLETION_ORDER, IMPORTANCE_ORDER, IS_DONE, IS_OPEN } from '@/lib/tasks/conditions';
import { type DatedSubTask, listOpenSubTasks } from '@/lib/tasks/dated-sub-tasks';
import type { TaskSection } from '@/lib/tasks/task-summaries';

export type TodayProgress = {
  doneCount: number;
  /** The tasks due today, plus the overdue tasks completed today. */
  totalCount: number;
  /** The open tasks of earlier days. They are outside `totalCount`. */
  earlierOpenCount: number;
};

/** Bounds the query, because the date index of sub-tasks also holds every done one. */
const MISSED_SUB_TASK_DAYS = 30;

function isDoneForDate(date: CalendarDate): SQL {
  // Each branch of the union has its own index.
  return sql`rowid in (
    select rowid from tasks where ${IS_DONE} and due_date = ${date}
    union all
    select rowid from tasks where ${IS_DONE} and completed_on = ${date} and due_date < ${date})`;
}

/** Returns Today's sections in display order. Each task is in at most one. */
export function getTodaySections({
  date,
  time,
}: WallClock): [overdue: TaskSection, today: TaskSection, done: TaskSection] {
  const isPastDue = or(lt(tasks.dueDate, date), lt(tasks.dueTime, time));
  const isStillAhead = or(isNull(tasks.dueTime), gte(tasks.dueTime, time));
  return [
    {
      key: 'overdue',
      where: and(IS_OPEN, lte(tasks.dueDate, date), isPastDue),
      orderBy: IMPORTANCE_ORDER,
    },
    {
      key: 'today',
      where: and(IS_OPEN, eq(tasks.dueDate, date), isStillAhead),
      orderBy: IMPORTANCE_ORDER,
    },
    { key: 'done', where: isDoneForDate(date), orderBy: COMPLETION_ORDER },
  ];
}

export async function getTodayProgress(orm: Orm, date: CalendarDate): Promise<TodayProgress> {
  const [doneCount, openCount, earlierOpenCount] = await orm.get<[number, number, number]>(sql`
    select
      ${orm.$count(tasks, isDoneForDate(date))},
      ${orm.$count(tasks, and(IS_OPEN, eq(tasks.dueDate, date)))},
      ${orm.$count(tasks, and(IS_OPEN, lt(tasks.dueDate, date)))}`);
  return { doneCount, totalCount: doneCount + openCount, earlierOpenCount };
}

/** Lists today's sub-tasks, after the missed ones whose parent Today does not show. */
export function listTodaySubTasks(orm: Orm, today: CalendarDate): Promise<DatedSubTask[]> {
  const isParentUnlisted = or(isNull(tasks.dueDate), gt(tasks.dueDate, today));
  const isDueAfterParent = and(eq(subTasks.dueDate, today), lt(tasks.dueDate, today));
  const start = addDays(today, -MISSED_SUB_TASK_DAYS);
  return listOpenSubTasks(orm, start, today, or(isParentUnlisted, isDueAfterParent));
}
