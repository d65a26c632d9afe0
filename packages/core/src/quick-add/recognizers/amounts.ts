import { addDays, addMonths, type CalendarDate } from '../../dates';
import { compilePattern, NUMBER, parseNumber } from '../grammar';

const QUANTITY_WORDS: Record<string, number> = {
  a: 1,
  an: 1,
  'a couple': 2,
  fifteen: 15,
  twenty: 20,
  thirty: 30,
  'forty-five': 45,
  forty: 40,
  ninety: 90,
};
const QUANTITY = `(?:${NUMBER}|(?:${Object.keys(QUANTITY_WORDS).join('|')})(?=\\s)(?: of)?)`;
const MINUTES = `(${QUANTITY}) ?(?:minutes?|mins?|m)`;
const HOURS = `(\\d\\d?\\.\\d\\d?|${QUANTITY})(?: and a half)? ?(?:hours?|hrs?|h)`;

/** Hours and minutes: "45 min", "1h30", "an hour and a half". */
export const TIME_AMOUNT = `(?:half an hour|a half hour|${HOURS}(?: and a half|(?: and)? ?${MINUTES}|([0-5]\\d))?|${MINUTES})`;

/** Whole days: "3 days", "a fortnight", "2w". */
export const PERIOD = `(?:(${QUANTITY}) (day|week|wk|fortnight|month|mth|mo|year|yr)s?|(\\d{1,3})(d|w|wks?|mo))`;

const TIME_AMOUNT_PARTS = compilePattern(`^${TIME_AMOUNT}$`);
const PERIOD_PARTS = compilePattern(`^${PERIOD}$`);

function parseQuantity(quantity = '0'): number {
  return QUANTITY_WORDS[quantity.replace(' of', '')] ?? parseNumber(quantity);
}

/** Returns the minutes in `amount`, which must be a lower-case match of `TIME_AMOUNT`. */
export function parseTimeAmount(amount: string): number {
  const [, hours, ...minuteGroups] = TIME_AMOUNT_PARTS.exec(amount) ?? [];
  const hourCount = parseQuantity(hours) + (amount.includes('half') ? 0.5 : 0);
  return Math.round(hourCount * 60) + parseQuantity(minuteGroups.find(Boolean));
}

/** `period` must be a lower-case match of `PERIOD`. */
export function addPeriod(date: CalendarDate, period: string): CalendarDate {
  const [, quantity, unit = ''] = PERIOD_PARTS.exec(period)?.filter(Boolean) ?? [];
  const count = parseQuantity(quantity);
  if (unit.startsWith('y')) return addMonths(date, count * 12);
  if (unit.startsWith('m')) return addMonths(date, count);
  if (unit.startsWith('f')) return addDays(date, count * 14);
  return addDays(date, unit.startsWith('w') ? count * 7 : count);
}
