import type { CalendarDate, Entity, EntityRecord, Task } from '@fernday/core';
import {
  type CalendarSource,
  getCalendarStart,
  MAX_EVENTS_PER_KIND,
} from '@fernday/core/calendar-file';
import { and, desc, eq, gte, isNotNull, type SQL, sql } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import { records } from '../sync/tables';

type AccountScope = { transaction: Transaction; accountId: string };
type DatedRecord<E extends Entity> = EntityRecord<E> & { dueDate: CalendarDate };

const DUE_DATE = sql`(${records.payload} ->> 'dueDate')`;
const SERIES_ID = sql`(${records.payload} ->> 'seriesId')`;
const OCCURRENCE_INDEX = sql`(${records.payload} ->> 'occurrenceIndex')::integer`;

/** Notes are private and can be large, so they are blanked before they leave the database. */
const RECORD_WITHOUT_NOTES = sql`${records.payload}::jsonb
  || jsonb_build_object('id', ${records.entityId}, 'notes', '')`;

function isLiveRecord(accountId: string, entity: Entity): SQL | undefined {
  return and(
    eq(records.accountId, accountId),
    eq(records.entity, entity),
    eq(records.isDeleted, false),
  );
}

/** Past the limit, the records nearest to `today` are kept. */
async function listDatedRecords<E extends 'task' | 'subTask'>(
  { transaction, accountId }: AccountScope,
  entity: E,
  today: CalendarDate,
): Promise<DatedRecord<E>[]> {
  const rows = await transaction
    .select({ record: sql<DatedRecord<E>>`${RECORD_WITHOUT_NOTES}` })
    .from(records)
    .where(and(isLiveRecord(accountId, entity), gte(DUE_DATE, getCalendarStart(today))))
    .orderBy(sql`abs(${DUE_DATE}::date - ${today}::date)`, records.entityId)
    .limit(MAX_EVENTS_PER_KIND);
  return rows.map((row) => row.record);
}

async function getRecordsById<E extends Entity>(
  { transaction, accountId }: AccountScope,
  entity: E,
  ids: string[],
): Promise<Map<string | null, EntityRecord<E>>> {
  const rows = await transaction
    .select({ id: records.entityId, record: sql<EntityRecord<E>>`${RECORD_WITHOUT_NOTES}` })
    .from(records)
    .where(
      and(
        isLiveRecord(accountId, entity),
        sql`${records.entityId} = any(${sql.param(ids)}::uuid[])`,
      ),
    );
  return new Map(rows.map(({ id, record }) => [id, record]));
}

async function listLastOccurrenceIds({ transaction, accountId }: AccountScope): Promise<string[]> {
  const rows = await transaction
    .selectDistinctOn([SERIES_ID], { id: records.entityId })
    .from(records)
    .where(and(isLiveRecord(accountId, 'task'), isNotNull(SERIES_ID)))
    .orderBy(SERIES_ID, desc(OCCURRENCE_INDEX));
  return rows.map((row) => row.id);
}

/** Selects what the app's calendar shows from the account's synced records. */
export async function readCalendarSource(
  scope: AccountScope,
  today: CalendarDate,
): Promise<CalendarSource> {
  const tasks = await listDatedRecords(scope, 'task', today);
  const subTasks = await listDatedRecords(scope, 'subTask', today);
  const parentIds = subTasks.map((subTask) => subTask.taskId);
  const parents = await getRecordsById(scope, 'task', parentIds);

  const lastOccurrenceIds = await listLastOccurrenceIds(scope);
  const lastOccurrences = [...(await getRecordsById(scope, 'task', lastOccurrenceIds)).values()];
  const ruleIds = lastOccurrences.flatMap((task) => task.repeatRuleId ?? []);
  const rules = await getRecordsById(scope, 'repeatRule', ruleIds);

  const taskIds = [...tasks.map((task) => task.id), ...parentIds, ...lastOccurrenceIds];
  const completions = await getRecordsById(scope, 'completion', taskIds);
  const getStatus = (taskId: string): Task['status'] => completions.get(taskId)?.status ?? 'open';

  return {
    tasks: tasks.map((task) => ({ ...task, status: getStatus(task.id) })),
    subTasks: subTasks.flatMap((subTask) => {
      const parent = parents.get(subTask.taskId);
      if (!parent || subTask.done || getStatus(parent.id) === 'done') return [];
      return parent.dueDate === subTask.dueDate ? [] : [{ ...subTask, taskTitle: parent.title }];
    }),
    series: lastOccurrences.flatMap((task) => {
      const rule = rules.get(task.repeatRuleId);
      return rule && getStatus(task.id) === 'open' ? [{ ...task, rule }] : [];
    }),
  };
}
