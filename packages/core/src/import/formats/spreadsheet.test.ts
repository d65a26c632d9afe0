import { listTitles, readLines } from '@test/import/read';

import { REASONS } from '../reasons';

const CLEAN_LINES = [
  'title,due,priority,category,status,notes',
  'Pay rent,2027-04-21 09:30,high,Bills,open,By transfer',
  'Café,2027-04-22,none,,done,',
];

test("reads Fernday's own export", () => {
  expect(readLines(CLEAN_LINES)).toMatchObject({
    notices: [],
    tasks: [
      {
        title: 'Pay rent',
        dueDate: '2027-04-21',
        dueTime: '09:30',
        priority: 'high',
        category: 'Bills',
        status: 'open',
        notes: 'By transfer',
      },
      {
        title: 'Café',
        dueDate: '2027-04-22',
        allDay: true,
        priority: 'none',
        category: null,
        status: 'done',
        notes: '',
      },
    ],
  });
});

test('removes the apostrophe that escapes a formula, and no other', () => {
  expect(listTitles(readLines(['title', "'=1+1", "'@home", "'tis time"]).tasks)).toEqual([
    '=1+1',
    '@home',
    "'tis time",
  ]);
});

test.each([
  ['semicolons', (lines) => lines.map((line) => line.replaceAll(',', ';'))],
  ['tabs', (lines) => lines.map((line) => line.replaceAll(',', '\t'))],
  ['spaces around cells', (lines) => lines.map((line) => line.replaceAll(',', ' , '))],
  ['a byte-order mark', ([header, ...rows]) => [`\uFEFF${header}`, ...rows]],
  ['mixed line endings', ([header, ...rows]) => [`${header}\r`, ...rows]],
  ['an upper-case header', ([header, ...rows]) => [header.toUpperCase(), ...rows]],
  [
    'upper-case values',
    (lines) => lines.map((line) => line.replace(/high|done/, (word) => word.toUpperCase())),
  ],
  [
    'other column names',
    ([, ...rows]) => ['Task Name,Due Date,Importance,List,State,Description', ...rows],
  ],
  ['empty rows', (lines) => lines.flatMap((line) => ['', line, ',,,,,'])],
  ['a title above the header', (lines) => ['Tasks', 'Exported in March', ...lines]],
  ['a repeated header', (lines) => [...lines, lines[0]]],
  ['an empty first column', (lines) => lines.map((line) => `,${line}`)],
])('reads a file with %s like the clean file', (_, createVariant) => {
  expect(readLines(createVariant(CLEAN_LINES))).toEqual(readLines(CLEAN_LINES));
});

test.each([
  ['2027/4/21', null],
  ['21/04/2027', null],
  ['4/21/27', null],
  ['21.4.2027', null],
  ['20270421', null],
  ['21-Apr-27', null],
  ['April 21st, 2027', null],
  ['Wednesday, 21 April 2027', null],
  ['Wed 4/21/2027', null],
  ['46498', null],
  ['2027-04-21 00:00:00', null],
  ['2027-04-21 00:00', '00:00'],
  ['46498.75', '18:00'],
  ['4/21/2027 12:05 AM', '00:05'],
  ['21 Apr 2027 6pm', '18:00'],
  ['2027-04-21T12:00:00-05:00', '18:00'],
])('reads the date "%s"', (text, dueTime) => {
  expect(readLines(['title;due', `Pay;${text}`])).toMatchObject({
    tasks: [{ dueDate: '2027-04-21', dueTime }],
    notices: [],
  });
});

test.each(['2027-02-30', '31/31/2027', '0001-01-01', 'May', 'after the move'])(
  'keeps the unreadable date "%s" in the notes',
  (text) => {
    expect(readLines(['Title,Due', `Pay,${text}`])).toMatchObject({
      tasks: [{ dueDate: null, notes: `Due: ${text}` }],
      notices: [{ line: 2, reason: REASONS.unreadableDate }],
    });
  },
);

describe('order of day and month', () => {
  const lines = ['title,due', 'Pay,03/04/2027'];

  test('is asked for when no date settles it', () => {
    expect(readLines(lines).ambiguousDate).toEqual({
      text: '03/04/2027',
      line: 2,
      dayFirst: '2027-04-03',
      monthFirst: '2027-03-04',
    });
  });

  test.each([
    ['en-GB', '2027-04-03'],
    ['en-US', '2027-03-04'],
  ])('defaults to the order of %s', (locale, dueDate) => {
    expect(readLines(lines, { locale }).tasks[0].dueDate).toBe(dueDate);
  });

  test('follows the answer', () => {
    expect(readLines(lines, { dateOrder: 'monthFirst' }).tasks[0].dueDate).toBe('2027-03-04');
  });

  test('is settled by another date in the file', () => {
    expect(readLines([...lines, 'Call,03/25/2027'])).toMatchObject({
      ambiguousDate: null,
      tasks: [{ dueDate: '2027-03-04' }, {}],
    });
  });

  test('is asked for when the file mixes both orders', () => {
    expect(readLines([...lines, 'Call,03/25/2027', 'Walk,25/03/2027']).ambiguousDate?.text).toBe(
      '03/04/2027',
    );
  });
});

test('keeps unknown columns in the notes', () => {
  expect(readLines(['Task,Room', 'Paint,Hall']).tasks[0].notes).toBe('Room: Hall');
});

test('keeps cells past the header in the notes', () => {
  expect(readLines(['title,notes', 'Paint,Blue,two coats']).tasks[0].notes).toBe(
    'Blue\n\nMore: two coats',
  );
});

test('keeps the commas of a one-column list', () => {
  expect(readLines(['To do', 'Eggs, milk']).tasks[0].title).toBe('Eggs, milk');
});

test.each([
  ['x', null],
  ['2027-01-05', '2027-01-05'],
])('reads "%s" in a Completed column as done', (text, completedOn) => {
  expect(readLines(['Task,Completed', `Paint,${text}`]).tasks[0]).toMatchObject({
    status: 'done',
    completedOn,
  });
});

test('counts lines through multi-line cells in a file of several chunks', () => {
  const rows = Array.from(
    { length: 5000 },
    (_, index) => `Task ${index},,"First, ""quoted""\nsecond"`,
  );
  const { tasks, notices } = readLines(['title,due,notes', ...rows, 'Last,never,']);
  expect(tasks.filter((task) => task.notes === 'First, "quoted"\nsecond')).toHaveLength(5000);
  expect(notices).toMatchObject([{ line: 10_002 }]);
});

test('refuses an unclosed quotation mark, which would swallow the later rows', () => {
  expect(() => readLines(['title,notes', 'Paint,"Blue', 'Sand,'])).toThrow(
    'Line 2 has a quotation mark',
  );
});

test('refuses a table without a title column', () => {
  expect(() => readLines(['amount,due', '4,2027-01-01'])).toThrow('No title column');
});

test.each([
  ['1:30', 90],
  ['1h 30m', 90],
  ['1,5 hours', 90],
  ['1,200', 1200],
])('reads the duration "%s"', (text, durationMin) => {
  expect(readLines(['title;duration', `Paint;${text}`]).tasks[0].durationMin).toBe(durationMin);
});

test('skips a last row that holds totals, and says so', () => {
  expect(readLines(['title,minutes', 'Paint,30', 'Total,30'])).toMatchObject({
    tasks: [{ title: 'Paint' }],
    notices: [{ line: 3, reason: REASONS.totalRow }],
  });
});
