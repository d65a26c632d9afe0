import dayjs, { type Dayjs } from 'dayjs';
import utcPlugin from 'dayjs/plugin/utc.js';

import { DAY_MS, DAYS_PER_WEEK } from './durations';

dayjs.extend(utcPlugin);

/** A calendar date, `YYYY-MM-DD`, with no time zone. Values sort correctly as strings. */
export type CalendarDate = string;

// Arithmetic runs in UTC, where every day lasts 24 hours.
function parseDate(date: CalendarDate): Dayjs {
  return dayjs.utc(Date.parse(date));
}

function serializeDate(value: Dayjs): CalendarDate {
  return value.toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return serializeDate(dayjs.utc(Date.parse(date) + dayCount * DAY_MS));
}

/** A day of the month that the target month lacks becomes that month's last day. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return serializeDate(parseDate(date).add(monthCount, 'month'));
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

/** Counts month boundaries, ignoring the day of the month. */
export function countMonthsBetween(start: CalendarDate, end: CalendarDate): number {
  const [first, last] = [parseDate(start), parseDate(end)];
  return (last.year() - first.year()) * 12 + last.month() - first.month();
}

/** Returns 0 (Sunday) to 6 (Saturday). */
export function getWeekday(date: CalendarDate): number {
  return parseDate(date).day();
}

export function getMonthDay(date: CalendarDate): number {
  return parseDate(date).date();
}

/** Counts the days from weekday `start` forward to weekday `end`: 0 to 6. */
export function getWeekdayOffset(start: number, end: number): number {
  return (end - start + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function getStartOfWeek(date: CalendarDate, weekStart: number): CalendarDate {
  return addDays(date, -getWeekdayOffset(weekStart, getWeekday(date)));
}

/** Returns `monthDay` in the month of `date`, clamped to that month's last day. */
export function setMonthDay(date: CalendarDate, monthDay: number): CalendarDate {
  const value = parseDate(date);
  return serializeDate(value.date(Math.min(monthDay, value.daysInMonth())));
}

export function getStartOfMonth(date: CalendarDate): CalendarDate {
  return setMonthDay(date, 1);
}

export function getEndOfMonth(date: CalendarDate): CalendarDate {
  return setMonthDay(date, 31);
}

export function listDates(start: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(start, index));
}

export function listWeekdays(weekStart: number): number[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => (weekStart + index) % DAYS_PER_WEEK);
}
