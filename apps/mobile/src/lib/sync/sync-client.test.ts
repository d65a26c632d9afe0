import { DAY_MS, MINUTE_MS, SYNC_LIMITS, taskFieldsSchema } from '@fernday/core';
import { noop, range } from 'es-toolkit';

import { tasks } from '@/lib/db/schema';
import { completeTasks, reopenTasks } from '@/lib/tasks/complete-tasks';
import { IS_OPEN } from '@/lib/tasks/conditions';
import { createTasks } from '@/lib/tasks/create-tasks';
import { deleteFutureOccurrences } from '@/lib/tasks/delete-tasks';
import { getTask } from '@/lib/tasks/queries';
import { delayResponse, dropRequest, dropResponse, refuseRequest } from '@dev/backend';
import { openCrashableDriver } from '@test/sync/crashable-driver';
import {
  countOps,
  createSyncFixture,
  editTask,
  listRecords,
  listTitles,
  syncDevices,
} from '@test/sync/fixtures';

import { clearRejections, countPendingOps, listRejectedOps } from './outbox-status';

function createSkewedClock(clock, skewMs) {
  return { ...clock, getNow: () => clock.getNow() + skewMs };
}

function addTasks({ database }, taskCount, fields = {}) {
  const drafts = range(taskCount).map((index) => ({ title: `Task ${index}`, ...fields }));
  return database.write((transaction) => createTasks(transaction, drafts));
}

function completeTask({ database }, taskId) {
  return database.write((transaction) => completeTasks(transaction, [taskId]));
}

test('fields that are cleared on one device are cleared on the other', async () => {
  const { deviceA, deviceB, addSharedTask } = await createSyncFixture();
  const id = await addSharedTask({ dueDate: '2027-01-08', dueTime: '09:00', durationMin: 30 });
  const clearedFields = { dueDate: null, dueTime: null, durationMin: null };
  await editTask(deviceA, { id, ...clearedFields });

  await syncDevices(deviceA, deviceB);

  expect(await listRecords(deviceB, 'task')).toMatchObject([clearedFields]);
});

describe('conflicts', () => {
  test('a device whose edit loses receives the winner', async () => {
    const { deviceA, deviceB, addSharedTask, clock } = await createSyncFixture();
    const id = await addSharedTask();
    await editTask(deviceA, { id, title: 'Earlier' });
    clock.advanceBy(1);
    await editTask(deviceB, { id, title: 'Later' });

    await syncDevices(deviceB, deviceA);

    expect(await listTitles(deviceA)).toEqual(['Later']);
  });

  test('edits with equal timestamps resolve the same way on both devices', async () => {
    const { deviceA, deviceB, addSharedTask } = await createSyncFixture();
    const id = await addSharedTask();
    await editTask(deviceA, { id, title: 'From A' });
    await editTask(deviceB, { id, title: 'From B' });

    await syncDevices(deviceA, deviceB, deviceA);

    expect(await listRecords(deviceA, 'task')).toEqual(await listRecords(deviceB, 'task'));
  });

  test('a completion on one device and notes on another both survive', async () => {
    const { deviceA, deviceB, addSharedTask } = await createSyncFixture();
    const id = await addSharedTask();
    await completeTask(deviceA, id);
    await editTask(deviceB, { id, notes: 'Semi-skimmed' });

    await syncDevices(deviceA, deviceB, deviceA);

    const task = await deviceA.database.read((orm) => getTask(orm, id));
    expect(task).toMatchObject({ status: 'done', notes: 'Semi-skimmed' });
  });

  test('completing one occurrence on two devices makes one successor', async () => {
    const { deviceA, deviceB, addSharedTask, skipDays } = await createSyncFixture();
    const id = await addSharedTask({
      repeat: { freq: 'daily', interval: 1, anchor: 'completion' },
    });
    await completeTask(deviceA, id);
    skipDays(2);
    await completeTask(deviceB, id);

    await syncDevices(deviceA, deviceB, deviceA);

    expect(await listTitles(deviceA)).toHaveLength(2);
  });

  test('the successor of a late completion does not overwrite an edited one', async () => {
    const { deviceA, deviceB, addSharedTask, clock } = await createSyncFixture();
    const id = await addSharedTask({ repeat: { freq: 'daily', interval: 1 } });
    const [{ successor }] = (await completeTask(deviceA, id)).value;
    await editTask(deviceA, { id: successor.id, title: 'Edited' });
    clock.advanceBy(DAY_MS);
    await completeTask(deviceB, id);

    await syncDevices(deviceA, deviceB, deviceA);

    expect(await listTitles(deviceA)).toEqual(['Edited', 'Original']);
    expect(await listTitles(deviceB)).toEqual(['Edited', 'Original']);
  });

  test('deleting all future occurrences ends the series despite a later offline tick', async () => {
    const { deviceA, deviceB, addSharedTask, clock } = await createSyncFixture();
    const id = await addSharedTask({ repeat: { freq: 'daily', interval: 1 } });
    await deviceA.database.write((transaction) => deleteFutureOccurrences(transaction, id));
    clock.advanceBy(MINUTE_MS);
    await completeTask(deviceB, id);

    await syncDevices(deviceA, deviceB, deviceA);

    for (const { database } of [deviceA, deviceB]) {
      expect(await database.read((orm) => orm.$count(tasks, IS_OPEN))).toBe(0);
    }
  });

  test('a withdrawn successor returns when a later completion wins', async () => {
    const { deviceA, deviceB, addSharedTask, clock } = await createSyncFixture();
    const id = await addSharedTask({ repeat: { freq: 'daily', interval: 1 } });
    await completeTask(deviceA, id);
    await deviceA.database.write((transaction) => reopenTasks(transaction, [id]));
    clock.advanceBy(MINUTE_MS);
    await completeTask(deviceB, id);

    await syncDevices(deviceA, deviceB, deviceA);

    expect(await listTitles(deviceA)).toHaveLength(2);
  });
});

