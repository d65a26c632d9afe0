import { getMonthDay } from '../../dates';
import {
  compilePattern,
  createPhrasePattern,
  ORDINAL,
  parseWeekday,
  UNRESOLVABLE,
  WEEKDAY,
} from '../grammar';
import type { Interpretation, PhraseMatch, Recognizer } from '../types';
import { CALENDAR_DATE, parseCalendarDate } from './date-formats';
import { EVERY, interpretRepeat, MULTIPLIER, REPEAT_SUFFIX } from './repeat-interval';

const LAST = -1;
const POSITIONS: Record<string, number> = {
  first: 1,
  second: 2,
  third: 3,
  fourth: 4,
  fifth: 5,
  last: LAST,
  start: 1,
  beginning: 1,
  end: LAST,
};
const WEEK_POSITIONS = [1, 2, 3, 4, LAST] as const;
/** A rule's day is clamped to the length of each month. */
const LAST_MONTH_DAY = 31;

const POSITION = `(?:${ORDINAL}|${Object.keys(POSITIONS).join('|')})`;
const LIST_BEFORE = compilePattern(`\\b${POSITION} (?:and|&|or) $`);
const LIST_AFTER = compilePattern(`^ (?:and|&|or) (?:the )?${POSITION}\\b`);
const DAY_IN_MONTH = `(?:the )?(?<position>${POSITION})(?: (?<weekdayName>${WEEKDAY})| day)?`;

function interpretMonthly(match: PhraseMatch): Interpretation {
  const { position: positionName = '', weekdayName } = match.groups;
  const position = POSITIONS[positionName] ?? parseInt(positionName, 10);
  // A rule holds one day of the month: "every 1st and 15th" does not fit.
  if (LIST_BEFORE.test(match.textBefore) || LIST_AFTER.test(match.textAfter)) return UNRESOLVABLE;
  if (!weekdayName) {
    const monthDay = position === LAST ? LAST_MONTH_DAY : position;
    return interpretRepeat(match, { freq: 'monthly', interval: 1, monthDay });
  }

  const n = WEEK_POSITIONS.find((weekPosition) => weekPosition === position);
  if (!n) return UNRESOLVABLE;
  const nthWeekday = { n, weekday: parseWeekday(weekdayName) };
  return interpretRepeat(match, { freq: 'monthly', interval: 1, nthWeekday });
}

/** "Every 15th", "every last Friday". */
const shortFormRecognizer: Recognizer = {
  field: 'repeat',
  pattern: createPhrasePattern(`${EVERY} ${DAY_IN_MONTH}${REPEAT_SUFFIX}`),
  interpret(match) {
    const { position = '', weekdayName } = match.groups;
    // "Every second Tuesday" is monthly to some people and fortnightly to others.
    if (weekdayName && ['second', '2nd'].includes(position)) return UNRESOLVABLE;
    // "Every third day" is an interval, and "every second" is a unit of time.
    const isMonthDay = /\d\w\w$|last\s+day$/i.test(match.body);
    return weekdayName || isMonthDay ? interpretMonthly(match) : null;
  },
};

/** "Every June 18". */
const yearlyRecognizer: Recognizer = {
  field: 'repeat',
  pattern: createPhrasePattern(`${EVERY} (?<date>${CALENDAR_DATE})`),
  interpret(match, context) {
    const dueDate = parseCalendarDate(match.groups.date ?? '', context);
    if (!dueDate) return UNRESOLVABLE;
    const { values } = interpretRepeat(match, {
      freq: 'monthly',
      interval: 12,
      monthDay: getMonthDay(dueDate),
    });
    return { values: { ...values, dueDate }, ambiguity: 'low' };
  },
};

/** "Every month on the 1st", "on the last Friday of every month", "every 2nd Monday of the month". */
export const monthlyRecognizers: Recognizer[] = [
  ...[
    `(?:${EVERY} ${MULTIPLIER}months?|monthly|once a month) on ${DAY_IN_MONTH}(?: of the month)?`,
    `(?:(?:due )?(?:on|by|at) |due )?${DAY_IN_MONTH} (?:of )?${EVERY} ${MULTIPLIER}months?`,
    `${EVERY} ${DAY_IN_MONTH} of (?:the |each |every )?month`,
  ].map((body): Recognizer => ({
    field: 'repeat',
    pattern: createPhrasePattern(body + REPEAT_SUFFIX),
    interpret: interpretMonthly,
  })),
  shortFormRecognizer,
  yearlyRecognizer,
];
