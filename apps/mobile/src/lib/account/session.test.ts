import { randomUUID } from 'node:crypto';

import { noop } from 'es-toolkit';

import { attachmentFiles } from '@/lib/db/schema';
import { delayResponse, dropRequest, refuseRequest } from '@dev/backend';
import { createSyncFixture, EMAIL, listTitles, syncDevices } from '@test/sync/fixtures';
import { createTestDevice } from '@test/sync/test-device';

import { countUnsentData } from './local-data';

const OTHER_EMAIL = 'other@example.com';

function getSessionState({ client }) {
  return client.session.store.getState();
}

async function listServerTitles({ exchangeOps }, email) {
  return (await exchangeOps([], email)).map(({ payload }) => payload.title).sort();
}

describe('signing in', () => {
  test('a signed-out device calls no backend', async () => {
    const { backend } = await createSyncFixture();
    const device = await createTestDevice(backend);
    const fault = jest.fn();
    backend.setFault(fault);

    await expect(device.client.syncNow()).rejects.toMatchObject({ code: 'signed_out' });

    expect(fault).not.toHaveBeenCalled();
  });

  test('tasks made before the first sign-in join the account without a question', async () => {
    const { backend, deviceA, clock } = await createSyncFixture();
    const device = await createTestDevice(backend, { clock });
    await device.database.addTask({ title: 'Made earlier' });

    await device.signIn(await backend.signIn(EMAIL));
    await syncDevices(device, deviceA);

    expect(await listTitles(deviceA)).toEqual(['Made earlier']);
  });

  test('a locked token storage does not end the session', async () => {
    const { deviceA } = await createSyncFixture();
    deviceA.restartApp();
    jest.spyOn(deviceA.tokenStorage, 'readToken').mockRejectedValueOnce(new Error('Locked'));
    await deviceA.client.syncNow().catch(noop);

    await deviceA.client.session.load();

    expect(getSessionState(deviceA).account.email).toBe(EMAIL);
  });

  test('a database restored without its token reads as an expired session', async () => {
    const { deviceA } = await createSyncFixture();
    await deviceA.tokenStorage.deleteToken();
    deviceA.restartApp();

    await deviceA.client.session.load();

    expect(getSessionState(deviceA)).toMatchObject({ account: null, isExpired: true });
  });

  test('a token is not sent to a different server', async () => {
    const { backend, deviceA } = await createSyncFixture();
    backend.serverUrl = 'https://other.test';
    deviceA.restartApp();

    await expect(deviceA.client.syncNow()).rejects.toMatchObject({ code: 'signed_out' });
  });
});

describe('status 401', () => {
  async function createExpiredSession() {
    const fixture = await createSyncFixture();
    await fixture.deviceA.database.addTask({ title: 'Unsent' });
    fixture.backend.queueFaults(refuseRequest(401));
    await fixture.deviceA.client.syncNow().catch(noop);
    return fixture;
  }

  test('the session stays expired after a restart', async () => {
    const { deviceA } = await createExpiredSession();

    deviceA.restartApp();
    await deviceA.client.session.load();

    expect(getSessionState(deviceA)).toMatchObject({ account: null, isExpired: true });
  });

  test('unsent changes are sent after signing in again', async () => {
    const { backend, deviceA, deviceB } = await createExpiredSession();

    await deviceA.signIn(await backend.signIn(EMAIL));
    await syncDevices(deviceA, deviceB);

    expect(await listTitles(deviceB)).toEqual(['Unsent']);
  });

  test('a late 401 for an earlier session does not end the current one', async () => {
    const { backend, deviceA } = await createSyncFixture();
    backend.queueFaults(async (...args) => {
      await deviceA.client.session.signOut('keep');
      await deviceA.signIn(await backend.signIn(EMAIL));
      return refuseRequest(401)(...args);
    });

    await deviceA.client.syncNow().catch(noop);

    expect(getSessionState(deviceA).account.email).toBe(EMAIL);
  });
});

