import { createHash } from 'node:crypto';

import { DAY_MS } from '@fernday/core/dates';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { RefreshControl } from 'react-native';

import { syncInBackground } from '@/lib/sync/app-sync-client';
import { syncCheckpoint } from '@/lib/sync/checkpoint';
import { hasPendingOps } from '@/lib/sync/outbox-status';
import { createMemoryBackend, refuseRequest } from '@dev/backend';
import { openTestDatabase } from '@test/device/test-database';
import { renderApp } from '@test/phone/render-app';

import { completeSignIn, pendingSignIn } from './sign-in';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'fernday' } },
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const EMAIL = 'planner@example.com';

let database;
let backend;
let services;
beforeEach(async () => {
  jest.clearAllMocks();
  database = await openTestDatabase();
  backend = createMemoryBackend({ getNow: database.clock.getNow });
  jest.spyOn(backend, 'createSession');
  services = { getDatabase: async () => database, getBackend: async () => backend };
});

/** Completes the sign-in page for the stored request, and returns the redirect's parameters. */
async function authorizePendingRequest() {
  const { state, ...request } = await database.read(pendingSignIn.read);
  return { state, code: backend.authorizeDevice(EMAIL, request).code };
}

/** Stores a request, as the app did before the OS ended it. */
async function authorizeEarlierRequest() {
  const request = {
    state: 'state',
    codeVerifier: 'v'.repeat(43),
    redirectUri: 'fernday://signed-in',
  };
  await database.write((transaction) => pendingSignIn.write(transaction, request));
  return authorizePendingRequest();
}

async function signInFromSettings() {
  openAuthSessionAsync.mockImplementation(async (_url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?${new URLSearchParams(await authorizePendingRequest())}`,
  }));
  await renderApp(database, '/settings', services);
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in', disabled: false }));
  await screen.findByText(EMAIL);
  await screen.findByText('Up to date');
}

async function renderSignedInToday() {
  await completeSignIn({ services, params: await authorizeEarlierRequest() });
  await renderApp(database, '/', services);
}

test('the sign-in page is opened with a PKCE challenge and the app’s redirect', async () => {
  await signInFromSettings();

  const url = new URL(openAuthSessionAsync.mock.calls[0][0]);
  const [{ codeVerifier }] = backend.createSession.mock.calls[0];
  expect(url.origin + url.pathname).toBe('https://fernday.test/auth/authorize');
  expect(Object.fromEntries(url.searchParams)).toMatchObject({
    redirect_uri: 'fernday://signed-in',
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
  });
});

test('the token goes to secure storage that a background task can read', async () => {
  await completeSignIn({ services, params: await authorizeEarlierRequest() });

  const { token } = await backend.createSession.mock.results[0].value;
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('fernday.sessionToken', token, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('the redirect finishes a sign-in after the app was ended', async () => {
  const params = await authorizeEarlierRequest();

  await renderApp(database, `/signed-in?${new URLSearchParams(params)}`, services);

  expect(await screen.findByText('Signed in')).toBeTruthy();
});

test('a redirect that is delivered twice is exchanged once', async () => {
  const params = await authorizeEarlierRequest();

  await Promise.all([completeSignIn({ services, params }), completeSignIn({ services, params })]);

  expect(backend.createSession).toHaveBeenCalledTimes(1);
});

test('a redirect with another state is refused', async () => {
  const { code } = await authorizeEarlierRequest();

  await renderApp(database, `/signed-in?code=${code}&state=other`, services);

  expect(await screen.findByText('That sign-in link is no longer valid.')).toBeTruthy();
  expect(backend.createSession).not.toHaveBeenCalled();
});

test('signed out, the app calls no backend and does not watch the network', async () => {
  const fault = jest.fn();
  backend.setFault(fault);

  await renderApp(database, '/settings', services);
  await screen.findByRole('button', { name: 'Sign in', disabled: false });

  expect(fault).not.toHaveBeenCalled();
  expect(NetInfo.addEventListener).not.toHaveBeenCalled();
});

test('netinfo is told not to probe a reachability URL', async () => {
  await renderSignedInToday();

  await waitFor(() =>
    expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false),
  );
});

test('pulling Today down syncs', async () => {
  await completeSignIn({ services, params: await authorizeEarlierRequest() });
  await database.addTask();
  backend.setFault(refuseRequest(429, DAY_MS));
  const exchangeChanges = jest.spyOn(backend, 'exchangeChanges');
  await renderApp(database, '/', services);
  await waitFor(() => expect(exchangeChanges).toHaveBeenCalled());
  backend.setFault(null);

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  await waitFor(async () => expect(await database.read(hasPendingOps)).toBe(false));
});

test('a background sync mirrors the cursor to AsyncStorage', async () => {
  await completeSignIn({ services, params: await authorizeEarlierRequest() });

  await syncInBackground(services);

  const { cursor } = await database.read(syncCheckpoint.read);
  await waitFor(() =>
    expect(AsyncStorage.setItem).toHaveBeenCalledWith('fernday.lastSyncCursor', cursor),
  );
});
