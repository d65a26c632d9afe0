import { LIMITS } from '@fernday/core/constants';
import { addMonths, type CalendarDate } from '@fernday/core/dates';
import { type RepeatRule, repeatRuleFieldsSchema } from '@fernday/core/records';
import type { Recurrence, RepeatPattern } from '@fernday/core/repeats';
import type { FormikErrors } from 'formik';

import { getRepeatPeriod, MONTHS_PER_YEAR, type RepeatUnit } from '@/lib/format/repeat-period';
import { getFormErrors } from '@/lib/forms/form-errors';
import { parseWholeNumber } from '@/lib/forms/parse-whole-number';

/**
 * Numbers are held as typed. A null `weekdays` or `monthDay` follows the date that the rule counts
 * from, and a null `unit` means that the task does not repeat.
 */
export type RepeatFormValues = Pick<
  RepeatRule,
  'weekdays' | 'nthWeekday' | 'endType' | 'anchor' | 'weekStart'
> & {
  unit: RepeatUnit | null;
  interval: string;
  monthDay: string | null;
  endDate: CalendarDate;
  count: string;
};

export type RepeatFieldsProps = {
  values: RepeatFormValues;
  errors: FormikErrors<RepeatFormValues>;
  onChange: (patch: Partial<RepeatFormValues>) => void;
};

const UNIT_FREQUENCIES = {
  day: 'daily',
  week: 'weekly',
  month: 'monthly',
  year: 'monthly',
} as const;
const MAX_INTERVAL_YEARS = Math.floor(LIMITS.repeatInterval / MONTHS_PER_YEAR);
const SUGGESTED_COUNT = 10;
const SUGGESTED_DURATION_MONTHS = 3;

const patternSchema = repeatRuleFieldsSchema.omit({ startDate: true, dueTime: true });

/** `weekStart` applies to a new rule only: an existing rule keeps its own. */
export function toRepeatFormValues(
  rule: Recurrence | null,
  dueDate: CalendarDate,
  weekStart: number,
): RepeatFormValues {
  const period = rule && getRepeatPeriod(rule);
  return {
    unit: period?.unit ?? null,
    interval: String(period?.unitCount ?? 1),
    weekdays: rule?.weekdays ?? null,
    monthDay: rule?.monthDay?.toString() ?? null,
    nthWeekday: rule?.nthWeekday ?? null,
    endType: rule?.endType ?? 'never',
    endDate: rule?.endDate ?? addMonths(dueDate, SUGGESTED_DURATION_MONTHS),
    count: String(rule?.count ?? SUGGESTED_COUNT),
    anchor: rule?.anchor ?? 'due',
    weekStart: rule?.weekStart ?? weekStart,
  };
}

/** Drops the values of hidden controls. The result is valid only if `validateRepeatForm` passes. */
export function toRepeatPattern(values: RepeatFormValues): RepeatPattern | null {
  const { unit, monthDay, nthWeekday, endType, anchor, weekStart } = values;
  if (unit === null) return null;

  const freq = UNIT_FREQUENCIES[unit];
  const hasMonthDay = freq === 'monthly' && nthWeekday === null && monthDay !== null;
  return {
    freq,
    interval: parseWholeNumber(values.interval) * (unit === 'year' ? MONTHS_PER_YEAR : 1),
    weekdays: freq === 'weekly' ? values.weekdays : null,
    monthDay: hasMonthDay ? parseWholeNumber(monthDay) : null,
    nthWeekday: freq === 'monthly' ? nthWeekday : null,
    endType,
    endDate: endType === 'onDate' ? values.endDate : null,
    count: endType === 'count' ? parseWholeNumber(values.count) : null,
    anchor,
    weekStart,
  };
}

export function validateRepeatForm(
  values: RepeatFormValues,
  dueDate: CalendarDate,
): FormikErrors<RepeatFormValues> {
  const pattern = toRepeatPattern(values);
  if (!pattern) return {};

  const errors: FormikErrors<RepeatFormValues> = getFormErrors(patternSchema, pattern);
  if (errors.interval && values.unit === 'year') {
    errors.interval = `Enter a number from 1 to ${MAX_INTERVAL_YEARS}.`;
  }
  if (pattern.endDate && pattern.endDate < dueDate) {
    errors.endDate = 'Choose a date on or after the task’s date.';
  }
  return errors;
}
