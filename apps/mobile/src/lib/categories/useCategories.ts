import type { Category } from '@fernday/core/records';

import { useLiveQuery } from '@/lib/db/useLiveQuery';

import { listCategories } from './queries';

const NO_CATEGORIES: Category[] = [];

export function useCategories(): Category[] {
  const query = useLiveQuery({
    queryKey: ['categories'],
    tables: ['category'],
    query: listCategories,
  });
  return query.data ?? NO_CATEGORIES;
}
