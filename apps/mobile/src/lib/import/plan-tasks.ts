import { deriveId } from '@fernday/core/ids';
import type { ImportedTask, ImportResult } from '@fernday/core/import';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import type { Database } from '@/lib/db/database';
import { isAnyOf, type Orm } from '@/lib/db/orm';
import { categories, tasks } from '@/lib/db/schema';
import { IS_LIVE } from '@/lib/tasks/conditions';

import type { Pause } from './pause';

/** `id` derives from the task's source key, so each import of one task, on any device, agrees. */
export type PlannedTask = { id: string; task: ImportedTask };

type Content = Pick<
  ImportedTask,
  'title' | 'notes' | 'dueDate' | 'dueTime' | 'status' | 'category'
>;

export const IMPORT_BATCH_SIZE = 1000;
const ID_SCOPE = 'import';

const IS_PRESENT = sql`${IS_LIVE} or exists (
  select 1 from tasks as occurrence
  where occurrence.series_id = tasks.series_id and occurrence.deleted_at is null
)`.mapWith(Boolean);

/** Maps the id of each stored task to whether it, or another occurrence of its series, is live. */
export async function readPresence(
  orm: Orm,
  batch: readonly PlannedTask[],
): Promise<Map<string, boolean>> {
  const ids = batch.map(({ id }) => id);
  const rows = await orm
    .select({ id: tasks.id, isPresent: IS_PRESENT })
    .from(tasks)
    .where(isAnyOf(tasks.id, ids));
  return new Map(rows.map(({ id, isPresent }) => [id, isPresent]));
}

function getContentKey({ title, notes, dueDate, dueTime, status, category }: Content): string {
  return JSON.stringify([title, notes.trim(), dueDate, dueTime, status, category?.toLowerCase()]);
}

/** Fernday's own CSV has no ids, so its rows are matched, one to one, to equal stored tasks. */
async function excludeEqualTasks(
  orm: Orm,
  candidates: PlannedTask[],
  matchedIds: ReadonlySet<string>,
): Promise<PlannedTask[]> {
  const titles = candidates.map(({ task }) => task.title);
  const { id, title, notes, dueDate, dueTime, status } = tasks;
  const rows = await orm
    .select({ id, title, notes, dueDate, dueTime, status, category: categories.name })
    .from(tasks)
    .leftJoin(categories, and(eq(categories.id, tasks.categoryId), isNull(categories.deletedAt)))
    .where(and(IS_LIVE, isAnyOf(tasks.title, titles)));
  if (rows.length === 0) return candidates;

  const storedCounts = new Map<string, number>();
  for (const row of rows) {
    const key = getContentKey(row);
    if (!matchedIds.has(row.id)) storedCounts.set(key, (storedCounts.get(key) ?? 0) + 1);
  }
  return candidates.filter(({ task }) => {
    const key = getContentKey(task);
    const storedCount = storedCounts.get(key) ?? 0;
    if (storedCount > 0) storedCounts.set(key, storedCount - 1);
    return storedCount === 0;
  });
}

/** Returns the tasks of `result` that the database does not hold yet, each with its id. */
export async function planTasks(
  database: Database,
  result: ImportResult,
  pause: Pause,
): Promise<PlannedTask[]> {
  const newTasks: PlannedTask[] = [];
  const matchedIds = new Set<string>();
  for (const importedTasks of chunk(result.tasks, IMPORT_BATCH_SIZE)) {
    const batch = importedTasks.map((task) => ({ id: deriveId(ID_SCOPE, task.sourceKey), task }));
    const presence = await database.read((orm) => readPresence(orm, batch));
    for (const planned of batch) {
      if (presence.get(planned.id)) matchedIds.add(planned.id);
      else newTasks.push(planned);
    }
    await pause();
  }
  if (result.format !== 'spreadsheet') return newTasks;
  return database.read((orm) => excludeEqualTasks(orm, newTasks, matchedIds));
}
