import { noop } from 'es-toolkit';

import { dropRequest } from '@dev/backend';
import {
  createSyncFixture,
  deleteTask,
  editTask,
  EMAIL,
  listRecords,
  listTitles,
  syncDevices,
} from '@test/sync/fixtures';

/** Device B last synced before a deletion whose tombstone the server has since purged. */
async function createMissedDeletion() {
  const fixture = await createSyncFixture({ pageSize: 1 });
  const id = await fixture.addSharedTask({ title: 'Deleted', subTasks: [{ title: 'Step' }] });
  await fixture.addSharedTask({ title: 'Kept 1' });
  await fixture.addSharedTask({ title: 'Kept 2' });
  await deleteTask(fixture.deviceA, id);
  await syncDevices(fixture.deviceA);
  fixture.skipDays(31);
  return { ...fixture, id };
}

describe('after a long absence', () => {
  test('a deletion whose tombstone was purged still arrives', async () => {
    const { deviceB } = await createMissedDeletion();

    await syncDevices(deviceB);

    expect(await listTitles(deviceB)).toEqual(['Kept 1', 'Kept 2']);
  });

  test('a task created during the absence is uploaded', async () => {
    const { deviceA, deviceB } = await createMissedDeletion();
    await deviceB.database.addTask({ title: 'Offline' });

    await syncDevices(deviceB, deviceA);

    expect(await listTitles(deviceA)).toEqual(['Kept 1', 'Kept 2', 'Offline']);
  });

  test('an unsent edit brings a purged task back with its sub-tasks', async () => {
    const { deviceA, deviceB, id } = await createMissedDeletion();
    await editTask(deviceB, { id, title: 'Edited' });

    await syncDevices(deviceB, deviceA);

    expect(await listTitles(deviceA)).toContain('Edited');
    expect(await listTitles(deviceA, 'subTask')).toEqual(['Step']);
  });

  test('an interrupted resync deletes nothing until it is finished after a restart', async () => {
    const { backend, deviceB } = await createMissedDeletion();
    backend.queueFaults(null, null, dropRequest);
    await deviceB.client.syncNow().catch(noop);
    expect(await listTitles(deviceB)).toEqual(['Deleted', 'Kept 1', 'Kept 2']);

    deviceB.restartApp();
    await syncDevices(deviceB);

    expect(await listTitles(deviceB)).toEqual(['Kept 1', 'Kept 2']);
  });

  test('a new device pulls every page although they precede the purge', async () => {
    const { addDevice } = await createMissedDeletion();
    const newDevice = await addDevice();

    await syncDevices(newDevice);

    expect(await listTitles(newDevice)).toEqual(['Kept 1', 'Kept 2']);
  });
});

test('after the server is restored from a dump, a device uploads what it lost, unchanged', async () => {
  const { backend, deviceA, addDevice, addSharedTask } = await createSyncFixture();
  const id = await addSharedTask();
  const restoreDump = backend.createDump();
  await editTask(deviceA, { id, title: 'Edited after the dump' });
  await addSharedTask({ title: 'Created after the dump' });
  const expectedTasks = await listRecords(deviceA, 'task');
  restoreDump();
  await deviceA.client.syncNow().catch(noop);
  await deviceA.signIn(await backend.signIn(EMAIL));
  const newDevice = await addDevice();

  await syncDevices(deviceA, newDevice);

  expect(await listRecords(newDevice, 'task')).toEqual(expectedTasks);
});
