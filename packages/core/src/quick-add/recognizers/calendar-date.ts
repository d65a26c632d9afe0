import { addMonths, type CalendarDate, getMonthDay, getWeekday } from '../../dates';
import {
  createPhrasePattern,
  DATE_LEAD,
  MONTH,
  NEXT,
  ORDINAL,
  parseWeekday,
  UNRESOLVABLE,
  WEEKDAY,
} from '../grammar';
import type { PhraseMatch, Recognizer } from '../types';
import { endsWithWord, NUMBER_LABELS } from '../word-classes';
import { CALENDAR_DATE, DAY, findMonthDay, parseCalendarDate } from './date-formats';
import { DAY_PART_SUFFIX, getDayPartValues } from './day-part';

const WEEKDAY_PREFIX = `(?:(?:this |${NEXT} )?(?<weekdayName>${WEEKDAY})[.,]? )?`;
const FRACTION = /^(?:1\/2|[12]\/3|[13]\/4|[1357]\/8|\d?[13579]\/16)$/;
const SCALING_VERB = /\b(?:reduce|increase|decrease|scale|shrink|shorten|multiply|divide)\b/i;

function matchesWeekday(date: CalendarDate, weekdayName: string | undefined): boolean {
  return !weekdayName || parseWeekday(weekdayName) === getWeekday(date);
}

/** Detects "24/7", "part 1/2", "23 1/2" and "reduce the dose by 1/4". */
function isRatio({ lead, body, textBefore }: PhraseMatch): boolean {
  if (lead === 'by') return FRACTION.test(body) && SCALING_VERB.test(textBefore);
  const isMixedNumber = FRACTION.test(body) && /\s\d+\s+$/.test(textBefore);
  return (
    lead === '' && (body === '24/7' || isMixedNumber || endsWithWord(textBefore, NUMBER_LABELS))
  );
}

/** "Feb 12th", "Monday 3 May 2027", "4/15", "2027-04-15". */
export const calendarDateRecognizer: Recognizer = {
  field: 'date',
  pattern: createPhrasePattern(
    `${WEEKDAY_PREFIX}(?<date>${CALENDAR_DATE})${DAY_PART_SUFFIX}`,
    DATE_LEAD,
  ),
  interpret(match, context) {
    const { date = '', weekdayName, dayPart } = match.groups;
    const isNumberPair = /^\d+\/\d+$/.test(match.body);
    if (isNumberPair && isRatio(match)) return null;
    // "Call May first".
    if (match.lead === '' && / (?:first|second)$/.test(date)) return null;

    const dueDate = parseCalendarDate(date, context);
    if (!dueDate) return isNumberPair && match.lead === '' ? null : UNRESOLVABLE;
    const isPastReference = dueDate < context.now.date && ['', 'for'].includes(match.lead);
    if (isPastReference || !matchesWeekday(dueDate, weekdayName)) return UNRESOLVABLE;
    return {
      values: { dueDate, monthDay: getMonthDay(dueDate), ...getDayPartValues(dayPart) },
      ambiguity: FRACTION.test(match.body) ? 'high' : 'low',
    };
  },
};

/** "May 3-9", "3 to 9 May" and "Mon-Fri" name no single due date. */
export const dateRangeRecognizer: Recognizer = {
  field: 'date',
  pattern: createPhrasePattern(
    `${MONTH} ${DAY} ?(?:[-–]|to|and|or) ?${DAY}(?! ?[ap]m)|${DAY} ?(?:[-–]|to|and|or) ?${DAY} ${MONTH}` +
      `|${WEEKDAY}[-–]${WEEKDAY}`,
    DATE_LEAD,
  ),
  interpret: () => UNRESOLVABLE,
};

/** "On the 15th", "Friday the 22nd". */
export const monthDayRecognizer: Recognizer = {
  field: 'date',
  pattern: createPhrasePattern(
    `${WEEKDAY_PREFIX}(?:the )?(?<day>${ORDINAL})(?: of (?<month>the|this|next) month)?`,
    DATE_LEAD,
  ),
  interpret({ lead, groups: { day = '', weekdayName, month } }, { now }) {
    if (['', 'is'].includes(lead) && !weekdayName && !month) return null;

    const monthDay = parseInt(day, 10);
    const monthOffsets = month === 'next' ? [1] : [0, 1, 2];
    const months = monthOffsets.map((offset) => addMonths(now.date, offset));
    const dueDate = findMonthDay(months, monthDay, now.date);
    if (!dueDate || !matchesWeekday(dueDate, weekdayName)) return UNRESOLVABLE;
    return { values: { dueDate, monthDay }, ambiguity: 'high' };
  },
};
