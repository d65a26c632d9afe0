import { formatCsv, readLines } from '@test/import/read';

const COLUMNS =
  'Subject,Start Date,Due Date,Reminder On/Off,Reminder Date,Reminder Time,Date Completed,% Complete,Total Work,Actual Work,Categories,Companies,Notes,Priority,Schedule+ Priority,Status'.split(
    ',',
  );
const REMINDER = { 'Reminder Date': '4/19/2027', 'Reminder Time': '2:30:00 PM' };

function readTask(row) {
  return readLines(
    formatCsv(COLUMNS, [
      { Subject: 'File return', 'Due Date': '4/20/2027', 'Actual Work': '0 hours', ...row },
    ]),
  ).tasks[0];
}

test('reads the due date as all day', () => {
  expect(readTask({})).toMatchObject({ dueDate: '2027-04-20', allDay: true, notes: '' });
});

test.each([
  ['High', 'high'],
  ['Normal', 'none'],
  ['Low', 'low'],
])('reads priority %s as %s', (cell, priority) => {
  expect(readTask({ Priority: cell }).priority).toBe(priority);
});

test('reads a reminder that is on', () => {
  expect(readTask({ ...REMINDER, 'Reminder On/Off': 'True' }).reminders).toEqual([
    { offsetMin: null, fireAt: '2027-04-19T14:30' },
  ]);
});

test('ignores a reminder that is off', () => {
  expect(readTask({ ...REMINDER, 'Reminder On/Off': 'False' }).reminders).toEqual([]);
});

test('reads the completion date in the order that the due date proves', () => {
  expect(readTask({ Status: 'Completed', 'Date Completed': '4/5/2027' })).toMatchObject({
    status: 'done',
    completedOn: '2027-04-05',
  });
});

test('uses the first category as the list and the others as tags', () => {
  expect(readTask({ Categories: 'Money; Red' })).toMatchObject({
    category: 'Money',
    tags: ['Red'],
  });
});

test('reads total work as the duration', () => {
  expect(readTask({ 'Total Work': '1.5 hours' }).durationMin).toBe(90);
});

test('keeps values that have no field in the notes', () => {
  const row = {
    Notes: 'Form 2',
    'Start Date': '4/1/2027',
    Status: 'Deferred',
    Companies: 'Tax office',
  };
  expect(readTask(row).notes).toBe(
    'Form 2\n\nStart: 2027-04-01\nStatus: Deferred\nCompanies: Tax office',
  );
});
