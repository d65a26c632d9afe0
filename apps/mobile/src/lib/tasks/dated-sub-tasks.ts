import type { CalendarDate, TimeOfDay } from '@fernday/core/dates';
import { and, between, eq, isNull, type SQL, sql } from 'drizzle-orm';

import type { Orm } from '@/lib/db/orm';
import { subTasks, type TableName, tasks } from '@/lib/db/schema';

import { IS_OPEN } from './conditions';

export type DatedSubTask = {
  id: string;
  updatedAt: number;
  title: string;
  dueDate: CalendarDate;
  dueTime: TimeOfDay | null;
  taskId: string;
  taskTitle: string;
  categoryId: string | null;
};

export const DATED_SUB_TASK_TABLES: TableName[] = ['task', 'completion', 'subTask'];

/** Lists the open sub-tasks of open tasks that are due from `start` to `end` and meet `condition`. */
export async function listOpenSubTasks(
  orm: Orm,
  start: CalendarDate,
  end: CalendarDate,
  condition: SQL | undefined,
): Promise<DatedSubTask[]> {
  // A cross join fixes the join order, so the date index drives the query.
  return orm
    .select({
      id: subTasks.id,
      updatedAt: subTasks.updatedAt,
      title: subTasks.title,
      dueDate: sql<CalendarDate>`${subTasks.dueDate}`,
      dueTime: subTasks.dueTime,
      taskId: tasks.id,
      taskTitle: tasks.title,
      categoryId: tasks.categoryId,
    })
    .from(subTasks)
    .crossJoin(tasks)
    .where(
      and(
        between(subTasks.dueDate, start, end),
        eq(subTasks.done, false),
        isNull(subTasks.deletedAt),
        eq(tasks.id, subTasks.taskId),
        IS_OPEN,
        condition,
      ),
    )
    .orderBy(subTasks.dueDate, sql`${subTasks.dueTime} nulls last`, subTasks.sortOrder);
}

/** Lists the open sub-tasks due from `start` to `end` whose open parent is not due the same day. */
export function listDatedSubTasks(
  orm: Orm,
  start: CalendarDate,
  end: CalendarDate,
): Promise<DatedSubTask[]> {
  return listOpenSubTasks(orm, start, end, sql`${tasks.dueDate} is not ${subTasks.dueDate}`);
}
