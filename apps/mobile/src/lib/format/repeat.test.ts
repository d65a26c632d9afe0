import { formatRepeat, formatRepeatShort } from './repeat';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

const daily = { freq: 'daily', interval: 1 };
const weekly = { freq: 'weekly', interval: 1 };
const monthly = { freq: 'monthly', interval: 1 };
const yearly = { freq: 'monthly', interval: 12 };

test.each([
  ['Every day', daily],
  ['Every 3 days', { ...daily, interval: 3 }],
  ['Every workday', { ...weekly, weekdays: [5, 4, 3, 2, 1] }],
  ['Every week', weekly],
  ['Every week on Thursday', { ...weekly, startDate: '2027-01-07' }],
  ['Every 2 weeks on Monday, Tuesday and Sunday', { ...weekly, interval: 2, weekdays: [0, 1, 2] }],
  ['Every week on Sunday and Tuesday', { ...weekly, weekdays: [0, 2], weekStart: 0 }],
  ['Every month on the 22nd', { ...monthly, monthDay: 22 }],
  ['Every month on the 11th', { ...monthly, startDate: '2027-01-11' }],
  ['Every month on the last day', { ...monthly, monthDay: 31 }],
  ['Every month on the last Friday', { ...monthly, nthWeekday: { n: -1, weekday: 5 } }],
  ['Every year on the 29th of February', { ...yearly, startDate: '2028-02-29' }],
  ['Every 2 years', { ...monthly, interval: 24 }],
  ['Every day, 6 times', { ...daily, endType: 'count', count: 6 }],
  ['Every day, until 1 Mar 2027', { ...daily, endType: 'onDate', endDate: '2027-03-01' }],
  ['Every week after completion', { ...weekly, anchor: 'completion', startDate: '2027-01-07' }],
])('formatRepeat returns "%s"', (expected, rule) => {
  expect(formatRepeat(rule)).toBe(expected);
});

test.each([
  ['Daily', daily],
  ['Workdays', { ...weekly, weekdays: [1, 2, 3, 4, 5] }],
  ['Weekly', { ...weekly, weekdays: [1] }],
  ['Mon, Thu', { ...weekly, weekdays: [1, 4] }],
  ['Every 2 weeks', { ...weekly, interval: 2, weekdays: [1, 4] }],
  ['Yearly', yearly],
])('formatRepeatShort returns "%s"', (expected, rule) => {
  expect(formatRepeatShort(rule)).toBe(expected);
});
