import { DAY_MS, SYNC_LIMITS } from '@fernday/core';

import {
  createDeleteOp,
  createEditOp,
  createOp,
  createSyncDevice,
  createTaskOp,
  signIn,
  startTestServer,
} from '@test/api';

import { purgeExpiredRecords } from './purge';
import { createSyncStore } from './store';

let server, session, phone, task;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  session = await signIn(server);
  phone = createSyncDevice(session);
  task = createTaskOp();
});

function purgeAfterDays(dayCount) {
  server.clock.advanceBy(dayCount * DAY_MS);
  return purgeExpiredRecords(server.services);
}

async function listStoredEntities() {
  return (await createSyncDevice(session).pullAll()).map(({ entity }) => entity);
}

function createChildOps({ entityId: taskId }) {
  return [
    createOp('completion', { status: 'done' }, taskId),
    createOp('subTask', { taskId, title: 'Oat milk' }),
    createOp('reminder', { taskId, offsetMin: 5 }),
    createOp('attachment', { taskId, kind: 'note', createdAt: 1 }),
  ];
}

test.each([
  [29, ['task']],
  [31, []],
])('%i days after receiving a tombstone the server holds %j', async (dayCount, expected) => {
  await phone.sync([createEditOp(task, { updatedAt: 2, deletedAt: 2 })]);
  await purgeAfterDays(dayCount);
  expect(await listStoredEntities()).toEqual(expected);
});

test('children are purged with their task, and those of a live task are kept', async () => {
  const liveTask = createTaskOp();
  const liveOps = [liveTask, ...createChildOps(liveTask)];
  await phone.sync([createDeleteOp(task), ...createChildOps(task), ...liveOps]);
  await purgeAfterDays(31);
  const records = await createSyncDevice(session).pullAll();
  expect(records.map(({ opId }) => opId)).toEqual(liveOps.map(({ id }) => id));
});

test('a task whose deletion was undone is kept', async () => {
  const deletion = createDeleteOp(task);
  await phone.sync([deletion]);
  await phone.sync([createEditOp(deletion, { deletedAt: null })]);
  await purgeAfterDays(31);
  expect(await listStoredEntities()).toEqual(['task']);
});

test('a replaced edit lasts 30 days', async () => {
  await phone.sync([createEditOp(task, { title: 'First' })]);
  await createSyncDevice(session).sync([createEditOp(task, { title: 'Second' })]);
  await purgeAfterDays(29);
  expect(await listStoredEntities()).toEqual(['task', 'replacedEdit']);
  await purgeAfterDays(2);
  expect(await listStoredEntities()).toEqual(['task']);
});

test('purged records free their quota', async () => {
  await phone.sync([task, ...createChildOps(task)]);
  await phone.sync([createDeleteOp(task)]);
  await purgeAfterDays(31);
  const state = await createSyncStore(server.services.database).readState(session.account.id);
  expect(state.recordBytes).toBe(0);
});

test('only a device that missed a purged tombstone is reset', async () => {
  const absentDevice = createSyncDevice(session);
  await absentDevice.sync([task]);
  await phone.sync([createDeleteOp(task)]);
  await purgeAfterDays(31);
  expect([(await phone.sync()).reset, (await absentDevice.sync()).reset]).toEqual([
    null,
    'cursor_expired',
  ]);
});

test('the second page of a full pull after a purge is not reset', async () => {
  await phone.sync(Array.from({ length: SYNC_LIMITS.recordsPerPage }, () => createTaskOp()));
  await phone.sync([createTaskOp(), createDeleteOp(task)]);
  await purgeAfterDays(31);

  const newDevice = createSyncDevice(session);
  await newDevice.sync();
  expect(await newDevice.sync()).toMatchObject({ reset: null, records: [{}], hasMore: false });
});
