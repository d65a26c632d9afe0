import { LIMITS } from '@fernday/core/constants';
import {
  addDays,
  type CalendarDate,
  DAY_MS,
  MINUTE_MS,
  parseLocalDateTime,
  type TimeOfDay,
  toLocalDateTime,
  toTimeOfDay,
  toWallClock,
  type WallClock,
} from '@fernday/core/dates';
import {
  MAX_PLANNED_ALERTS,
  type PlanOptions,
  planReminders,
  type ReminderPlan,
  type ReminderSource,
} from '@fernday/core/reminders';
import {
  and,
  between,
  eq,
  exists,
  gt,
  gte,
  inArray,
  isNotNull,
  isNull,
  type SQL,
  sql,
} from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/sqlite-core';
import { compact, pick } from 'es-toolkit';

import { isAnyOf, type Orm } from '@/lib/db/orm';
import { reminders, repeatRules, tasks } from '@/lib/db/schema';
import { IS_OPEN } from '@/lib/tasks/conditions';

// SQLite never reorders a cross join, so each query below starts from the index of its first table.
const IS_ACTIVE_REMINDER = and(
  eq(reminders.taskId, tasks.id),
  isNull(reminders.deletedAt),
  IS_OPEN,
);

/** SQL compares wall-clock times. This margin covers a clock change and the follow-up alerts. */
const WALL_CLOCK_MARGIN_MIN = 180;
const WALL_CLOCK_MARGIN_MS = WALL_CLOCK_MARGIN_MIN * MINUTE_MS;
const MAX_OFFSET_DAYS = (LIMITS.reminderOffsetMin * MINUTE_MS) / DAY_MS;

const TASK_COLUMNS = pick(tasks, [
  'id',
  'title',
  'dueDate',
  'dueTime',
  'seriesId',
  'occurrenceIndex',
  'skippedCount',
]);

async function selectSources(orm: Orm, condition: SQL): Promise<ReminderSource[]> {
  return orm
    .select({ reminder: reminders, task: TASK_COLUMNS, rule: repeatRules })
    .from(reminders)
    .crossJoin(tasks)
    .leftJoin(
      repeatRules,
      and(eq(repeatRules.id, tasks.repeatRuleId), isNull(repeatRules.deletedAt)),
    )
    .where(and(condition, IS_ACTIVE_REMINDER));
}

/** The wall-clock time of an offset reminder, in the format of `fireAt`. Null for a fixed time. */
function getOffsetFireAt(allDayReminderTime: TimeOfDay): SQL {
  return sql`strftime(
    '%Y-%m-%dT%H:%M',
    ${tasks.dueDate} || 'T' || coalesce(${tasks.dueTime}, ${allDayReminderTime}),
    -${reminders.offsetMin} || ' minutes')`;
}

/** Returns a date by which more reminders have fired after `start` than a plan can hold. */
async function findHorizonDate(
  orm: Orm,
  start: WallClock,
  offsetFireAt: SQL,
): Promise<CalendarDate> {
  const futureOffsets = orm
    .select({ id: reminders.id })
    .from(reminders)
    .where(and(IS_ACTIVE_REMINDER, gt(offsetFireAt, toLocalDateTime(start))));
  const offsetRow = await orm
    .select({ dueDate: tasks.dueDate })
    .from(tasks)
    .where(and(IS_OPEN, gte(tasks.dueDate, start.date), exists(futureOffsets)))
    .orderBy(tasks.dueDate)
    .limit(1)
    .offset(MAX_PLANNED_ALERTS)
    .get();
  const fixedRow = await orm
    .selectDistinct({ fireAt: reminders.fireAt, taskId: reminders.taskId })
    .from(reminders)
    .crossJoin(tasks)
    .where(and(IS_ACTIVE_REMINDER, gt(reminders.fireAt, toLocalDateTime(start))))
    .orderBy(reminders.fireAt)
    .limit(1)
    .offset(MAX_PLANNED_ALERTS)
    .get();

  const fixedDate = fixedRow?.fireAt && parseLocalDateTime(fixedRow.fireAt).date;
  return compact([offsetRow?.dueDate, fixedDate]).sort()[0] ?? LIMITS.maxDate;
}

/** Returns a superset of the reminders that the plan needs, without reading the distant ones. */
async function listCandidateSources(orm: Orm, options: PlanOptions): Promise<ReminderSource[]> {
  const { now, timeZone, allDayReminderTime } = options;
  const offsetFireAt = getOffsetFireAt(allDayReminderTime);
  const start = toWallClock(now - WALL_CLOCK_MARGIN_MS, timeZone);
  const horizonStart = toWallClock(now + WALL_CLOCK_MARGIN_MS, timeZone);
  const endDate = addDays(await findHorizonDate(orm, horizonStart, offsetFireAt), 1);
  const minFireAt = toLocalDateTime(start);
  const maxFireAt = toLocalDateTime({ date: endDate, time: toTimeOfDay(WALL_CLOCK_MARGIN_MIN) });

  const columns = { id: reminders.id };
  const fixedIds = orm
    .select(columns)
    .from(reminders)
    .where(between(reminders.fireAt, minFireAt, maxFireAt));
  const snoozedIds = orm
    .select(columns)
    .from(reminders)
    .where(gt(reminders.snoozedUntil, now - WALL_CLOCK_MARGIN_MS));
  const repeatingIds = orm
    .select(columns)
    .from(tasks)
    .crossJoin(reminders)
    .where(and(IS_ACTIVE_REMINDER, isNotNull(tasks.repeatRuleId)));
  const offsetIds = orm
    .select(columns)
    .from(tasks)
    .crossJoin(reminders)
    .where(
      and(
        IS_ACTIVE_REMINDER,
        between(tasks.dueDate, start.date, addDays(endDate, MAX_OFFSET_DAYS)),
        between(offsetFireAt, minFireAt, maxFireAt),
      ),
    );
  return selectSources(
    orm,
    inArray(reminders.id, unionAll(fixedIds, snoozedIds, repeatingIds, offsetIds)),
  );
}

export async function getReminderPlan(orm: Orm, options: PlanOptions): Promise<ReminderPlan> {
  return planReminders(await listCandidateSources(orm, options), options);
}

/** Omits reminders that are deleted, or whose task is done or deleted. */
export function getReminderSources(
  orm: Orm,
  reminderIds: readonly string[],
): Promise<ReminderSource[]> {
  return selectSources(orm, isAnyOf(reminders.id, reminderIds));
}

/** True when any open task has a reminder, including one that has passed or lacks a due date. */
export async function hasActiveReminder(orm: Orm): Promise<boolean> {
  const query = orm.select({ id: reminders.id }).from(tasks).crossJoin(reminders);
  return (await query.where(IS_ACTIVE_REMINDER).limit(1).get()) !== undefined;
}
