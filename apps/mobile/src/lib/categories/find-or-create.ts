import { createSortOrder } from '@fernday/core/tasks';

import type { Transaction } from '@/lib/db/transaction';
import { type NameIndex, resolveNames } from '@/lib/labels/resolve-names';

import { suggestCategoryIcon } from './icons';
import { listCategories } from './queries';

/** Returns the category id of each name, creating the categories that do not exist. */
export async function findOrCreateCategories(
  transaction: Transaction,
  names: readonly string[],
): Promise<NameIndex> {
  const existing = await listCategories(transaction.orm);
  const { idsByName, created } = resolveNames(names, existing, transaction.createId);
  await transaction.putRecords(
    'category',
    created.map((label, index) => ({
      ...label,
      icon: suggestCategoryIcon(label.name),
      sortOrder: createSortOrder(transaction.now, index),
    })),
  );
  return idsByName;
}
