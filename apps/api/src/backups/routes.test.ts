import { DAY_MS } from '@fernday/core';

import { createSyncDevice, createTaskOp, signIn, startTestServer } from '@test/api';
import { putBackup } from '@test/api/transfers';
import { createBackupArchive, createTaskRecords } from '@test/backup/backup-files';

import { invalidateClientState } from '../accounts/service';

let server, session;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.setTime(Date.parse('2100-03-01T12:00Z'));
  session = await signIn(server);
});

const saveRecords = (records, query?) =>
  putBackup(server, session, createBackupArchive(records), query);
const saveTasks = (taskCount, query?) => saveRecords(createTaskRecords(taskCount), query);
const readErrorCode = async (response) => (await response.json()).error;

async function listTaskCounts(caller = session) {
  const { backups } = await (await caller.sendRequest('GET', '/backup')).json();
  return backups.map(({ taskCount }) => taskCount);
}

test('repeated backups on one day displace no earlier day', async () => {
  await saveTasks(20);
  server.clock.advanceBy(DAY_MS);
  await Promise.all(Array.from({ length: 8 }, () => saveTasks(3)));
  expect(await listTaskCounts()).toEqual([3, 20]);
});

test('an account can send 60 backups an hour', async () => {
  const records = createTaskRecords(1);
  const responses = await Promise.all(Array.from({ length: 61 }, () => saveRecords(records)));
  expect(responses.filter(({ ok }) => !ok).map(({ status }) => status)).toEqual([429]);
});

test('unchanged records take no second slot', async () => {
  const records = createTaskRecords(2);
  await saveRecords(records);
  server.clock.advanceBy(DAY_MS);
  expect(await (await saveRecords(records)).json()).toMatchObject({ day: '2100-03-01' });
  expect(await listTaskCounts()).toEqual([2]);
});

test('an empty snapshot is refused on a later day too', async () => {
  await saveTasks(2);
  server.clock.advanceBy(DAY_MS);
  expect(await readErrorCode(await saveTasks(0, { allowSmaller: 'true' }))).toBe('backup_empty');
});

test('a device that is behind the latest backup is refused', async () => {
  const device = createSyncDevice(session);
  const { cursor } = await device.sync();
  await device.sync([createTaskOp()]);
  await saveTasks(2);
  expect(await readErrorCode(await saveTasks(3, { cursor }))).toBe('backup_stale');
});

test('a cursor from before a server restore is refused', async () => {
  const { cursor } = await createSyncDevice(session).sync();
  await invalidateClientState(server.services.database);
  session = await signIn(server, session.account.email);
  expect(await readErrorCode(await saveTasks(1, { cursor }))).toBe('backup_stale');
});

test('a body of another content type is refused', async () => {
  expect((await session.sendRequest('PUT', '/backup?cursor=x', {})).status).toBe(415);
});

test('another account can neither list nor download a backup', async () => {
  await saveTasks(2);
  const other = await signIn(server);
  const { status } = await other.sendRequest('GET', '/backup/2100-03-01');
  expect([status, await listTaskCounts(other)]).toEqual([404, []]);
});
