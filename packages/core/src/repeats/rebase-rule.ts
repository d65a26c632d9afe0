import { type CalendarDate, getMonthDay, getWeekday } from '../dates';
import type { Recurrence } from './next-due-date';

type NthWeekday = NonNullable<Recurrence['nthWeekday']>;

const WEEK_ORDINALS = [1, 2, 3, 4] as const;

/** A fifth weekday of the month is reported as the last. */
export function getNthWeekday(date: CalendarDate): NthWeekday {
  const weekIndex = Math.floor((getMonthDay(date) - 1) / 7);
  return { n: WEEK_ORDINALS[weekIndex] ?? -1, weekday: getWeekday(date) };
}

function replaceWeekday(weekdays: number[], previous: number, next: number): number[] {
  if (weekdays.includes(next)) return weekdays;
  const others = weekdays.length > 1 ? weekdays.filter((weekday) => weekday !== previous) : [];
  return [...others, next].sort();
}

/** Returns the rule of a series whose occurrence on `fromDate`, and all later ones, move to `toDate`. */
export function rebaseRule<Rule extends Recurrence>(
  rule: Rule,
  fromDate: CalendarDate,
  toDate: CalendarDate,
): Rule {
  if (fromDate === toDate) return rule;
  return {
    ...rule,
    startDate: toDate,
    weekdays:
      rule.weekdays && replaceWeekday(rule.weekdays, getWeekday(fromDate), getWeekday(toDate)),
    monthDay: rule.monthDay && getMonthDay(toDate),
    nthWeekday: rule.nthWeekday && getNthWeekday(toDate),
  };
}
