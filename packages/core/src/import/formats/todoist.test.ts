import { formatCsv, listTitles, readLines } from '@test/import/read';

import { REASONS } from '../reasons';

const COLUMNS =
  'TYPE,CONTENT,DESCRIPTION,PRIORITY,INDENT,AUTHOR,RESPONSIBLE,DATE,DATE_LANG,TIMEZONE,DURATION,DURATION_UNIT,DEADLINE,DEADLINE_LANG'.split(
    ',',
  );

function readRows(rows, options) {
  return readLines(
    formatCsv(
      COLUMNS,
      rows.map((row) => ({ TYPE: 'task', CONTENT: 'Prune', ...row })),
    ),
    options,
  );
}

function readTask(row, options) {
  return readRows([row], options).tasks[0];
}

test('names the category after the file, without the project id', () => {
  expect(readTask({}, { fileName: 'backup/Garden [2203306141].csv' }).category).toBe('Garden');
});

test('puts the tasks of the Inbox project in no category', () => {
  expect(readTask({}, { fileName: 'Inbox [17].csv' }).category).toBeNull();
});

test.each([
  ['1', 'high'],
  ['2', 'medium'],
  ['3', 'low'],
  ['4', 'none'],
  ['', 'none'],
])('reads priority "%s" as %s', (cell, priority) => {
  expect(readTask({ PRIORITY: cell }).priority).toBe(priority);
});

test.each([
  ['today', '2027-03-10', null],
  ['in 5 days', '2027-03-15', null],
  ['4 Jan', '2027-01-04', null],
  ['tomorrow at 9am', '2027-03-11', '09:00'],
  ['Sep 15 2026 10:00', '2026-09-15', '10:00'],
  ['2026-10-02T18:30:00', '2026-10-02', '18:30'],
])('reads the date "%s"', (cell, dueDate, dueTime) => {
  expect(readTask({ DATE: cell })).toMatchObject({ dueDate, dueTime, allDay: dueTime === null });
});

test.each([
  ['every other day', '2027-03-10', { freq: 'daily', interval: 2, anchor: 'due' }],
  ['every! 3 weeks', '2027-03-10', { freq: 'weekly', interval: 3, anchor: 'completion' }],
  ['every Friday at 17:00', '2027-03-12', { freq: 'weekly', weekdays: [5], dueTime: '17:00' }],
])('reads the repeat "%s"', (cell, dueDate, repeat) => {
  expect(readTask({ DATE: cell })).toMatchObject({ dueDate, repeat });
});

test('keeps a date in another language in the notes, and reports its line', () => {
  const { tasks, notices } = readRows([{ DATE: 'jeden Montag', DATE_LANG: 'de' }]);
  expect(tasks[0]).toMatchObject({ dueDate: null, notes: 'DATE: jeden Montag' });
  expect(notices).toMatchObject([{ line: 2, reason: REASONS.unreadableDate }]);
});

test('takes labels out of the title and leaves other words alone', () => {
  expect(readTask({ CONTENT: '* @errand Mail ada@example.com last week @30min' })).toMatchObject({
    title: 'Mail ada@example.com last week',
    tags: ['errand', '30min'],
    dueDate: null,
  });
});

test('tags a task with its section', () => {
  const { tasks } = readRows([
    { TYPE: 'meta', CONTENT: 'view_style=list' },
    { TYPE: 'section', CONTENT: 'Spring' },
    {},
  ]);
  expect(tasks).toMatchObject([{ tags: ['Spring'] }]);
});

test('appends comments and their attachments to the description', () => {
  const file = JSON.stringify({ file_name: 'plan.pdf', file_url: 'https://example.com/plan.pdf' });
  const { tasks } = readRows([
    { DESCRIPTION: 'Roses' },
    { TYPE: 'note', CONTENT: `See [[file ${file}]]` },
  ]);
  expect(tasks[0].notes).toBe('Roses\n\nSee\nplan.pdf\nhttps://example.com/plan.pdf');
});

test('keeps a comment on the project as a task', () => {
  expect(readTask({ TYPE: 'note', CONTENT: 'Gate code 12' })).toMatchObject({
    title: 'Project comment',
    notes: 'Gate code 12',
  });
});

test('nests tasks by INDENT', () => {
  const { tasks } = readRows(
    [
      ['A', '1'],
      ['B', '2'],
      ['C', '3'],
      ['D', '2'],
      ['E', ''],
    ].map(([CONTENT, INDENT]) => ({ CONTENT, INDENT })),
  );
  expect(tasks.map((task) => [task.title, ...listTitles(task.subTasks)])).toEqual([
    ['A', 'B', 'C', 'D'],
    ['E'],
  ]);
});

test('reads a duration', () => {
  expect(readTask({ DURATION: '45', DURATION_UNIT: 'minute' }).durationMin).toBe(45);
});

test('uses the deadline when there is no date', () => {
  expect(readTask({ DEADLINE: '2027-04-01' }).dueDate).toBe('2027-04-01');
});

test('joins a title that unquoted commas split', () => {
  const { tasks } = readLines(['TYPE,CONTENT,PRIORITY,INDENT', 'task,Dig, rake, sow,2,1']);
  expect(tasks).toMatchObject([{ title: 'Dig, rake, sow', priority: 'medium' }]);
});

test('gives a relative date the same source key on another day', () => {
  const row = { DATE: 'today' };
  expect(readTask(row, { today: '2027-03-11' }).sourceKey).toBe(readTask(row).sourceKey);
});

test('reads a header alone as an empty project', () => {
  expect(readRows([])).toMatchObject({ format: 'todoist', tasks: [] });
});
