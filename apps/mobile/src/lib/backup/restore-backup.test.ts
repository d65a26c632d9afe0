import { BACKUP_ENTITIES } from '@fernday/core/backup';
import { PRIORITIES } from '@fernday/core/constants';
import { DAY_MS } from '@fernday/core/dates';
import { noop, omit, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { addNote } from '@/lib/attachments/notes';
import { selectRecords } from '@/lib/db/rows';
import { tasks } from '@/lib/db/schema';
import { createExport } from '@/lib/export/create-export';
import { completeTasks, reopenTasks } from '@/lib/tasks/complete-tasks';
import { IS_LIVE, IS_OPEN } from '@/lib/tasks/conditions';
import { createTasks } from '@/lib/tasks/create-tasks';
import { deleteTasks } from '@/lib/tasks/delete-tasks';
import { listSubTasks } from '@/lib/tasks/queries';
import { reconcileSuccessors } from '@/lib/tasks/reconcile-successors';
import { setSubTaskDone } from '@/lib/tasks/sub-task-done';
import { openTestDatabase } from '@test/device/test-database';

import { createJsonSource } from './archive';
import { previewRestore } from './preview-restore';
import { restoreBackup } from './restore-backup';
import { deleteExpiredSafetySnapshot, lastRestoreAt, loadSafetySnapshot } from './safety-snapshot';

const DAILY = { freq: 'daily', interval: 1 };

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

async function exportJson(source = database, onProgress = noop) {
  const { files } = await createExport(source, onProgress);
  return files[1].parts.join('');
}

const toSource = (json) => createJsonSource(Buffer.from(json));
const restoreJson = (json, target = database) =>
  target.write((transaction) => restoreBackup(transaction, toSource(json), noop));
const runOnTask = (command, taskId, target = database) =>
  target.runCommand((transaction) => command(transaction, [taskId]));
const renameTask = (id, title) =>
  database.write((transaction) => transaction.updateRecords('task', [{ id, title }]));
const listTasks = (condition = IS_LIVE) =>
  database.read((orm) => orm.select().from(tasks).where(condition).orderBy(tasks.title));
const listTitles = async () => (await listTasks()).map(({ title }) => title);

function addManyTasks(taskCount) {
  const drafts = Array.from({ length: taskCount }, (_, index) => ({ title: `Task ${index}` }));
  return database.runCommand((transaction) => createTasks(transaction, drafts));
}

/** Returns every record, tombstones included, without the fields that identify its version. */
async function dumpRecords(source = database) {
  const dump = {};
  for (const entity of BACKUP_ENTITIES) {
    const records = await source.read((orm) => selectRecords(orm, entity, undefined));
    dump[entity] = sortBy(records, ['id']).map((record) => omit(record, ['opId', 'updatedAt']));
  }
  return dump;
}

test('an export restored on an empty device gives the same records', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'aé😀"\\,[]{}\n\t=\u2028 ') });
  const name = text.map((suffix) => `N${suffix}`);
  const draft = fc.record({
    title: name,
    notes: text,
    dueDate: fc.constantFrom(null, '2027-01-07', '2028-02-29'),
    dueTime: fc.constantFrom(null, '00:00', '23:59'),
    priority: fc.constantFrom(...PRIORITIES),
    urgent: fc.boolean(),
    categoryId: fc.option(fc.uuid()),
    tagIds: fc.array(fc.uuid(), { maxLength: 2 }),
    repeat: fc.constantFrom(null, DAILY, { freq: 'weekly', interval: 2, weekdays: [1, 4] }),
    subTasks: fc.array(fc.record({ title: name, done: fc.boolean() }), { maxLength: 2 }),
    reminders: fc.array(fc.record({ offsetMin: fc.nat(60), alarm: fc.boolean() }), {
      maxLength: 2,
    }),
  });
  const commands = fc.subarray([completeTasks, reopenTasks, deleteTasks]);
  const histories = fc.array(fc.record({ draft, commands }), { maxLength: 5 });

  await fc.assert(
    fc.asyncProperty(name, histories, async (label, taskHistories) => {
      const [source, target] = [await openTestDatabase(), await openTestDatabase()];
      await source.write(async (transaction) => {
        const fields = { name: label, color: '#2C5745', icon: 'leaf', items: [{ title: label }] };
        for (const entity of ['category', 'tag', 'template']) {
          await transaction.putRecords(entity, [{ ...fields, id: transaction.createId() }]);
        }
      });
      for (const history of taskHistories) {
        const taskId = await source.addTask(history.draft);
        await source.write((transaction) => addNote(transaction, taskId, label));
        for (const command of history.commands) await runOnTask(command, taskId, source);
      }

      await restoreJson(await exportJson(source), target);
      expect(await dumpRecords(target)).toEqual(await dumpRecords(source));
    }),
    { seed: 6, numRuns: 30 },
  );
});

