import type { TimeOfDay } from '../../dates';
import type { PhraseValues } from '../types';

export const NIGHT_TIME = '20:00';

const DAY_PART_TIMES: Record<string, TimeOfDay> = {
  'first thing': '09:00',
  morning: '09:00',
  lunchtime: '12:00',
  afternoon: '14:00',
  evening: '18:00',
  night: NIGHT_TIME,
};

export const DAY_PART = `(?:${Object.keys(DAY_PART_TIMES).join('|')})`;

/** An optional part of the day before a date, captured as `leadingPart`. */
export const DAY_PART_PREFIX = '(?:(?<leadingPart>first thing|lunchtime) (?:on )?)?';

/** An optional part of the day after a date or a repeat, captured as `dayPart`. */
export const DAY_PART_SUFFIX = `(?: (?:in the |at )?(?<dayPart>${DAY_PART})s?| (?:by )?(?:eod|end of day))?`;

export function getDayPartValues(dayPart: string | undefined): PhraseValues {
  return dayPart ? { impliedTime: DAY_PART_TIMES[dayPart] } : {};
}
