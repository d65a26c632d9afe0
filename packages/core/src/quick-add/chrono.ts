import { casual, GB, type ParsedResult } from 'chrono-node/en';

import { MINUTE_MS } from '../dates';

// Given a whole line, chrono takes "May", "sun" and "2m" for dates. The recognizers therefore
// delimit each phrase, and chrono reads only its components.

// Chrono computes in the zone of `Date`, which is stale on Hermes after travel, so it never gets
// the real time. This reference is in a leap year and weeks from any daylight saving transition.
const REFERENCE_DATE = new Date(2028, 5, 15);

type DateComponents = { year: number | null; month: number; day: number };
type TimeComponents = { startMinute: number; endMinute: number | null };

function getMinuteOfDay(components: ParsedResult['start']): number {
  return (components.get('hour') ?? 0) * 60 + (components.get('minute') ?? 0);
}

export function parseDateComponents(phrase: string, isDayFirst: boolean): DateComponents | null {
  const components = (isDayFirst ? GB : casual).parse(phrase, REFERENCE_DATE)[0]?.start;
  if (!components?.isCertain('day')) return null;
  return {
    year: components.isCertain('year') ? components.get('year') : null,
    month: Number(components.get('month')),
    day: Number(components.get('day')),
  };
}

/** Parses a time or a time range into minutes since midnight. */
export function parseTimeComponents(phrase: string): TimeComponents | null {
  const [result] = casual.parse(`at ${phrase}`, REFERENCE_DATE);
  if (!result) return null;
  return {
    startMinute: getMinuteOfDay(result.start),
    endMinute: result.end ? getMinuteOfDay(result.end) : null,
  };
}

/** Parses a length of time, such as "1h 30m" or "half an hour". */
export function parseMinuteCount(phrase: string): number | null {
  const end = casual.parseDate(`in ${phrase}`, REFERENCE_DATE);
  return end && Math.round((end.getTime() - REFERENCE_DATE.getTime()) / MINUTE_MS);
}
