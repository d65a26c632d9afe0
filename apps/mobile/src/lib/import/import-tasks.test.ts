import { isNull } from 'drizzle-orm';

import { findOrCreateCategories } from '@/lib/categories/find-or-create';
import { entityTables, tasks } from '@/lib/db/schema';
import { getReminderPlan } from '@/lib/reminders/queries';
import { findOrCreateTags } from '@/lib/tags/find-or-create';
import { completeTasks } from '@/lib/tasks/complete-tasks';
import { IS_LIVE, MANUAL_ORDER } from '@/lib/tasks/conditions';
import { deleteTasks } from '@/lib/tasks/delete-tasks';
import { openTestDatabase, type TestDatabase } from '@test/device/test-database';

import { importTasks } from './import-tasks';
import { getLastImport, undoLastImport } from './last-import';
import { shouldOfferImport } from './offer';
import { previewImport } from './preview';

const PROJECT = [
  'TYPE,CONTENT,PRIORITY,INDENT,DATE',
  'task,Water plants @outside,1,1,every day',
  'task,Fill the can,4,2,',
];
const LONG_LIST = [
  'title,category',
  ...Array.from({ length: 1500 }, (_, index) => `Task ${index},Work`),
];

const SETTINGS = { defaultTone: 'bell', defaultAlarm: false, allDayReminderTime: '09:00' };

let database: TestDatabase;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function previewLines(lines) {
  const bytes = Buffer.from(lines.join('\n'));
  const file = { name: 'Garden.csv', sizeBytes: bytes.length, readBytes: async () => bytes };
  return (await previewImport(database, file, { locale: 'en-GB' }, async () => {})).preview;
}

function writePreview(preview, onProgress?) {
  return database.runCommand((transaction) =>
    importTasks(transaction, { ...preview, settings: SETTINGS, onProgress }),
  );
}

async function importLines(lines, onProgress?) {
  return writePreview(await previewLines(lines), onProgress);
}

function listRecords(entity) {
  const table = entityTables[entity];
  return database.read((orm) => orm.select().from(table).where(isNull(table.deletedAt)));
}

async function completeOpenTasks() {
  const ids = (await listRecords('task'))
    .filter((task) => task.status === 'open')
    .map((task) => task.id);
  await database.runCommand((transaction) => completeTasks(transaction, ids));
  return ids;
}

test('the preview counts the contents and writes nothing', async () => {
  const { counts } = await previewLines(PROJECT);

  expect(counts).toEqual({
    done: 0,
    subTasks: 1,
    repeating: 1,
    categories: 1,
    tags: 1,
    existing: 0,
  });
  expect(await listRecords('task')).toEqual([]);
});

test('stores a task with its category, tag, rule and sub-task', async () => {
  await importLines(PROJECT);

  const [[task], [category], [tag], [rule], [subTask]] = await Promise.all(
    ['task', 'category', 'tag', 'repeatRule', 'subTask'].map(listRecords),
  );
  expect(task).toMatchObject({
    title: 'Water plants',
    priority: 'high',
    dueDate: '2027-01-07',
    categoryId: category.id,
    tagIds: [tag.id],
    repeatRuleId: rule.id,
  });
  expect(subTask).toMatchObject({ title: 'Fill the can', taskId: task.id });
});

test('stores the completion date', async () => {
  await importLines(['title,completed', 'Paint,2026-11-03']);

  expect(await listRecords('task')).toMatchObject([{ status: 'done', completedOn: '2026-11-03' }]);
});

test('stores the end of long notes as a note attachment', async () => {
  await importLines(['title,notes', `Essay,${'a'.repeat(10_000)}The end`]);

  expect(await listRecords('attachment')).toMatchObject([{ kind: 'note', text: 'The end' }]);
});

test('only reminders that are still ahead are planned', async () => {
  await importLines([
    'Subject,Due Date,Reminder On/Off,Reminder Time',
    'Earlier,2027-01-07,True,09:59',
    'Later,2027-01-07,True,10:30',
  ]);

  const options = { ...SETTINGS, now: database.clock.getNow(), timeZone: 'Europe/London' };
  const { alerts } = await database.read((orm) => getReminderPlan(orm, options));
  expect(alerts).toMatchObject([
    { source: { task: { title: 'Later' }, reminder: { tone: 'bell' } } },
  ]);
});

test('keeps the order of the file across batches', async () => {
  await importLines(LONG_LIST);

  const rows = await database.read((orm) =>
    orm
      .select()
      .from(tasks)
      .where(IS_LIVE)
      .orderBy(...MANUAL_ORDER),
  );
  expect(rows.map((row) => `${row.title},Work`)).toEqual(LONG_LIST.slice(1));
});

