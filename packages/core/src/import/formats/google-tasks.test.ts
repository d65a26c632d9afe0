import { readJson } from '@test/import/read';

import { REASONS } from '../reasons';

function readItems(items, { recurrences, ...options } = {}) {
  const list = {
    title: 'Errands',
    items: items.map((item) => ({ title: 'Post', status: 'needsAction', ...item })),
    recurrences,
  };
  return readJson({ kind: 'tasks#taskLists', items: [list] }, options);
}

test.each([
  ['2027-05-04T00:00:00.000Z', 'America/Los_Angeles'],
  ['2027-05-04T03:00:00Z', 'America/Los_Angeles'],
  ['2027-05-03T15:00:00Z', 'Europe/London'],
  ['2027-05-03T11:00:00Z', 'Pacific/Tongatapu'],
])('reads due %s in %s as all of 4 May', (due, timeZone) => {
  expect(readItems([{ due }], { timeZone }).tasks[0]).toMatchObject({
    dueDate: '2027-05-04',
    allDay: true,
  });
});

test('reads the current scheduled time', () => {
  const scheduled_time = [
    { start: '2027-05-01T08:00:00Z' },
    { current: true, start: '2027-05-04T08:00:00Z' },
  ];
  expect(readItems([{ scheduled_time }]).tasks[0]).toMatchObject({
    dueDate: '2027-05-04',
    dueTime: '09:00',
  });
});

test('keeps a hidden, completed task', () => {
  const item = { status: 'completed', hidden: true, completed: '2027-01-02T10:11:12.098751Z' };
  expect(readItems([item]).tasks).toMatchObject([
    { status: 'done', completedOn: '2027-01-02', category: 'Errands' },
  ]);
});

test('skips a deleted task and says so', () => {
  expect(readItems([{ deleted: true }])).toMatchObject({
    tasks: [],
    notices: [{ outcome: 'skipped', title: 'Post', reason: REASONS.deleted }],
  });
});

test('keeps tasks that share an id', () => {
  const { tasks } = readItems([{ id: 'a' }, { id: 'a' }]);
  expect(new Set(tasks.map((task) => task.sourceKey)).size).toBe(2);
});

test('nests a sub-task that comes before its parent', () => {
  expect(readItems([{ title: 'Stamp', parent: 'a' }, { id: 'a' }]).tasks).toMatchObject([
    { subTasks: [{ title: 'Stamp' }] },
  ]);
});

test('gives a starred task high priority', () => {
  expect(readItems([{ starred: true }]).tasks[0].priority).toBe('high');
});

describe('recurrences', () => {
  const schedule = {
    first_instance_date: '2027-03-01T00:00:00Z',
    interval: { interval_multiplier: 1, weekly: { day_of_week: ['MONDAY'] } },
  };
  const recurrence = { id: 'r', title: 'Post', schedule };
  const createOccurrence = (day, fields) => ({
    task_recurrence_id: 'r',
    due: `2027-03-${day}T00:00:00Z`,
    ...fields,
  });

  test('folds open occurrences into the first', () => {
    const { tasks } = readItems([createOccurrence('22'), createOccurrence('15')], {
      recurrences: [recurrence],
    });
    expect(tasks).toMatchObject([
      { dueDate: '2027-03-15', repeat: { freq: 'weekly', weekdays: [1] } },
    ]);
  });

  test('keeps an occurrence that has notes of its own', () => {
    const { tasks } = readItems(
      [createOccurrence('15'), createOccurrence('22', { notes: 'Parcel' })],
      { recurrences: [recurrence] },
    );
    expect(tasks[1]).toMatchObject({ notes: 'Parcel', repeat: null });
  });

  test('continues a series whose occurrences are all done', () => {
    const { tasks } = readItems([createOccurrence('08', { status: 'completed' })], {
      recurrences: [recurrence],
    });
    expect(tasks).toMatchObject([
      { status: 'done' },
      { status: 'open', dueDate: '2027-03-15', repeat: { freq: 'weekly' } },
    ]);
  });

  test.each([
    ['stopped', { ...recurrence, stopped: true }],
    [
      'ended',
      {
        ...recurrence,
        schedule: { ...schedule, end_condition: { date_boundary: '2027-03-08T00:00:00Z' } },
      },
    ],
  ])('does not repeat a series that has %s', (_, endedRecurrence) => {
    expect(
      readItems([createOccurrence('08')], { recurrences: [endedRecurrence] }).tasks,
    ).toMatchObject([{ repeat: null }]);
  });
});

test('orders tasks by position', () => {
  const items = [
    { title: 'Second', position: '00000000000000000001' },
    { title: 'First', position: '00000000000000000000' },
  ];
  expect(readItems(items).tasks).toMatchObject([{ title: 'First' }, { title: 'Second' }]);
});
