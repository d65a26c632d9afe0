import { readFileSync } from 'node:fs';
import path from 'node:path';

import { nextDueDate } from './next-due-date';

function readCases(fileName) {
  const text = readFileSync(path.join(__dirname, 'fixtures', fileName), 'utf8');
  return text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

function listNextDates(rule, dateCount) {
  let date = rule.startDate;
  return Array.from({ length: dateCount }, () => (date = nextDueDate(rule, date)));
}

// repeats.jsonl was computed with python-dateutil. The other file holds RFC 5545's examples.
describe.each(['repeats.jsonl', 'repeats-rfc5545.jsonl'])('%s', (fileName) => {
  test.each(readCases(fileName))('$rule from $due', ({ rule, weekStart, due, next }) => {
    expect(listNextDates({ ...rule, weekStart, startDate: due }, next.length)).toEqual(next);
  });
});

test.each([
  ['2027-01-30', ['2027-02-28', '2027-03-30']],
  ['2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
  ['2027-01-28', ['2027-02-28', '2027-03-28']],
])('a monthly rule from %s clamps to February and returns to its day', (startDate, expected) => {
  const rule = { freq: 'monthly', interval: 1, startDate };
  expect(listNextDates(rule, expected.length)).toEqual(expected);
});

test('a yearly rule from a leap day returns to the next leap day', () => {
  const rule = { freq: 'monthly', interval: 12, startDate: '2028-02-29' };
  expect(listNextDates(rule, 4)).toEqual(['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']);
});

test.each([
  [1, '2027-03-07'],
  [0, '2027-03-14'],
])('weekStart %i decides which week a Sunday belongs to', (weekStart, expected) => {
  const rule = {
    freq: 'weekly',
    interval: 2,
    weekdays: [2, 0],
    startDate: '2027-03-02',
    weekStart,
  };
  expect(nextDueDate(rule, '2027-03-02')).toBe(expected);
});

test('endDate is inclusive', () => {
  const rule = {
    freq: 'daily',
    interval: 1,
    startDate: '2027-03-01',
    endType: 'onDate',
    endDate: '2027-03-02',
  };
  expect(listNextDates(rule, 2)).toEqual(['2027-03-02', null]);
});

test('no date precedes startDate', () => {
  const rule = { freq: 'daily', interval: 1, startDate: '2027-03-10' };
  expect(nextDueDate(rule, '2027-03-01')).toBe('2027-03-10');
});
