import { DAY_MS, ENTITIES } from '@fernday/core';

import { restoreTasks } from '@/lib/tasks/delete-tasks';
import { findTableScans } from '@test/device/query-plans';
import {
  countOps,
  createSyncFixture,
  deleteTask,
  editTask,
  listRecords,
  listTitles,
  syncDevices,
} from '@test/sync/fixtures';
import { createTestDevice } from '@test/sync/test-device';

import { purgeExpiredRecords, purgeWhileSignedOut } from './purge';

const TASK_WITH_CHILDREN = {
  dueDate: '2027-01-07',
  subTasks: [{ title: 'Step' }],
  reminders: [{ offsetMin: 0 }],
  completion: { completedAt: 1, completedOn: '2027-01-07' },
};

async function countRecords(device) {
  const recordLists = await Promise.all(ENTITIES.map((entity) => listRecords(device, entity)));
  return recordLists.flat().length;
}

function restoreTask({ database }, taskId) {
  return database.write((transaction) => restoreTasks(transaction, [taskId]));
}

test.each([
  { dayCount: 29, expectedCount: 4 },
  { dayCount: 31, expectedCount: 0 },
])(
  'without an account, a deleted task leaves $expectedCount records and ops after $dayCount days',
  async ({ dayCount, expectedCount }) => {
    const { backend, clock, skipDays } = await createSyncFixture();
    const device = await createTestDevice(backend, { clock });
    await deleteTask(device, await device.database.addTask(TASK_WITH_CHILDREN));
    skipDays(dayCount);

    await device.database.write(purgeWhileSignedOut);

    expect([await countRecords(device), await countOps(device)]).toEqual([
      expectedCount,
      expectedCount,
    ]);
  },
);

test('looking for expired records scans no table of task data', async () => {
  expect(await findTableScans((orm) => purgeExpiredRecords({ orm, now: 0 }))).toEqual([]);
});

test('a sync purges an expired task with its children', async () => {
  const { deviceA, addSharedTask, skipDays } = await createSyncFixture();
  await deleteTask(deviceA, await addSharedTask(TASK_WITH_CHILDREN));
  await syncDevices(deviceA);
  skipDays(31);

  await syncDevices(deviceA);

  expect(await countRecords(deviceA)).toBe(0);
});

test('a deletion that the account has not received outlasts the retention', async () => {
  const { deviceA, addSharedTask, skipDays } = await createSyncFixture();
  const id = await addSharedTask();
  await deviceA.client.session.signOut('keep');
  await deleteTask(deviceA, id);
  skipDays(31);

  await deviceA.database.write(purgeWhileSignedOut);

  expect(await countOps(deviceA)).toBe(1);
});

test('a clock that jumps ahead does not empty the Trash of a signed-in device', async () => {
  const { addDevice, clock } = await createSyncFixture();
  const deviceClock = { ...clock };
  const device = await addDevice({ clock: deviceClock });
  await deleteTask(device, await device.database.addTask());
  await syncDevices(device);
  deviceClock.getNow = () => clock.getNow() + 900 * DAY_MS;

  await device.database.write(purgeWhileSignedOut);
  await syncDevices(device);

  expect(await countRecords(device)).toBe(1);
});

test('a replaced edit expires after 30 days', async () => {
  const { deviceA, deviceB, addSharedTask, skipDays } = await createSyncFixture();
  const id = await addSharedTask();
  await editTask(deviceA, { id, title: 'From A' });
  await editTask(deviceB, { id, title: 'From B' });
  await syncDevices(deviceA, deviceB);
  expect(await listRecords(deviceB, 'replacedEdit')).toHaveLength(1);

  skipDays(31);
  await syncDevices(deviceB);

  expect(await listRecords(deviceB, 'replacedEdit')).toEqual([]);
});

test('a device that purged a task downloads its children when the task is restored', async () => {
  const { deviceA, deviceB, addSharedTask, skipDays } = await createSyncFixture();
  const id = await addSharedTask(TASK_WITH_CHILDREN);
  await deleteTask(deviceA, id);
  skipDays(20);
  await syncDevices(deviceA, deviceB);
  await restoreTask(deviceA, id);
  skipDays(11);
  await syncDevices(deviceB);
  expect(await countRecords(deviceB)).toBe(0);

  await syncDevices(deviceA, deviceB);

  expect(await countRecords(deviceB)).toBe(4);
});

test('restoring a task that the server has purged uploads its children', async () => {
  const { deviceA, addDevice, addSharedTask, skipDays } = await createSyncFixture();
  const id = await addSharedTask(TASK_WITH_CHILDREN);
  await deleteTask(deviceA, id);
  await syncDevices(deviceA);
  await restoreTask(deviceA, id);
  skipDays(31);
  const newDevice = await addDevice();

  await syncDevices(deviceA, newDevice);

  expect(await listTitles(newDevice, 'subTask')).toEqual(['Step']);
});
