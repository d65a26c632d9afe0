import ICAL from 'ical.js';

import { DAYS_PER_WEEK, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../dates';

const MINUTES_PER_UNIT: Record<string, number> = {
  m: 1,
  h: MINUTES_PER_HOUR,
  d: MINUTES_PER_DAY,
  w: DAYS_PER_WEEK * MINUTES_PER_DAY,
};
const AMOUNT =
  /(\d{1,6}(?:[.,]\d{1,6})?) ?(?:(m)(?:in(?:ute)?s?)?|(h)(?:(?:ou)?rs?)?|(d)(?:ays?)?|(w)(?:eeks?)?)?/g;
const THOUSANDS_SEPARATOR = /(?<=^[1-9])[.,\s](?=\d{3}(?: ?min|$))/;
const HOURS_AND_MINUTES = /^(\d{1,2}):(\d{2})(?::\d{2})?$/;

/** Parses an ISO 8601 duration, such as `-PT30M`, to signed minutes. */
export function parseIsoDurationMin(text: string): number | null {
  try {
    return Math.round(ICAL.Duration.fromString(text.toUpperCase()).toSeconds() / 60);
  } catch {
    return null;
  }
}

/** Parses "45", "1:30", "2 hours" or "1h 30m" to minutes. */
export function parseDurationMin(text: string): number | null {
  const clock = HOURS_AND_MINUTES.exec(text);
  if (clock) return Number(clock[1]) * 60 + Number(clock[2]);

  const normalizedText = text.normalize('NFKC').toLowerCase().replace(THOUSANDS_SEPARATOR, '');
  if (normalizedText.replace(AMOUNT, '').trim()) return null;

  let totalMin = 0;
  for (const [, amount = '', ...units] of normalizedText.matchAll(AMOUNT)) {
    totalMin += Number(amount.replace(',', '.')) * (MINUTES_PER_UNIT[units.join('')] ?? 1);
  }
  return Math.round(totalMin);
}
