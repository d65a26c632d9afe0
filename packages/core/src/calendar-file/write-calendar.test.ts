import { range } from 'es-toolkit';

import { readEvents } from '@test/calendar-feed/read-events';

import { MAX_EVENTS_PER_KIND, writeCalendar } from '.';

const TODAY = '2027-01-07';
const OPTIONS = {
  today: TODAY,
  now: Date.parse(TODAY),
  timeZone: 'Asia/Tokyo',
  pause: async () => {},
};

async function writeSource(source) {
  const parts = await writeCalendar({ tasks: [], subTasks: [], series: [], ...source }, OPTIONS);
  return parts.join('');
}

function writeTask(fields) {
  const task = { id: 'task', title: 'Pay rent', dueDate: '2027-01-31', status: 'open' };
  return writeSource({ tasks: [{ ...task, dueTime: null, durationMin: null, ...fields }] });
}

function createDailySeries(id) {
  const rule = { id, freq: 'daily', interval: 1, startDate: TODAY, dueTime: null };
  return {
    title: 'Walk',
    dueDate: TODAY,
    durationMin: null,
    occurrenceIndex: 0,
    skippedCount: 0,
    rule,
  };
}

test.each([
  ['an all-day task', {}, '2027-01-31', '2027-02-01'],
  ['a task with no duration', { dueTime: '09:00' }, '2027-01-31 09:00', '2027-01-31 09:30'],
  [
    'a task past midnight',
    { dueTime: '23:30', durationMin: 90 },
    '2027-01-31 23:30',
    '2027-02-01 01:00',
  ],
])('the start and end of %s', async (_, fields, start, end) => {
  expect(readEvents(await writeTask(fields))).toEqual([
    { uid: 'task', title: 'Pay rent', start, end },
  ]);
});

test('times are floating', async () => {
  expect(await writeTask({ dueTime: '09:00' })).toContain('\r\nDTSTART:20270131T090000\r\n');
});

test('a done task has a tick before its title', async () => {
  expect(readEvents(await writeTask({ status: 'done' }))[0].title).toBe('✓ Pay rent');
});

test.each(['Milk, eggs; bread: 2', 'C:\\temp "quoted" <b>', '🌿é字'.repeat(66)])(
  'the title %s is read back unchanged',
  async (title) => {
    expect(readEvents(await writeTask({ title }))[0].title).toBe(title);
  },
);

test.each(['\r\n', '\n', '\r', '\u2028', '\u0085'])(
  '%j in a title starts no new line',
  async (separator) => {
    const calendar = await writeTask({ title: `Call${separator}END:VEVENT` });
    expect(calendar).toContain('\r\nSUMMARY:Call END:VEVENT\r\n');
  },
);

test('no line is longer than 75 octets', async () => {
  const lines = (await writeTask({ title: 'a'.repeat(160) + '🌿'.repeat(40) })).split('\r\n');
  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBe(75);
});

test('a series is projected 12 months ahead', async () => {
  const dates = readEvents(await writeSource({ series: [createDailySeries('rule')] })).map(
    ({ start }) => start,
  );
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([365, '2027-01-08', '2028-01-07']);
});

test('at the event limit, every series loses its most distant occurrences', async () => {
  const calendar = await writeSource({
    series: range(MAX_EVENTS_PER_KIND / 2).map(createDailySeries),
  });
  expect([...new Set(calendar.match(/(?<=DTSTART;VALUE=DATE:)\d+/g))]).toEqual([
    '20270108',
    '20270109',
  ]);
});
