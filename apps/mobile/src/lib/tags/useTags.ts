import type { Tag } from '@fernday/core/records';

import { useLiveQuery } from '@/lib/db/useLiveQuery';

import { listTags } from './queries';

const NO_TAGS: Tag[] = [];

export function useTags(): Tag[] {
  return useLiveQuery({ queryKey: ['tags'], tables: ['tag'], query: listTags }).data ?? NO_TAGS;
}
