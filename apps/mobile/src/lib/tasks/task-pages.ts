import type { Orm } from '@/lib/db/orm';

import { listTaskSummaries, type TaskSection, type TaskSummary } from './task-summaries';

export type TaskEntry = { sectionKey: string; task: TaskSummary };
export type PageCursor = { sectionIndex: number; offset: number };
export type TaskPage = { entries: TaskEntry[]; nextCursor: PageCursor | null };

export const FIRST_PAGE: PageCursor = { sectionIndex: 0, offset: 0 };
/** About three screens, so that a list opens quickly. */
const MIN_PAGE_SIZE = 40;
const MAX_PAGE_SIZE = 500;

/** Reads one page of the list that `sections` form when concatenated. */
export async function getTaskPage(
  orm: Orm,
  sections: readonly TaskSection[],
  cursor: PageCursor = FIRST_PAGE,
): Promise<TaskPage> {
  // Pages grow, because each read sorts its section and a write repeats every read.
  const pageSize = Math.min(Math.max(3 * cursor.offset, MIN_PAGE_SIZE), MAX_PAGE_SIZE);
  const entries: TaskEntry[] = [];
  for (const [sectionIndex, section] of sections.entries()) {
    if (sectionIndex < cursor.sectionIndex) continue;

    const offset = sectionIndex === cursor.sectionIndex ? cursor.offset : 0;
    const limit = pageSize - entries.length;
    const summaries = await listTaskSummaries(orm, section, { limit, offset });
    entries.push(...summaries.map((task) => ({ sectionKey: section.key, task })));
    if (summaries.length === limit) {
      return { entries, nextCursor: { sectionIndex, offset: offset + limit } };
    }
  }
  return { entries, nextCursor: null };
}
