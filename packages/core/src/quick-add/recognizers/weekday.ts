import {
  addDays,
  type CalendarDate,
  getStartOfWeek,
  getWeekday,
  getWeekdayOffset,
} from '../../dates';
import {
  compilePattern,
  createPhrasePattern,
  DATE_LEAD,
  hasNextQualifier,
  NEXT,
  parseWeekday,
  WEEKDAY,
} from '../grammar';
import type { ParseContext, PhraseMatch, Recognizer } from '../types';
import { endsWithWord, HOLIDAY_QUALIFIERS } from '../word-classes';
import { DAY_PART_PREFIX, DAY_PART_SUFFIX, getDayPartValues } from './day-part';

const TIME_AHEAD = /^\s+(?:(?:at|@)\s*(?:\d|noon)|\d[\d:.-]*\s*[ap]m|\d+:\d)/i;
const WEEKDAY_LIST_BEFORE = compilePattern(`\\b${WEEKDAY} (?:or|and|&|to) $`);
const QUALIFIER_PREFIX = compilePattern(`^(?:this|${NEXT})`);

/** Returns the first `weekday` on or after `date`. */
export function findWeekday(date: CalendarDate, weekday: number): CalendarDate {
  return addDays(date, getWeekdayOffset(getWeekday(date), weekday));
}

export function getStartOfNextWeek({ now, weekStart }: ParseContext): CalendarDate {
  return addDays(getStartOfWeek(now.date, weekStart), 7);
}

/** "Sun" and "SAT" are words in their own right, so they need more evidence. */
function isOrdinaryWord({ lead, body, textBefore, textAfter }: PhraseMatch): boolean {
  if (WEEKDAY_LIST_BEFORE.test(textBefore)) return false;
  const isHomograph = body === 'SAT' || body.toLowerCase() === 'sun';
  return isHomograph && (lead === 'for' || (lead === '' && !TIME_AHEAD.test(textAfter)));
}

/** "On Wed", "next Friday", "Tuesday next week", "Saturday morning". */
export const weekdayRecognizer: Recognizer = {
  field: 'date',
  pattern: createPhrasePattern(
    `${DAY_PART_PREFIX}(?:(?:this coming|this|${NEXT} (?:week|wk)(?: on)?|${NEXT}) )?(?<name>${WEEKDAY})` +
      `(?: (?:of )?(?:this|${NEXT}) (?:week|wk))?${DAY_PART_SUFFIX}`,
    DATE_LEAD,
  ),
  interpret(match, context) {
    const { name = '', leadingPart, dayPart = leadingPart } = match.groups;
    const isHoliday = match.lead === '' && endsWithWord(match.textBefore, HOLIDAY_QUALIFIERS);
    if (isHoliday || isOrdinaryWord(match)) return null;

    const weekday = parseWeekday(name);
    const isNext = hasNextQualifier(match.body);
    const date = isNext
      ? { dueDate: findWeekday(getStartOfNextWeek(context), weekday) }
      : { dueDate: findWeekday(context.now.date, weekday), weekday };
    const isQualified = match.lead !== '' || QUALIFIER_PREFIX.test(match.body);
    return {
      values: { ...date, ...getDayPartValues(dayPart) },
      ambiguity: isQualified ? 'low' : 'high',
    };
  },
};
