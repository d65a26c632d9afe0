import { findOrCreateCategories } from '@/lib/categories/find-or-create';
import { completeTasks, reopenTasks } from '@/lib/tasks/complete-tasks';
import { createTasks } from '@/lib/tasks/create-tasks';
import { deleteTasks } from '@/lib/tasks/delete-tasks';
import { rescheduleTasks } from '@/lib/tasks/reschedule-tasks';
import { findTableScans } from '@test/device/query-plans';
import { openTestDatabase } from '@test/device/test-database';

import { listCalendarDays, NO_LIMIT } from './queries';

const TODAY = '2027-01-07';
const JANUARY = { start: '2027-01-01', end: '2027-01-31' };
const NO_LIMITS = { timed: NO_LIMIT, allDay: NO_LIMIT };
const WEEKLY = { freq: 'weekly', interval: 1 };
const COMPLETION = { completedOn: TODAY, completedAt: Date.parse(TODAY) };

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function addTasks(...drafts) {
  const fullDrafts = drafts.map((draft) => ({ title: 'Task', dueDate: TODAY, ...draft }));
  return database.runCommand((transaction) => createTasks(transaction, fullDrafts));
}

async function addCategories(...names) {
  const idsByName = await database.runCommand((transaction) =>
    findOrCreateCategories(transaction, names),
  );
  return [...idsByName.values()];
}

function readJanuary(limits = NO_LIMITS) {
  return database.read((orm) => listCalendarDays(orm, { range: JANUARY, limits, today: TODAY }));
}

async function readDay(date, limits) {
  return (await readJanuary(limits)).find((day) => day.date === date);
}

async function readProjections() {
  const days = await readJanuary();
  return days.flatMap((day) => day.items).filter((item) => item.kind === 'projection');
}

async function readProjectedDates() {
  return (await readProjections()).map((item) => item.dueDate);
}

describe('a day', () => {
  test('lists timed, then all-day, then done items', async () => {
    await addTasks(
      { title: 'Done', dueTime: '07:00', completion: COMPLETION },
      { title: 'All day' },
      { title: 'Urgent', urgent: true },
      { title: 'Evening', dueTime: '18:00' },
      { title: 'Morning', dueTime: '08:00' },
      { title: 'Noon', dueDate: '2026-12-31', dueTime: '12:00', repeat: WEEKLY },
    );

    const titles = (await readDay(TODAY)).items.map((item) => item.title);

    expect(titles).toEqual(['Morning', 'Noon', 'Evening', 'Urgent', 'All day', 'Done']);
  });

  test('applies the timed and the all-day limit separately', async () => {
    await addTasks({ dueTime: '10:00' }, { dueTime: '09:00' }, { dueTime: '08:00' }, {}, {});

    const { items } = await readDay(TODAY, { timed: 2, allDay: 1 });

    expect(items.map((item) => item.dueTime)).toEqual(['08:00', '09:00', null]);
  });

  test('counts the items beyond the limits', async () => {
    await addTasks({}, {}, { completion: COMPLETION });

    const day = await readDay(TODAY, { timed: 0, allDay: 0 });

    expect(day).toMatchObject({ items: [], itemCount: 3, doneCount: 1 });
  });

  test('has one marker for each category, open ones first', async () => {
    const [workId, homeId] = await addCategories('Work', 'Home');
    await addTasks(
      { categoryId: workId, completion: COMPLETION },
      { categoryId: homeId, completion: COMPLETION },
      { categoryId: homeId },
    );

    expect((await readDay(TODAY)).markers).toMatchObject([
      { category: { name: 'Home' }, status: 'open' },
      { category: { name: 'Work' }, status: 'done' },
    ]);
  });

  test('treats a deleted category as none', async () => {
    const [categoryId] = await addCategories('Work');
    await addTasks({ categoryId }, {});
    await database.runCommand((transaction) => transaction.deleteRecords('category', [categoryId]));

    expect((await readDay(TODAY)).markers).toEqual([{ category: undefined, status: 'open' }]);
  });

  test('omits deleted tasks', async () => {
    const taskIds = await addTasks({});
    await database.runCommand((transaction) => deleteTasks(transaction, taskIds));

    expect(await readDay(TODAY)).toMatchObject({ items: [], itemCount: 0 });
  });

  test('includes a sub-task that is due on it', async () => {
    const [taskId] = await addTasks({ subTasks: [{ title: 'Pack', dueDate: '2027-01-09' }] });

    expect(await readDay('2027-01-09')).toMatchObject({
      itemCount: 1,
      items: [{ kind: 'subTask', title: 'Pack', taskId }],
    });
  });
});

describe('projections', () => {
  test.each([
    ['follow the rule', WEEKLY, ['2027-01-14', '2027-01-21', '2027-01-28']],
    ['stop at the count', { ...WEEKLY, endType: 'count', count: 2 }, ['2027-01-14']],
    [
      'stop at the end date',
      { ...WEEKLY, endType: 'onDate', endDate: '2027-01-20' },
      ['2027-01-14'],
    ],
    ['are absent for a completion anchor', { ...WEEKLY, anchor: 'completion' }, []],
  ])('%s', async (_, repeat, expected) => {
    await addTasks({ repeat });
    expect(await readProjectedDates()).toEqual(expected);
  });

  test('start today when the series is behind', async () => {
    await addTasks({ dueDate: '2027-01-02', repeat: { freq: 'daily', interval: 1 } });
    expect((await readProjectedDates())[0]).toBe(TODAY);
  });

  test('keep the days and time of the series after one occurrence moves', async () => {
    const [id] = await addTasks({ dueTime: '09:00', repeat: WEEKLY });
    await database.runCommand((transaction) =>
      rescheduleTasks(transaction, [{ id, dueDate: '2027-01-09', dueTime: '14:00' }]),
    );

    const [first] = await readProjections();

    expect(first).toMatchObject({ taskId: id, dueDate: '2027-01-14', dueTime: '09:00' });
  });

  test('continue from the last of two open occurrences', async () => {
    const taskIds = await addTasks({ repeat: WEEKLY });
    const [{ successor }] = await database.runCommand((transaction) =>
      completeTasks(transaction, taskIds),
    );
    await database.runCommand((transaction) =>
      transaction.updateRecords('task', [{ id: successor.id, title: 'Edited' }]),
    );
    await database.runCommand((transaction) => reopenTasks(transaction, taskIds));

    expect(await readProjectedDates()).toEqual(['2027-01-21', '2027-01-28']);
  });
});

test('no query scans a table of task data', async () => {
  const request = { range: JANUARY, limits: NO_LIMITS, today: TODAY };
  expect(await findTableScans((orm) => listCalendarDays(orm, request))).toEqual([]);
});

test('a limited day keeps a stored task before an earlier projection', async () => {
  await addTasks(
    { title: 'Stretch', dueTime: '07:00', repeat: WEEKLY },
    { title: 'Flight', dueDate: '2027-01-14', dueTime: '18:00' },
  );

  const day = await readDay('2027-01-14', { timed: 1, allDay: 1 });

  expect(day.items.map((item) => item.title)).toEqual(['Flight']);
});
