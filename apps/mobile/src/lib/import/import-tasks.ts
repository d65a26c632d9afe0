import { deriveId } from '@fernday/core/ids';
import type { Settings } from '@fernday/core/records';
import { createSortOrder } from '@fernday/core/tasks';
import { chunk, difference, uniq } from 'es-toolkit';

import { findOrCreateCategories } from '@/lib/categories/find-or-create';
import { listCategories } from '@/lib/categories/queries';
import type { RecordInput, Transaction } from '@/lib/db/transaction';
import type { NameIndex } from '@/lib/labels/resolve-names';
import { createReminderDraft } from '@/lib/reminders/reminder-draft';
import { findOrCreateTags } from '@/lib/tags/find-or-create';
import { listTags } from '@/lib/tags/queries';
import { createTasks, type TaskDraft } from '@/lib/tasks/create-tasks';

import { recordImport } from './last-import';
import { IMPORT_BATCH_SIZE, type PlannedTask, readPresence } from './plan-tasks';

type ImportRequest = {
  fileName: string;
  newTasks: readonly PlannedTask[];
  settings: Pick<Settings, 'defaultTone' | 'defaultAlarm'>;
  /** Receives 0 to 1 after each batch. If it throws, the transaction rolls back. */
  onProgress?: (fraction: number) => void;
};

type Labels = { categoryIds: NameIndex; tagIds: NameIndex; createdIds: string[] };

export function listLabelNames(plannedTasks: readonly PlannedTask[]): {
  categoryNames: string[];
  tagNames: string[];
} {
  return {
    categoryNames: uniq(plannedTasks.flatMap(({ task }) => task.category ?? [])),
    tagNames: uniq(plannedTasks.flatMap(({ task }) => task.tags)),
  };
}

async function resolveLabels(
  transaction: Transaction,
  plannedTasks: readonly PlannedTask[],
): Promise<Labels> {
  const { orm } = transaction;
  const existingLabels = [...(await listCategories(orm)), ...(await listTags(orm))];
  const { categoryNames, tagNames } = listLabelNames(plannedTasks);
  const categoryIds = await findOrCreateCategories(transaction, categoryNames);
  const tagIds = await findOrCreateTags(transaction, tagNames);
  const usedIds = uniq([...categoryIds.values(), ...tagIds.values()]);
  const existingIds = existingLabels.map(({ id }) => id);
  return { categoryIds, tagIds, createdIds: difference(usedIds, existingIds) };
}

// Children have derived ids too, so importing a deleted task again replaces them.
function createDraft(
  { id, task }: PlannedTask,
  labels: Labels,
  settings: ImportRequest['settings'],
): TaskDraft {
  const { category, tags, status, completedAt, completedOn } = task;
  return {
    ...task,
    id,
    createdAt: task.createdAt ?? undefined,
    categoryId: (category && labels.categoryIds.get(category)) ?? null,
    tagIds: tags.flatMap((name) => labels.tagIds.get(name) ?? []),
    completion: status === 'done' ? { completedAt, completedOn } : null,
    subTasks: task.subTasks.map((subTask, index) => ({
      ...subTask,
      id: deriveId(id, `subTask/${index}`),
    })),
    reminders: task.reminders.map((reminder, index) => ({
      ...createReminderDraft(reminder, settings),
      id: deriveId(id, `reminder/${index}`),
    })),
  };
}

function createNoteAttachments(
  { id, task }: PlannedTask,
  now: number,
): RecordInput<'attachment'>[] {
  return task.overflowNotes.map((text, index) => ({
    id: deriveId(id, `note/${index}`),
    taskId: id,
    kind: 'note',
    text,
    // Attachments are listed by this value, and the parts must stay in order.
    createdAt: now + index,
  }));
}

/** Adds the tasks with their categories, tags and children. Returns the number of tasks added. */
export async function importTasks(
  transaction: Transaction,
  request: ImportRequest,
): Promise<number> {
  const { fileName, newTasks, settings, onProgress } = request;
  const { orm, now } = transaction;
  const labels = await resolveLabels(transaction, newTasks);
  const batches = chunk(newTasks, IMPORT_BATCH_SIZE);
  const taskIds: string[] = [];

  for (const [batchIndex, candidates] of batches.entries()) {
    // A sync can deliver the same tasks while the preview is open.
    const presence = await readPresence(orm, candidates);
    const batch = candidates.filter(({ id }) => !presence.get(id));
    const drafts = batch.map((planned, index) => {
      const draft = createDraft(planned, labels, settings);
      draft.sortOrder = createSortOrder(now, taskIds.length + index);
      // The deleted occurrences of the earlier series would block the successors of this one.
      if (presence.has(planned.id)) draft.seriesId = transaction.createId();
      return draft;
    });
    const deletedIds = batch.map(({ id }) => id).filter((id) => presence.has(id));

    await transaction.deleteRecords('completion', deletedIds);
    taskIds.push(...(await createTasks(transaction, drafts)));
    await transaction.putRecords(
      'attachment',
      batch.flatMap((planned) => createNoteAttachments(planned, now)),
    );
    onProgress?.((batchIndex + 1) / batches.length);
  }

  await recordImport(transaction, fileName, { taskIds, labelIds: labels.createdIds });
  return taskIds.length;
}
