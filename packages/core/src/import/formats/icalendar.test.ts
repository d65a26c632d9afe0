import { readLines } from '@test/import/read';

import { REASONS } from '../reasons';

const DUE = 'DUE;TZID=America/Denver:20270405T170000';

function readTodos(...todos) {
  const blocks = todos.flatMap((lines) => [
    'BEGIN:VTODO',
    'SUMMARY:Stretch',
    ...lines,
    'END:VTODO',
  ]);
  return readLines(['BEGIN:VCALENDAR', 'X-WR-CALNAME:Body\\, mind', ...blocks, 'END:VCALENDAR']);
}

function readTask(...lines) {
  return readTodos(lines).tasks[0];
}

function createAlarm(trigger) {
  return ['BEGIN:VALARM', 'DESCRIPTION:Alarm text', trigger, 'END:VALARM'];
}

test.each([
  ['DUE;VALUE=DATE:20270405', null],
  ['DUE:20270405', null],
  ['DUE:20270405T170001', '17:00'],
  ['DUE:20270405T170000Z', '18:00'],
  [DUE, '17:00'],
  ['DUE;TZID=Mountain Standard Time:20270405T170000', '17:00'],
  ['DTSTART:20270405T170000', '17:00'],
])('reads %s', (line, dueTime) => {
  expect(readTask(line)).toMatchObject({ dueDate: '2027-04-05', dueTime });
});

test.each([
  [1, 'high'],
  [4, 'high'],
  [5, 'medium'],
  [6, 'low'],
  [0, 'none'],
])('reads priority %d as %s', (level, priority) => {
  expect(readTask(`PRIORITY:${level}`).priority).toBe(priority);
});

test('unfolds and unescapes text', () => {
  expect(readTask('DESCRIPTION:Neck\\, back\\nand sho', ' ulders').notes).toBe(
    'Neck, back\nand shoulders',
  );
});

test('names the category after the calendar', () => {
  expect(readTask().category).toBe('Body, mind');
});

test('collects tags from every CATEGORIES line', () => {
  expect(readTask('CATEGORIES:home,daily', 'CATEGORIES:mat').tags).toEqual([
    'home',
    'daily',
    'mat',
  ]);
});

test.each(['STATUS:COMPLETED', 'COMPLETED:20270101T100000Z', 'PERCENT-COMPLETE:100'])(
  'reads %s as done',
  (line) => {
    expect(readTask(line).status).toBe('done');
  },
);

test('nests under a parent but not under a sibling', () => {
  const { tasks } = readTodos(['UID:a'], ['RELATED-TO:a'], ['RELATED-TO;RELTYPE=SIBLING:a']);
  expect(tasks.map((task) => task.subTasks.length)).toEqual([1, 0]);
});

test.each([
  ['TRIGGER;VALUE=DATE-TIME:20270405T225000Z', 10],
  ['TRIGGER;RELATED=END:PT0S', 0],
  ['TRIGGER:-P1D', 1440],
])('reads %s as an offset', (trigger, offsetMin) => {
  expect(readTask(DUE, ...createAlarm(trigger))).toMatchObject({
    notes: '',
    reminders: [{ offsetMin }],
  });
});

test('counts a relative trigger from the start', () => {
  expect(
    readTask('DTSTART;TZID=America/Denver:20270405T160000', DUE, ...createAlarm('TRIGGER:-PT5M'))
      .reminders,
  ).toMatchObject([{ offsetMin: 65 }]);
});

test('moves a series past an occurrence that is completed separately', () => {
  const { tasks } = readTodos(
    ['UID:a', DUE, 'RRULE:FREQ=DAILY;COUNT=5'],
    ['UID:a', DUE, 'RECURRENCE-ID;TZID=America/Denver:20270405T170000', 'STATUS:COMPLETED'],
  );
  expect(tasks).toMatchObject([
    { status: 'open', dueDate: '2027-04-06', repeat: { count: 4 } },
    { status: 'done', dueDate: '2027-04-05', repeat: null },
  ]);
});

test('keeps a task whose rule is malformed', () => {
  expect(readTask(DUE, 'RRULE:FREQ=OFTEN')).toMatchObject({
    repeat: null,
    notes: 'Repeat: FREQ=OFTEN',
  });
});

test('reports a damaged task by its line and reads the others', () => {
  expect(readTodos([], ['no delimiter here'])).toMatchObject({
    tasks: [{ title: 'Stretch' }],
    notices: [{ line: 6, reason: REASONS.unreadableTask }],
  });
});

test('refuses a truncated file', () => {
  expect(() => readLines(['BEGIN:VCALENDAR', 'BEGIN:VTODO', 'SUMMARY:Str'])).toThrow(
    'line 2 has no end',
  );
});

test('refuses a calendar of events', () => {
  expect(() =>
    readLines(['BEGIN:VCALENDAR', 'BEGIN:VEVENT', 'END:VEVENT', 'END:VCALENDAR']),
  ).toThrow('events but no tasks');
});

test('keeps the address of a linked attachment', () => {
  expect(readTask('ATTACH:https://example.com/plan.pdf').notes).toBe(
    'Attachment: https://example.com/plan.pdf',
  );
});

test('reports an embedded attachment', () => {
  expect(readTodos(['ATTACH;ENCODING=BASE64;VALUE=BINARY:aGk=']).notices).toMatchObject([
    { reason: REASONS.attachedFiles },
  ]);
});
