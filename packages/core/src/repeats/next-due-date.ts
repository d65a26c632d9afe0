import { LIMITS } from '../constants';
import {
  addDays,
  addMonths,
  type CalendarDate,
  countDaysBetween,
  countMonthsBetween,
  getEndOfMonth,
  getMonthDay,
  getStartOfMonth,
  getStartOfWeek,
  getWeekday,
  getWeekdayOffset,
  setMonthDay,
} from '../dates';
import type { FieldsInput } from '../records';

/** A repeat rule in which the fields that have a default are optional. */
export type Recurrence = FieldsInput<'repeatRule'>;

const DEFAULT_WEEK_START = 1;

function getDateInMonth(rule: Recurrence, monthStart: CalendarDate): CalendarDate {
  if (!rule.nthWeekday)
    return setMonthDay(monthStart, rule.monthDay ?? getMonthDay(rule.startDate));

  const { n, weekday } = rule.nthWeekday;
  if (n === -1) {
    const monthEnd = getEndOfMonth(monthStart);
    return addDays(monthEnd, -getWeekdayOffset(weekday, getWeekday(monthEnd)));
  }
  return addDays(monthStart, getWeekdayOffset(getWeekday(monthStart), weekday) + (n - 1) * 7);
}

function findDailyDate(rule: Recurrence, earliest: CalendarDate): CalendarDate {
  const periodIndex = Math.ceil(countDaysBetween(rule.startDate, earliest) / rule.interval);
  return addDays(rule.startDate, periodIndex * rule.interval);
}

function findWeeklyDate(rule: Recurrence, earliest: CalendarDate): CalendarDate {
  const weekStart = rule.weekStart ?? DEFAULT_WEEK_START;
  const weekdays = rule.weekdays?.length ? rule.weekdays : [getWeekday(rule.startDate)];
  const dayOffsets = weekdays.map((weekday) => getWeekdayOffset(weekStart, weekday));
  const periodDays = rule.interval * 7;
  const earliestOffset =
    countDaysBetween(getStartOfWeek(rule.startDate, weekStart), earliest) % periodDays;
  const distances = dayOffsets.map((offset) => (offset - earliestOffset + periodDays) % periodDays);
  return addDays(earliest, Math.min(...distances));
}

function findMonthlyDate(rule: Recurrence, earliest: CalendarDate): CalendarDate {
  const periodIndex = Math.ceil(countMonthsBetween(rule.startDate, earliest) / rule.interval);
  const monthStart = addMonths(getStartOfMonth(rule.startDate), periodIndex * rule.interval);
  const date = getDateInMonth(rule, monthStart);
  return date >= earliest ? date : getDateInMonth(rule, addMonths(monthStart, rule.interval));
}

const DATE_FINDERS = { daily: findDailyDate, weekly: findWeeklyDate, monthly: findMonthlyDate };

export function isPastEndDate(rule: Recurrence, date: CalendarDate): boolean {
  const endDate = rule.endType === 'onDate' ? rule.endDate : null;
  return date > (endDate ?? LIMITS.maxDate);
}

/**
 * Returns the first date of `rule` that is later than `after`, or null past `rule.endDate`.
 * It ignores `rule.count` and `rule.anchor`, which depend on the task: see `getNextOccurrence`.
 */
export function nextDueDate(rule: Recurrence, after: CalendarDate): CalendarDate | null {
  const earliest = after < rule.startDate ? rule.startDate : addDays(after, 1);
  const date = DATE_FINDERS[rule.freq](rule, earliest);
  return isPastEndDate(rule, date) ? null : date;
}
