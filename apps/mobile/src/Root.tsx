import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Services } from '@/lib/services/services';

import { AppProviders } from './AppProviders';

const routes = require.context('./app', true, /\.tsx$/);

// The first screen hides the splash screen once the database is open.
void preventAutoHideAsync();

export function Root({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
