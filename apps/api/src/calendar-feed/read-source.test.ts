import { randomUUID } from 'node:crypto';

import {
  createDeleteOp,
  createEditOp,
  createOp,
  createSyncDevice,
  createTaskOp,
  signIn,
  startTestServer,
} from '@test/api';
import { countRowsRead } from '@test/api/rows-read';

import { readCalendarSource } from './read-source';

const TODAY = '2027-06-01';

let server, device, accountId;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  const session = await signIn(server);
  accountId = session.account.id;
  device = createSyncDevice(session);
});

const readSource = (transaction = server.services.database) =>
  readCalendarSource({ transaction, accountId }, TODAY);

/** Returns the ops of a rule and of `count` occurrences that are older than the feed's range. */
function createSeriesOps(count) {
  const rule = createOp('repeatRule', { freq: 'daily', interval: 1, startDate: '2020-01-01' });
  const fields = { dueDate: '2020-01-01', seriesId: randomUUID(), repeatRuleId: rule.entityId };
  return [
    rule,
    ...Array.from({ length: count }, (_, occurrenceIndex) =>
      createTaskOp({ ...fields, occurrenceIndex }),
    ),
  ];
}

test('the history of an account is not read', async () => {
  await device.sync([...createSeriesOps(3000), createTaskOp({ dueDate: TODAY })]);
  expect(await countRowsRead(server.services.database, readSource)).toBeLessThan(10);
});

test('each series is projected from its last live occurrence', async () => {
  const ops = [...createSeriesOps(2), ...createSeriesOps(5)];
  await device.sync(ops);
  await device.sync([createDeleteOp(ops.at(-1))]);

  const { series } = await readSource();
  expect(series.map(({ occurrenceIndex }) => occurrenceIndex).sort()).toEqual([1, 3]);
});

test('a task is found by its edited due date', async () => {
  const op = createTaskOp({ dueDate: '2020-01-01' });
  await device.sync([op]);
  await device.sync([createEditOp(op, { dueDate: TODAY })]);
  expect((await readSource()).tasks).toMatchObject([{ id: op.entityId, dueDate: TODAY }]);
});

test('long notes are not loaded', async () => {
  await device.sync([createTaskOp({ dueDate: TODAY, notes: 'x'.repeat(5000) })]);
  const [task] = (await readSource()).tasks;
  expect([task.title, task.notes]).toEqual(['Buy milk', undefined]);
});
