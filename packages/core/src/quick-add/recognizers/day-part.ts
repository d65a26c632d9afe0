import type { TimeOfDay } from '../../dates';
import { END_OF_DAY } from '../grammar';
import type { PhraseValues } from '../types';

export const NIGHT_TIME = '20:00';

const DAY_PART_TIMES: Record<string, TimeOfDay> = {
  'first thing': '09:00',
  morning: '09:00',
  morn: '09:00',
  lunchtime: '12:00',
  afternoon: '14:00',
  arvo: '14:00',
  evening: '18:00',
  eve: '18:00',
  night: NIGHT_TIME,
  nite: NIGHT_TIME,
};
/** These name a part of the day only directly after a day: "Mon am", but "ask every PM". */
const MERIDIEM_DAY_PARTS: Record<string, string> = { am: 'morning', pm: 'afternoon' };

export const DAY_PART = `(?:${Object.keys(DAY_PART_TIMES).join('|')})`;

/** An optional part of the day before a date, captured as `leadingPart`. */
export const DAY_PART_PREFIX = '(?:(?<leadingPart>first thing|lunchtime) (?:on )?)?';

/** An optional part of the day after a date or a repeat, captured as `dayPart`. */
export const DAY_PART_SUFFIX = `(?: (?:in the |at )?(?<dayPart>${DAY_PART}|[ap]m\\b)s?| (?:by )?${END_OF_DAY})?`;

export function getDayPartValues(dayPart: string | undefined): PhraseValues {
  return dayPart ? { impliedTime: DAY_PART_TIMES[MERIDIEM_DAY_PARTS[dayPart] ?? dayPart] } : {};
}
