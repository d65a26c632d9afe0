import { memoize } from 'es-toolkit';

import { BackendError } from '@/lib/api/backend-error';
import { defineDeviceValue } from '@/lib/db/device-state';
import { showErrorToast } from '@/lib/feedback/error-toast';
import { showToast } from '@/lib/feedback/toast';
import { DEVICE_NAME } from '@/lib/platform/device-name';
import type { Services } from '@/lib/services/services';
import { getSyncClient } from '@/lib/sync/app-sync-client';

import { askKeptDataChoice } from './dialogs';
import { countUnsentData } from './local-data';

type PendingSignIn = { state: string; codeVerifier: string; redirectUri: string };

/** The query parameters of the redirect from the sign-in page. */
export type RedirectParams = { code?: string; state?: string };

/** Stored because Android may end the app while the user fetches the e-mailed code. */
export const pendingSignIn = defineDeviceValue<PendingSignIn | null>('pendingSignIn', null);

async function exchangeCode(services: Services, { code, state }: RedirectParams): Promise<void> {
  const { getDatabase, getBackend, crashReporter } = services;
  const database = await getDatabase();
  const pending = await database.read(pendingSignIn.read);
  if (!getBackend || !code || !pending || pending.state !== state) {
    throw new BackendError('That sign-in link is no longer valid.', { code: 'invalid_grant' });
  }
  await database.write((transaction) => pendingSignIn.write(transaction, null));

  const { codeVerifier, redirectUri } = pending;
  const backend = await getBackend();
  const response = await backend.createSession({
    code,
    codeVerifier,
    redirectUri,
    deviceName: DEVICE_NAME,
  });
  const { session } = getSyncClient({ database, getBackend, crashReporter });
  const isSignedIn = await session.signIn(response, async (previousAccount) =>
    askKeptDataChoice(previousAccount, response.account, await database.read(countUnsentData)),
  );
  if (isSignedIn) showToast({ message: 'Signed in' });
}

/**
 * Finishes a sign-in and tells the user the outcome. Android delivers the redirect both to the
 * prompt and to the router, so calls with one code share one exchange.
 */
export const completeSignIn = memoize(
  ({ services, params }: { services: Services; params: RedirectParams }) =>
    exchangeCode(services, params).catch(showErrorToast),
  { getCacheKey: ({ params }) => `${params.state}/${params.code}` },
);
