import { compilePattern, TODAY, TOMORROW, WEEKDAY } from '../grammar';
import type { PhraseMatch } from '../types';

/** "Eve", "am" and "pm" name a part of the day only after one of these. */
const DAY_WORD = `(?:this|every|${TODAY}|${TOMORROW}|${WEEKDAY})`;
const MORNING_CONTEXT = compilePattern(
  `\\b(?:morn|mornings?|${DAY_WORD} am|breakfast|sunrise|wake|get up|alarm)\\b`,
);
const EVENING_CONTEXT = compilePattern(
  `\\b(?:afternoons?|arvo|evenings?|(?:to|2)?ni(?:ght|te)s?|nightly|${DAY_WORD} (?:eve|pm)|dinner|supper|drinks|bed|bedtime)\\b`,
);

export const HALF_DAY_MIN = 720;

/** Matches text that ends with a day, after which a bare number is likely to be a time. */
export const DAY_BEFORE = compilePattern(
  `\\b(?:${TODAY}|tonight|${TOMORROW}|(?:${WEEKDAY}|weekday)s?|every day) $`,
);

export const CLOCK_NUMBER = '(?:2[0-3]|[01]?\\d)(?:[:.][0-5]\\d)?';
export const TWELVE_HOUR_TIME = '(?:1[0-2]|0?[1-9])(?:[:.]?[0-5]\\d)? ?(?:[ap]\\.m\\.?|[ap]m)';

/** True when `time` says which half of the day it is in. */
export function hasMeridiem(time: string): boolean {
  return /\d ?[ap]|noon|mid/.test(time);
}

/** A due time has no zone, so a time in a named zone could ring at the wrong moment. */
export function hasTimeZone({ textAfter }: PhraseMatch): boolean {
  return /^\s+(?:[ECMP][SD]?T|UTC|GMT|BST|CES?T|IST|JST|AE[SD]T)\b/.test(textAfter);
}

/**
 * Puts a time with no am or pm in the half of the day that the line suggests, or else in working
 * hours. Returns null for a bare 7 or 8, which is as likely in either half.
 */
export function inferMeridiem(minuteOfDay: number, match: PhraseMatch): number | null {
  const hour = Math.floor(minuteOfDay / 60);
  if (hour > 12 || match.body.startsWith('0')) return minuteOfDay;

  const line = `${match.textBefore} ${match.body} ${match.textAfter}`;
  const isMorning = MORNING_CONTEXT.test(line);
  const isEvening = EVENING_CONTEXT.test(line);
  if (hour === 12) return isEvening ? null : minuteOfDay;
  if (isMorning && isEvening) return null;
  if (isMorning) return minuteOfDay;
  if (isEvening || hour <= 6) return minuteOfDay + HALF_DAY_MIN;
  return hour >= 9 || /[:.]/.test(match.body) ? minuteOfDay : null;
}
