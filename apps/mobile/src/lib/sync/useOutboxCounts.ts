import { useLiveQuery } from '@/lib/db/useLiveQuery';

import { countPendingOps, countRejectedOps } from './outbox-status';

export function usePendingCount(): number {
  const query = useLiveQuery({
    queryKey: ['pendingOpCount'],
    tables: ['syncOp'],
    query: countPendingOps,
  });
  return query.data ?? 0;
}

export function useRejectedCount(): number {
  const query = useLiveQuery({
    queryKey: ['rejectedOpCount'],
    tables: ['syncOp'],
    query: countRejectedOps,
  });
  return query.data ?? 0;
}
