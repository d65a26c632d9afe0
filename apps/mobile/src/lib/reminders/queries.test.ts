import { addDays, toTimeOfDay } from '@fernday/core/dates';
import { planReminders } from '@fernday/core/reminders';
import fc from 'fast-check';

import { reminders } from '@/lib/db/schema';
import { completeTasks } from '@/lib/tasks/complete-tasks';
import { createTasks } from '@/lib/tasks/create-tasks';
import { deleteTasks } from '@/lib/tasks/delete-tasks';
import { getTask } from '@/lib/tasks/queries';
import { findTableScans } from '@test/device/query-plans';
import { openTestDatabase } from '@test/device/test-database';

import { getReminderPlan, getReminderSources, hasActiveReminder } from './queries';

// The day before a clock change in this zone.
const TODAY = '2027-03-27';
const OPTIONS = {
  now: Date.parse(`${TODAY}T23:40Z`),
  timeZone: 'Europe/London',
  allDayReminderTime: '09:00',
};
const TASK = { dueDate: '2027-03-30', reminders: [{ offsetMin: 0 }] };

const readPlan = (database) => database.read((orm) => getReminderPlan(orm, OPTIONS));

function createDraftsArbitrary(daySpan) {
  const date = fc.integer({ min: -1, max: daySpan }).map((dayCount) => addDays(TODAY, dayCount));
  const time = fc.integer({ min: 0, max: 1439 }).map(toTimeOfDay);
  const ringAgain = fc.boolean();
  const snoozedUntil = fc.oneof(
    { arbitrary: fc.constant(null), weight: 99 },
    fc.constant(OPTIONS.now + 1000),
  );
  const reminder = fc.oneof(
    fc.record({ offsetMin: fc.constantFrom(0, 10, 90, 1440, 10_080), ringAgain, snoozedUntil }),
    fc.record({ fireAt: fc.tuple(date, time).map((parts) => parts.join('T')), ringAgain }),
  );
  const draft = fc.record({
    title: fc.constant('Task'),
    dueDate: fc.option(date),
    dueTime: fc.option(time),
    repeat: fc.oneof(
      { arbitrary: fc.constant(null), weight: 99 },
      fc.constant({ freq: 'weekly', interval: 1 }),
    ),
    reminders: fc.array(reminder, { maxLength: 3 }),
  });
  return fc.array(draft, { minLength: 150, maxLength: 300 });
}

test('the bounded query gives the same plan as reading every reminder', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(2, 20, 400).chain(createDraftsArbitrary),
    async (drafts) => {
      const database = await openTestDatabase();
      await database.write((transaction) => createTasks(transaction, drafts));
      const allSources = await database.read(async (orm) => {
        const rows = await orm.select().from(reminders);
        return getReminderSources(
          orm,
          rows.map(({ id }) => id),
        );
      });

      expect(await readPlan(database)).toEqual(planReminders(allSources, OPTIONS));
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 15, endOnFailure: true });
});

test('a reminder on the last supported date is planned', async () => {
  const database = await openTestDatabase();
  await database.addTask({ ...TASK, dueDate: '2999-12-31' });
  expect((await readPlan(database)).alerts).toMatchObject([{ dueDate: '2999-12-31' }]);
});

test.each([
  ['completed', completeTasks],
  ['deleted', deleteTasks],
])('a %s task has no alert', async (_state, command) => {
  const database = await openTestDatabase();
  const taskId = await database.addTask(TASK);
  await database.write((transaction) => command(transaction, [taskId]));
  expect((await readPlan(database)).alerts).toEqual([]);
});

test('a deleted rule is not projected', async () => {
  const database = await openTestDatabase();
  const taskId = await database.addTask({ ...TASK, repeat: { freq: 'daily', interval: 1 } });
  const { repeatRuleId } = await database.read((orm) => getTask(orm, taskId));
  await database.write((transaction) => transaction.deleteRecords('repeatRule', [repeatRuleId]));
  expect((await readPlan(database)).alerts).toHaveLength(1);
});

test('planning scans no table', async () => {
  expect(await findTableScans((orm) => getReminderPlan(orm, OPTIONS))).toEqual([]);
});

test('looking for an active reminder scans no table', async () => {
  expect(await findTableScans(hasActiveReminder)).toEqual([]);
});
