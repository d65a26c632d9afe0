import { addDays, addMonths, type CalendarDate } from '../../dates';
import { parseMinuteCount } from '../chrono';
import { compilePattern, NUMBER, parseNumber } from '../grammar';

/** Chrono reads number words up to twelve only. */
const MINUTE_WORDS: Record<string, string> = {
  fifteen: '15',
  twenty: '20',
  thirty: '30',
  'forty-five': '45',
  forty: '40',
  ninety: '90',
};
const MINUTE_WORD = Object.keys(MINUTE_WORDS).join('|');
const MINUTE_WORD_PATTERN = compilePattern(MINUTE_WORD);

const INFORMAL_COUNTS: Record<string, number> = { a: 1, 'a couple': 2 };
const PERIOD_PARTS = /^(a couple|\d+|\w+)(?: of)? ?(\w)/;

const MINUTES = `(?:${NUMBER}|${MINUTE_WORD}) ?(?:minutes?|mins?|m)`;
const HOURS = `(?:\\d{1,2}\\.\\d{1,2}|${NUMBER}(?: and a half)?|an?(?=\\s)) ?(?:hours?|hrs?|h)`;

/** Hours and minutes: "45 min", "1h30", "an hour and a half". */
export const TIME_AMOUNT = `(?:half an hour|a half hour|${HOURS}(?: and a half|(?: and)? ?${MINUTES}|[0-5]\\d)?|${MINUTES})`;

/** Whole days: "3 days", "a fortnight", "two months". */
export const PERIOD = `(?:(?:${NUMBER}|a couple(?: of)?|a) (?:day|week|wk|fortnight|month|year|yr)s?|\\d{1,3}(?:d|w|wks?|mo))`;

/** `amount` must be a lower-case match of `TIME_AMOUNT`. */
export function parseTimeAmount(amount: string): number | null {
  return parseMinuteCount(
    amount
      .replace(MINUTE_WORD_PATTERN, (word) => MINUTE_WORDS[word] ?? word)
      .replace(/ and a half$/, ' 30m')
      .replace(/\d$/, '$&m'),
  );
}

/** `period` must be a lower-case match of `PERIOD`. */
export function addPeriod(date: CalendarDate, period: string): CalendarDate {
  const [, quantity = '', unitInitial] = PERIOD_PARTS.exec(period) ?? [];
  const count = INFORMAL_COUNTS[quantity] ?? parseNumber(quantity);
  if (unitInitial === 'y') return addMonths(date, count * 12);
  if (unitInitial === 'm') return addMonths(date, count);
  if (unitInitial === 'f') return addDays(date, count * 14);
  return addDays(date, unitInitial === 'w' ? count * 7 : count);
}
