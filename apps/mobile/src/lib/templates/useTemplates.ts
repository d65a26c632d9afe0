import type { Template } from '@fernday/core/records';
import type { UseQueryResult } from '@tanstack/react-query';

import { useLiveQuery } from '@/lib/db/useLiveQuery';

import { listTemplates } from './queries';

export function useTemplates(): UseQueryResult<Template[]> {
  return useLiveQuery({ queryKey: ['templates'], tables: ['template'], query: listTemplates });
}
