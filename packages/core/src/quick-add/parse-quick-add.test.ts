import fs from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { repeatRuleFieldsSchema, taskFieldsSchema } from '../records';
import { analyzeQuickAdd, parseQuickAdd } from './parse-quick-add';

// Thursday at 10:00, in the zone of the process.
const OPTIONS = { now: new Date(2027, 0, 7, 10), locale: 'en-US', weekStart: 1 };
const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');

/** Lines whose result differs from their label. */
const KNOWN_MISREADINGS = [
  // The correct reading takes knowledge of the world.
  'Run 5k in 25 minutes',
  'Book Ruby Tuesday for the team',
  'Watch Any Given Sunday',
  // Words stay in the title, because a rule for them would misread other lines.
  'collect prescription after 2pm today',
  'check support queue mon-fri at 11am',
  'approve timesheets before lunch tomorrow',
  'get milk on way home 2day',
  'send slides to nina by 3',
  'grant application deadline feb 15',
  'passport photos sat boots or timpsons',
  'pick up rx today after 2pm',
  'get comments back to Raj by 5',
  // No single meaning: weeknights can start on Sunday, and business days depend on public holidays.
  'pack lunches every weeknight',
  'check on passport app in 10 business days',
  // The label has a count, and the result has the equivalent end date.
  'antibiotics every day at 8pm for 7 days',
];

const cases = fs
  .readdirSync(FIXTURE_DIRECTORY)
  .flatMap((name) => fs.readFileSync(path.join(FIXTURE_DIRECTORY, name), 'utf8').trim().split('\n'))
  .map((line) => JSON.parse(line));

describe('model-labelled lines', () => {
  test.each(cases.filter(({ text }) => !KNOWN_MISREADINGS.includes(text)))('$text', (line) => {
    expect(parseQuickAdd(line.text, OPTIONS)).toStrictEqual(line.expect);
  });
});

describe('options', () => {
  test.each([
    ['Call at 9am', '2027-01-20'],
    ['Call every Friday', '2027-01-22'],
    ['Call tomorrow', '2027-01-08'],
    ['Call', undefined],
  ])('with a default date, "%s" is due on %s', (text, expected) => {
    expect(parseQuickAdd(text, { ...OPTIONS, defaultDate: '2027-01-20' }).dueDate).toBe(expected);
  });

  test.each([
    ['en-US', '2027-03-04'],
    ['en-GB', '2027-04-03'],
    ['de-DE', '2027-04-03'],
    ['ja-JP', '2027-03-04'],
  ])('reads a numeric date in the order of %s', (locale, expected) => {
    expect(parseQuickAdd('Dentist on 3/4', { ...OPTIONS, locale }).dueDate).toBe(expected);
  });

  test.each(['Mar 12', '12 March', '2027-03-12'])('reads "%s" in a day-first locale', (date) => {
    const result = parseQuickAdd(`Dentist ${date}`, { ...OPTIONS, locale: 'en-GB' });
    expect(result.dueDate).toBe('2027-03-12');
  });

  test.each([
    [0, '2027-01-10'],
    [1, '2027-01-17'],
  ])('finds "next Sunday" when weeks start on day %i', (weekStart, expected) => {
    expect(parseQuickAdd('Hike next Sunday', { ...OPTIONS, weekStart }).dueDate).toBe(expected);
  });

  test.each([
    ['Pacific/Auckland', '2027-01-08'],
    ['America/Los_Angeles', '2027-01-07'],
  ])('reads now in %s', (timeZone, expected) => {
    const options = { ...OPTIONS, now: new Date('2027-01-07T20:00Z'), timeZone };
    expect(parseQuickAdd('Pay today', options).dueDate).toBe(expected);
  });
});

describe('calendar boundaries', () => {
  test.each([
    ['2027-01-31T10:00', 'Renew in a month', '2027-02-28', undefined],
    ['2027-02-10T10:00', 'Pay on the 30th', '2027-03-30', undefined],
    ['2027-02-10T10:00', 'Pay every month on the 30th', '2027-02-28', undefined],
    ['2027-03-01T10:00', 'Celebrate Feb 29', '2028-02-29', undefined],
    ['2027-01-07T18:00', 'Pay Jan 7', '2027-01-07', undefined],
    ['2027-12-31T23:30', 'Call in 45 min', '2028-01-01', '00:15'],
    ['2027-01-07T10:00', 'Call at midnight', '2027-01-08', '00:00'],
    ['2027-01-07T10:00', 'Call Thursday at 9am', '2027-01-14', '09:00'],
    ['2027-01-07T10:00', 'Call today at 9am', '2027-01-07', '09:00'],
    ['2027-01-07T21:00', 'Call tonight', '2027-01-07', undefined],
    ['2027-01-07T21:00', 'Watch the eclipse tonight at 1am', '2027-01-08', '01:00'],
    ['2027-01-20T10:00', 'Pay by the end of January', '2027-01-31', undefined],
    ['2027-01-10T10:00', 'Rest this weekend', '2027-01-10', undefined],
  ])('at %s, "%s" is due on %s', (now, text, expectedDate, expectedTime) => {
    const { dueDate, dueTime } = parseQuickAdd(text, { ...OPTIONS, now: new Date(now) });
    expect([dueDate, dueTime]).toEqual([expectedDate, expectedTime]);
  });
});

