import type { CalendarDate } from './calendar-date';
import { DAY_MS } from './durations';
import type { TimeOfDay } from './time-of-day';

/** A local date and time with no time zone. */
export type WallClock = { date: CalendarDate; time: TimeOfDay };

/** A serialized `WallClock`: `YYYY-MM-DDTHH:mm`. */
export type LocalDateTime = string;

export type Clock = {
  /** Returns milliseconds since the Unix epoch. */
  getNow(): number;
  /** Returns an IANA time zone name. */
  getTimeZone(): string;
};

const formatterCache = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatterCache.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
    formatterCache.set(timeZone, formatter);
  }
  return formatter;
}

// Offsets come from Intl because Hermes caches the zone of `Date` until the app restarts, and
// cannot run the dayjs timezone plugin.
function getUtcOffsetMs(timestamp: number, timeZone: string): number {
  const parts = getFormatter(timeZone).formatToParts(timestamp);
  const getPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  const localTimestamp = Date.UTC(
    getPart('year'),
    getPart('month') - 1,
    getPart('day'),
    getPart('hour'),
    getPart('minute'),
    getPart('second'),
  );
  return localTimestamp - Math.floor(timestamp / 1000) * 1000;
}

export function parseLocalDateTime(value: LocalDateTime): WallClock {
  return { date: value.slice(0, 10), time: value.slice(11, 16) };
}

export function toLocalDateTime({ date, time }: WallClock): LocalDateTime {
  return `${date}T${time}`;
}

export function toWallClock(timestamp: number, timeZone: string): WallClock {
  const localTimestamp = timestamp + getUtcOffsetMs(timestamp, timeZone);
  return parseLocalDateTime(new Date(localTimestamp).toISOString());
}

export function getWallClock(clock: Clock): WallClock {
  return toWallClock(clock.getNow(), clock.getTimeZone());
}

/**
 * Converts a wall-clock time to milliseconds since the Unix epoch. A time that a daylight saving
 * transition skips moves forward by the gap. A time that occurs twice resolves to the first.
 */
export function toTimestamp(wallClock: WallClock, timeZone: string): number {
  const localTimestamp = Date.parse(`${toLocalDateTime(wallClock)}:00Z`);
  const earlierOffset = getUtcOffsetMs(localTimestamp - DAY_MS, timeZone);
  const isValidOffset = (offset: number): boolean =>
    getUtcOffsetMs(localTimestamp - offset, timeZone) === offset;
  if (isValidOffset(earlierOffset)) return localTimestamp - earlierOffset;

  const laterOffset = getUtcOffsetMs(localTimestamp + DAY_MS, timeZone);
  return localTimestamp - (isValidOffset(laterOffset) ? laterOffset : earlierOffset);
}
