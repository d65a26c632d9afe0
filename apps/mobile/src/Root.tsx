import { useQueryClient } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useCallback } from 'react';

import { loadDeferredModule } from '@/deferred/load';
import { useMountedRouter } from '@/lib/navigation/mounted-router';
import type { Services } from '@/lib/services/services';
import { useAsyncValue } from '@/lib/services/useAsyncValue';

import { AppProviders } from './AppProviders';

type Props = {
  services: Services;
  /** Drawn until the database opens. */
  placeholder?: ReactNode;
  /** Drawn from the time the database opens until the router has mounted. */
  launchScreen?: ReactNode;
};

// The router hides the splash screen when it mounts.
void preventAutoHideAsync();

export function Root({ services, placeholder, launchScreen }: Props): ReactNode {
  return (
    <AppProviders services={services} placeholder={placeholder}>
      <RouterLoader launchScreen={launchScreen} />
    </AppProviders>
  );
}

function RouterLoader({ launchScreen }: Pick<Props, 'launchScreen'>): ReactNode {
  const queryCache = useQueryClient().getQueryCache();
  const isRouterMounted = useMountedRouter(({ router }) => router !== null);
  // Evaluating the chunk blocks the main thread, so it waits for the launch screen's queries.
  const loadModule = useCallback(
    () =>
      Promise.allSettled(queryCache.getAll().map((query) => query.promise)).then(
        loadDeferredModule,
      ),
    [queryCache],
  );
  const deferredModule = useAsyncValue(loadModule);

  return (
    <>
      {deferredModule && <deferredModule.AppRouter />}
      {!isRouterMounted && launchScreen}
    </>
  );
}