describe('clocks', () => {
  test('a slow clock is corrected, so its later edit beats a concurrent one', async () => {
    const { deviceA, addDevice, addSharedTask, clock } = await createSyncFixture();
    const id = await addSharedTask();
    const slowDevice = await addDevice({ clock: createSkewedClock(clock, -DAY_MS) });
    await syncDevices(slowDevice);
    await editTask(deviceA, { id, title: 'Earlier' });
    clock.advanceBy(MINUTE_MS);
    await editTask(slowDevice, { id, title: 'Later' });

    await syncDevices(deviceA, slowDevice, deviceA);

    expect(await listTitles(deviceA)).toEqual(['Later']);
  });

  test('a record from a clock years ahead is restamped with the server time', async () => {
    const { deviceA, addDevice, clock } = await createSyncFixture();
    const fastDevice = await addDevice({ clock: createSkewedClock(clock, 900 * DAY_MS) });
    await fastDevice.database.addTask();

    await syncDevices(fastDevice, deviceA);

    expect(await listRecords(deviceA, 'task')).toMatchObject([{ updatedAt: clock.getNow() }]);
  });

  test('a restamped edit still beats the version that it was made from', async () => {
    const { addDevice, clock } = await createSyncFixture();
    const author = await addDevice({ clock: createSkewedClock(clock, 4 * MINUTE_MS) });
    const editorClock = { ...clock };
    const editor = await addDevice({ clock: editorClock });
    const id = await author.database.addTask();
    await syncDevices(author, editor);
    editorClock.getNow = () => clock.getNow() + 900 * DAY_MS;
    await editTask(editor, { id, title: 'Edited' });

    await syncDevices(editor, author);

    expect(await listTitles(author)).toEqual(['Edited']);
  });
});

