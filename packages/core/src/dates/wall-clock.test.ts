import { toTimestamp, toWallClock } from './wall-clock';

test.each([
  ['a skipped time moves an hour later', '2027-03-14', '02:30', '2027-03-14T07:30Z'],
  ['a time after the gap uses the new offset', '2027-03-14', '08:00', '2027-03-14T12:00Z'],
  ['a repeated time resolves to the first', '2027-11-07', '01:30', '2027-11-07T05:30Z'],
  ['a time after the overlap uses the new offset', '2027-11-07', '02:00', '2027-11-07T07:00Z'],
])('%s', (_, date, time, expected) => {
  expect(toTimestamp({ date, time }, 'America/New_York')).toBe(Date.parse(expected));
});

test.each([
  ['Pacific/Auckland', { date: '2027-02-16', time: '09:00' }],
  ['Asia/Kathmandu', { date: '2027-02-16', time: '01:45' }],
  ['Asia/Dubai', { date: '2027-02-16', time: '00:00' }],
  ['Pacific/Honolulu', { date: '2027-02-15', time: '10:00' }],
])('toWallClock converts to %s', (timeZone, expected) => {
  expect(toWallClock(Date.parse('2027-02-15T20:00:30.500Z'), timeZone)).toEqual(expected);
});
