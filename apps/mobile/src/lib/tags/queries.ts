import type { Tag } from '@fernday/core/records';
import { isNull, sql } from 'drizzle-orm';

import type { Orm } from '@/lib/db/orm';
import { tags } from '@/lib/db/schema';

/** Ids in a task's `tagIds` that are not in this list are ignored. */
export async function listTags(orm: Orm): Promise<Tag[]> {
  return orm
    .select()
    .from(tags)
    .where(isNull(tags.deletedAt))
    .orderBy(sql`${tags.name} collate nocase`, tags.id);
}
