import { LIMITS } from '../../constants';
import { type CalendarDate, countDaysBetween, MINUTES_PER_DAY } from '../../dates';
import { createPhrasePattern } from '../grammar';
import type { PhraseMatch, Recognizer } from '../types';
import { addPeriod, parseTimeAmount, PERIOD, TIME_AMOUNT } from './amounts';

const OFFSET = `(?:(?<amount>${TIME_AMOUNT})|(?<period>${PERIOD}|the (?:day|week)))`;
/** With a subject of its own the phrase is not a request: "photos that remind me". */
const SUBJECT_BEFORE = /\b(?:that|which|who|will|should|must|can|(?:have|let|make) \S+)\s+$/i;

function getOffsetMin({ amount, period }: PhraseMatch['groups'], today: CalendarDate): number {
  if (amount) return parseTimeAmount(amount);
  if (!period) return 0;
  return countDaysBetween(today, addPeriod(today, period.replace('the', 'a'))) * MINUTES_PER_DAY;
}

/** "Remind me", which rings when the task is due, and "remind me 30 min before". */
export const reminderRecognizer: Recognizer = {
  field: 'reminder',
  pattern: createPhrasePattern(
    `(?:please |and )?remind me(?: ${OFFSET} (?:before(?:hand)?|earl(?:y|ier)|ahead|in advance))?`,
  ),
  interpret({ groups, textBefore }, { now }) {
    const reminderOffsetMin = getOffsetMin(groups, now.date);
    if (reminderOffsetMin > LIMITS.reminderOffsetMin || SUBJECT_BEFORE.test(textBefore)) {
      return null;
    }
    return { values: { reminderOffsetMin }, ambiguity: 'low' };
  },
};
