import { LIMITS } from '../../constants';
import { createPhrasePattern, NUMBER, parseNumber, parseWeekday, WEEKDAY } from '../grammar';
import type { ParseContext, PhraseMatch, PhraseValues, Recognizer } from '../types';
import { addPeriod, PERIOD } from './amounts';
import { CALENDAR_DATE, parseCalendarDate } from './date-formats';
import { findWeekday } from './weekday';

function parseRepeatEnd({ groups }: PhraseMatch, context: ParseContext): PhraseValues['repeatEnd'] {
  const today = context.now.date;
  if (groups.count) {
    const count = parseNumber(groups.count);
    return count > 0 ? { count } : undefined;
  }
  if (groups.period) {
    const endDate = addPeriod(today, groups.period);
    return endDate > today && endDate <= LIMITS.maxDate ? { period: groups.period } : undefined;
  }
  const date = groups.weekdayName
    ? findWeekday(today, parseWeekday(groups.weekdayName))
    : parseCalendarDate(groups.date ?? '', context);
  return date && date >= today ? { date } : undefined;
}

/** "Until March 5", "for 6 weeks" or "10 times", after a repeat. */
export const repeatEndRecognizer: Recognizer = {
  field: 'repeatEnd',
  pattern: createPhrasePattern(
    `(?:until|till|through|ending(?: on)?) (?:(?<date>${CALENDAR_DATE})|(?<weekdayName>${WEEKDAY}))` +
      `|for (?:the next )?(?<period>${PERIOD})|(?:for )?(?<count>${NUMBER}) times(?! (?:a|per|each)\\b)`,
  ),
  interpret(match, context) {
    const repeatEnd = parseRepeatEnd(match, context);
    return repeatEnd
      ? { values: { repeatEnd }, ambiguity: 'high', requiredFields: ['repeat'] }
      : null;
  },
};
