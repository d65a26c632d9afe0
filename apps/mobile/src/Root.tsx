import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useCallback } from 'react';

import { loadDeferredModule } from '@/deferred/load';
import { useDatabase } from '@/lib/db/DatabaseProvider';
import { useMountedRouter } from '@/lib/navigation/mounted-router';
import type { Services } from '@/lib/services/services';
import { useAsyncValue } from '@/lib/services/useAsyncValue';

import { AppProviders } from './AppProviders';

type Props = {
  services: Services;
  /** Drawn from the time the database opens until the router has mounted. */
  launchScreen?: ReactNode;
};

// The router hides the splash screen when it mounts.
void preventAutoHideAsync();

export function Root({ services, launchScreen }: Props): ReactNode {
  return (
    <AppProviders services={services}>
      <RouterLoader launchScreen={launchScreen} />
    </AppProviders>
  );
}

function RouterLoader({ launchScreen }: Pick<Props, 'launchScreen'>): ReactNode {
  const database = useDatabase();
  const isRouterMounted = useMountedRouter(({ router }) => router !== null);
  // Evaluating the chunk blocks the main thread, so it waits for the launch screen's queries.
  const loadModule = useCallback(
    () => database.read(async () => undefined).then(loadDeferredModule),
    [database],
  );
  const deferredModule = useAsyncValue(loadModule);

  return (
    <>
      {deferredModule && <deferredModule.AppRouter />}
      {!isRouterMounted && launchScreen}
    </>
  );
}