describe('transport', () => {
  test('sending again after a lost response makes no duplicate', async () => {
    const { backend, deviceA, deviceB } = await createSyncFixture();
    await deviceA.database.addTask({ title: 'Once' });
    backend.queueFaults(dropResponse);
    await deviceA.client.syncNow().catch(noop);

    await syncDevices(deviceA, deviceB);

    expect(await listTitles(deviceB)).toEqual(['Once']);
  });

  test('an edit made while its previous version is in flight is also sent', async () => {
    const { backend, deviceA, deviceB } = await createSyncFixture();
    const id = await deviceA.database.addTask();
    backend.queueFaults(delayResponse(() => editTask(deviceA, { id, title: 'Typed meanwhile' })));

    await syncDevices(deviceA, deviceB);

    expect(await listTitles(deviceB)).toEqual(['Typed meanwhile']);
  });

  test('a pulled record does not overwrite an edit made during the request', async () => {
    const { backend, deviceA, deviceB, addSharedTask, clock } = await createSyncFixture();
    const id = await addSharedTask();
    await editTask(deviceB, { id, title: 'Remote' });
    await syncDevices(deviceB);
    clock.advanceBy(1);
    backend.queueFaults(delayResponse(() => editTask(deviceA, { id, title: 'Typed meanwhile' })));

    await syncDevices(deviceA);

    expect(await listTitles(deviceA)).toEqual(['Typed meanwhile']);
  });

  test('calls made during a sync share one further sync', async () => {
    const { backend, deviceA } = await createSyncFixture();
    const exchangeChanges = jest.spyOn(backend, 'exchangeChanges');
    const laterSyncs = [];
    backend.queueFaults(
      delayResponse(async () =>
        laterSyncs.push(deviceA.client.syncNow(), deviceA.client.syncNow()),
      ),
    );

    await deviceA.client.syncNow();
    await Promise.all(laterSyncs);

    expect(exchangeChanges).toHaveBeenCalledTimes(2);
  });

  test('an outbox larger than the request limit is sent in several requests', async () => {
    const { backend, deviceA } = await createSyncFixture();
    await addTasks(deviceA, 300, { notes: '語'.repeat(10_000) });
    const exchangeChanges = jest.spyOn(backend, 'exchangeChanges');

    await syncDevices(deviceA);

    const sizes = exchangeChanges.mock.calls.map(([, body]) =>
      Buffer.byteLength(JSON.stringify(body)),
    );
    expect(Math.max(...sizes)).toBeLessThan(SYNC_LIMITS.requestBytes);
    expect(await countOps(deviceA)).toBe(0);
  });

  test('status 413 halves the batch', async () => {
    const { backend, deviceA } = await createSyncFixture();
    await addTasks(deviceA, 8);
    const exchangeChanges = jest.spyOn(backend, 'exchangeChanges');
    backend.queueFaults(refuseRequest(413));

    await syncDevices(deviceA);

    expect(exchangeChanges.mock.calls.map(([, body]) => body.ops.length)).toEqual([8, 4, 4]);
  });

  test.each([400, 408, 413, 429, 500, 503])('status %i leaves every op pending', async (status) => {
    const { backend, deviceA } = await createSyncFixture();
    await addTasks(deviceA, 3);
    backend.setFault(refuseRequest(status));

    await expect(deviceA.client.syncNow()).rejects.toMatchObject({ status });

    expect(await deviceA.database.read(countPendingOps)).toBe(3);
  });

  test('a server that resets every cursor fails the sync instead of prolonging it', async () => {
    const { backend, deviceA } = await createSyncFixture();
    backend.setFault(async (sendCall) => ({ ...(await sendCall()), reset: 'epoch_changed' }));

    await expect(deviceA.client.syncNow()).rejects.toMatchObject({ code: 'invalid_response' });
  });

  test('a child that arrives a page before its parent is kept', async () => {
    const { deviceA, addDevice, addSharedTask } = await createSyncFixture({ pageSize: 1 });
    const id = await addSharedTask({ subTasks: [{ title: 'Step' }] });
    await editTask(deviceA, { id, title: 'Edited after its child' });
    const newDevice = await addDevice();

    await syncDevices(deviceA, newDevice);

    expect(await listTitles(newDevice, 'subTask')).toEqual(['Step']);
  });

  test('a crash at any statement of a sync loses no pushed or pulled task', async () => {
    for (let statementCount = 0, hasCrashed = true; hasCrashed; statementCount++) {
      const { deviceA, addDevice } = await createSyncFixture({ pageSize: 1 });
      const driver = await openCrashableDriver();
      const device = await addDevice({ driver });
      await addTasks(deviceA, 2);
      await syncDevices(deviceA);
      await device.database.addTask({ title: 'Local' });

      driver.crashAfter(statementCount);
      await device.client.syncNow().catch(noop);
      hasCrashed = driver.hasCrashed();
      await driver.recoverFromCrash();
      device.restartApp();
      await syncDevices(device, deviceA);

      const expectedTitles = ['Local', 'Task 0', 'Task 1'];
      expect([await listTitles(device), await listTitles(deviceA)]).toEqual([
        expectedTitles,
        expectedTitles,
      ]);
    }
  });

  test('a payload holds no column that belongs to the device', async () => {
    const { addSharedTask, exchangeOps } = await createSyncFixture();
    await addSharedTask();

    const [{ payload }] = await exchangeOps();

    const expectedKeys = [...Object.keys(taskFieldsSchema.shape), 'updatedAt', 'deletedAt'];
    expect(Object.keys(payload).sort()).toEqual(expectedKeys.sort());
  });
});

