import { and, eq, isNull } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { tasks, templates } from '@/lib/db/schema';
import type { Transaction } from '@/lib/db/transaction';
import { IS_LIVE } from '@/lib/tasks/conditions';

import { hasLabel } from './sections';

async function moveTemplates(
  transaction: Transaction,
  sourceId: string,
  targetId: string,
): Promise<void> {
  const rows = await transaction.orm
    .select({ id: templates.id })
    .from(templates)
    .where(and(isNull(templates.deletedAt), eq(templates.categoryId, sourceId)));
  await transaction.updateRecords(
    'template',
    rows.map(({ id }) => ({ id, categoryId: targetId })),
  );
}

/** Moves the tasks and templates of the category or tag `sourceId` to `targetId`, and deletes it. */
export async function mergeLabel(
  transaction: Transaction,
  entity: 'category' | 'tag',
  sourceId: string,
  targetId: string,
): Promise<void> {
  const rows = await transaction.orm
    .select({ id: tasks.id, tagIds: tasks.tagIds })
    .from(tasks)
    .where(and(IS_LIVE, hasLabel(entity, sourceId)));
  await transaction.updateRecords(
    'task',
    rows.map(({ id, tagIds }) =>
      entity === 'category'
        ? { id, categoryId: targetId }
        : { id, tagIds: uniq(tagIds.map((tagId) => (tagId === sourceId ? targetId : tagId))) },
    ),
  );
  if (entity === 'category') await moveTemplates(transaction, sourceId, targetId);
  await transaction.deleteRecords(entity, [sourceId]);
}