describe('text that stays as typed', () => {
  test.each([
    'Party on Feb 30 at 3pm',
    'Party on Feb 29, 2027',
    'Call at 25:00',
    'Rotate keys every 100 days',
    'Rotate keys every 0 days',
    'Fast for 36 hours',
    'Pay on the fifth Monday of every month',
    'Log the call yesterday at 3pm',
    'Conference Mon-Wed at 9am',
    'Finish month end',
    'Ask every PM',
    'Plan taco Tuesdays',
    'Stop working weekends',
    'Book a table for 6ish',
    'Trim the clip to ~1:30',
    `File it #${'a'.repeat(41)}`,
    '<b>Bold</b>  "quoted" שלום 👩‍👩‍👧',
    'tomorrow',
  ])('%s', (text) => {
    expect(parseQuickAdd(text, OPTIONS)).toStrictEqual({ title: text });
  });

  test('a line far over the title limit', () => {
    const text = `${'word '.repeat(100_000)}tomorrow`;
    expect(parseQuickAdd(text, OPTIONS)).toStrictEqual({ title: text });
  });
});

test.each([
  ['Escape &amp; tomorrow', 'Escape &amp;'],
  ['Call Mum tomorrow :)', 'Call Mum :)'],
  ['Pay Jo (cash, tomorrow)', 'Pay Jo (cash)'],
])('the title of "%s" keeps its own punctuation', (text, expected) => {
  expect(parseQuickAdd(text, OPTIONS).title).toBe(expected);
});

test('"once a week on Monday" starts on the coming Monday', () => {
  expect(parseQuickAdd('Swim once a week on Monday', OPTIONS).dueDate).toBe('2027-01-11');
});

test.each([
  ['Shift Friday 6:00-14:00', '06:00', 480],
  ['Swim Friday 6:30am-8:00', '06:30', 90],
  ['Prepare dinner Friday 9:00-13:00', '09:00', 240],
])('"%s" starts in the half of the day that its range states', (text, dueTime, durationMin) => {
  expect(parseQuickAdd(text, OPTIONS)).toMatchObject({ dueTime, durationMin });
});

describe('a request for a reminder', () => {
  test.each([
    ['Remind me to call Mum tomorrow at 6pm', 'Call Mum', '18:00', 0],
    ['Remind me tomorrow at 6pm to call Mum', 'Call Mum', '18:00', 0],
    ['tomorrow remind me to call Mum', 'Call Mum', undefined, 0],
    ['please remind me about iPhone repair tomorrow', 'iPhone repair', undefined, 0],
    ['Dentist Friday 3pm, remind me 30 min before', 'Dentist', '15:00', 30],
    ['Flight Friday 9am and remind me 3 hours early', 'Flight', '09:00', 180],
    ['Rent due Friday remind me the day before', 'Rent', undefined, 1440],
    ['MOT Friday remind me a week in advance #Car', 'MOT', undefined, 10_080],
  ])('"%s" sets one', (text, title, dueTime, reminderOffsetMin) => {
    const result = parseQuickAdd(text, OPTIONS);
    expect(result).toMatchObject({ title, dueDate: '2027-01-08', reminderOffsetMin });
    expect(result.dueTime).toBe(dueTime);
  });

  test.each([
    'Remind Tom about the report',
    'Ask Tom to remind me',
    'Have Tom remind me about the keys',
    'Print photos that remind me of home',
    'Renew passport remind me 2 weeks before',
  ])('"%s" sets none', (text) => {
    expect(parseQuickAdd(text, OPTIONS)).toStrictEqual({ title: text });
  });
});

