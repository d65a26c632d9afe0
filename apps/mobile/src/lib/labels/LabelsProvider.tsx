import type { Category, Tag } from '@fernday/core/records';
import { createContext, type ReactNode } from 'react';

import { listCategories } from '@/lib/categories/queries';
import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { listTags } from '@/lib/tags/queries';

type Labels = { categories: Category[]; tags: Tag[] };

const NO_LABELS: Labels = { categories: [], tags: [] };

export const LabelsContext = createContext(NO_LABELS);

/** Every task card shows categories and tags, so one query serves them all. */
export function LabelsProvider({ children }: { children: ReactNode }): ReactNode {
  const { data: labels = NO_LABELS } = useLiveQuery({
    queryKey: ['labels'],
    tables: ['category', 'tag'],
    query: async (orm) => ({ categories: await listCategories(orm), tags: await listTags(orm) }),
  });
  return <LabelsContext value={labels}>{children}</LabelsContext>;
}
