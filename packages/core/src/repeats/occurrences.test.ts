import { getNextOccurrence, projectDueDates } from './occurrences';

const daily = { freq: 'daily', interval: 1, startDate: '2027-07-05' };
const first = { dueDate: '2027-07-05', occurrencesMade: 0 };

test.each([
  [{ freq: 'monthly', interval: 3 }, '2027-11-30', '2028-02-29'],
  [{ freq: 'monthly', interval: 3, monthDay: 20 }, '2027-11-02', '2028-02-20'],
  [{ freq: 'weekly', interval: 2 }, '2027-07-08', '2027-07-22'],
  [{ freq: 'daily', interval: 3 }, '2027-07-01', '2027-07-04'],
])('the completion anchor counts %j from %s', (pattern, completedOn, expected) => {
  const rule = { ...daily, ...pattern, anchor: 'completion' };
  expect(getNextOccurrence(rule, first, completedOn).dueDate).toBe(expected);
});

test('a projection stops at count, including occurrences before the requested range', () => {
  const rule = { ...daily, endType: 'count', count: 5 };
  expect([...projectDueDates(rule, first, '2027-07-08')]).toEqual(['2027-07-08', '2027-07-09']);
});

test('a projection excludes the current occurrence', () => {
  const [date] = projectDueDates(daily, first, '2027-07-01');
  expect(date).toBe('2027-07-06');
});

test('a projection can start in a later century', () => {
  const [date] = projectDueDates(daily, first, '2500-01-01');
  expect(date).toBe('2500-01-01');
});

test('a completion-anchored rule has no projection', () => {
  expect([...projectDueDates({ ...daily, anchor: 'completion' }, first, '2027-07-01')]).toEqual([]);
});
