import { toWallClock } from '@fernday/core/dates';

import { useCurrentTime, useToday } from '@/lib/time/current-time';

import { formatDue } from './dates';

/** Returns a function that formats an instant in local time, as "Yesterday, 09:30". */
export function useTimestampFormatter(): (timestamp: number) => string {
  const today = useToday();
  const timeZone = useCurrentTime((currentTime) => currentTime.timeZone);
  return (timestamp) => {
    const { date, time } = toWallClock(timestamp, timeZone);
    return formatDue(date, time, today);
  };
}
