import {
  addDays,
  addMonths,
  type CalendarDate,
  getEndOfMonth,
  getStartOfMonth,
  getWeekday,
} from '../../dates';
import {
  createPhrasePattern,
  DATE_LEAD,
  hasNextQualifier,
  MONTH,
  NEXT,
  RELATIVE_DATE_LEAD,
} from '../grammar';
import type { ParseContext, Recognizer } from '../types';
import { parseCalendarDate } from './date-formats';
import { findWeekday, getStartOfNextWeek } from './weekday';

const SUNDAY = 0;
const FRIDAY = 5;
const SATURDAY = 6;

function getWeekendDate(today: CalendarDate, isNext: boolean): CalendarDate {
  const saturday = findWeekday(today, SATURDAY);
  if (getWeekday(today) === SUNDAY) return isNext ? saturday : today;
  return isNext ? addDays(saturday, 7) : saturday;
}

function getPeriodStart(phrase: string, context: ParseContext): CalendarDate {
  if (/(?:week|wk)$/.test(phrase)) return getStartOfNextWeek(context);
  if (phrase.endsWith('month')) return getStartOfMonth(addMonths(context.now.date, 1));
  return getWeekendDate(context.now.date, hasNextQualifier(phrase));
}

function getPeriodEnd(phrase: string, context: ParseContext): CalendarDate {
  const today = context.now.date;
  const isNext = hasNextQualifier(phrase);
  if (/week|eow/.test(phrase))
    return findWeekday(isNext ? getStartOfNextWeek(context) : today, FRIDAY);
  if (/month|eom/.test(phrase)) return getEndOfMonth(addMonths(today, isNext ? 1 : 0));
  return phrase.endsWith('year') ? `${today.slice(0, 4)}-12-31` : today;
}

/** "Next week", "next month" and "this weekend" mean the first day of that period. */
export const periodStartRecognizer: Recognizer = {
  field: 'date',
  pattern: createPhrasePattern(
    `(?:(?:at )?(?:the )?(?:start|beginning) of )?${NEXT} (?:week|wk|month)` +
      `|(?:this|${NEXT}|(?:at|on|over) the) (?:weekend|wknd)`,
    `${RELATIVE_DATE_LEAD}|early`,
  ),
  interpret: ({ body }, context) => ({
    values: { dueDate: getPeriodStart(body.toLowerCase(), context) },
    ambiguity: 'low',
  }),
};

/** "By the end of the month", "EOD". A week ends on Friday. */
export const periodEndRecognizer: Recognizer = {
  field: 'date',
  pattern: createPhrasePattern(
    `(?:the )?(?:end of (?:(?:the |this )?(?:day|week|month|year)|${NEXT} (?:week|month))` +
      '|last day of (?:the|this|next) month|month[-\\s]end)|eo[dwm]',
    `${DATE_LEAD}|at`,
  ),
  interpret({ lead, body }, context) {
    // Without a preposition, "month end" is the name of a job: "Finish month end".
    if (lead === '' && /end$/i.test(body)) return null;
    return { values: { dueDate: getPeriodEnd(body.toLowerCase(), context) }, ambiguity: 'high' };
  },
};

/** "By the end of February". The current month counts. */
export const namedMonthEndRecognizer: Recognizer = {
  field: 'date',
  pattern: createPhrasePattern(`(?:the )?end of (?<month>${MONTH})`, `${DATE_LEAD}|at`),
  interpret({ groups: { month = '' } }, context) {
    const now = { ...context.now, date: getStartOfMonth(context.now.date) };
    const monthStart = parseCalendarDate(`${month} 1`, { ...context, now });
    return monthStart
      ? { values: { dueDate: getEndOfMonth(monthStart) }, ambiguity: 'high' }
      : null;
  },
};
