import { randomUUID } from 'node:crypto';

import { createSyncFixture, editTask, listRecords, syncDevices } from '@test/sync/fixtures';

import { dismissReplacedEdit, listReplacedEdits, restoreDifference } from './replaced-edits';

/** Device A's `losingPatch` crosses device B's later `winningPatch`. */
async function createConflict(losingPatch, winningPatch) {
  const { deviceA, deviceB, addSharedTask, clock } = await createSyncFixture();
  const id = await addSharedTask();
  await editTask(deviceA, { id, ...losingPatch });
  clock.advanceBy(1);
  await editTask(deviceB, { id, ...winningPatch });
  await syncDevices(deviceA, deviceB, deviceA);
  return { deviceA, deviceB, id };
}

function readEdits({ database }, taskId) {
  return database.read((orm) => listReplacedEdits(orm, taskId));
}

async function restoreProperty(device, taskId, property) {
  const [edit] = await readEdits(device, taskId);
  const difference = edit.differences.find((candidate) => candidate.property === property);
  await device.database.write((transaction) => restoreDifference(transaction, edit, difference));
}

test('a replaced edit lists the properties that differ from the task', async () => {
  const { deviceA, id } = await createConflict({ notes: 'Lost' }, { priority: 'high' });

  const [{ differences }] = await readEdits(deviceA, id);

  expect(differences.map(({ property }) => property)).toEqual(['notes', 'priority']);
});

test('putting one property back keeps the rest of the winning edit on every device', async () => {
  const { deviceA, deviceB, id } = await createConflict({ notes: 'Lost' }, { priority: 'high' });

  await restoreProperty(deviceA, id, 'notes');
  await syncDevices(deviceA, deviceB);

  expect(await listRecords(deviceB, 'task')).toMatchObject([{ notes: 'Lost', priority: 'high' }]);
});

test('putting the due date back restores the whole schedule', async () => {
  const schedule = { dueDate: '2027-01-09', dueTime: null, allDay: true };
  const { deviceA, id } = await createConflict(schedule, {
    dueDate: '2027-01-10',
    dueTime: '09:00',
  });

  await restoreProperty(deviceA, id, 'due');

  expect(await listRecords(deviceA, 'task')).toMatchObject([schedule]);
});

test('an edit that is fully put back does not reappear after a later change', async () => {
  const { deviceA, id } = await createConflict({ title: 'Lost' }, { title: 'Won' });

  await restoreProperty(deviceA, id, 'title');
  await editTask(deviceA, { id, title: 'Changed again' });

  expect(await readEdits(deviceA, id)).toEqual([]);
});

test('dismissing an edit dismisses it on every device', async () => {
  const { deviceA, deviceB, id } = await createConflict({ title: 'Lost' }, { title: 'Won' });
  const [{ edit }] = await readEdits(deviceA, id);

  await deviceA.database.write((transaction) => dismissReplacedEdit(transaction, edit.id));
  await syncDevices(deviceA, deviceB);

  expect(await readEdits(deviceB, id)).toEqual([]);
});

test('a note edit that lost to a deletion can be put back', async () => {
  const { deviceA, deviceB, addSharedTask, clock } = await createSyncFixture();
  const note = { id: randomUUID(), taskId: await addSharedTask(), kind: 'note', createdAt: 0 };
  const saveNote = (text) =>
    deviceA.database.write((transaction) =>
      transaction.putRecords('attachment', [{ ...note, text }]),
    );
  await saveNote('Original');
  await syncDevices(deviceA, deviceB);
  await saveNote('Lost');
  clock.advanceBy(1000);
  await deviceB.database.write((transaction) => transaction.deleteRecords('attachment', [note.id]));
  await syncDevices(deviceB, deviceA);

  await restoreProperty(deviceA, note.taskId, 'noteText');

  expect(await listRecords(deviceA, 'attachment')).toMatchObject([
    { text: 'Lost', deletedAt: null },
  ]);
});
