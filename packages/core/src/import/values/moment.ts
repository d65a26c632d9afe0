import { LIMITS } from '../../constants';
import {
  DAY_MS,
  MINUTE_MS,
  parseLocalDateTime,
  toLocalDateTime,
  toWallClock,
  type WallClock,
} from '../../dates';
import type { Due, SourceTask } from '../source-task';
import { memoize } from './memoize';

/** A date as a file gives it: milliseconds since the Unix epoch, or a wall-clock value. */
export type Moment = number | Due;

const MIN_TIMESTAMP = Date.parse(LIMITS.minDate) + DAY_MS;
const MAX_TIMESTAMP = Date.parse(LIMITS.maxDate);
const NOON = '12:00';

export function isSupportedMoment(moment: Moment): boolean {
  return typeof moment === 'number'
    ? moment >= MIN_TIMESTAMP && moment <= MAX_TIMESTAMP
    : moment.date >= LIMITS.minDate && moment.date <= LIMITS.maxDate;
}

/** Reads a wall-clock time as UTC, for arithmetic that ignores daylight saving. */
function toUtcTimestamp(wallClock: WallClock): number {
  return Date.parse(`${toLocalDateTime(wallClock)}:00Z`);
}

function toUtcWallClock(timestamp: number): WallClock {
  return parseLocalDateTime(new Date(timestamp).toISOString());
}

export function countMinutesBetween(start: WallClock, end: WallClock): number {
  return (toUtcTimestamp(end) - toUtcTimestamp(start)) / MINUTE_MS;
}

/** Returns null when the result is outside the supported years. */
export function addMinutes(wallClock: WallClock, minuteCount: number): WallClock | null {
  const timestamp = toUtcTimestamp(wallClock) + minuteCount * MINUTE_MS;
  return isSupportedMoment(timestamp) ? toUtcWallClock(timestamp) : null;
}

function computeOffsetMs(timestamp: number, timeZone: string): number {
  const minuteStart = Math.floor(timestamp / MINUTE_MS) * MINUTE_MS;
  return toUtcTimestamp(toWallClock(minuteStart, timeZone)) - minuteStart;
}

const getMidnightOffsetReader = memoize((timeZone: string) =>
  memoize((dayIndex: number) => computeOffsetMs(dayIndex * DAY_MS, timeZone)),
);

// An Intl call for each row would dominate a large import. Only a day with a clock change needs one.
function getOffsetMs(timestamp: number, timeZone: string): number {
  const getMidnightOffsetMs = getMidnightOffsetReader(timeZone);
  const dayIndex = Math.floor(timestamp / DAY_MS);
  const offsetMs = getMidnightOffsetMs(dayIndex);
  const isConstant = offsetMs === getMidnightOffsetMs(dayIndex + 1);
  return isConstant ? offsetMs : computeOffsetMs(timestamp, timeZone);
}

export const isTimeZone = memoize((name: string): boolean => {
  try {
    toWallClock(0, name);
    return true;
  } catch {
    return false;
  }
});

export function toDue(moment: Moment | null, timeZone: string): Due | null {
  if (typeof moment !== 'number') return moment;
  return isSupportedMoment(moment) ? toUtcWallClock(moment + getOffsetMs(moment, timeZone)) : null;
}

/** A date without a time counts as noon. Returns null outside the range of a stored timestamp. */
export function toInstant(moment: Moment | null, timeZone: string): number | null {
  if (moment === null) return null;
  if (typeof moment === 'number') {
    return moment > 0 && moment <= MAX_TIMESTAMP ? Math.floor(moment) : null;
  }
  const localTimestamp = toUtcTimestamp({ date: moment.date, time: moment.time ?? NOON });
  const estimate = localTimestamp - getOffsetMs(localTimestamp, timeZone);
  return toInstant(localTimestamp - getOffsetMs(estimate, timeZone), timeZone);
}

export function toCompletion(moment: Moment | null, timeZone: string): SourceTask['completion'] {
  const timestamp = toInstant(moment, timeZone);
  const local = toDue(moment, timeZone);
  return timestamp !== null && local ? { timestamp, date: local.date } : null;
}
