import {
  type CalendarDate,
  MINUTES_PER_DAY,
  parseLocalDateTime,
  toWallClock,
} from '@fernday/core/dates';

import type { ReminderTiming } from '@/lib/reminders/reminder-draft';

import { formatDue } from './dates';
import { formatCount, formatDuration } from './quantities';

/** Returns "At the due time", "10 min before" or "1 day 2 h before". */
export function formatReminderOffset(offsetMin: number): string {
  if (offsetMin === 0) return 'At the due time';
  const dayCount = Math.floor(offsetMin / MINUTES_PER_DAY);
  const remainderMin = offsetMin % MINUTES_PER_DAY;
  const parts = [
    dayCount > 0 && formatCount(dayCount, 'day'),
    remainderMin > 0 && formatDuration(remainderMin),
  ];
  return `${parts.filter(Boolean).join(' ')} before`;
}

/** Returns the offset ("10 min before") or the fixed time ("Tomorrow, 08:00"). */
export function formatReminder(timing: ReminderTiming, today: CalendarDate): string {
  if (timing.fireAt === null) return formatReminderOffset(timing.offsetMin ?? 0);
  const { date, time } = parseLocalDateTime(timing.fireAt);
  return formatDue(date, time, today);
}

export function formatAlertTime(
  timestamp: number,
  now: { date: CalendarDate; timeZone: string },
): string {
  const { date, time } = toWallClock(timestamp, now.timeZone);
  return formatDue(date, time, now.date);
}
