import { addDays, type CalendarDate, countDaysBetween, type TimeOfDay } from '@fernday/core/dates';
import { memoize } from 'es-toolkit/function';

import { getDeviceHourCycle, getDeviceLocale } from '@/lib/platform/locale';

const DATE_STYLES = {
  /** Thursday 7 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thursday 7 January 2027 */
  longWithYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** Thu 7 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 7 Jan 2027 */
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  weekdayLong: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const REFERENCE_SUNDAY = '2023-01-01';

// Dates and times carry no zone, so they are parsed and formatted as UTC. Month grids and repeat
// rules are Gregorian, which is not the default calendar of every locale.
const getDateFormatter = memoize(
  (style: DateStyle) =>
    new Intl.DateTimeFormat(getDeviceLocale(), {
      ...DATE_STYLES[style],
      calendar: 'gregory',
      timeZone: 'UTC',
    }),
);

const hourCycle = getDeviceHourCycle();
// Hermes on iOS ignores `hourCycle` when `timeStyle` is set.
const timeOptions: Intl.DateTimeFormatOptions = hourCycle
  ? { hourCycle, hour: hourCycle === 'h23' ? '2-digit' : 'numeric', minute: '2-digit' }
  : { timeStyle: 'short' };
const timeFormatter = new Intl.DateTimeFormat(getDeviceLocale(), {
  ...timeOptions,
  timeZone: 'UTC',
});

export function formatDate(date: CalendarDate, style: DateStyle): string {
  return getDateFormatter(style).format(Date.parse(date));
}

export function formatTime(time: TimeOfDay): string {
  return timeFormatter.format(Date.parse(`${REFERENCE_SUNDAY}T${time}:00Z`));
}

export function formatWeekday(
  weekday: number,
  style: Extract<DateStyle, `weekday${string}`>,
): string {
  return formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
}

/** Returns "Yesterday", "Today", "Tomorrow" or a short date. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
    formatDate(date, isThisYear ? 'short' : 'shortWithYear')
  );
}

export function formatDue(date: CalendarDate, time: TimeOfDay | null, today: CalendarDate): string {
  const dateText = formatRelativeDate(date, today);
  return time === null ? dateText : `${dateText}, ${formatTime(time)}`;
}