describe('rejected ops', () => {
  /** Leaves one task on device A that the server has rejected, because its title is blank. */
  async function createRejectedTask() {
    const fixture = await createSyncFixture();
    const { database } = fixture.deviceA;
    const id = await database.addTask();
    await database.write(({ orm }) => orm.update(tasks).set({ title: '' }));
    await database.addTask({ title: 'Valid' });
    await syncDevices(fixture.deviceA, fixture.deviceB);
    return { ...fixture, id };
  }

  test('a rejected op does not block the others', async () => {
    const { deviceB } = await createRejectedTask();

    expect(await listTitles(deviceB)).toEqual(['Valid']);
  });

  test('a rejected op is kept with its reason', async () => {
    const { deviceA, id } = await createRejectedTask();

    const rejectedOps = await deviceA.database.read((orm) => listRejectedOps(orm, 10));

    expect(rejectedOps).toMatchObject([{ record: { id }, reason: 'title: Enter a title.' }]);
  });

  test('clearing rejections makes the op pending again', async () => {
    const { deviceA } = await createRejectedTask();

    await deviceA.database.write(clearRejections);

    expect(await deviceA.database.read(countPendingOps)).toBe(1);
  });

  test('editing a rejected record sends it again', async () => {
    const { deviceA, deviceB, id } = await createRejectedTask();
    await editTask(deviceA, { id, title: 'Corrected' });

    await syncDevices(deviceA, deviceB);

    expect(await listTitles(deviceB)).toEqual(['Corrected', 'Valid']);
  });
});

describe('notifications', () => {
  function recordTaskChanges({ database }) {
    const changes = [];
    database.subscribe((change) => change.tables.has('task') && changes.push(change));
    return changes;
  }

  test('a pull of many pages announces its tasks once, and triggers no further sync', async () => {
    const { deviceA, deviceB } = await createSyncFixture({ pageSize: 2 });
    await addTasks(deviceA, 10);
    const changes = recordTaskChanges(deviceB);

    await syncDevices(deviceA, deviceB);

    expect(changes).toMatchObject([{ hasQueuedOps: false }]);
  });

  test('an interrupted pull announces the pages that it stored', async () => {
    const { backend, deviceA, deviceB } = await createSyncFixture({ pageSize: 2 });
    await addTasks(deviceA, 10);
    await syncDevices(deviceA);
    const changes = recordTaskChanges(deviceB);
    backend.queueFaults(null, dropRequest);

    await deviceB.client.syncNow().catch(noop);

    expect(changes).toHaveLength(1);
  });

  test('an unreachable server sets the status to offline', async () => {
    const { backend, deviceA } = await createSyncFixture();
    backend.queueFaults(dropRequest);

    await deviceA.client.syncNow().catch(noop);

    expect(deviceA.client.statusStore.getState()).toMatchObject({
      isSyncing: false,
      isOffline: true,
    });
  });

  test('the first success after being offline emits reconnected', async () => {
    const { backend, deviceA } = await createSyncFixture();
    const listener = jest.fn();
    deviceA.client.subscribe('reconnected', listener);
    backend.queueFaults(dropRequest);
    await deviceA.client.syncNow().catch(noop);

    await syncDevices(deviceA, deviceA);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('crash reports', () => {
  test('a local error is reported once, however often the sync is retried', async () => {
    const reportError = jest.fn();
    const { addDevice } = await createSyncFixture();
    const { client, database } = await addDevice({ crashReporter: { reportError } });
    await database.read(() => database.driver.runScript('PRAGMA query_only = ON'));

    await client.syncNow().catch(noop);
    await client.syncNow().catch(noop);

    expect(reportError).toHaveBeenCalledTimes(1);
  });

  test('a backend error is not reported', async () => {
    const reportError = jest.fn();
    const { addDevice, backend } = await createSyncFixture();
    const { client } = await addDevice({ crashReporter: { reportError } });
    backend.setFault(dropRequest);

    await expect(client.syncNow()).rejects.toMatchObject({ code: 'unreachable' });

    expect(reportError).not.toHaveBeenCalled();
  });
});
