import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array';

import { useDatabase } from '@/lib/db/DatabaseProvider';
import { useScopeEnabledOption } from '@/lib/db/LiveQueryScope';
import type { Orm } from '@/lib/db/orm';
import type { TableName } from '@/lib/db/schema';

import {
  FIRST_PAGE,
  getTaskPage,
  type PageCursor,
  type TaskEntry,
  type TaskPage,
} from './task-pages';
import { TASK_SUMMARY_TABLES, type TaskSection } from './task-summaries';

export type TaskEntriesQuery = UseInfiniteQueryResult<TaskEntry[]>;

// A write between two page reads can shift a task onto both pages.
function flattenPages({ pages }: { pages: TaskPage[] }): TaskEntry[] {
  return uniqBy(
    pages.flatMap((page) => page.entries),
    (entry) => entry.task.id,
  );
}

/**
 * Reads `sections` page by page. `queryKey` must identify `sections`, and `extraTables` names the
 * tables that their conditions read besides the task's own.
 */
export function useTaskEntries(
  queryKey: QueryKey,
  sections: readonly TaskSection[],
  extraTables: TableName[] = [],
): TaskEntriesQuery {
  return useTaskPages(queryKey, (orm, cursor) => getTaskPage(orm, sections, cursor), extraTables);
}

/** `useTaskEntries` for a list that reads its own pages. */
export function useTaskPages(
  queryKey: QueryKey,
  readPage: (orm: Orm, cursor: PageCursor) => Promise<TaskPage>,
  extraTables: TableName[] = [],
): TaskEntriesQuery {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: ['taskEntries', ...queryKey],
    queryFn: ({ pageParam }) => database.read((orm) => readPage(orm, pageParam)),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    meta: { tables: [...TASK_SUMMARY_TABLES, ...extraTables] },
    enabled: useScopeEnabledOption(),
  });
}
