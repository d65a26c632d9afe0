import fc from 'fast-check';

import { findOrCreateCategories } from '@/lib/categories/find-or-create';
import { completeTasks } from '@/lib/tasks/complete-tasks';
import { deleteTasks } from '@/lib/tasks/delete-tasks';
import { skipOccurrences } from '@/lib/tasks/reschedule-series';
import { rescheduleTasks } from '@/lib/tasks/reschedule-tasks';
import { findTableScans } from '@test/device/query-plans';
import { createTestClock, openTestDatabase } from '@test/device/test-database';

import { getPeriodInsights } from './period-insights';
import { getRoutineHistory, listRoutines } from './routines';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
// The 35 days from here contain the clock changes of New York and London.
const HISTORY_START = Date.parse('2027-02-24T00:00Z');
const TODAY = '2027-03-31';
const ZONES = ['America/New_York', 'Europe/London', 'Pacific/Auckland'];

const toDate = (timestamp) => new Date(timestamp).toISOString().slice(0, 10);

const entryArbitrary = fc
  .record({
    minute: fc.integer({ min: 0, max: 35 * 1440 }),
    timeZone: fc.constantFrom(...ZONES),
    dueOffsetDays: fc.option(fc.integer({ min: -1, max: 1 })),
    dueTime: fc.constantFrom(null, '00:30', '12:00', '23:30'),
    durationMin: fc.constantFrom(null, 240),
    category: fc.constantFrom(null, 'Work', 'Deleted'),
    state: fc.constantFrom('done', 'done', 'done', 'open', 'deleted'),
  })
  .map((entry) => {
    const timestamp = HISTORY_START + entry.minute * MINUTE_MS;
    // The Swedish locale formats as `YYYY-MM-DD HH:mm:ss`.
    const [localDate, localTime] = new Date(timestamp)
      .toLocaleString('sv', { timeZone: entry.timeZone })
      .split(' ');
    const dueDate =
      entry.dueOffsetDays === null ? null : toDate(timestamp + entry.dueOffsetDays * DAY_MS);
    return { ...entry, timestamp, localDate, localTime, dueDate };
  });

async function recordHistory(entries) {
  let current = { timestamp: HISTORY_START, timeZone: 'UTC' };
  const database = await openTestDatabase({
    clock: { getNow: () => current.timestamp, getTimeZone: () => current.timeZone },
  });
  const categoryIds = await database.runCommand((transaction) =>
    findOrCreateCategories(transaction, ['Work', 'Deleted']),
  );
  for (current of entries) {
    const id = await database.addTask({
      ...current,
      categoryId: categoryIds.get(current.category),
    });
    if (current.state !== 'open')
      await database.write((transaction) => completeTasks(transaction, [id]));
    if (current.state === 'deleted')
      await database.write((transaction) => deleteTasks(transaction, [id]));
  }
  await database.write((transaction) =>
    transaction.deleteRecords('category', [categoryIds.get('Deleted')]),
  );
  return { database, workId: categoryIds.get('Work') };
}

function calculateExpected(entries, dayCount, workId) {
  const getDateBefore = (days) => toDate(Date.parse(TODAY) - days * DAY_MS);
  const dates = Array.from({ length: dayCount }, (_, index) => getDateBefore(dayCount - 1 - index));
  const done = entries.filter((entry) => entry.state === 'done');
  const countOn = (date) => done.filter((entry) => entry.localDate === date).length;
  const inPeriod = done.filter((entry) => dates.includes(entry.localDate));
  const due = entries.filter((entry) => entry.state !== 'deleted' && dates.includes(entry.dueDate));
  const dated = inPeriod.filter((entry) => entry.dueDate);
  const getDueEnd = ({ dueDate, dueTime, durationMin }) =>
    dueTime
      ? Date.parse(`${dueDate}T${dueTime}Z`) + (durationMin ?? 0) * MINUTE_MS
      : Date.parse(`${dueDate}T23:59Z`);
  const onTime = dated.filter(
    (entry) => Date.parse(`${entry.localDate}T${entry.localTime}Z`) <= getDueEnd(entry),
  );
  const workCount = inPeriod.filter((entry) => entry.category === 'Work').length;

  let streakDays = 0;
  const firstOffset = countOn(TODAY) > 0 ? 0 : 1;
  while (countOn(getDateBefore(firstOffset + streakDays)) > 0) streakDays++;

  const categoryCounts = [
    { categoryId: workId, count: workCount },
    { categoryId: null, count: inPeriod.length - workCount },
  ];
  return {
    hasCompletions: done.length > 0,
    completedCount: inPeriod.length,
    dailyCounts: dates.map((date) => ({ date, count: countOn(date) })),
    categoryCounts: new Set(categoryCounts.filter(({ count }) => count > 0)),
    completionRatio: {
      count: due.filter((entry) => entry.state === 'done').length,
      total: due.length,
    },
    onTimeRatio: { count: onTime.length, total: dated.length },
    streakDays,
  };
}