test('matches existing categories and tags by name, ignoring case', async () => {
  const categoryIds = await database.runCommand((transaction) =>
    findOrCreateCategories(transaction, ['GARDEN']),
  );
  const tagIds = await database.runCommand((transaction) =>
    findOrCreateTags(transaction, ['Outside']),
  );

  await importLines(PROJECT);

  expect(await listRecords('task')).toMatchObject([
    { categoryId: categoryIds.get('GARDEN'), tagIds: [tagIds.get('Outside')] },
  ]);
});

test('an import that stops partway adds nothing', async () => {
  const abortImport = () => {
    throw new Error('Aborted');
  };

  await expect(importLines(LONG_LIST, abortImport)).rejects.toThrow('Aborted');

  expect([...(await listRecords('task')), ...(await listRecords('category'))]).toEqual([]);
});

test('import is offered only until there is a task', async () => {
  expect(await database.read(shouldOfferImport)).toBe(true);
  await database.addTask();
  expect(await database.read(shouldOfferImport)).toBe(false);
});

describe('a second run', () => {
  test('finds nothing new on a later day', async () => {
    await importLines(PROJECT);
    database.clock.setLocalTime('2027-02-01T08:00');

    expect(await previewLines(PROJECT)).toMatchObject({ newTasks: [], counts: { existing: 1 } });
  });

  test('from an outdated preview keeps the edits made since', async () => {
    const preview = await previewLines(PROJECT);
    await writePreview(preview);
    const [{ id }] = await listRecords('task');
    await database.runCommand((transaction) =>
      transaction.updateRecords('task', [{ id, title: 'Water ferns' }]),
    );

    expect(await writePreview(preview)).toBe(0);
    expect(await listRecords('task')).toMatchObject([{ title: 'Water ferns' }]);
  });

  test('adds only the new rows, also when they equal earlier ones', async () => {
    await importLines(['title', 'Milk']);

    expect(await importLines(['title', 'Milk', 'Milk', 'Eggs'])).toBe(2);
  });

  test('does not restart a series whose first occurrence was deleted', async () => {
    await importLines(PROJECT);
    const ids = await completeOpenTasks();
    await database.runCommand((transaction) => deleteTasks(transaction, ids));

    expect(await importLines(PROJECT)).toBe(0);
  });

  test("of Fernday's own CSV skips the tasks that it was exported from", async () => {
    await database.addTask({ title: 'Pay rent', dueDate: '2027-02-01' });

    const { newTasks } = await previewLines([
      'title,due,priority,category,status,notes',
      'Pay rent,2027-02-01,none,,open,',
      'Pay rent,2027-03-01,none,,open,',
    ]);

    expect(newTasks).toMatchObject([{ task: { dueDate: '2027-03-01' } }]);
  });
});

describe('undo', () => {
  test('removes all that the import added, with later occurrences', async () => {
    await importLines(PROJECT);
    await completeOpenTasks();

    await database.runCommand(undoLastImport);

    const records = await Promise.all(['task', 'category', 'tag', 'repeatRule'].map(listRecords));
    expect(records.flat()).toEqual([]);
    expect(await database.read(getLastImport)).toBeNull();
  });

  test('keeps a category and a tag that another task now uses', async () => {
    await importLines(PROJECT);
    const [{ categoryId, tagIds }] = await listRecords('task');
    await database.addTask({ title: 'Mow', categoryId, tagIds });

    await database.runCommand(undoLastImport);

    const records = await Promise.all(['task', 'category', 'tag'].map(listRecords));
    expect(records.flat()).toMatchObject([
      { title: 'Mow' },
      { name: 'Garden' },
      { name: 'outside' },
    ]);
  });

  test('keeps an empty category that existed before', async () => {
    await database.runCommand((transaction) => findOrCreateCategories(transaction, ['Garden']));
    await importLines(PROJECT);

    await database.runCommand(undoLastImport);

    expect(await listRecords('category')).toMatchObject([{ name: 'Garden' }]);
  });

  describe('followed by the same import', () => {
    beforeEach(async () => {
      await importLines(PROJECT);
      await completeOpenTasks();
      await database.runCommand(undoLastImport);
      await importLines(PROJECT);
    });

    test('restores the task as the file has it', async () => {
      const [task, ...otherTasks] = await listRecords('task');
      const subTasks = (await listRecords('subTask')).filter(({ taskId }) => taskId === task.id);

      expect({ task, otherTasks, subTasks }).toMatchObject({
        task: { status: 'open' },
        otherTasks: [],
        subTasks: [{ title: 'Fill the can' }],
      });
    });

    test('gives a series that repeats', async () => {
      await completeOpenTasks();

      expect((await listRecords('task')).filter((task) => task.status === 'open')).toMatchObject([
        { dueDate: '2027-01-08' },
      ]);
    });
  });
});
