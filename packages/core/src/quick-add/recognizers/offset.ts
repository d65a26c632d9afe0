import { LIMITS } from '../../constants';
import {
  addDays,
  type CalendarDate,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  toTimeOfDay,
} from '../../dates';
import { createPhrasePattern, parseWeekday, WEEKDAY } from '../grammar';
import type { Recognizer } from '../types';
import { addPeriod, parseTimeAmount, PERIOD, TIME_AMOUNT } from './amounts';
import { findWeekday } from './weekday';

const OFFSET_LEAD = '(?:(?:is )?due |starting )?(?:in|within)(?: about)?';
/** "A week on Monday" is an offset, unless "a week" ends a rate or a length: "twice a week". */
const ORIGIN_JOINER =
  '(?:from|on(?<=(?<!(?:\\b(?:in|for|once|twice|times|hours|days)|\\dx?) )\\ba week on))';

function getOriginDate(origin: string, today: CalendarDate): CalendarDate {
  if (origin === 'now' || origin === 'today') return today;
  return origin === 'tomorrow' ? addDays(today, 1) : findWeekday(today, parseWeekday(origin));
}

/** "In 3 days", "a week from Friday". */
export const dateOffsetRecognizer: Recognizer = {
  field: 'date',
  pattern: createPhrasePattern(
    `(?<period>${PERIOD})(?:['’]?s? time| ${ORIGIN_JOINER} (?<origin>now|today|tomorrow|${WEEKDAY}))?`,
    OFFSET_LEAD,
  ),
  interpret({ lead, body, groups: { period = '', origin } }, { now }) {
    const isDimension = /^[23]D$/.test(body);
    if (isDimension || (lead === '' && !origin)) return null;
    const dueDate = addPeriod(getOriginDate(origin ?? 'today', now.date), period);
    return dueDate > LIMITS.maxDate ? null : { values: { dueDate }, ambiguity: 'low' };
  },
};

/** "In 2 hours", "20 minutes from now". */
export const timeOffsetRecognizer: Recognizer = {
  field: 'time',
  pattern: createPhrasePattern(`(?<amount>${TIME_AMOUNT})(?<origin> from now)?`, OFFSET_LEAD),
  interpret({ lead, groups: { amount = '', origin } }, { now }) {
    const minuteCount = lead !== '' || origin ? parseTimeAmount(amount) : null;
    if (!minuteCount) return null;

    const dueMinute = toMinuteOfDay(now.time) + minuteCount;
    return {
      values: {
        dueDate: addDays(now.date, Math.floor(dueMinute / MINUTES_PER_DAY)),
        dueTime: toTimeOfDay(dueMinute % MINUTES_PER_DAY),
      },
      ambiguity: 'low',
    };
  },
};
