import { randomUUID } from 'node:crypto';

import { parsePayload } from '@fernday/core';

import {
  createDeleteOp,
  createEditOp,
  createOp,
  createSyncDevice,
  createTaskOp,
  signIn,
  startTestServer,
} from '@test/api';

const original = createTaskOp();
const LATER = original.payload.updatedAt + 100;
const olderEdit = createEditOp(original, { notes: 'Oat milk' });
const newerEdit = createEditOp(original, { title: 'Buy bread', updatedAt: LATER });

let server, session, phone, tablet;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  session = await signIn(server);
  phone = createSyncDevice(session);
  tablet = createSyncDevice(session);
});

async function pullReplacedEdits() {
  const records = await createSyncDevice(session).pullAll();
  return records.filter(({ entity }) => entity === 'replacedEdit').map(({ payload }) => payload);
}

test.each([
  ['first', olderEdit, newerEdit],
  ['last', newerEdit, olderEdit],
])('the losing edit is kept when it arrives %s', async (_order, phoneOp, tabletOp) => {
  await phone.sync([phoneOp]);
  await tablet.sync([tabletOp]);
  expect(await pullReplacedEdits()).toMatchObject([
    { taskId: original.entityId, recordEntity: 'task', fields: olderEdit.payload },
  ]);
});

test('the device whose op created a replaced edit receives it', async () => {
  await phone.sync([olderEdit]);
  const { records } = await tablet.sync([newerEdit]);
  expect(records).toMatchObject([{ entity: 'replacedEdit' }]);
  expect(parsePayload('replacedEdit', records[0].payload).success).toBe(true);
});

test('a losing edit of a note is kept under its task', async () => {
  const taskId = randomUUID();
  const note = createOp('attachment', { taskId, kind: 'note', text: 'Draft', createdAt: 1 });
  await phone.sync([createEditOp(note, { text: 'Older' })]);
  await tablet.sync([createEditOp(note, { text: 'Newer', updatedAt: Date.now() + 100 })]);
  expect(await pullReplacedEdits()).toMatchObject([
    { taskId, recordId: note.entityId, fields: { text: 'Older' } },
  ]);
});

test('a replay does not bring back a dismissed replaced edit', async () => {
  await phone.sync([newerEdit]);
  const { records } = await tablet.sync([olderEdit]);
  const { entityId, payload } = records.find(({ entity }) => entity === 'replacedEdit');
  await phone.sync([createDeleteOp(createOp('replacedEdit', payload, entityId))]);

  await tablet.sync([olderEdit]);
  expect(await pullReplacedEdits()).toMatchObject([{ deletedAt: expect.any(Number) }]);
});

test('a request may contain both a losing edit and its replaced edit', async () => {
  await phone.sync([newerEdit]);
  const { records } = await tablet.sync([olderEdit]);
  const { entityId, payload } = records.find(({ entity }) => entity === 'replacedEdit');

  session = await signIn(server);
  await createSyncDevice(session).sync([newerEdit]);
  await createSyncDevice(session).sync([olderEdit, createOp('replacedEdit', payload, entityId)]);
  expect(await pullReplacedEdits()).toHaveLength(1);
});

test('two edits from one device do not conflict', async () => {
  await phone.sync([olderEdit]);
  await phone.sync([newerEdit]);
  expect(await pullReplacedEdits()).toEqual([]);
});

const tag = createOp('tag', { name: 'Home', color: '#2C5745' });

test.each([
  ['the second edit was made from the first', olderEdit, createEditOp(olderEdit, { notes: '' })],
  ['the op is a replay of the base of the stored version', newerEdit, original],
  ['the loser is a generated version', createEditOp(original, { updatedAt: 1 }), newerEdit],
  ['the loser is a deletion', createDeleteOp(original), newerEdit],
  [
    'the loser differs only in sortOrder',
    createEditOp(original, { sortOrder: 7 }),
    createEditOp(original, { updatedAt: LATER }),
  ],
  [
    'the record is not a task or a note',
    createEditOp(tag, { name: 'House' }),
    createEditOp(tag, { name: 'Flat' }),
  ],
])('nothing is kept when %s', async (_name, phoneOp, tabletOp) => {
  await phone.sync([phoneOp]);
  await tablet.sync([tabletOp]);
  expect(await pullReplacedEdits()).toEqual([]);
});
