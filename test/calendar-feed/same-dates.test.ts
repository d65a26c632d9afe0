import { compact, sortBy } from 'es-toolkit';

import { listCalendarDays, NO_LIMIT } from '@/lib/calendar/queries';
import { createCalendarFile } from '@/lib/calendar-feed/create-calendar-file';
import { completeTasks, reopenTasks } from '@/lib/tasks/complete-tasks';
import { deleteFutureOccurrences, deleteTasks } from '@/lib/tasks/delete-tasks';
import { rescheduleTasks } from '@/lib/tasks/reschedule-tasks';
import { createTestClock } from '@test/device/test-database';
import { startHttpHarness } from '@test/sync/backend-harness';
import { createTestDevice } from '@test/sync/test-device';

import { readEvents } from './read-events';

// At this local time, the server's UTC date is still 6 January.
const TIME_ZONE = 'Pacific/Auckland';
const TODAY = '2027-01-07';
const DAILY = { freq: 'daily', interval: 1 };
const WEEKLY = { freq: 'weekly', interval: 1 };
const MONTHLY = { freq: 'monthly', interval: 1 };

let harness, device, database, feedUrl;
beforeAll(async () => {
  harness = await startHttpHarness();
});
afterAll(() => harness.close());
beforeEach(async () => {
  const clock = createTestClock(`${TODAY}T10:00`, TIME_ZONE);
  harness.setTime(clock.getNow());
  const credentials = await harness.signIn();
  device = await createTestDevice(harness.backend, { clock });
  database = device.database;
  await device.signIn(credentials);
  feedUrl = (await harness.backend.createFeedLink(credentials, { timeZone: TIME_ZONE })).url;
});

async function readFeedEvents() {
  await device.client.syncNow();
  const response = await fetch(feedUrl);
  return sortBy(readEvents(await response.text()), ['start', 'uid']);
}

const completeTask = (taskId) =>
  database.runCommand((transaction) => completeTasks(transaction, [taskId]));
const moveTask = (move) =>
  database.runCommand((transaction) => rescheduleTasks(transaction, [move]));

async function addVariedTasks() {
  const addTask = (title, dueDate, fields = {}) => database.addTask({ title, dueDate, ...fields });
  await addTask('Undated', null);
  await addTask('Timed', '2027-03-28', { dueTime: '14:00', durationMin: 45 });
  for (const monthDay of [28, 29, 30, 31]) {
    await addTask(`Day ${monthDay}`, `2027-01-${monthDay}`, { repeat: { ...MONTHLY, monthDay } });
  }
  await addTask('Last Friday', '2027-01-29', {
    repeat: { ...MONTHLY, nthWeekday: { n: -1, weekday: 5 } },
  });
  await addTask('Fortnightly', '2027-03-02', {
    repeat: { ...WEEKLY, interval: 2, weekdays: [0, 2], weekStart: 0 },
  });
  await addTask('Long overdue', '2025-06-01', { dueTime: '08:00', repeat: DAILY });
  await addTask('Until March', TODAY, {
    repeat: { ...WEEKLY, endType: 'onDate', endDate: '2027-03-01' },
  });
  await addTask('After completion', TODAY, { repeat: { ...DAILY, anchor: 'completion' } });
  await completeTask(
    await addTask('Three times', TODAY, { repeat: { ...WEEKLY, endType: 'count', count: 3 } }),
  );

  const subTasks = [
    { title: 'Pack', dueDate: '2027-02-09', dueTime: '18:00' },
    { title: 'Same day', dueDate: '2027-02-10' },
    { title: 'Checked', dueDate: '2027-02-08', done: true },
  ];
  await addTask('Trip', '2027-02-10', { subTasks });
  await addTask('Undated trip', null, { subTasks });
  await completeTask(await addTask('Done trip', '2027-02-10', { subTasks }));

  const movedId = await addTask('Moved', TODAY, { dueTime: '09:00', repeat: WEEKLY });
  await moveTask({ id: movedId, dueDate: '2027-01-11', dueTime: '14:00' });

  const reopenedId = await addTask('Reopened', TODAY, { repeat: WEEKLY });
  const [{ successor }] = await completeTask(reopenedId);
  await moveTask({ id: successor.id, dueDate: '2027-01-15' });

  const deletedId = await addTask('One deleted', TODAY, { repeat: WEEKLY, subTasks });
  const endedId = await addTask('All deleted', TODAY, { repeat: WEEKLY });
  await database.runCommand(async (transaction) => {
    await reopenTasks(transaction, [reopenedId]);
    await deleteTasks(transaction, [deletedId]);
    await deleteFutureOccurrences(transaction, endedId);
  });
}

function describeCalendarItem({ title, dueDate, dueTime, isDone, subTask }) {
  return compact([
    dueDate,
    dueTime,
    isDone && '✓',
    title,
    subTask && `(${subTask.taskTitle})`,
  ]).join(' ');
}

test("the feed has the same dates and times as the app's calendar", async () => {
  await addVariedTasks();
  const events = await readFeedEvents();
  const days = await database.read((orm) =>
    listCalendarDays(orm, {
      range: { start: '2026-10-07', end: '2028-01-07' },
      limits: { timed: NO_LIMIT, allDay: NO_LIMIT },
      today: TODAY,
    }),
  );

  const expected = days.flatMap((day) => day.items.map(describeCalendarItem));
  expect(expected.length).toBeGreaterThan(600);
  expect(events.map(({ start, title }) => `${start} ${title}`).sort()).toEqual(expected.sort());
});

test('the saved file has the same events as the feed', async () => {
  await addVariedTasks();
  const { parts } = await createCalendarFile(database);
  expect(sortBy(readEvents(parts.join('')), ['start', 'uid'])).toEqual(await readFeedEvents());
});

test('day 31 falls on the last day of shorter months', async () => {
  await database.addTask({ dueDate: '2027-01-31', repeat: MONTHLY });
  const dates = (await readFeedEvents()).map(({ start }) => start);
  expect(dates.slice(0, 4)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
});

test('stored tasks reach 3 months back, and have no end', async () => {
  for (const dueDate of ['2026-10-06', '2026-10-07', '2040-01-01'])
    await database.addTask({ dueDate });
  expect((await readFeedEvents()).map(({ start }) => start)).toEqual(['2026-10-07', '2040-01-01']);
});

test('moving an occurrence changes no UID', async () => {
  const id = await database.addTask({ dueDate: TODAY, repeat: MONTHLY });
  const readUids = async () => (await readFeedEvents()).map(({ uid }) => uid);
  const expected = await readUids();
  await moveTask({ id, dueDate: '2027-01-09' });
  expect(await readUids()).toEqual(expected);
});
