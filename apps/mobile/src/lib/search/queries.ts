import { normalizeSearchText } from '@fernday/core/text';
import { and, desc, type SQL, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import type { Orm } from '@/lib/db/orm';
import { tasks } from '@/lib/db/schema';
import { COMPLETION_ORDER, IS_DONE, IS_OPEN } from '@/lib/tasks/conditions';
import { getTasks, listSubTasks } from '@/lib/tasks/queries';
import { getTaskPage, type PageCursor, type TaskPage } from '@/lib/tasks/task-pages';
import type { TaskSection } from '@/lib/tasks/task-summaries';

import { createExcerpt } from './excerpt';

const NEWEST_FIRST = [desc(tasks.createdAt), desc(tasks.sortOrder), desc(tasks.id)];

// Unlike `like`, `instr` has no wildcard characters. Unlike `id`, `rowid` is part of every index.
function containsTerm(term: string): SQL {
  return sql`(instr(tasks.search_text, ${term}) or tasks.rowid in (
    select parent.rowid from sub_tasks child cross join tasks parent
    where instr(child.search_text, ${term}) and child.deleted_at is null
      and parent.id = child.task_id))`;
}

/** With no `terms` there are no sections, and so no results. */
export function getSearchSections(terms: readonly string[]): TaskSection[] {
  if (terms.length === 0) return [];
  const containsTerms = and(...terms.map(containsTerm));
  return [
    { key: 'open', where: and(IS_OPEN, containsTerms), orderBy: NEWEST_FIRST },
    { key: 'done', where: and(IS_DONE, containsTerms), orderBy: COMPLETION_ORDER },
  ];
}

function findMissingTerm(title: string, terms: readonly string[]): string | undefined {
  const normalizedTitle = normalizeSearchText(title);
  return terms.find((term) => !normalizedTitle.includes(term));
}

function describeMatch(
  term: string,
  notes: string,
  subTasks: readonly { title: string }[] = [],
): string | undefined {
  const notesExcerpt = createExcerpt(notes, term);
  if (notesExcerpt !== null) return `Notes: ${notesExcerpt}`;

  for (const { title } of subTasks) {
    const titleExcerpt = createExcerpt(title, term);
    if (titleExcerpt !== null) return `Sub-task: ${titleExcerpt}`;
  }
  return undefined;
}

/** Where a title lacks one of `terms`, the task's `notesPreview` quotes the text that has it. */
export async function getSearchPage(
  orm: Orm,
  terms: readonly string[],
  cursor?: PageCursor,
): Promise<TaskPage> {
  const page = await getTaskPage(orm, getSearchSections(terms), cursor);
  const taskIds = page.entries
    .filter(({ task }) => findMissingTerm(task.title, terms) !== undefined)
    .map(({ task }) => task.id);
  if (taskIds.length === 0) return page;

  const subTasksByTaskId = groupBy(await listSubTasks(orm, taskIds), ({ taskId }) => taskId);
  const previewsByTaskId = new Map<string, string | undefined>();
  for (const { id, title, notes } of await getTasks(orm, taskIds)) {
    const term = findMissingTerm(title, terms);
    if (term) previewsByTaskId.set(id, describeMatch(term, notes, subTasksByTaskId[id]));
  }

  const entries = page.entries.map(({ sectionKey, task }) => ({
    sectionKey,
    task: { ...task, notesPreview: previewsByTaskId.get(task.id) ?? task.notesPreview },
  }));
  return { ...page, entries };
}
