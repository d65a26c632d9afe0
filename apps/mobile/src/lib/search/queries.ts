import { normalizeSearchText } from '@fernday/core/text';
import { and, desc, isNull, type SQL, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import { isAnyOf, type Orm } from '@/lib/db/orm';
import { attachments, tasks } from '@/lib/db/schema';
import { COMPLETION_ORDER, IS_DONE, IS_OPEN } from '@/lib/tasks/conditions';
import { getTasks, listSubTasks } from '@/lib/tasks/queries';
import { getTaskPage, type PageCursor, type TaskPage } from '@/lib/tasks/task-pages';
import type { TaskSection } from '@/lib/tasks/task-summaries';

import { createExcerpt } from './excerpt';
import { matchesTermPattern } from './glob-pattern';

/** A text of a task other than its title. `label` introduces an excerpt of it. */
type TaskText = { taskId: string; label: string; text: string };

const NEWEST_FIRST = [desc(tasks.createdAt), desc(tasks.sortOrder), desc(tasks.id)];
/** The text of a note, or the name of a file. */
const ATTACHMENT_TEXT = sql<string>`coalesce(attachments.text, attachments.name, '')`;

// Unlike `like`, `instr` has no wildcard characters. Unlike `id`, `rowid` is part of every index.
function containsTerm(term: string): SQL {
  return sql`(instr(tasks.search_text, ${term}) or tasks.rowid in (
    select parent.rowid from sub_tasks child cross join tasks parent
    where instr(child.search_text, ${term}) and child.deleted_at is null
      and parent.id = child.task_id
    union all
    select parent.rowid from attachments cross join tasks parent
    where ${matchesTermPattern(ATTACHMENT_TEXT, term)} and attachments.deleted_at is null
      and parent.id = attachments.task_id))`;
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

async function listTaskTexts(orm: Orm, taskIds: readonly string[]): Promise<TaskText[]> {
  const parents = await getTasks(orm, taskIds);
  const subTasks = await listSubTasks(orm, taskIds);
  const attachmentRows = await orm
    .select({ taskId: attachments.taskId, text: ATTACHMENT_TEXT })
    .from(attachments)
    .where(and(isAnyOf(attachments.taskId, taskIds), isNull(attachments.deletedAt)));
  return [
    ...parents.map(({ id, notes }) => ({ taskId: id, label: 'Notes', text: notes })),
    ...subTasks.map(({ taskId, title }) => ({ taskId, label: 'Sub-task', text: title })),
    ...attachmentRows.map((row) => ({ ...row, label: 'Attachment' })),
  ];
}

function describeMatch(term: string, texts: readonly TaskText[] = []): string | undefined {
  for (const { label, text } of texts) {
    const excerpt = createExcerpt(text, term);
    if (excerpt !== null) return `${label}: ${excerpt}`;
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

  const textsByTaskId = groupBy(await listTaskTexts(orm, taskIds), ({ taskId }) => taskId);
  const entries = page.entries.map(({ sectionKey, task }) => {
    const term = findMissingTerm(task.title, terms);
    const match = term && describeMatch(term, textsByTaskId[task.id]);
    return { sectionKey, task: { ...task, notesPreview: match ?? task.notesPreview } };
  });
  return { ...page, entries };
}
