import { DAY_MS } from '@fernday/core';

import {
  createDeleteOp,
  createEditOp,
  createSyncBody,
  createSyncDevice,
  createTaskOp,
  signIn,
  startTestServer,
} from '@test/api';

const ownerOp = createTaskOp({ title: 'Private' });

let server, owner, ownerCursor, otherAccount, otherDevice;
beforeAll(async () => {
  server = await startTestServer();
  owner = await signIn(server);
  ownerCursor = (await createSyncDevice(owner).sync()).cursor;
  await createSyncDevice(owner).sync([ownerOp]);
});
afterAll(() => server.close());
beforeEach(async () => {
  otherAccount = await signIn(server);
  otherDevice = createSyncDevice(otherAccount);
});

test('a second account pulls nothing of the first', async () => {
  expect(await otherDevice.pullAll()).toEqual([]);
});

test("a second account pulls nothing with the first's cursor", async () => {
  const response = await otherAccount.sendRequest('POST', '/sync', createSyncBody([], ownerCursor));
  expect(await response.json()).toMatchObject({ reset: 'epoch_changed', records: [] });
});

test("an older op with the same id does not reveal the first account's version", async () => {
  const { records } = await otherDevice.sync([createEditOp(ownerOp, { updatedAt: 5 })]);
  expect(records).toEqual([]);
});

test("a newer op with the same id does not change the first account's record", async () => {
  await otherDevice.sync([createEditOp(ownerOp, { title: 'Changed', ownerId: owner.account.id })]);
  expect(await createSyncDevice(owner).pullAll()).toMatchObject([{ opId: ownerOp.id }]);
});

test("purging a tombstone with the same id keeps the first account's record", async () => {
  await otherDevice.sync([createDeleteOp(ownerOp)]);
  server.clock.advanceBy(31 * DAY_MS);
  await server.app.cleanup.runPurge();
  expect(await createSyncDevice(owner).pullAll()).toMatchObject([{ opId: ownerOp.id }]);
});
