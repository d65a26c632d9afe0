import { unreadableRecords } from '@/lib/db/schema';
import { createEditOp, createOp, createTaskOp } from '@test/api/sync-device';
import { createSyncFixture, editTask, listTitles, syncDevices } from '@test/sync/fixtures';

import { countUnreadableRecords } from './pulled-records';

function convertToRecord({ id, entity, entityId, payload }) {
  return { entity, entityId, opId: id, payload };
}

/** A fault that adds records to a response, as a server of a newer release would send them. */
function addRecords(...ops) {
  return async (sendCall) => ({ ...(await sendCall()), records: ops.map(convertToRecord) });
}

test('an edit preserves the fields of a newer release', async () => {
  const { deviceA, exchangeOps, clock } = await createSyncFixture();
  const op = createTaskOp({ updatedAt: clock.getNow(), location: { name: 'Library' } });
  await exchangeOps([op]);
  await syncDevices(deviceA);

  await editTask(deviceA, { id: op.entityId, title: 'Edited' });
  await syncDevices(deviceA);

  const [{ payload }] = await exchangeOps();
  expect(payload).toMatchObject({ title: 'Edited', location: { name: 'Library' } });
});

test('an unknown entity or value is set aside without failing its page', async () => {
  const { backend, deviceA } = await createSyncFixture();
  backend.queueFaults(
    addRecords(
      createOp('goal', {}),
      createTaskOp({ priority: 'critical' }),
      createTaskOp({ title: 'Readable' }),
    ),
  );

  await syncDevices(deviceA);

  expect(await listTitles(deviceA)).toEqual(['Readable']);
  expect(await deviceA.database.read(countUnreadableRecords)).toBe(2);
});

test('a later readable version replaces an unreadable one', async () => {
  const { backend, deviceA } = await createSyncFixture();
  const op = createTaskOp({ priority: 'critical' });
  backend.queueFaults(addRecords(op), addRecords(createEditOp(op, { priority: 'high' })));

  await syncDevices(deviceA, deviceA);

  expect(await deviceA.database.read(countUnreadableRecords)).toBe(0);
});

test('a record that an earlier release set aside is stored by the first sync', async () => {
  const { deviceA } = await createSyncFixture();
  const record = convertToRecord(createTaskOp({ title: 'Readable now' }));
  await deviceA.database.write(({ orm }) => orm.insert(unreadableRecords).values(record));

  await syncDevices(deviceA);

  expect(await listTitles(deviceA)).toEqual(['Readable now']);
});
