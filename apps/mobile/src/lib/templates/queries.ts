import type { Template } from '@fernday/core/records';
import { isNull, sql } from 'drizzle-orm';

import type { Orm } from '@/lib/db/orm';
import { templates } from '@/lib/db/schema';

export async function listTemplates(orm: Orm): Promise<Template[]> {
  return orm
    .select()
    .from(templates)
    .where(isNull(templates.deletedAt))
    .orderBy(sql`${templates.name} collate nocase`, templates.id);
}
