import { getEarliestStartDate } from './start-date';

test.each([
  [[], '2027-01-07'],
  [[0, 14], '2027-01-07'],
  [[-1, -7, 2], '2027-01-14'],
])('items with the offsets %j can start on %s', (dayOffsets, expected) => {
  const items = dayOffsets.map((dayOffset) => ({ dayOffset }));
  expect(getEarliestStartDate(items, '2027-01-07')).toBe(expected);
});
