import { describeDay, formatTimeSpan } from './labels';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

test('a day is described with its counts and category names', () => {
  const markers = [
    { category: { name: 'Work' } },
    { category: undefined },
    { category: { name: 'Home' } },
  ];

  const description = describeDay(
    '2027-01-07',
    { itemCount: 3, doneCount: 1, markers },
    { isToday: true },
  );

  expect(description).toMatch(/^Thursday,? 7 January, today, 3 tasks, 1 done, Work, Home$/);
});

test('a span that crosses midnight ends at a time of the next day', () => {
  expect(formatTimeSpan({ startMin: 23 * 60, durationMin: 150 })).toBe('23:00 – 01:30');
});
