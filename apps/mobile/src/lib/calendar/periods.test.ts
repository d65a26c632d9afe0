import { addPeriods, getMonthRange, getWeekRange, parseLocation } from './periods';

const TODAY = '2027-01-07';

test.each([
  [1, { start: '2027-01-04', end: '2027-01-10' }],
  [0, { start: '2027-01-03', end: '2027-01-09' }],
  [6, { start: '2027-01-02', end: '2027-01-08' }],
])('a week that starts on weekday %i', (weekStart, expected) => {
  expect(getWeekRange(TODAY, weekStart)).toEqual(expected);
});

test.each([
  ['four', '2027-02-14', 1, { start: '2027-02-01', end: '2027-02-28' }],
  ['five', '2027-01-07', 1, { start: '2026-12-28', end: '2027-01-31' }],
  ['six', '2027-01-07', 0, { start: '2026-12-27', end: '2027-02-06' }],
])('a month is padded to %s whole weeks', (_, date, weekStart, expected) => {
  expect(getMonthRange(date, weekStart)).toEqual(expected);
});

test.each([
  ['day', '2027-02-01'],
  ['agenda', '2027-02-01'],
  ['week', '2027-02-07'],
  ['month', '2027-02-28'],
])('the %s after 31 January selects %s', (view, expected) => {
  expect(addPeriods({ view, date: '2027-01-31' }, 1)).toBe(expected);
});

test('valid search parameters are kept', () => {
  const params = { view: 'week', date: '2028-02-29' };
  expect(parseLocation(params, TODAY)).toEqual(params);
});

test.each([
  {},
  { view: 'year', date: '2027-02-30' },
  { view: ['day', 'week'], date: '0001-01-01' },
])('the search parameters %j fall back to this month', (params) => {
  expect(parseLocation(params, TODAY)).toEqual({ view: 'month', date: TODAY });
});