test('an export keeps the fields of a newer release', async () => {
  await database.addTask({ urgent: true });
  await database.write(({ orm }) => orm.update(tasks).set({ extra: { mood: 'calm' } }));
  expect(JSON.parse(await exportJson()).records).toMatchObject([{ urgent: true, mood: 'calm' }]);
});

test('the preview counts the tasks that come back, change and go', async () => {
  const [deletedId, renamedId, completedId, annotatedId] = await addManyTasks(5);
  const json = await exportJson();
  await runOnTask(deleteTasks, deletedId);
  await renameTask(renamedId, 'Renamed');
  await runOnTask(completeTasks, completedId);
  await database.write((transaction) => addNote(transaction, annotatedId, 'Note'));
  await addManyTasks(2);

  expect(await previewRestore(database, toSource(json), noop)).toMatchObject({
    returningTaskCount: 1,
    changedTaskCount: 3,
    removedTaskCount: 2,
    otherChangeCount: 0,
  });
});

test('writes only the records that differ', async () => {
  const [taskId] = await addManyTasks(3);
  const json = await exportJson();
  await renameTask(taskId, 'Renamed');
  expect((await restoreJson(json)).edits).toMatchObject([{ entity: 'task', id: taskId }]);
});

test('reopens a task that was completed after the backup', async () => {
  const taskId = await database.addTask();
  const json = await exportJson();
  await runOnTask(completeTasks, taskId);
  await restoreJson(json);
  expect(await listTasks()).toMatchObject([{ status: 'open', completedAt: null }]);
});

test('a task that goes to Trash keeps its sub-tasks', async () => {
  const json = await exportJson();
  const taskId = await database.addTask({ subTasks: [{ title: 'Step' }] });
  await restoreJson(json);
  expect(await listTitles()).toEqual([]);
  expect(await database.read((orm) => listSubTasks(orm, [taskId]))).toHaveLength(1);
});

test('a large backup that is damaged at its end changes nothing', async () => {
  await addManyTasks(1200);
  const json = await exportJson();
  database = await openTestDatabase();
  await database.addTask({ title: 'Kept' });

  await expect(restoreJson(json.slice(0, -50))).rejects.toThrow('damaged');
  expect([await listTitles(), await database.read(lastRestoreAt.read)]).toEqual([['Kept'], null]);
});

test('an export includes a task that is added while it is being made', async () => {
  await addManyTasks(1200);
  let addition;
  const json = await exportJson(database, (fraction) => {
    if (fraction > 0.5) addition ??= database.addTask({ subTasks: [{ title: 'Step' }] });
  });
  const { recordCount, records } = JSON.parse(json);
  expect([recordCount, records.length]).toEqual([1202, 1202]);
});

describe('the safety snapshot', () => {
  beforeEach(async () => {
    const taskId = await database.addTask({ title: 'Old' });
    const json = await exportJson();
    await renameTask(taskId, 'Renamed é😀');
    await database.addTask({ title: 'Added' });
    await restoreJson(json);
  });

  test('undoes a restore after a restart', async () => {
    database = await openTestDatabase({ driver: database.driver });
    const source = await database.read(loadSafetySnapshot);
    await database.write((transaction) => restoreBackup(transaction, source, noop));
    expect(await listTitles()).toEqual(['Added', 'Renamed é😀']);
  });

  test.each([
    [29, true],
    [31, false],
  ])('after %d days, is kept: %s', async (dayCount, expectedIsKept) => {
    database.clock.advanceBy(dayCount * DAY_MS);
    await database.write(deleteExpiredSafetySnapshot);
    expect((await database.read(lastRestoreAt.read)) !== null).toBe(expectedIsKept);
  });
});

describe.each([
  ['untouched', noop],
  ['renamed', (id) => renameTask(id, 'Renamed')],
  ['completed', (id) => runOnTask(completeTasks, id)],
  [
    'partly done, then completed',
    async (id) => {
      const [subTask] = await database.read((orm) => listSubTasks(orm, [id]));
      await database.write((transaction) => setSubTaskDone(transaction, subTask, true));
      await runOnTask(completeTasks, id);
    },
  ],
])('a series rewound past an occurrence that was %s', (_name, editSuccessor) => {
  let taskId;
  beforeEach(async () => {
    const subTasks = [{ title: 'Step' }];
    taskId = await database.addTask({ dueDate: '2027-01-07', repeat: DAILY, subTasks });
    const json = await exportJson();
    const [{ successor }] = await runOnTask(completeTasks, taskId);
    await editSuccessor(successor.id);
    await restoreJson(json);
  });

  test('is not changed by the repair that follows a sync', async () => {
    await database.write(reconcileSuccessors);
    expect(await listTasks()).toMatchObject([{ id: taskId, status: 'open' }]);
  });

  test('continues at the next completion', async () => {
    await runOnTask(completeTasks, taskId);
    await database.write(reconcileSuccessors);
    expect(await listTasks(IS_OPEN)).toMatchObject([{ title: 'Task', dueDate: '2027-01-08' }]);
  });
});
