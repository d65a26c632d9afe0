import { LIMITS } from '../../constants';
import { type CalendarDate, getMonthDay, isDayFirstLocale, setMonthDay } from '../../dates';
import { parseDateComponents } from '../chrono';
import { MONTH } from '../grammar';
import type { ParseContext } from '../types';

export const DAY = '\\d{1,2}(?:st|nd|rd|th)?';
const DAY_WORD =
  '(?:(?:twenty-|thirty-)?(?:first|second|third|(?:four|fif|six|seven|eigh|nin)th)' +
  '|(?:ten|eleven|twelf|[a-z]{3,5}teen|twentie|thirtie)th)';
const YEAR = '(?:19|2\\d)\\d\\d';
const MONTH_FIRST_DATE = `${MONTH}\\.? ?(?:the )?(?:${DAY}(?! ?[ap]\\.?m\\b)|${DAY_WORD})`;
const NUMBER_UNIT = '(?:[ap]m|(?:times|min(?:ute)?s?|h(?:ou)?rs?)\\b)';
// In "Room 4 May 12" the day is the number after the month, but not in "4 May 12 times".
const DAY_FIRST_DATE = `(?:the )?(?:${DAY} ?(?:of )?|${DAY_WORD} of )${MONTH}(?! ${DAY}(?:\\s(?! ?${NUMBER_UNIT})|$))`;
const WORDED_DATE = `(?:${MONTH_FIRST_DATE}|${DAY_FIRST_DATE})(?:,? ${YEAR})?`;
const NUMERIC_DATE = `${YEAR}[-/]\\d\\d?[-/]\\d\\d?|\\d\\d?[-/.]\\d\\d?[-/.]${YEAR}|\\d\\d?/\\d\\d?(?:/\\d\\d)?`;

/** The longest gap between two leap days. */
const MAX_YEARS_AHEAD = 8;

export const CALENDAR_DATE = `(?:${WORDED_DATE}|${NUMERIC_DATE})`;

/** Returns `day` in the first of `months` that has such a day on or after `earliest`. */
export function findMonthDay(
  months: CalendarDate[],
  day: number,
  earliest: CalendarDate,
): CalendarDate | null {
  for (const month of months) {
    const date = setMonthDay(month, day);
    if (getMonthDay(date) === day && date >= earliest) return date;
  }
  return null;
}

/** `phrase` must match `CALENDAR_DATE`. Without a year it means the next such date. */
export function parseCalendarDate(phrase: string, context: ParseContext): CalendarDate | null {
  const monthFirstOrder = isDayFirstLocale(context.locale) ? '$2/$1' : '$1/$2';
  const components = parseDateComponents(
    phrase.replace('the ', '').replace(/^(\d\d?)[-/.](\d\d?)/, monthFirstOrder),
  );
  if (!components) return null;

  const { year, month, day } = components;
  const getMonthStart = (monthYear: number): CalendarDate =>
    `${monthYear}-${String(month).padStart(2, '0')}-01`;
  if (year !== null) return findMonthDay([getMonthStart(year)], day, LIMITS.minDate);

  const currentYear = Number(context.now.date.slice(0, 4));
  const months = Array.from({ length: MAX_YEARS_AHEAD + 1 }, (_, index) =>
    getMonthStart(currentYear + index),
  );
  return findMonthDay(months, day, context.now.date);
}
