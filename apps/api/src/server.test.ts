import { sql } from 'drizzle-orm';

import {
  bindSession,
  createEmailAddress,
  createSignInFlow,
  createSyncDevice,
  createTaskOp,
  signIn,
  startApiProcess,
  startLongPoll,
  startTestServer,
  waitUntil,
} from '@test/api';

// `server` runs in the test's process and `apiProcess` in another, on the same database.
let server, apiProcess, session, processSession;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  apiProcess = await startApiProcess(server.databaseUrl, server.smtp);
  session = await signIn(server);
  processSession = bindSession(apiProcess.url, session);
});
afterEach(() => apiProcess.stop('SIGKILL'));

function getSortedIds(opsOrRecords) {
  return opsOrRecords.map(({ entityId }) => entityId).sort();
}

async function hasBlockedQuery() {
  const { rowCount } = await server.services.database.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount > 0;
}

/** Pushes `ops` to `apiProcess`, and runs `interrupt` while that write waits for a row lock. */
async function interruptSync(ops, interrupt) {
  const { reply } = await server.services.database.transaction(async (transaction) => {
    await transaction.execute(sql`select from accounts for update`);
    const pendingReply = createSyncDevice(processSession)
      .sync(ops)
      .catch(() => null);
    await waitUntil(hasBlockedQuery);
    await interrupt();
    return { reply: pendingReply };
  });
  return reply;
}

test('a process killed mid-sync loses nothing, and the retry duplicates nothing', async () => {
  const acknowledgedOp = createTaskOp();
  const interruptedOps = Array.from({ length: 100 }, () => createTaskOp());
  await createSyncDevice(processSession).sync([acknowledgedOp]);

  expect(await interruptSync(interruptedOps, () => apiProcess.stop('SIGKILL'))).toBeNull();
  await createSyncDevice(session).sync(interruptedOps);

  const records = await createSyncDevice(session).pullAll();
  expect(getSortedIds(records)).toEqual(getSortedIds([acknowledgedOp, ...interruptedOps]));
});

test('SIGTERM lets a running sync finish, then exits with code 0', async () => {
  let exitCode;
  const reply = await interruptSync([createTaskOp()], async () => {
    exitCode = apiProcess.stop('SIGTERM');
    await waitUntil(() =>
      fetch(`${apiProcess.url}/health`).then(
        ({ ok }) => !ok,
        () => true,
      ),
    );
  });
  expect(reply).toMatchObject({ rejections: [] });
  expect(await exitCode).toBe(0);
});

test('devices that write through two processes at once each see every record once', async () => {
  const clients = [session, session, processSession, processSession].map((deviceSession) => ({
    device: createSyncDevice(deviceSession),
    ops: Array.from({ length: 25 }, () => createTaskOp()),
    received: [],
  }));

  await Promise.all(
    clients.map(async ({ device, ops, received }) => {
      for (const op of ops) received.push(...(await device.sync([op])).records);
    }),
  );

  const expectedIds = getSortedIds(clients.flatMap(({ ops }) => ops));
  for (const { device, ops, received } of clients) {
    expect(getSortedIds([...ops, ...received, ...(await device.pullAll())])).toEqual(expectedIds);
  }
});

test('a write through one process wakes a long poll in another', async () => {
  const idleDevice = createSyncDevice(session);
  await idleDevice.sync();
  const poll = await startLongPoll(server, idleDevice);
  await createSyncDevice(processSession).sync([createTaskOp()]);
  expect(await poll.result).toBe(true);
});

test('the limit on code guesses is shared by processes', async () => {
  const email = createEmailAddress();
  for (let guess = 0; guess < 5; guess += 1)
    await createSignInFlow(server.url).submitCode(email, '000000');
  const response = await createSignInFlow(apiProcess.url).submitCode(email, '000000');
  expect(response.status).toBe(429);
});
