import { notifyManager, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import type { Database, DatabaseChange } from './database';
import type { TableName } from './schema';

type Props = { database: Database; onQueryError?: (error: unknown) => void; children: ReactNode };

const DatabaseContext = createContext<Database | null>(null);

// By default each result waits for a timer of its own, and a frame can be painted between two.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

function createQueryClient(onQueryError: Props['onQueryError']): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error, { meta }) {
        // Only database queries name tables. A request to the server fails whenever it is offline.
        if (meta?.tables) onQueryError?.(error);
      },
    }),
    defaultOptions: {
      // The data is local, and goes stale only when a write announces a change.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 60_000, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

async function invalidateQueries(client: QueryClient, change: DatabaseChange): Promise<void> {
  const filters = {
    predicate: ({ meta }: { meta?: { tables?: TableName[] } }) =>
      meta?.tables?.some((table) => change.tables.has(table)) ?? false,
  };
  // Invalidation does not restart a first fetch, which may have read its rows before this write.
  await client.cancelQueries(filters);
  await client.invalidateQueries(filters);
}

export function DatabaseProvider({ database, onQueryError, children }: Props): ReactNode {
  const [client] = useState(() => createQueryClient(onQueryError));

  useEffect(
    () => database.subscribe((change) => void invalidateQueries(client, change)),
    [database, client],
  );

  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}

export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (!database) throw new Error('useDatabase requires a DatabaseProvider ancestor.');
  return database;
}
