import { useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand';

type Props = { isActive: boolean; children: ReactNode };

// The context holds a getter, so that pausing a screen does not render it again.
const ScopeContext = createContext<() => boolean>(() => true);

/** Unless `isActive`, a write marks the queries in `children` as stale without running them. */
export function LiveQueryScope({ isActive, children }: Props): ReactNode {
  const client = useQueryClient();
  const [store] = useState(() => createStore(() => isActive));

  useLayoutEffect(() => {
    store.setState(isActive, true);
    if (!isActive) return;
    void client.refetchQueries(
      {
        type: 'active',
        predicate: (query) => !!query.meta?.tables && query.isStaleByTime(Infinity),
      },
      { cancelRefetch: false },
    );
  }, [client, store, isActive]);

  return <ScopeContext value={store.getState}>{children}</ScopeContext>;
}

/** Returns a query's `enabled` option, which React Query calls before each run. */
export function useScopeEnabledOption(): () => boolean {
  return use(ScopeContext);
}
