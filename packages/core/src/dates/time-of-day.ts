import { MINUTE_MS } from './durations';

/** A 24-hour time, `HH:mm`, with no time zone. Values sort correctly as strings. */
export type TimeOfDay = string;

export function toMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** `minuteOfDay` must be in the range 0 to 1439. */
export function toTimeOfDay(minuteOfDay: number): TimeOfDay {
  return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}
