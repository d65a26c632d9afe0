import type { Task } from '@fernday/core/records';
import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit/object';

import type { Orm } from '@/lib/db/orm';
import { type TableName, tasks } from '@/lib/db/schema';

const TASK_FIELDS = [
  'id',
  'title',
  'dueDate',
  'dueTime',
  'durationMin',
  'priority',
  'urgent',
  'status',
  'completedOn',
  'categoryId',
  'tagIds',
  'repeatRuleId',
  'sortOrder',
  'updatedAt',
  'deletedAt',
] as const;

/** What a task card shows. */
export type TaskSummary = Pick<Task, (typeof TASK_FIELDS)[number]> & {
  notesPreview: string;
  subTaskCount: number;
  doneSubTaskCount: number;
  reminderCount: number;
  attachmentCount: number;
  /** The id of the task's first image attachment. */
  imageId: string | null;
  /** Distinguishes a task that was completed and reopened from one that never changed. */
  completionUpdatedAt: number | null;
};

/** One section of a list: which tasks it holds, and in which order. */
export type TaskSection = { key: string; where: SQL | undefined; orderBy: SQL[] };

type TaskRange = { limit: number; offset?: number };

/** The tables that a `TaskSummary` depends on. */
export const TASK_SUMMARY_TABLES: TableName[] = [
  'task',
  'completion',
  'subTask',
  'reminder',
  'attachment',
];

const LIVE_CHILDREN = sql.raw('child where child.task_id = tasks.id and child.deleted_at is null');

const SUMMARY_COLUMNS = {
  ...pick(getTableColumns(tasks), TASK_FIELDS),
  completionUpdatedAt: sql<number | null>`(select updated_at from completions
    where completions.id = tasks.id)`,
  notesPreview: sql<string>`substr(${tasks.notes}, 1, 160)`,
  subTaskCount: sql<number>`(select count(*) from sub_tasks ${LIVE_CHILDREN})`,
  doneSubTaskCount: sql<number>`(select count(*) from sub_tasks ${LIVE_CHILDREN} and child.done)`,
  reminderCount: sql<number>`(select count(*) from reminders ${LIVE_CHILDREN})`,
  attachmentCount: sql<number>`(select count(*) from attachments ${LIVE_CHILDREN})`,
  imageId: sql<string | null>`(select child.id from attachments ${LIVE_CHILDREN}
    and child.kind = 'image' order by child.created_at limit 1)`,
};

export async function listTaskSummaries(
  orm: Orm,
  { where, orderBy }: Omit<TaskSection, 'key'>,
  { limit, offset = 0 }: TaskRange,
): Promise<TaskSummary[]> {
  // Selecting the page first keeps the child subqueries from running for every matching task.
  const pageRowIds = orm
    .select({ rowId: sql`rowid` })
    .from(tasks)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit)
    .offset(offset);
  return orm
    .select(SUMMARY_COLUMNS)
    .from(tasks)
    .where(sql`rowid in ${pageRowIds}`)
    .orderBy(...orderBy);
}
