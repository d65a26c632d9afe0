import type { CalendarDate } from '@fernday/core/dates';
import type { Category } from '@fernday/core/records';
import { and, between, count, desc, type SQL, sql } from 'drizzle-orm';
import { groupBy, partition, sortBy } from 'es-toolkit';

import { listCategories } from '@/lib/categories/queries';
import type { Orm } from '@/lib/db/orm';
import { type TableName, tasks } from '@/lib/db/schema';
import { IMPORTANCE_ORDER, IS_LIVE } from '@/lib/tasks/conditions';
import { listDatedSubTasks } from '@/lib/tasks/dated-sub-tasks';
import {
  listTaskSummaries,
  TASK_SUMMARY_TABLES,
  type TaskSummary,
} from '@/lib/tasks/task-summaries';

import {
  type CalendarItem,
  createProjectionItem,
  createSubTaskItem,
  createTaskItem,
  limitItems,
} from './calendar-items';
import { type DaySummary, type ItemGroup, summarizeDay } from './day-summary';
import { type DateRange, listRangeDates } from './periods';
import { listProjections } from './projections';

/** The counts and markers cover the whole day. `items` is truncated to the requested limits. */
export type CalendarDay = DaySummary & { date: CalendarDate; items: CalendarItem[] };

/** The maximum number of items to load for each day. */
export type ItemLimits = { timed: number; allDay: number };

type CalendarRequest = { range: DateRange; limits: ItemLimits; today: CalendarDate };
type TaskCount = Omit<ItemGroup, 'category'> & { categoryId: string | null };

/** The largest integer that every SQLite driver binds as one. */
export const NO_LIMIT = 2 ** 31 - 1;

export const CALENDAR_TABLES: TableName[] = [...TASK_SUMMARY_TABLES, 'repeatRule', 'category'];

const OPEN_FIRST = desc(tasks.status);
const DAY_ORDER = [OPEN_FIRST, sql`${tasks.dueTime} nulls last`, ...IMPORTANCE_ORDER];

function isDueWithin({ start, end }: DateRange): SQL | undefined {
  return and(IS_LIVE, between(tasks.dueDate, start, end));
}

async function countTasks(orm: Orm, range: DateRange): Promise<TaskCount[]> {
  // These are the columns of the `tasks_due` index, so no task row is read.
  return orm
    .select({
      dueDate: sql<CalendarDate>`${tasks.dueDate}`,
      status: tasks.status,
      categoryId: tasks.categoryId,
      itemCount: count(),
    })
    .from(tasks)
    .where(isDueWithin(range))
    .groupBy(tasks.dueDate, tasks.status, tasks.categoryId);
}

async function listTasks(orm: Orm, range: DateRange, limits: ItemLimits): Promise<TaskSummary[]> {
  if (limits.timed === 0 && limits.allDay === 0) return [];

  const isWithinLimit = sql`rowid in (
    select row_id from (
      select rowid as row_id, all_day, row_number() over (
        partition by due_date, all_day order by ${sql.join(DAY_ORDER, sql`, `)}) as day_rank
      from tasks where ${isDueWithin(range)})
    where day_rank <= iif(all_day, ${limits.allDay}, ${limits.timed}))`;
  return listTaskSummaries(orm, { where: isWithinLimit, orderBy: DAY_ORDER }, { limit: NO_LIMIT });
}

/** Returns open items before done ones, and within each, timed items before all-day ones. */
function selectDayItems(items: readonly CalendarItem[], limits: ItemLimits): CalendarItem[] {
  const [allDayItems, timedItems] = partition(items, (item) => item.dueTime === null);
  const selectedItems = [
    ...limitItems(sortBy(timedItems, ['dueTime']), limits.timed),
    ...limitItems(allDayItems, limits.allDay),
  ];
  return sortBy(selectedItems, ['isDone']);
}

function toItemGroup({ kind, dueDate, category }: CalendarItem): ItemGroup {
  return { dueDate, category, status: kind === 'projection' ? 'projected' : 'open', itemCount: 1 };
}

/** Returns one entry for each date of `range`. Occurrences are projected from `today` on. */
export async function listCalendarDays(
  orm: Orm,
  { range, limits, today }: CalendarRequest,
): Promise<CalendarDay[]> {
  const { start, end } = range;
  const [categories, taskCounts, dayTasks, subTasks, projections] = await Promise.all([
    listCategories(orm),
    countTasks(orm, range),
    listTasks(orm, range, limits),
    listDatedSubTasks(orm, start, end),
    listProjections(orm, start > today ? start : today, end),
  ]);

  const categoriesById = new Map<string | null, Category>(
    categories.map((category) => [category.id, category]),
  );
  const getCategory = (record: { categoryId: string | null }): Category | undefined =>
    categoriesById.get(record.categoryId);

  const taskItems = dayTasks.map((task) => createTaskItem(task, getCategory(task)));
  const otherItems = [
    ...subTasks.map((subTask) => createSubTaskItem(subTask, getCategory(subTask))),
    ...projections.map((projection) => createProjectionItem(projection, getCategory(projection))),
  ];
  const groups: ItemGroup[] = [
    ...taskCounts.map((taskCount) => ({ ...taskCount, category: getCategory(taskCount) })),
    ...otherItems.map(toItemGroup),
  ];

  const itemsByDate = groupBy([...taskItems, ...otherItems], (item) => item.dueDate);
  const groupsByDate = groupBy(groups, (group) => group.dueDate);
  return listRangeDates(range).map((date) => ({
    date,
    items: selectDayItems(itemsByDate[date] ?? [], limits),
    ...summarizeDay(groupsByDate[date] ?? []),
  }));
}
