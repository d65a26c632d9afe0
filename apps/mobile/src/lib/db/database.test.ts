import { ENTITIES, entitySchemas } from '@fernday/core/records';
import { eq } from 'drizzle-orm';

import { completeTasks } from '@/lib/tasks/complete-tasks';
import { createTasks } from '@/lib/tasks/create-tasks';
import { getTask } from '@/lib/tasks/queries';
import { createTestClock, openTestDatabase } from '@test/device/test-database';

import { NewerDatabaseError } from './migrate';
import { getRecordColumns } from './rows';
import { syncOps, tasks, taskTags } from './schema';

let clock;
let database;

beforeEach(async () => {
  clock = createTestClock();
  database = await openTestDatabase({ clock });
});

const listRows = (table) => database.read((orm) => orm.select().from(table));
const readTask = (id) => database.read((orm) => getTask(orm, id));
const updateTask = (id, patch) =>
  database.write((transaction) => transaction.updateRecords('task', [{ id, ...patch }]));

test.each(ENTITIES)('the %s table has a column for each field of the schema', (entity) => {
  const expected = [
    'id',
    'updatedAt',
    'deletedAt',
    'opId',
    'extra',
    ...Object.keys(entitySchemas[entity].shape),
  ];
  expect(Object.keys(getRecordColumns(entity)).sort()).toEqual(expected.sort());
});

test.each(['🌿 👨‍👩‍👧', 'שלום עולם', `"it's" <b>bold</b> \\ %_`, '007', '["json"]'])(
  'the title %s is stored unchanged',
  async (title) => {
    expect((await readTask(await database.addTask({ title }))).title).toBe(title);
  },
);

test('a failed command stores neither rows nor ops', async () => {
  const drafts = [{ title: 'Valid', subTasks: [{ title: ' ' }] }];
  await expect(database.write((transaction) => createTasks(transaction, drafts))).rejects.toThrow(
    'Enter a title.',
  );
  expect([await listRows(tasks), await listRows(syncOps)]).toEqual([[], []]);
});

describe('a write of several batches', () => {
  const drafts = Array.from({ length: 1200 }, (_, index) => ({ title: `Task ${index}` }));
  const countRows = (table) => database.read((orm) => orm.$count(table));

  test('stores every row with its op', async () => {
    await database.write((transaction) => createTasks(transaction, drafts));
    expect([await countRows(tasks), await countRows(syncOps)]).toEqual([1200, 1200]);
  });

  test('stores nothing when the last record is invalid', async () => {
    await expect(
      database.write((transaction) => createTasks(transaction, [...drafts, { title: ' ' }])),
    ).rejects.toThrow('Enter a title.');
    expect([await countRows(tasks), await countRows(syncOps)]).toEqual([0, 0]);
  });
});

test('repeated edits leave one op, for the latest version', async () => {
  const id = await database.addTask();
  for (const title of ['One', 'Two']) await updateTask(id, { title });
  expect(await listRows(syncOps)).toMatchObject([
    { id: (await readTask(id)).opId, entityId: id, baseOpId: null },
  ]);
});

test('an edit that changes nothing is not announced', async () => {
  const id = await database.addTask({ title: 'Same' });
  const listener = jest.fn();
  database.subscribe(listener);
  await updateTask(id, { title: 'Same' });
  expect(listener).not.toHaveBeenCalled();
});

test('updatedAt increases when the clock moves back', async () => {
  const id = await database.addTask();
  const createdAt = clock.getNow();
  clock.advanceBy(-60_000);
  await updateTask(id, { title: 'Edited' });
  expect((await readTask(id)).updatedAt).toBe(createdAt + 1);
});

test('an edit keeps the fields of a newer release', async () => {
  const id = await database.addTask();
  await database.write(async ({ orm }) =>
    orm
      .update(tasks)
      .set({ extra: { location: 'shop' } })
      .where(eq(tasks.id, id)),
  );
  await updateTask(id, { title: 'Edited' });
  expect((await readTask(id)).extra).toEqual({ location: 'shop' });
});

test('completing a task does not write a new version of the task', async () => {
  const id = await database.addTask();
  const { opId } = await readTask(id);
  await database.write((transaction) => completeTasks(transaction, [id]));
  expect(await readTask(id)).toMatchObject({ opId, status: 'done', completedOn: '2027-01-07' });
});

test('a completion that arrives before its task applies to it', async () => {
  const id = crypto.randomUUID();
  await database.write((transaction) =>
    transaction.putRecords('completion', [{ id, status: 'done' }]),
  );
  await database.addTask({ id });
  expect((await readTask(id)).status).toBe('done');
});

test('the tag index follows tagIds', async () => {
  const [firstTagId, secondTagId] = [crypto.randomUUID(), crypto.randomUUID()];
  const taskId = await database.addTask({ tagIds: [firstTagId] });
  await updateTask(taskId, { tagIds: [secondTagId] });
  expect(await listRows(taskTags)).toEqual([{ taskId, tagId: secondTagId }]);
});

test('a record created later has a greater id', async () => {
  const ids = [];
  for (let index = 0; index < 10; index++) {
    ids.push(await database.addTask());
    clock.advanceBy(1);
  }
  expect([...ids].sort()).toEqual(ids);
});

test('concurrent writes all commit', async () => {
  await Promise.all(Array.from({ length: 10 }, () => database.addTask()));
  expect(await listRows(tasks)).toHaveLength(10);
});

test('a database from a newer release is refused and left intact', async () => {
  await database.addTask();
  await database.driver.runScript('PRAGMA user_version = 999');
  await expect(openTestDatabase({ driver: database.driver })).rejects.toThrow(NewerDatabaseError);
  expect(await listRows(tasks)).toHaveLength(1);
});

describe('the queue', () => {
  test('overlapping reads run at once and settle together', async () => {
    const events = [];
    const slowRead = database.read(async () => {
      await new Promise((resolve) => setImmediate(resolve));
      events.push('slow read ran');
    });
    await database.read(async () => events.push('fast read ran'));
    expect(events).toEqual(['fast read ran', 'slow read ran']);
    await slowRead;
  });

  test('a write waits for the reads before it', async () => {
    const slowRead = database.read(async (orm) => {
      await new Promise((resolve) => setImmediate(resolve));
      return orm.$count(tasks);
    });
    await database.addTask({ title: 'Later' });
    expect(await slowRead).toBe(0);
  });

  test('a read waits for the write before it, even while another read runs', async () => {
    const [, , rows] = await Promise.all([
      listRows(tasks),
      database.addTask({ title: 'Earlier' }),
      listRows(tasks),
    ]);
    expect(rows).toMatchObject([{ title: 'Earlier' }]);
  });
});
