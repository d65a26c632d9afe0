import type { Category, Tag } from '@fernday/core/records';
import type { UseQueryResult } from '@tanstack/react-query';

import { listCategories } from '@/lib/categories/queries';
import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { listTags } from '@/lib/tags/queries';

export type Labels = { categories: Category[]; tags: Tag[] };

export function useLabels(): UseQueryResult<Labels> {
  return useLiveQuery({
    queryKey: ['labels'],
    tables: ['category', 'tag'],
    query: async (orm) => ({ categories: await listCategories(orm), tags: await listTags(orm) }),
  });
}
