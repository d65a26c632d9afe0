import { MINUTE_MS } from '@fernday/core';

import {
  authorizeDevice,
  createEmailAddress,
  exchangeCode,
  signIn,
  startTestServer,
} from '@test/api';

import { authorizationCodes } from './tables';
import { sessions } from '../accounts/tables';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('two sign-ins with one address share an account', async () => {
  const email = createEmailAddress();
  const first = await signIn(server, email);
  const second = await signIn(server, email);
  expect(second.account).toEqual({ id: first.account.id, email });
});

test('an authorization code works once', async () => {
  const body = await authorizeDevice(server);
  const responses = await Promise.all([
    exchangeCode(server.url, body),
    exchangeCode(server.url, body),
  ]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test.each([
  ['code', 'unknown'],
  ['codeVerifier', 'v'.repeat(43)],
  ['redirectUri', 'fernday://other'],
])('an exchange with the wrong %s is refused', async (field, value) => {
  const response = await exchangeCode(server.url, {
    ...(await authorizeDevice(server)),
    [field]: value,
  });
  expect(await response.json()).toMatchObject({ error: 'invalid_grant' });
});

test('an authorization code expires after 5 minutes', async () => {
  const body = await authorizeDevice(server);
  server.clock.advanceBy(5 * MINUTE_MS);
  expect((await exchangeCode(server.url, body)).status).toBe(400);
});

test('authorization codes are stored hashed', async () => {
  const { code } = await authorizeDevice(server);
  const rows = await server.services.database.select().from(authorizationCodes);
  expect(rows).not.toHaveLength(0);
  expect(JSON.stringify(rows)).not.toContain(code);
});

test('session tokens are stored hashed', async () => {
  const { token } = await signIn(server);
  const rows = await server.services.database.select().from(sessions);
  expect(rows).not.toHaveLength(0);
  expect(JSON.stringify(rows)).not.toContain(token);
});
