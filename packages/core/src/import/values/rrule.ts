import { parseIsoMoment } from './date-text';
import { toDue } from './moment';
import { LIMITS } from '../../constants';
import type { CalendarDate } from '../../dates';
import type { RepeatPattern } from '../../repeats';

type RuleParts = Map<string, string>;
type Cadence = Pick<RepeatPattern, 'freq' | 'interval' | 'weekdays' | 'monthDay' | 'nthWeekday'>;
type RuleEnd = Pick<RepeatPattern, 'endType' | 'endDate' | 'count'>;

const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const WEEK_ORDINALS = [1, 2, 3, 4, -1] as const;
const COMMON_PARTS = ['FREQ', 'INTERVAL', 'COUNT', 'UNTIL', 'WKST', 'FROM'];
const PARTS_BY_FREQUENCY = new Map([
  ['DAILY', ['BYDAY']],
  ['WEEKLY', ['BYDAY']],
  ['MONTHLY', ['BYDAY', 'BYMONTHDAY', 'BYSETPOS']],
  ['YEARLY', ['BYDAY', 'BYMONTHDAY', 'BYSETPOS', 'BYMONTH']],
]);
// With BYSETPOS=-1, these lists are how an RRULE clamps a day to the end of a shorter month.
const CLAMPED_MONTH_DAYS = ['28,29', '28,29,30', '28,29,30,31'];

function isIntegerUpTo(value: number, max: number): boolean {
  return Number.isInteger(value) && value >= 1 && value <= max;
}

function splitRule(text: string): RuleParts {
  const parts: RuleParts = new Map();
  for (const part of text
    .toUpperCase()
    .replace(/^RRULE:/, '')
    .split(';')) {
    const [name = '', value = ''] = part.trim().split('=');
    if (value) parts.set(name, value);
  }
  return parts;
}

function parseWeekly(parts: RuleParts, interval: number): Cadence | null {
  const codes = parts.get('BYDAY')?.split(',');
  if (!codes) return { freq: 'weekly', interval };
  const weekdays = [...new Set(codes)].map((code) => WEEKDAY_CODES.indexOf(code)).sort();
  return weekdays.includes(-1) ? null : { freq: 'weekly', interval, weekdays };
}

function parseNthWeekday(byDay: string, position?: string): RepeatPattern['nthWeekday'] {
  const ordinal = Number(byDay.slice(0, -2) || position);
  const n = WEEK_ORDINALS.find((candidate) => candidate === ordinal);
  const weekday = WEEKDAY_CODES.indexOf(byDay.slice(-2));
  return n && weekday >= 0 ? { n, weekday } : null;
}

function parseMonthDay(byMonthDay: string, position?: string): number | null {
  if (position === '-1' && CLAMPED_MONTH_DAYS.includes(byMonthDay)) {
    return Number(byMonthDay.slice(-2));
  }
  const monthDay = byMonthDay === '-1' ? 31 : Number(byMonthDay);
  return isIntegerUpTo(monthDay, 31) ? monthDay : null;
}

function parseMonthly(parts: RuleParts, interval: number): Cadence | null {
  const [byDay, byMonthDay] = [parts.get('BYDAY'), parts.get('BYMONTHDAY')];
  if (byDay && byMonthDay) return null;
  if (byDay) {
    const nthWeekday = parseNthWeekday(byDay, parts.get('BYSETPOS'));
    return nthWeekday ? { freq: 'monthly', interval, nthWeekday } : null;
  }
  if (byMonthDay) {
    const monthDay = parseMonthDay(byMonthDay, parts.get('BYSETPOS'));
    return monthDay ? { freq: 'monthly', interval, monthDay } : null;
  }
  return { freq: 'monthly', interval };
}

function parseYearly(parts: RuleParts, interval: number, dueDate?: CalendarDate): Cadence | null {
  // A 12-month interval takes its month from the due date, so BYMONTH must agree with it.
  const isInDueMonth = parts.has('BYMONTH')
    ? Number(parts.get('BYMONTH')) === Number(dueDate?.slice(5, 7))
    : !parts.has('BYDAY');
  return isInDueMonth ? parseMonthly(parts, interval * 12) : null;
}

function parseCadence(parts: RuleParts, dueDate?: CalendarDate): Cadence | null {
  const frequency = parts.get('FREQ') ?? '';
  const allowedParts = [...COMMON_PARTS, ...(PARTS_BY_FREQUENCY.get(frequency) ?? [])];
  if ([...parts.keys()].some((name) => !allowedParts.includes(name))) return null;

  const interval = Number(parts.get('INTERVAL') ?? 1);
  switch (frequency) {
    case 'DAILY':
      if (!parts.has('BYDAY')) return { freq: 'daily', interval };
      return interval === 1 ? parseWeekly(parts, interval) : null;
    case 'WEEKLY':
      return parseWeekly(parts, interval);
    case 'MONTHLY':
      return parseMonthly(parts, interval);
    case 'YEARLY':
      return parseYearly(parts, interval, dueDate);
    default:
      return null;
  }
}

function parseEnd(parts: RuleParts, timeZone: string): RuleEnd {
  // Tasks.org has written COUNT=0 and COUNT=-1 for a rule that never ends.
  const count = Number(parts.get('COUNT'));
  if (count > 0) return { endType: 'count', count };
  const until = toDue(parseIsoMoment(parts.get('UNTIL') ?? ''), timeZone);
  return until ? { endType: 'onDate', endDate: until.date } : { endType: 'never' };
}

/**
 * Parses an RFC 5545 rule, with or without its `RRULE:` prefix. Returns null for a rule that a
 * `RepeatPattern` cannot express. ical.js is not used because it rejects rules that real apps write.
 */
export function parseRrule(
  text: string,
  timeZone: string,
  dueDate?: CalendarDate,
): RepeatPattern | null {
  const parts = splitRule(text);
  const cadence = parseCadence(parts, dueDate);
  const weekStart = WEEKDAY_CODES.indexOf(parts.get('WKST') ?? 'MO');
  const end = parseEnd(parts, timeZone);
  if (!cadence || weekStart < 0) return null;
  if (!isIntegerUpTo(cadence.interval, LIMITS.repeatInterval)) return null;
  if (!isIntegerUpTo(end.count ?? 1, LIMITS.repeatCount)) return null;

  const anchor = parts.get('FROM') === 'COMPLETION' ? 'completion' : 'due';
  return { ...cadence, ...end, anchor, weekStart };
}
