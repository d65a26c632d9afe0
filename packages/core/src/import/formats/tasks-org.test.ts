import { readJson } from '@test/import/read';

const NOON = Date.parse('2027-02-03T12:00:00Z');

function readEntries(entries) {
  const tasks = entries.map((entry) => ({ ...entry, task: { title: 'Oil chain', ...entry.task } }));
  const data = {
    tasks,
    caldavCalendars: [{ uuid: '9007199254740993001', name: 'Bike' }],
    stringPrefs: { account: 'owner@example.com' },
  };
  return readJson({ version: 140000, data });
}

function readTask(task, entry) {
  return readEntries([{ task, ...entry }]).tasks[0];
}

test.each([
  [0, 'high'],
  [1, 'medium'],
  [2, 'low'],
  [3, 'none'],
  [undefined, 'none'],
])('reads priority %s as %s', (code, priority) => {
  expect(readTask({ priority: code }).priority).toBe(priority);
});

test.each([
  [NOON, null],
  [NOON + 1000, '12:00'],
])('reads due date %d with time %s', (dueDate, dueTime) => {
  expect(readTask({ dueDate })).toMatchObject({ dueDate: '2027-02-03', dueTime });
});

test('finds the list by its uuid', () => {
  expect(readTask({}, { caldavTasks: [{ calendar: '9007199254740993001' }] }).category).toBe(
    'Bike',
  );
});

test('nests by the ids in caldavTasks', () => {
  const { tasks } = readEntries([
    { task: { remoteId: '1' }, caldavTasks: [{ remoteId: '2', remoteParent: '' }] },
    {
      task: { title: 'Buy oil', completionDate: NOON },
      caldavTasks: [{ remoteId: '3', remoteParent: '2' }],
    },
  ]);
  expect(tasks).toMatchObject([{ subTasks: [{ title: 'Buy oil', done: true }] }]);
});

test('reads a rule that repeats from completion', () => {
  expect(
    readTask({ dueDate: NOON, recurrence: 'FREQ=WEEKLY;INTERVAL=2', repeatFrom: 1 }).repeat,
  ).toMatchObject({ interval: 2, anchor: 'completion' });
});

test('reads absolute alarms and alarms before the due time', () => {
  const alarms = [{ type: 2, time: -900_000 }, { time: Date.parse('2027-01-20T08:00:00Z') }];
  expect(readTask({ dueDate: NOON + 1000 }, { alarms }).reminders).toEqual([
    { offsetMin: 15, fireAt: null },
    { offsetMin: null, fireAt: '2027-01-20T08:00' },
  ]);
});

test('ignores the default alarms of an undated task', () => {
  expect(readTask({}, { alarms: [{ type: 1 }, { type: 2 }] })).toMatchObject({
    reminders: [],
    notes: '',
  });
});

test('appends comments to the notes', () => {
  expect(readTask({ notes: 'Dry lube' }, { comments: [{ message: 'Ran out' }] }).notes).toBe(
    'Dry lube\n\nRan out',
  );
});

test('skips a deleted task', () => {
  expect(readEntries([{ task: { deletionDate: NOON } }]).tasks).toEqual([]);
});

test('returns nothing from the preferences', () => {
  expect(JSON.stringify(readEntries([{}]))).not.toContain('owner@example.com');
});
