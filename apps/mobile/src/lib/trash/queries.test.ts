import { DAY_MS } from '@fernday/core/dates';

import { SCHEDULED_SECTION } from '@/lib/lists/sections';
import { purgeExpiredRecords } from '@/lib/sync/purge';
import { completeTasks, reopenTasks } from '@/lib/tasks/complete-tasks';
import { deleteTasks, restoreTasks } from '@/lib/tasks/delete-tasks';
import { getTaskPage } from '@/lib/tasks/task-pages';
import { findTableScans } from '@test/device/query-plans';
import { listSectionTitles } from '@test/device/section-titles';
import { openTestDatabase } from '@test/device/test-database';

import { countRemainingDays, getTrashSection } from './queries';

const DAILY = { dueDate: '2027-01-07', repeat: { freq: 'daily', interval: 1 } };

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

async function addDeletedTask(draft) {
  const taskId = await database.addTask(draft);
  database.clock.advanceBy(1);
  await database.write((transaction) => deleteTasks(transaction, [taskId]));
  return taskId;
}

function listTrashTitles() {
  return listSectionTitles(database, getTrashSection(database.clock.getNow()));
}

async function restoreAndListScheduled(taskId) {
  await database.write((transaction) => restoreTasks(transaction, [taskId]));
  const page = await database.read((orm) => getTaskPage(orm, [SCHEDULED_SECTION]));
  return page.entries.map(({ task }) => task);
}

test('Trash lists the deletions of the last 30 days, latest first', async () => {
  for (const title of ['30 days ago', '20 days ago', '10 days ago']) {
    await addDeletedTask({ title });
    database.clock.advanceBy(10 * DAY_MS);
  }
  expect(await listTrashTitles()).toEqual(['10 days ago', '20 days ago']);
});

test('Trash lists a tombstone with an old deletedAt that the purge keeps for its updatedAt', async () => {
  const id = await database.addTask({ title: 'Slow clock' });
  const deletedAt = database.clock.getNow() - 40 * DAY_MS;
  await database.write((transaction) => transaction.updateRecords('task', [{ id, deletedAt }]));

  await database.write(purgeExpiredRecords);

  expect(await listTrashTitles()).toEqual(['Slow clock']);
});

test('Trash omits a withdrawn successor', async () => {
  const taskId = await database.addTask(DAILY);
  await database.write((transaction) => completeTasks(transaction, [taskId]));
  await database.write((transaction) => reopenTasks(transaction, [taskId]));

  expect(await listTrashTitles()).toEqual([]);
});

test('a restored task has its sub-tasks and reminders', async () => {
  const taskId = await addDeletedTask({
    dueDate: '2027-01-08',
    subTasks: [{ title: 'Passport' }],
    reminders: [{ offsetMin: 10 }],
  });
  expect(await restoreAndListScheduled(taskId)).toMatchObject([
    { subTaskCount: 1, reminderCount: 1 },
  ]);
});

test('a restored occurrence replaces the successor that its deletion created', async () => {
  const taskId = await addDeletedTask(DAILY);
  expect(await restoreAndListScheduled(taskId)).toMatchObject([{ id: taskId }]);
});

test.each([
  [-1, 30],
  [0, 30],
  [1, 29],
  [29.5, 1],
])('a task deleted %d days ago has %d days left', (ageDays, expected) => {
  expect(countRemainingDays(0, ageDays * DAY_MS)).toBe(expected);
});

test('listing Trash scans no table', async () => {
  const section = getTrashSection(database.clock.getNow());
  expect(await findTableScans((orm) => getTaskPage(orm, [section]))).toEqual([]);
});
