import { DAY_MS } from '@fernday/core';

import { createSyncDevice, createTaskOp, signIn, startTestServer } from '@test/api';

import { createSession } from './sessions';

let server, phone, tablet, otherAccount;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.setTime(Date.now());
  [phone, otherAccount] = await Promise.all([signIn(server, undefined, 'Phone'), signIn(server)]);
  tablet = await signIn(server, phone.account.email, 'Tablet');
});

async function listSessions(session) {
  return (await (await session.sendRequest('GET', '/account/sessions')).json()).sessions;
}

async function isSignedIn(session) {
  return (await session.sendRequest('GET', '/account/sessions')).status !== 401;
}

async function getSessionId(session) {
  return (await listSessions(session)).find(({ isCurrent }) => isCurrent).id;
}

async function dumpAllTables() {
  const { rows } = await server.services.database.execute(
    "select schema_to_xml('public', true, false, '') as dump",
  );
  return rows[0].dump;
}

describe('sessions', () => {
  test('the list has the devices of the account and marks the caller', async () => {
    expect(await listSessions(phone)).toMatchObject([
      { deviceName: 'Tablet', isCurrent: false },
      { deviceName: 'Phone', isCurrent: true },
    ]);
  });

  test('signing out revokes only the calling session', async () => {
    expect((await phone.sendRequest('DELETE', '/auth/session')).status).toBe(204);
    expect([await isSignedIn(phone), await isSignedIn(tablet)]).toEqual([false, true]);
  });

  test('one device signs out another', async () => {
    await phone.sendRequest('DELETE', `/account/sessions/${await getSessionId(tablet)}`);
    expect([await isSignedIn(phone), await isSignedIn(tablet)]).toEqual([true, false]);
  });

  test('another account cannot sign out a device', async () => {
    await otherAccount.sendRequest('DELETE', `/account/sessions/${await getSessionId(phone)}`);
    expect(await isSignedIn(phone)).toBe(true);
  });

  test('a session expires 90 days after its last use', async () => {
    server.clock.advanceBy(89 * DAY_MS);
    await listSessions(phone);
    server.clock.advanceBy(2 * DAY_MS);
    expect([await isSignedIn(phone), await isSignedIn(tablet)]).toEqual([true, false]);
  });

  test('the purge deletes an expired session', async () => {
    const sessionId = await getSessionId(phone);
    server.clock.advanceBy(90 * DAY_MS);
    await server.app.cleanup.runPurge();
    expect(await dumpAllTables()).not.toContain(sessionId);
  });

  test('the 101st session revokes the least recently used one', async () => {
    for (let sessionCount = 2; sessionCount < 101; sessionCount += 1) {
      await createSession(server.services, phone.account.id, 'Browser');
    }
    expect([await isSignedIn(phone), await isSignedIn(tablet)]).toEqual([false, true]);
  });
});

describe('deleting an account', () => {
  test('leaves no row that names it', async () => {
    await createSyncDevice(phone).sync([createTaskOp()]);
    await phone.sendRequest('DELETE', '/account');
    const dump = await dumpAllTables();
    expect(dump).toContain(otherAccount.account.id);
    expect(dump).not.toContain(phone.account.id);
    expect(dump).not.toContain(phone.account.email);
  });

  test('stops another device from refilling it', async () => {
    const device = createSyncDevice(tablet);
    async function pushUntilRefused() {
      for (;;) await device.sync([createTaskOp()]);
    }
    await Promise.all([
      expect(pushUntilRefused()).rejects.toThrow('401'),
      phone.sendRequest('DELETE', '/account'),
    ]);
    expect(await dumpAllTables()).not.toContain(phone.account.id);
  });

  test('gives the address a new account id at its next sign-in', async () => {
    await phone.sendRequest('DELETE', '/account');
    expect((await signIn(server, phone.account.email)).account.id).not.toBe(phone.account.id);
  });

  test('keeps the records of another account that have the same ids', async () => {
    const op = createTaskOp();
    await createSyncDevice(phone).sync([op]);
    await createSyncDevice(otherAccount).sync([op]);
    await otherAccount.sendRequest('DELETE', '/account');
    expect(await createSyncDevice(phone).pullAll()).toMatchObject([{ opId: op.id }]);
  });
});
