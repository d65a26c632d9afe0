import { getTaskPage } from '@/lib/tasks/task-pages';
import { findTableScans } from '@test/device/query-plans';
import { openTestDatabase } from '@test/device/test-database';

import { getTodayProgress, getTodaySections, listTodaySubTasks } from './queries';

const TODAY = '2027-01-07';
const YESTERDAY = '2027-01-06';
const SECTIONS = getTodaySections({ date: TODAY, time: '10:00' });

async function openDatabaseWith(drafts) {
  const database = await openTestDatabase();
  for (const draft of drafts) await database.addTask({ dueDate: TODAY, ...draft });
  return database;
}

async function listEntries(drafts) {
  const database = await openDatabaseWith(drafts);
  const { entries } = await database.read((orm) => getTaskPage(orm, SECTIONS));
  return entries.map(({ sectionKey, task }) => `${sectionKey}: ${task.title}`);
}

test('overdue tasks come first, then today by urgency, priority and time', async () => {
  const entries = await listEntries([
    { title: 'done', completion: { completedAt: 1, completedOn: TODAY } },
    { title: 'all day' },
    { title: 'evening', dueTime: '18:00' },
    { title: 'noon', dueTime: '12:00' },
    { title: 'low', priority: 'low' },
    { title: 'high', priority: 'high' },
    { title: 'urgent', urgent: true },
    { title: 'yesterday', dueDate: YESTERDAY },
    { title: 'tomorrow', dueDate: '2027-01-08' },
    { title: 'undated', dueDate: null },
  ]);
  expect(entries).toEqual([
    'overdue: yesterday',
    'today: urgent',
    'today: high',
    'today: low',
    'today: noon',
    'today: evening',
    'today: all day',
    'done: done',
  ]);
});

test('a 09:00 task at 10:00 is listed once, as overdue', async () => {
  expect(await listEntries([{ title: 'early', dueTime: '09:00' }])).toEqual(['overdue: early']);
});

test('progress counts tasks due today and overdue tasks completed today', async () => {
  const database = await openDatabaseWith([
    { dueTime: '09:00' },
    { completion: { completedAt: 1, completedOn: YESTERDAY } },
    { dueDate: YESTERDAY, completion: { completedAt: 1, completedOn: TODAY } },
    { dueDate: YESTERDAY, completion: { completedAt: 1, completedOn: YESTERDAY } },
    { dueDate: YESTERDAY },
    { dueDate: null, completion: { completedAt: 1, completedOn: TODAY } },
  ]);
  expect(await database.read((orm) => getTodayProgress(orm, TODAY))).toEqual({
    doneCount: 2,
    totalCount: 3,
    earlierOpenCount: 1,
  });
});

test('a dated sub-task is listed unless its parent is due the same day', async () => {
  const database = await openDatabaseWith([
    { title: 'Trip', dueDate: '2027-01-10', subTasks: [{ title: 'Pack', dueDate: TODAY }] },
    { title: 'Report', subTasks: [{ title: 'Draft', dueDate: TODAY }] },
  ]);
  expect(await database.read((orm) => listTodaySubTasks(orm, TODAY))).toMatchObject([
    { title: 'Pack', taskTitle: 'Trip' },
  ]);
});

test.each([
  ['due later', { dueDate: '2027-01-10' }, 1],
  ['undated', { dueDate: null }, 1],
  ['on Today itself', { dueDate: TODAY }, 0],
  ['done', { dueDate: '2027-01-10', completion: { completedAt: 1, completedOn: TODAY } }, 0],
])('the number of missed sub-tasks listed when the parent is %s', async (_, parent, expected) => {
  const subTasks = [{ title: 'Outline', dueDate: YESTERDAY }];
  const database = await openDatabaseWith([{ ...parent, subTasks }]);
  expect(await database.read((orm) => listTodaySubTasks(orm, TODAY))).toHaveLength(expected);
});

test('the second page continues where the first ended', async () => {
  const database = await openDatabaseWith(
    Array.from({ length: 130 }, (_, index) => ({ dueDate: index < 40 ? YESTERDAY : TODAY })),
  );
  const first = await database.read((orm) => getTaskPage(orm, SECTIONS));
  const second = await database.read((orm) => getTaskPage(orm, SECTIONS, first.nextCursor));
  expect(new Set([...first.entries, ...second.entries].map(({ task }) => task.id)).size).toBe(130);
  expect(second.nextCursor).toBeNull();
});

test.each([
  ['the list', (orm) => getTaskPage(orm, SECTIONS)],
  ['the progress', (orm) => getTodayProgress(orm, TODAY)],
  ['the sub-tasks', (orm) => listTodaySubTasks(orm, TODAY)],
])('reading %s scans no table', async (_, query) => {
  expect(await findTableScans(query)).toEqual([]);
});
