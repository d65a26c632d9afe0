import { casual, Chrono, type ParsedResult } from 'chrono-node/en';

// Given a whole line, chrono takes "May", "sun" and "2m" for dates. The recognizers therefore
// delimit each phrase, and chrono reads only its components.

// Chrono computes in the zone of `Date`, which is stale on Hermes after travel, so it never gets
// the real time. This reference is in a leap year and weeks from any daylight saving transition.
const REFERENCE_DATE = new Date(2028, 5, 15);

type DateComponents = { year: number | null; month: number; day: number };
type TimeComponents = { startMinute: number; endMinute: number | null };

/**
 * Keeps the parsers of `source` that match `sample`; chrono exports none by name. Its parsers for
 * relative times take about 200 ms to compile, which would delay a keystroke.
 */
function createSubset(source: Chrono, sample: string): Chrono {
  const parsers = source.parsers.filter(
    (parser) => new Chrono({ parsers: [parser], refiners: [] }).parse(sample).length > 0,
  );
  return new Chrono({ parsers, refiners: [] });
}

const chrono = createSubset(casual, '3pm; noon; Jan 20; 20 Jan; 1/20; 2027-01-20');

function parsePhrase(phrase: string): ParsedResult | undefined {
  return chrono
    .parse(phrase, REFERENCE_DATE)
    .sort((first, second) => second.text.length - first.text.length)[0];
}

function getMinuteOfDay(components: ParsedResult['start']): number {
  return (components.get('hour') ?? 0) * 60 + (components.get('minute') ?? 0);
}

/** A numeric `phrase` has the month first, unless only the other order is a valid date. */
export function parseDateComponents(phrase: string): DateComponents | null {
  const components = parsePhrase(phrase)?.start;
  if (!components?.isCertain('day')) return null;
  return {
    year: components.isCertain('year') ? components.get('year') : null,
    month: Number(components.get('month')),
    day: Number(components.get('day')),
  };
}

/** Parses a time or a time range into minutes since midnight. */
export function parseTimeComponents(phrase: string): TimeComponents | null {
  const result = parsePhrase(`at ${phrase}`);
  if (!result) return null;
  return {
    startMinute: getMinuteOfDay(result.start),
    endMinute: result.end ? getMinuteOfDay(result.end) : null,
  };
}