describe('a range with no am or pm', () => {
  test.each([
    ['Lab today 11-12', '11:00', 60],
    ['Lab every Monday 10-11', '10:00', 60],
    ['Lab every weekday 9-5', '09:00', 480],
    ['Lab Tuesday 2-5', '14:00', 180],
    ['Lab Tuesday 12-1', '12:00', 60],
    ['Lab Tuesday 14-16', '14:00', 120],
    ['Lab Wed 9:30-11', '09:30', 90],
    ['Lab Friday from 2 to 4', '14:00', 120],
  ])('is a time after the day in "%s"', (text, dueTime, durationMin) => {
    expect(parseQuickAdd(text, OPTIONS)).toMatchObject({ title: 'Lab', dueTime, durationMin });
  });

  test.each([
    'Read pages 10-12 tomorrow',
    'Buy tomorrow 3-4 lemons',
    'Write up Saturday 3-1',
    'Shift Saturday 7-9',
  ])('is not a time in "%s"', (text) => {
    expect(parseQuickAdd(text, OPTIONS).dueTime).toBeUndefined();
  });
});

test.each([
  'Swim every week starting 5 April 3 times',
  'Swim 5 April 20 min',
  'Swim 5 April 2 hours',
])('in "%s" the number with a unit is not the day', (text) => {
  expect(parseQuickAdd(text, OPTIONS)).toMatchObject({ title: 'Swim', dueDate: '2027-04-05' });
});

describe('analyzeQuickAdd', () => {
  const text = 'Dentist on Friday at 3pm #Health';

  test('reports the range of each field', () => {
    const { spans } = analyzeQuickAdd(text, OPTIONS);
    expect(spans.map(({ field, start, end }) => [field, text.slice(start, end)])).toEqual([
      ['date', 'on Friday'],
      ['time', 'at 3pm'],
      ['category', '#Health'],
    ]);
  });

  test('leaves an excluded range in the title', () => {
    const timeSpans = analyzeQuickAdd(text, OPTIONS).spans.filter(({ field }) => field === 'time');
    expect(analyzeQuickAdd(text, OPTIONS, timeSpans).result).toStrictEqual({
      title: 'Dentist at 3pm',
      dueDate: '2027-01-08',
      category: 'Health',
    });
  });

  test('parses phrases before a title has been typed', () => {
    expect(analyzeQuickAdd('tomorrow', OPTIONS).result).toEqual({
      title: '',
      dueDate: '2027-01-08',
    });
  });
});

describe('properties', () => {
  const PARAMETERS = { seed: 7, numRuns: 3000 };
  const wordRuns = cases.flatMap(({ text }) => {
    const words = text.split(' ');
    return words.flatMap((word: string, index: number) => [
      word,
      words.slice(index, index + 3).join(' '),
    ]);
  });
  const anyLine = fc
    .array(
      fc.oneof(
        { weight: 8, arbitrary: fc.constantFrom<string>(...wordRuns) },
        { weight: 1, arbitrary: fc.nat(3000).map(String) },
        { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 6 }) },
      ),
    )
    .map((parts) => parts.join(' '));
  const listWords = (text: string) => text.match(/[\p{L}\p{N}\p{S}]+/gu) ?? [];

  test('every word is in the title or in a reported span', () => {
    const property = fc.property(anyLine, (text) => {
      const { result, spans } = analyzeQuickAdd(text, OPTIONS);
      const parts = [result.title, ...spans.map(({ start, end }) => text.slice(start, end))];
      expect(parts.flatMap(listWords).sort()).toEqual(listWords(text).sort());
    });
    fc.assert(property, PARAMETERS);
  });

  test('every span sets its field', () => {
    const property = fc.property(anyLine, (text) => {
      const { result, spans } = analyzeQuickAdd(text, OPTIONS);
      const values = {
        ...result,
        date: result.dueDate,
        time: result.dueTime,
        duration: result.durationMin,
        repeatEnd: result.repeat?.endType,
        reminder: result.reminderOffsetMin,
        tag: result.tags,
      };
      expect(spans.filter(({ field }) => values[field] === undefined)).toEqual([]);
    });
    fc.assert(property, PARAMETERS);
  });

  test('every result is within the limits of the records', () => {
    const property = fc.property(anyLine, (text) => {
      const { repeat = { freq: 'daily', interval: 1 }, ...fields } = parseQuickAdd(text, OPTIONS);
      const task = { ...fields, title: 'Task', createdAt: 0 };
      const rule = { ...repeat, startDate: fields.dueDate ?? '2027-01-07' };
      expect(taskFieldsSchema.safeParse(task).error).toBeUndefined();
      expect(repeatRuleFieldsSchema.safeParse(rule).error).toBeUndefined();
    });
    fc.assert(property, PARAMETERS);
  });
});

test.each(['every day', 'each week', 'every other day'])('a bare time follows "%s"', (repeat) => {
  const options = { now: new Date(2027, 0, 7, 10), locale: 'en-US', weekStart: 1 };
  expect(parseQuickAdd(`Pills ${repeat} 8:00`, options)).toMatchObject({
    title: 'Pills',
    dueTime: '08:00',
  });
});
