import path from 'node:path';

import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
// Its mock replaces `requestAnimationFrame`, so it must load before the assignment below.
import 'react-native-worklets';

import { AppProviders } from '@/AppProviders';
import { loadDeferredModule } from '@/deferred/load';
import { hideToast } from '@/lib/feedback/toast';
import type { Services } from '@/lib/services/services';
import type { TestDatabase } from '@test/device/test-database';

const ROUTES_DIRECTORY = path.join(__dirname, '../../apps/mobile/src/app');

configure({ asyncUtilTimeout: 15_000 });

// The garbage collection timers of the query cache must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

// Query results and animation frames update components at any point in a test.
notifyManager.setNotifyFunction((notify) => act(notify));
globalThis.requestAnimationFrame = (callback) =>
  setTimeout(() => act(() => void callback(performance.now())));

/** Renders the real routes at `url` on top of `database`. Timers are real. */
export async function renderApp(
  database: TestDatabase,
  url = '/',
  services: Partial<Services> = {},
) {
  hideToast();
  await loadDeferredModule();
  render(
    <AppProviders
      services={{ clock: database.clock, getDatabase: async () => database, ...services }}
    >
      <ExpoRoot context={getMockContext(ROUTES_DIRECTORY)} location={url} />
    </AppProviders>,
  );
  await waitFor(() => screen.getAllByRole('heading'));
}