describe('signing out', () => {
  test('it revokes and deletes the token', async () => {
    const { backend, deviceA } = await createSyncFixture();
    const token = await deviceA.tokenStorage.readToken();

    await deviceA.client.session.signOut('keep');

    expect(await deviceA.tokenStorage.readToken()).toBeNull();
    await expect(backend.listSessions({ token })).rejects.toMatchObject({ status: 401 });
  });

  test('it works offline and can keep the tasks', async () => {
    const { backend, deviceA, addSharedTask } = await createSyncFixture();
    await addSharedTask();
    backend.setFault(dropRequest);

    await deviceA.client.session.signOut('keep');

    expect(getSessionState(deviceA)).toMatchObject({ account: null, isExpired: false });
    expect(await listTitles(deviceA)).toEqual(['Original']);
  });

  test('erasing leaves no task, id or address in the database file', async () => {
    const { deviceA, addSharedTask } = await createSyncFixture();
    const id = await addSharedTask({ title: 'Confidential', tagIds: [randomUUID()] });

    await deviceA.client.session.signOut('erase');

    const file = Buffer.from(deviceA.database.driver.exportFile());
    expect(['Confidential', id, EMAIL].filter((text) => file.includes(text))).toEqual([]);
  });

  test('erasing emits an event for the features that hold files', async () => {
    const { deviceA } = await createSyncFixture();
    const listener = jest.fn();
    deviceA.client.subscribe('erased', listener);

    await deviceA.client.session.signOut('erase');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a response that arrives after an erase is discarded', async () => {
    const { backend, addDevice, addSharedTask } = await createSyncFixture();
    await addSharedTask();
    const device = await addDevice();
    backend.queueFaults(delayResponse(() => device.client.session.signOut('erase')));

    await device.client.syncNow().catch(noop);

    expect(await listTitles(device)).toEqual([]);
  });

  test('unsent changes and files are counted for the warning', async () => {
    const { deviceA, addSharedTask } = await createSyncFixture();
    const attachment = {
      id: randomUUID(),
      taskId: await addSharedTask(),
      kind: 'image',
      createdAt: 0,
    };
    await deviceA.database.write(async (transaction) => {
      await transaction.putRecords('attachment', [attachment]);
      await transaction.orm
        .insert(attachmentFiles)
        .values({ attachmentId: attachment.id, localPath: 'image.jpg', uploadState: 'failed' });
    });

    expect(await deviceA.database.read(countUnsentData)).toEqual({ changeCount: 1, fileCount: 1 });
  });
});

describe('changing account', () => {
  /** Device A keeps one synced and one unsent task, then signs in to an account that has one task. */
  async function changeAccount(keptData) {
    const fixture = await createSyncFixture();
    const { backend, deviceA, clock } = fixture;
    const otherDevice = await createTestDevice(backend, { clock });
    await otherDevice.signIn(await backend.signIn(OTHER_EMAIL));
    await otherDevice.database.addTask({ title: 'Other' });
    await syncDevices(otherDevice);
    await fixture.addSharedTask({ title: 'Synced' });
    await deviceA.database.addTask({ title: 'Unsent' });
    await deviceA.client.session.signOut('keep');

    await deviceA.signIn(await backend.signIn(OTHER_EMAIL), keptData);
    await deviceA.client.syncNow().catch(noop);
    return fixture;
  }

  test('copying merges the kept tasks into the new account only', async () => {
    const fixture = await changeAccount('keep');

    expect(await listTitles(fixture.deviceA)).toEqual(['Other', 'Synced', 'Unsent']);
    expect(await listServerTitles(fixture, OTHER_EMAIL)).toEqual(['Other', 'Synced', 'Unsent']);
    expect(await listServerTitles(fixture, EMAIL)).toEqual(['Synced']);
  });

  test('erasing gives the new account none of the kept tasks', async () => {
    const fixture = await changeAccount('erase');

    expect(await listTitles(fixture.deviceA)).toEqual(['Other']);
    expect(await listServerTitles(fixture, OTHER_EMAIL)).toEqual(['Other']);
  });

  test('cancelling changes neither the device nor the new account', async () => {
    const fixture = await changeAccount(null);

    expect(await listTitles(fixture.deviceA)).toEqual(['Synced', 'Unsent']);
    expect(await listServerTitles(fixture, OTHER_EMAIL)).toEqual(['Other']);
  });
});

describe('deleting the account', () => {
  test('a failed request changes nothing on the device', async () => {
    const { backend, deviceA, addSharedTask } = await createSyncFixture();
    await addSharedTask();
    backend.setFault(dropRequest);

    await deviceA.client.session.deleteAccount('erase').catch(noop);

    expect(getSessionState(deviceA).account.email).toBe(EMAIL);
    expect(await listTitles(deviceA)).toEqual(['Original']);
  });

  test('another device asks before it refills a new account with the same address', async () => {
    const { backend, deviceA, deviceB, addSharedTask } = await createSyncFixture();
    await addSharedTask();
    await deviceA.client.session.deleteAccount('erase');
    await deviceB.client.syncNow().catch(noop);
    const promptForKeptData = jest.fn(async () => null);

    await deviceB.client.session.signIn(await backend.signIn(EMAIL), promptForKeptData);

    expect(promptForKeptData).toHaveBeenCalledTimes(1);
  });
});
