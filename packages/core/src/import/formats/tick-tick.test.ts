import { formatCsv, readLines } from '@test/import/read';

import { REASONS } from '../reasons';

const PREAMBLE = [
  '"Date: 2027-03-10+0000"',
  '"Version: 7.2"',
  '"Status: \n0 Normal\n-1 Abandoned\n2 Completed"',
];
const COLUMNS =
  'Folder Name,List Name,Title,Kind,Tags,Content,Start Date,Due Date,Reminder,Repeat,Priority,Status,Created Time,Completed Time,Timezone,Is All Day,taskId,parentId'.split(
    ',',
  );
const DEFAULT_ROW = { 'List Name': 'Home', Title: 'Pack', Status: '0', Timezone: 'Europe/Berlin' };
const ALL_DAY = { 'Due Date': '2027-06-14T22:00:00+0000', 'Is All Day': 'true' };
const TIMED = { 'Due Date': '2027-06-15T08:30:00+0000', 'Is All Day': 'false' };

function readRows(rows) {
  return readLines([
    ...PREAMBLE,
    ...formatCsv(
      COLUMNS,
      rows.map((row) => ({ ...DEFAULT_ROW, ...row })),
    ),
  ]);
}

function readTask(row) {
  return readRows([row]).tasks[0];
}

test('converts an all-day date through the zone of its row', () => {
  expect(readTask(ALL_DAY)).toMatchObject({ dueDate: '2027-06-15', dueTime: null, allDay: true });
});

test('converts a time on the day of a clock change', () => {
  expect(readTask({ ...TIMED, 'Due Date': '2027-03-28T08:00:00+0000' }).dueTime).toBe('10:00');
});

test('uses the commonest zone of the file for a row without one', () => {
  const { tasks } = readRows([{ ...ALL_DAY, Timezone: '' }, { Timezone: 'America/Lima' }, {}, {}]);
  expect(tasks[0].dueDate).toBe('2027-06-15');
});

test('turns a timed span into a start time and a duration', () => {
  expect(readTask({ ...TIMED, 'Start Date': '2027-06-15T07:00:00+0000' })).toMatchObject({
    dueTime: '09:00',
    durationMin: 90,
  });
});

test.each([
  ['5', 'high'],
  ['3', 'medium'],
  ['1', 'low'],
  ['0', 'none'],
])('reads priority %s as %s', (cell, priority) => {
  expect(readTask({ Priority: cell }).priority).toBe(priority);
});

test.each(['1', '2'])('reads status %s as done on the local day', (status) => {
  expect(readTask({ Status: status, 'Completed Time': '2027-01-04T23:30:00+0000' })).toMatchObject({
    status: 'done',
    completedAt: Date.parse('2027-01-04T23:30:00Z'),
    completedOn: '2027-01-05',
  });
});

test('ignores the completion time of an open task', () => {
  expect(readTask({ 'Completed Time': '2027-01-04T10:00:00+0000' })).toMatchObject({
    status: 'open',
    completedAt: null,
  });
});

test('closes an abandoned task and reports its line', () => {
  const { tasks, notices } = readRows([{ Status: '-1' }]);
  expect(tasks[0]).toMatchObject({ status: 'done', completedOn: null, notes: 'Status: Cancelled' });
  expect(notices).toMatchObject([{ line: 8, reason: REASONS.cancelled }]);
});

test('turns checklist lines into sub-tasks', () => {
  expect(readTask({ Content: 'For June\n▫Tent\n▪Stove\n' })).toMatchObject({
    notes: 'For June',
    subTasks: [
      { title: 'Tent', done: false },
      { title: 'Stove', done: true },
    ],
  });
});

test('nests a row under its parentId', () => {
  const { tasks } = readRows([{ Title: 'Tent', taskId: '2', parentId: '1' }, { taskId: '1' }]);
  expect(tasks).toMatchObject([{ title: 'Pack', subTasks: [{ title: 'Tent' }] }]);
});

test('keeps the folder as a tag', () => {
  expect(readTask({ Tags: 'car, summer', 'Folder Name': 'Family' }).tags).toEqual([
    'car',
    'summer',
    'Family',
  ]);
});

test('reads reminders before a due time as offsets', () => {
  expect(readTask({ ...TIMED, Reminder: 'TRIGGER:-PT30M\nPT0S' }).reminders).toEqual([
    { offsetMin: 30, fireAt: null },
    { offsetMin: 0, fireAt: null },
  ]);
});

test('reads the reminder of an all-day task as a fixed time', () => {
  expect(readTask({ ...ALL_DAY, Reminder: 'P0DT7H0M0S' }).reminders).toEqual([
    { offsetMin: null, fireAt: '2027-06-15T07:00' },
  ]);
});

test('repeats a rule that skips holidays, and keeps the original in the notes', () => {
  const rule = 'FREQ=DAILY;INTERVAL=1;TT_SKIP=HOLIDAY';
  expect(readTask({ ...ALL_DAY, Repeat: rule })).toMatchObject({
    repeat: { freq: 'daily' },
    notes: `Repeat: ${rule}`,
  });
});
