import { casual as chrono } from 'chrono-node/en';

import {
  addDays,
  type CalendarDate,
  MINUTE_MS,
  MINUTES_PER_DAY,
  type TimeOfDay,
} from '../../dates';
import { addDetail, type SourceTask } from '../source-task';
import type { DateOrder } from '../types';
import { addMinutes, isSupportedMoment, type Moment } from './moment';

const YEAR_FIRST_DATE = /^(\d{4})[-/.] ?(\d{1,2})[-/.] ?(\d{1,2})\.?(?:[T,\s]+(.+))?$/i;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})(?:[T\s](.+))?$/i;
const YEAR_LAST_DATE = /^(\d{1,2})[-/.] ?(\d{1,2})(?:[-/.] ?(\d{4}|\d{2}))?\.?(?:[T,\s]+(.+))?$/i;
const LEADING_WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]?\s+(?=\d+[-/.]\d)/i;
const TIME =
  /^(?:at )?(\d{1,2})(?:[:.h]?(\d{2}))?(?:[:.]?(\d{2})(?:[.,]\d+)?)?\s*(?:([ap])\.?m\.?)?$/i;
const UTC_OFFSET = /\s?(?:Z|UTC|GMT|(?:UTC|GMT)?([+-])(\d{2}):?(\d{2})?)$/i;
// Days since 1899-12-30, which a spreadsheet writes for a date cell with no format: 1982 to 2091.
const SERIAL_DATE = /^([3-6]\d{4})(?:[.,](\d+))?$/;
const SERIAL_EPOCH = '1899-12-30';
const MAX_DATE_LENGTH = 80;
const TWO_DIGIT_YEAR_PIVOT = 70;

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function createDate(year: number, month: number, day: number): CalendarDate | null {
  const isValid = new Date(Date.UTC(year, month - 1, day)).getUTCMonth() === month - 1;
  return isValid ? `${String(year).padStart(4, '0')}-${padNumber(month)}-${padNumber(day)}` : null;
}

function parseClock(text: string): { time: TimeOfDay; second: number } | null {
  const match = TIME.exec(text);
  if (!match) return null;
  const [, hourText, minuteText, secondText, meridiem] = match;
  if (!minuteText && !meridiem) return null;

  const afternoonHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour = meridiem ? (Number(hourText) % 12) + afternoonHours : Number(hourText);
  const minute = Number(minuteText ?? 0);
  if (Number(hourText) > 23 || minute > 59) return null;
  return { time: `${padNumber(hour)}:${padNumber(minute)}`, second: Number(secondText ?? 0) };
}

export function parseTime(text: string): TimeOfDay | null {
  return parseClock(text)?.time ?? null;
}

function combineDateAndTime(date: CalendarDate | null, timeText = ''): Moment | null {
  if (!date || !isSupportedMoment({ date, time: null })) return null;
  if (!timeText) return { date, time: null };

  const offset = UTC_OFFSET.exec(timeText);
  const clock = parseClock(timeText.slice(0, offset?.index));
  if (!clock) return null;
  if (!offset) return { date, time: clock.time };

  const [, sign, hours = 0, minutes = 0] = offset;
  const offsetMin = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  return Date.parse(`${date}T${clock.time}:00Z`) + clock.second * 1000 - offsetMin * MINUTE_MS;
}

/** Parses ISO 8601 and its looser year-first spellings. A UTC offset makes the result an instant. */
export function parseIsoMoment(text: string): Moment | null {
  const match = YEAR_FIRST_DATE.exec(text) ?? COMPACT_DATE.exec(text);
  if (!match) return null;
  const [, year, month, day, timeText] = match;
  return combineDateAndTime(createDate(Number(year), Number(month), Number(day)), timeText);
}

/** Like `parseIsoMoment`, and keeps unreadable text in the notes of `task` under `label`. */
export function readIsoMoment(task: SourceTask, label: string, text: string): Moment | null {
  const moment = parseIsoMoment(text);
  if (moment === null) addDetail(task, label, text, 'unreadableDate');
  return moment;
}

/** `isRelative` is true when the value depends on `today`. */
export type ParsedDate = { moment: Moment; isRelative: boolean };

function expandYear(yearText: string): number {
  const year = Number(yearText);
  if (yearText.length > 2) return year;
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

/** Parses a numeric date that starts with its day or month, such as 9/10/2026. */
export function parseRegionalDate(
  text: string,
  order: DateOrder,
  today: CalendarDate,
): ParsedDate | null {
  const match = YEAR_LAST_DATE.exec(text.replace(LEADING_WEEKDAY, ''));
  if (!match) return null;
  const [, first, second, yearText, timeText] = match;
  const [day, month] = order === 'dayFirst' ? [first, second] : [second, first];
  const date = createDate(expandYear(yearText ?? today.slice(0, 4)), Number(month), Number(day));
  const moment = combineDateAndTime(date, timeText);
  return moment === null ? null : { moment, isRelative: !yearText };
}

function parseSerialDate(text: string): Moment | null {
  const match = SERIAL_DATE.exec(text);
  if (!match) return null;
  const date = addDays(SERIAL_EPOCH, Number(match[1]));
  const minuteOfDay = Math.round(Number(`0.${match[2] ?? 0}`) * MINUTES_PER_DAY);
  return minuteOfDay ? addMinutes({ date, time: '00:00' }, minuteOfDay) : { date, time: null };
}

/** Returns the start of `date` in the runtime's zone, which is how chrono takes its reference. */
export function toReferenceDate(date: CalendarDate): Date {
  return new Date(`${date}T00:00:00`);
}

function parseEnglishDate(text: string, today: CalendarDate): ParsedDate | null {
  const [result] = chrono.parse(text, toReferenceDate(today), { forwardDate: true });
  if (!result || result.end || result.text.length < text.length) return null;

  const { start } = result;
  const hasMonthOnly = start.isCertain('month') && !start.isCertain('day');
  if (hasMonthOnly) return null;

  // Todoist and spreadsheets omit the current year, even from a date that has passed.
  const isYearOmitted = start.isCertain('month') && !start.isCertain('year');
  const year = Number(isYearOmitted ? today.slice(0, 4) : start.get('year'));
  const date = createDate(year, Number(start.get('month')), Number(start.get('day')));
  const timeText = start.isCertain('hour')
    ? `${start.get('hour')}:${padNumber(Number(start.get('minute')))}`
    : '';
  const moment = combineDateAndTime(date, timeText);
  if (moment === null) return null;

  const isRelative = !start.isCertain('year') || !text.includes(String(year).slice(2));
  const isInstant = !isRelative && start.isCertain('timezoneOffset');
  return { moment: isInstant ? start.date().getTime() : moment, isRelative };
}

/** Parses a date as a person or a spreadsheet writes it. The whole of `text` must be the date. */
export function parseDateText(
  text: string,
  order: DateOrder,
  today: CalendarDate,
): ParsedDate | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const moment = parseIsoMoment(text) ?? parseSerialDate(text);
  if (moment !== null) return { moment, isRelative: false };

  // A part above 12 has one valid reading, whatever the order of the other dates.
  const otherOrder = order === 'dayFirst' ? 'monthFirst' : 'dayFirst';
  return (
    parseRegionalDate(text, order, today) ??
    parseRegionalDate(text, otherOrder, today) ??
    (/[a-z]{3}/i.test(text) ? parseEnglishDate(text, today) : null)
  );
}
