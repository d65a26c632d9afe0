import { type CalendarDate, toWallClock } from '@fernday/core/dates';

import { formatDue } from './dates';

/** Returns text such as "Today, 09:30". `now` is the state of `useCurrentTime`. */
export function formatTimestamp(
  timestamp: number,
  now: { date: CalendarDate; timeZone: string },
): string {
  const { date, time } = toWallClock(timestamp, now.timeZone);
  return formatDue(date, time, now.date);
}
