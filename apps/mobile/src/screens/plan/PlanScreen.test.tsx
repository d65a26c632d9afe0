import { screen } from '@testing-library/react-native';

import { tasks } from '@/lib/db/schema';
import { openTestDatabase } from '@test/device/test-database';
import { pressControl } from '@test/phone/interactions';
import { renderApp } from '@test/phone/render-app';

const ORIGINAL_SCHEDULES = [
  ['Call the bank', '2027-01-06', null, null],
  ['Paint the hall', '2027-01-07', null, 480],
  ['Water the ferns', '2027-01-07', null, null],
];

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

async function listSchedules() {
  const rows = await database.read((orm) => orm.select().from(tasks).orderBy(tasks.title));
  return rows.map((task) => [task.title, task.dueDate, task.dueTime, task.durationMin]);
}

async function adjustPlan() {
  for (const [title, dueDate, dueTime, durationMin] of ORIGINAL_SCHEDULES) {
    await database.addTask({ title, dueDate, dueTime, durationMin });
  }
  await renderApp(database, '/plan');
  await pressControl('30 min, duration of Call the bank');
  await pressControl('1 h', 'radio');
  await pressControl('Leave out Water the ferns');
  await pressControl(/^Move to tomorrow/, 'switch');
  await screen.findByText('1 h planned, 6 h 55 min free');
}

async function applyAdjustedPlan() {
  await adjustPlan();
  await pressControl('Apply');
  await screen.findByText('1 task planned, 1 task moved');
}

test('nothing changes before Apply', async () => {
  await adjustPlan();
  expect(await listSchedules()).toEqual(ORIGINAL_SCHEDULES);
});

test('Apply saves the adjusted plan', async () => {
  await applyAdjustedPlan();
  expect(await listSchedules()).toEqual([
    ['Call the bank', '2027-01-07', '10:05', 60],
    ['Paint the hall', '2027-01-08', null, 480],
    ['Water the ferns', '2027-01-07', null, null],
  ]);
});

test('one Undo reverts the whole plan', async () => {
  await applyAdjustedPlan();
  await pressControl('Undo');
  await screen.findByText('Undone');
  expect(await listSchedules()).toEqual(ORIGINAL_SCHEDULES);
});

test.each([
  ['/plan?date=2027-01-06', 'That day has passed'],
  ['/plan?date=2027-02-31', 'Nothing to plan'],
])('%s shows "%s"', async (url, heading) => {
  await renderApp(database, url);
  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
});
