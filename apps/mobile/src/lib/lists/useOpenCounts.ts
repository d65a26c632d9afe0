import type { UseQueryResult } from '@tanstack/react-query';

import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { useToday } from '@/lib/time/current-time';

import { countOpenTasks, type OpenCounts } from './queries';

export function useOpenCounts(): UseQueryResult<OpenCounts> {
  const today = useToday();
  return useLiveQuery({
    queryKey: ['openCounts', today],
    tables: ['task', 'completion'],
    query: (orm) => countOpenTasks(orm, today),
    keepsPreviousData: true,
  });
}