test('the figures equal an independent calculation, across clock and zone changes', async () => {
  const history = fc.array(fc.noBias(entryArbitrary), { maxLength: 120, size: 'max' });
  await fc.assert(
    fc.asyncProperty(
      history,
      fc.constantFrom(7, 30),
      fc.constantFrom(...ZONES),
      async (entries, dayCount, timeZone) => {
        const { database, workId } = await recordHistory(entries);
        const insights = await database.read((orm) =>
          getPeriodInsights(orm, { today: TODAY, dayCount, timeZone }),
        );
        expect({ ...insights, categoryCounts: new Set(insights.categoryCounts) }).toEqual(
          calculateExpected(entries, dayCount, workId),
        );
      },
    ),
    { seed: 1, numRuns: 20, endOnFailure: true },
  );
});

describe('a daily routine from 1 March', () => {
  const COMMANDS = {
    tick: (transaction, id) => completeTasks(transaction, [id]),
    delete: (transaction, id) => deleteTasks(transaction, [id]),
    skip: (transaction, id) => skipOccurrences(transaction, id, toDate(transaction.now + DAY_MS)),
    postpone: (transaction, id) =>
      rescheduleTasks(transaction, [{ id, dueDate: toDate(transaction.now + DAY_MS) }]),
    ignore: async () => undefined,
  };

  test.each([
    ['tick tick tick', { currentRun: 3, bestRun: 3, keptCount: 3, totalCount: 3 }],
    ['tick tick skip tick', { currentRun: 1, bestRun: 2, keptCount: 3, totalCount: 4 }],
    ['tick tick delete', { currentRun: 0, bestRun: 2, keptCount: 2, totalCount: 3 }],
    ['tick postpone', { currentRun: 0, bestRun: 1, keptCount: 1, totalCount: 2 }],
    ['tick ignore postpone tick', { currentRun: 1, bestRun: 1, keptCount: 2, totalCount: 4 }],
    ['tick ignore ignore', { currentRun: 0, bestRun: 1, keptCount: 1, totalCount: 3 }],
  ])('%s gives %j', async (days, expected) => {
    const clock = createTestClock('2027-03-01T10:00');
    const database = await openTestDatabase({ clock });
    const getRoutine = async () => (await database.read(listRoutines))[0];
    await database.addTask({ repeat: { freq: 'daily', interval: 1 } });
    for (const name of days.split(' ')) {
      const { taskId } = await getRoutine();
      await database.write((transaction) => COMMANDS[name](transaction, taskId));
      clock.advanceBy(DAY_MS);
    }

    const routine = await getRoutine();
    expect(
      await database.read((orm) => getRoutineHistory(orm, routine, toDate(clock.getNow()))),
    ).toMatchObject(expected);
  });
});

test('a weekly routine keeps its run when an occurrence moves within its week', async () => {
  const database = await openTestDatabase({ clock: createTestClock('2027-03-10T10:00') });
  const getRoutine = async () => (await database.read(listRoutines))[0];
  const repeat = { freq: 'weekly', interval: 1 };
  const firstId = await database.addTask({ dueDate: '2027-03-01', repeat });
  await database.write(async (transaction) => {
    const [{ successor }] = await completeTasks(transaction, [firstId]);
    await rescheduleTasks(transaction, [{ id: successor.id, dueDate: '2027-03-10' }]);
    await completeTasks(transaction, [successor.id]);
  });

  const routine = await getRoutine();
  const history = await database.read((orm) => getRoutineHistory(orm, routine, '2027-03-10'));
  expect(history).toMatchObject({ currentRun: 2, totalCount: 2 });
});

test.each([
  ['the figures', (orm) => getPeriodInsights(orm, { today: TODAY, dayCount: 30, timeZone: 'UTC' })],
  ['the routines', listRoutines],
  [
    'the history of a routine',
    (orm) => getRoutineHistory(orm, { seriesId: '', occurrencesMade: 0, dueDate: TODAY }, TODAY),
  ],
])('reading %s scans no table', async (_, query) => {
  expect(await findTableScans(query)).toEqual([]);
});
