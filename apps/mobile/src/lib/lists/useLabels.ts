import type { UseQueryResult } from '@tanstack/react-query';

import { useLiveQuery } from '@/lib/db/useLiveQuery';

import { type Labels, listLabels } from './queries';

export function useLabels(): UseQueryResult<Labels> {
  return useLiveQuery({ queryKey: ['labels'], tables: ['category', 'tag'], query: listLabels });
}
