import { formatTime } from '@/lib/format/dates';

import { getDeviceWeekStart } from './locale';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ uses24hourClock: false, firstWeekday: 1 }],
}));

test('times follow a device that uses the 12-hour clock', () => {
  expect(formatTime('15:05')).toMatch(/^3:05\sPM$/);
});

test('the week starts on Sunday when the calendar of the device does', () => {
  expect(getDeviceWeekStart()).toBe(0);
});
