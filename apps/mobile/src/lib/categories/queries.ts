import type { Category } from '@fernday/core/records';
import { isNull } from 'drizzle-orm';

import type { Orm } from '@/lib/db/orm';
import { categories } from '@/lib/db/schema';

/** A task whose `categoryId` is not in this list has no category. */
export async function listCategories(orm: Orm): Promise<Category[]> {
  return orm
    .select()
    .from(categories)
    .where(isNull(categories.deletedAt))
    .orderBy(categories.sortOrder, categories.id);
}
