import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDatabase } from './DatabaseProvider';
import { useScopeEnabledOption } from './LiveQueryScope';
import type { Orm } from './orm';
import type { TableName } from './schema';

type LiveQueryOptions<T> = {
  queryKey: QueryKey;
  /** The query runs again after each write to one of these. */
  tables: TableName[];
  query: (orm: Orm) => PromiseLike<T>;
  enabled?: boolean;
  /** Shows the result of the previous `queryKey` until the new one has loaded. */
  keepsPreviousData?: boolean;
};

export function useLiveQuery<T>(options: LiveQueryOptions<T>): UseQueryResult<T> {
  const database = useDatabase();
  const isScopeActive = useScopeEnabledOption();
  return useQuery({
    queryKey: options.queryKey,
    queryFn: () => database.read(options.query),
    meta: { tables: options.tables },
    enabled: options.enabled !== false && isScopeActive,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}
