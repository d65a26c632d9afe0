import { LIMITS } from '@fernday/core/constants';
import {
  addDays,
  addMonths,
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getEndOfMonth,
  getStartOfMonth,
  getStartOfWeek,
  listDates,
} from '@fernday/core/dates';
import { dateSchema } from '@fernday/core/records';
import { z } from 'zod';

const viewSchema = z.enum(['day', 'agenda', 'week', 'month']);

/** `day` and `agenda` both show one day: on the hour grid, and as a list. */
export type CalendarView = z.infer<typeof viewSchema>;

export type CalendarLocation = { view: CalendarView; date: CalendarDate };

/** Both ends are inclusive. */
export type DateRange = { start: CalendarDate; end: CalendarDate };

/** A missing or invalid search parameter falls back to the month view, or to `today`. */
export function parseLocation(
  params: { view?: unknown; date?: unknown },
  today: CalendarDate,
): CalendarLocation {
  return {
    view: viewSchema.safeParse(params.view).data ?? 'month',
    date: dateSchema.safeParse(params.date).data ?? today,
  };
}

export function isSupportedDate(date: CalendarDate): boolean {
  return date >= LIMITS.minDate && date <= LIMITS.maxDate;
}

export function getDayRange(date: CalendarDate): DateRange {
  return { start: date, end: date };
}

export function getWeekRange(date: CalendarDate, weekStart: number): DateRange {
  const start = getStartOfWeek(date, weekStart);
  return { start, end: addDays(start, DAYS_PER_WEEK - 1) };
}

/** Returns the month of `date`, padded at both ends to whole weeks. */
export function getMonthRange(date: CalendarDate, weekStart: number): DateRange {
  return {
    start: getWeekRange(getStartOfMonth(date), weekStart).start,
    end: getWeekRange(getEndOfMonth(date), weekStart).end,
  };
}

export function listRangeDates({ start, end }: DateRange): CalendarDate[] {
  return listDates(start, countDaysBetween(start, end) + 1);
}

/** Returns the date that is `periodCount` days, weeks or months away, according to the view. */
export function addPeriods({ view, date }: CalendarLocation, periodCount: number): CalendarDate {
  if (view === 'month') return addMonths(date, periodCount);
  return addDays(date, view === 'week' ? periodCount * DAYS_PER_WEEK : periodCount);
}
