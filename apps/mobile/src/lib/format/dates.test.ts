import { formatDate } from './dates';

jest.mock('@/lib/platform/locale', () => ({
  getDeviceLocale: () => 'en-GB-u-ca-persian',
  getDeviceHourCycle: () => 'h23',
}));

test('a date is Gregorian in a locale that has another calendar', () => {
  expect(formatDate('2027-01-07', 'shortWithYear')).toBe('7 Jan 2027');
});
