import {
  createEmailAddress,
  createSignInFlow,
  createSyncBody,
  createSyncDevice,
  createTaskOp,
  createTestDatabase,
  signIn,
  startLongPoll,
  startTestServer,
} from '@test/api';
import { startDatabaseProxy } from '@test/api/database-proxy';

import { runTransaction } from './connection';

const OUTAGE_MESSAGE = 'The server cannot use its database just now. Try again in a few minutes.';

let testDatabase, proxy, server, session;
beforeAll(async () => {
  testDatabase = await createTestDatabase();
  proxy = await startDatabaseProxy(testDatabase.url);
});
afterAll(async () => {
  await proxy.close();
  await testDatabase.drop();
});
beforeEach(async () => {
  proxy.setAvailable(true);
  server = await startTestServer({ databaseUrl: proxy.url });
  session = await signIn(server);
});
afterEach(() => server.close());

describe('while PostgreSQL is down', () => {
  beforeEach(() => proxy.setAvailable(false));

  test('a sync gets a retryable error, not a sign-out', async () => {
    const response = await session.sendRequest('POST', '/sync', createSyncBody());
    expect(response.status).toBe(503);
    expect(await response.json()).toEqual({
      error: 'database_unavailable',
      message: OUTAGE_MESSAGE,
    });
  });

  test('the health check fails', async () => {
    expect((await fetch(`${server.url}/health`)).status).toBe(503);
  });

  test('the sign-in page explains the failure', async () => {
    const response = await createSignInFlow(server.url).requestCode(createEmailAddress());
    expect(await response.text()).toContain(OUTAGE_MESSAGE);
  });
});

test('a connection that is lost as its transaction begins is released', async () => {
  const { database } = server.services;
  database.$client.once('acquire', () => proxy.setAvailable(false));

  await expect(runTransaction(database, async () => {})).rejects.toThrow('begin');

  expect(database.$client.totalCount).toBe(database.$client.idleCount);
});

test('syncs and change notices resume after an outage', async () => {
  const idleDevice = createSyncDevice(session);
  await idleDevice.sync();
  const interruptedPoll = await startLongPoll(server, idleDevice);
  proxy.setAvailable(false);
  proxy.setAvailable(true);
  await interruptedPoll.result;

  const nextPoll = await startLongPoll(server, idleDevice);
  await createSyncDevice(session).sync([createTaskOp()]);
  expect(await nextPoll.result).toBe(true);
});
