import { parseFields } from '@fernday/core/records';
import { countOccurrencesMade } from '@fernday/core/repeats';

import { completeTasks } from '@/lib/tasks/complete-tasks';
import { getRepeatRule, getTask } from '@/lib/tasks/queries';
import { rescheduleTasks } from '@/lib/tasks/reschedule-tasks';
import { setRepeat } from '@/lib/tasks/set-repeat';
import { openTestDatabase } from '@test/device/test-database';

import { toRepeatFormValues, toRepeatPattern, validateRepeatForm } from './repeat-form';
import { previewSeries } from './series-preview';

const TODAY = '2027-01-07';
const emptyValues = toRepeatFormValues(null, TODAY, 1);

test.each([
  { freq: 'daily', interval: 3, anchor: 'completion' },
  { freq: 'weekly', interval: 2, weekdays: [0, 2], weekStart: 0 },
  { freq: 'monthly', interval: 1, monthDay: 31, endType: 'count', count: 4 },
  { freq: 'monthly', interval: 24, nthWeekday: { n: -1, weekday: 5 } },
  { freq: 'monthly', interval: 12, endType: 'onDate', endDate: '2030-01-01' },
])('the form returns the rule %j unchanged', (fields) => {
  const { startDate, dueTime, ...pattern } = parseFields('repeatRule', {
    ...fields,
    startDate: TODAY,
  });
  expect(toRepeatPattern(toRepeatFormValues(pattern, startDate, 6))).toEqual(pattern);
});

test('a new rule takes the week start setting', () => {
  const values = { ...toRepeatFormValues(null, TODAY, 6), unit: 'week' };
  expect(toRepeatPattern(values).weekStart).toBe(6);
});

test.each([
  [{ unit: 'day', interval: '0' }, { interval: 'Enter a number from 1 to 99.' }],
  [{ unit: 'day', interval: '100' }, { interval: 'Enter a number from 1 to 99.' }],
  [{ unit: 'day', interval: '1e1' }, { interval: 'Enter a number from 1 to 99.' }],
  [{ unit: 'year', interval: '9' }, { interval: 'Enter a number from 1 to 8.' }],
  [{ unit: 'week', weekdays: [] }, { weekdays: 'Choose at least one day.' }],
  [{ unit: 'month', monthDay: '32' }, { monthDay: 'Enter a day from 1 to 31.' }],
  [{ unit: 'day', endType: 'count', count: '' }, { count: 'Enter a number from 1 to 9999.' }],
  [
    { unit: 'day', endType: 'onDate', endDate: '2027-01-06' },
    { endDate: 'Choose a date on or after the task’s date.' },
  ],
])('the values %j are refused', (values, expectedErrors) => {
  expect(validateRepeatForm({ ...emptyValues, ...values }, TODAY)).toEqual(expectedErrors);
});

test('invalid values of hidden controls are ignored', () => {
  const values = { ...emptyValues, unit: 'day', weekdays: [], monthDay: '32', count: '' };
  expect(validateRepeatForm(values, TODAY)).toEqual({});
});

describe('previewSeries', () => {
  async function previewDates(database, taskId, pattern) {
    const task = await database.read((orm) => getTask(orm, taskId));
    const rule = await database.read((orm) => getRepeatRule(orm, task));
    return previewSeries(
      { ...task, occurrencesMade: countOccurrencesMade(task) },
      rule,
      pattern,
      TODAY,
    ).nextDates;
  }

  test.each([
    ['2027-01-30', { freq: 'monthly', interval: 1 }, ['2027-02-28', '2027-03-30', '2027-04-30']],
    [TODAY, { freq: 'daily', interval: 1, endType: 'count', count: 2 }, ['2027-01-08']],
    [
      null,
      { freq: 'weekly', interval: 2, weekdays: [1] },
      ['2027-01-11', '2027-01-25', '2027-02-08'],
    ],
  ])('a task due %s with %j', async (dueDate, pattern, expectedDates) => {
    const database = await openTestDatabase();
    const taskId = await database.addTask({ dueDate });
    expect(await previewDates(database, taskId, pattern)).toEqual(expectedDates);
  });

  test('agrees with the successor of a moved occurrence', async () => {
    const database = await openTestDatabase();
    const repeat = { freq: 'weekly', interval: 2 };
    const taskId = await database.addTask({ dueDate: TODAY, repeat });
    await database.write((transaction) =>
      rescheduleTasks(transaction, [{ id: taskId, dueDate: '2027-01-11' }]),
    );
    const pattern = { ...repeat, endType: 'count', count: 5 };

    const [previewedDate] = await previewDates(database, taskId, pattern);
    await database.write((transaction) => setRepeat(transaction, taskId, pattern));
    const [{ successor }] = await database.runCommand((transaction) =>
      completeTasks(transaction, [taskId]),
    );

    expect([previewedDate, successor.dueDate]).toEqual(['2027-01-21', '2027-01-21']);
  });
});
