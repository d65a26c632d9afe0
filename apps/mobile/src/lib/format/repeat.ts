import { type CalendarDate, getMonthDay, getWeekday, listWeekdays } from '@fernday/core/dates';
import type { RepeatPattern } from '@fernday/core/repeats';
import { xor } from 'es-toolkit';

import { formatDate, formatWeekday } from './dates';
import { formatCount } from './quantities';
import { getRepeatPeriod } from './repeat-period';

/** With `startDate`, the sentence also names the day that the rule takes from that date. */
type DescribedRule = RepeatPattern & { startDate?: CalendarDate };

export const WORKDAYS = [1, 2, 3, 4, 5];

const WEEK_ORDINAL_NAMES = {
  1: 'first',
  2: 'second',
  3: 'third',
  4: 'fourth',
  [-1]: 'last',
};

const UNIT_ADVERBS = { day: 'Daily', week: 'Weekly', month: 'Monthly', year: 'Yearly' };
const ORDINAL_SUFFIXES: Record<number, string> = {
  1: 'st',
  2: 'nd',
  3: 'rd',
  21: 'st',
  22: 'nd',
  23: 'rd',
  31: 'st',
};

function isWorkdayRule({ freq, interval, weekdays }: RepeatPattern): boolean {
  return freq === 'weekly' && interval === 1 && xor(weekdays ?? [], WORKDAYS).length === 0;
}

function formatPeriod(rule: RepeatPattern): string {
  const { unit, unitCount } = getRepeatPeriod(rule);
  return `Every ${unitCount === 1 ? unit : formatCount(unitCount, unit)}`;
}

function listWeekdayNames(rule: DescribedRule, style: 'weekdayLong' | 'weekdayShort'): string[] {
  const weekdays = rule.weekdays ?? (rule.startDate ? [getWeekday(rule.startDate)] : []);
  return listWeekdays(rule.weekStart ?? 1)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, style));
}

function formatWeeklyDays(rule: DescribedRule): string | undefined {
  const names = listWeekdayNames(rule, 'weekdayLong');
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names[0];
}

function formatMonthlyDay(rule: DescribedRule): string | undefined {
  const { nthWeekday, startDate } = rule;
  const isYearly = getRepeatPeriod(rule).unit === 'year';
  const month = isYearly && startDate ? ` of ${formatDate(startDate, 'month')}` : '';
  if (nthWeekday) {
    const weekdayName = formatWeekday(nthWeekday.weekday, 'weekdayLong');
    return `the ${WEEK_ORDINAL_NAMES[nthWeekday.n]} ${weekdayName}${month}`;
  }

  const monthDay = rule.monthDay ?? (startDate ? getMonthDay(startDate) : undefined);
  if (monthDay === undefined) return undefined;
  if (monthDay === 31 && !isYearly) return 'the last day';
  return `the ${monthDay}${ORDINAL_SUFFIXES[monthDay] ?? 'th'}${month}`;
}

function formatSchedule(rule: DescribedRule): string {
  if (isWorkdayRule(rule)) return 'Every workday';
  if (rule.freq === 'daily') return formatPeriod(rule);

  const days = rule.freq === 'weekly' ? formatWeeklyDays(rule) : formatMonthlyDay(rule);
  return days === undefined ? formatPeriod(rule) : `${formatPeriod(rule)} on ${days}`;
}

function formatEnd({ endType, endDate, count }: RepeatPattern): string {
  if (endType === 'onDate' && endDate) return `, until ${formatDate(endDate, 'shortWithYear')}`;
  if (endType === 'count' && count)
    return count === 1 ? ', once' : `, ${formatCount(count, 'time')}`;
  return '';
}

/** Returns a sentence such as "Every 2 weeks on Monday and Thursday, 6 times". */
export function formatRepeat(rule: DescribedRule): string {
  if (rule.anchor !== 'completion') return formatSchedule(rule) + formatEnd(rule);
  // A completion-anchored rule restarts on each completion, so `startDate` implies no day.
  return `${formatSchedule({ ...rule, startDate: undefined })} after completion${formatEnd(rule)}`;
}

/** Returns a label that fits a chip: "Daily", "Workdays", "Mon, Thu" or "Every 2 weeks". */
export function formatRepeatShort(rule: RepeatPattern): string {
  const { unit, unitCount } = getRepeatPeriod(rule);
  if (unitCount > 1) return formatPeriod(rule);
  if (isWorkdayRule(rule)) return 'Workdays';

  const weekdayNames = unit === 'week' ? listWeekdayNames(rule, 'weekdayShort') : [];
  if (weekdayNames.length === 7) return UNIT_ADVERBS.day;
  return weekdayNames.length > 1 ? weekdayNames.join(', ') : UNIT_ADVERBS[unit];
}
