import type { CalendarDate } from '@fernday/core/dates';
import { and, eq, inArray } from 'drizzle-orm';
import { compact, difference, union, uniq } from 'es-toolkit';

import { defineDeviceValue } from '@/lib/db/device-state';
import { isAnyOf, type Orm } from '@/lib/db/orm';
import { tasks, taskTags } from '@/lib/db/schema';
import type { Transaction } from '@/lib/db/transaction';
import { IS_LIVE } from '@/lib/tasks/conditions';

type ImportSummary = { fileName: string; taskCount: number; importedOn: CalendarDate };

/** `labelIds` are the categories and tags that the import created. */
type ImportedIds = { taskIds: string[]; labelIds: string[] };

const NO_IDS: ImportedIds = { taskIds: [], labelIds: [] };

// Stored, so that an import can be undone after a restart. The ids can take megabytes, so the
// summary that a screen reads is a separate value.
const lastImportSummary = defineDeviceValue<ImportSummary | null>('lastImportSummary', null);
const lastImportIds = defineDeviceValue('lastImportIds', NO_IDS);

export function getLastImport(orm: Orm): Promise<ImportSummary | null> {
  return lastImportSummary.read(orm);
}

export async function recordImport(
  transaction: Transaction,
  fileName: string,
  ids: ImportedIds,
): Promise<void> {
  const taskCount = ids.taskIds.length;
  if (taskCount === 0) return;
  await lastImportSummary.write(transaction, {
    fileName,
    taskCount,
    importedOn: transaction.today,
  });
  await lastImportIds.write(transaction, ids);
}

async function listUnusedLabelIds(orm: Orm, labelIds: string[]): Promise<string[]> {
  const usedCategories = await orm
    .selectDistinct({ id: tasks.categoryId })
    .from(tasks)
    .where(and(IS_LIVE, isAnyOf(tasks.categoryId, labelIds)));
  const usedTags = await orm
    .selectDistinct({ id: taskTags.tagId })
    .from(taskTags)
    .innerJoin(tasks, eq(tasks.id, taskTags.taskId))
    .where(and(IS_LIVE, isAnyOf(taskTags.tagId, labelIds)));
  return difference(labelIds, compact([...usedCategories, ...usedTags].map(({ id }) => id)));
}

/**
 * Deletes the tasks of the latest import with their later occurrences, and the categories and tags
 * that it created, unless another task now uses them.
 */
export async function undoLastImport(transaction: Transaction): Promise<void> {
  const { orm } = transaction;
  const { taskIds, labelIds } = await lastImportIds.read(orm);
  const seriesIds = orm
    .select({ id: tasks.seriesId })
    .from(tasks)
    .where(isAnyOf(tasks.id, taskIds));
  const occurrences = await orm
    .select({ id: tasks.id, repeatRuleId: tasks.repeatRuleId })
    .from(tasks)
    .where(and(IS_LIVE, inArray(tasks.seriesId, seriesIds)));
  const occurrenceIds = occurrences.map(({ id }) => id);
  const ruleIds = uniq(compact(occurrences.map(({ repeatRuleId }) => repeatRuleId)));
  await transaction.deleteRecords('task', union(taskIds, occurrenceIds));
  await transaction.deleteRecords('repeatRule', ruleIds);

  const unusedLabelIds = await listUnusedLabelIds(orm, labelIds);
  await transaction.deleteRecords('category', unusedLabelIds);
  await transaction.deleteRecords('tag', unusedLabelIds);
  await lastImportSummary.write(transaction, null);
  await lastImportIds.write(transaction, NO_IDS);
}
