import { MINUTES_PER_DAY, toTimeOfDay } from '../../dates';
import { parseTimeComponents } from '../chrono';
import { createPhrasePattern } from '../grammar';
import type { PhraseMatch, Recognizer } from '../types';
import { endsWithWord, NUMBER_LABELS } from '../word-classes';
import {
  CLOCK_NUMBER,
  DAY_BEFORE,
  HALF_DAY_MIN,
  hasMeridiem,
  hasTimeZone,
  inferMeridiem,
  TWELVE_HOUR_TIME,
} from './time-formats';

const RANGE_LIMIT = `${TWELVE_HOUR_TIME}|${CLOCK_NUMBER}|noon`;
const RESCHEDULING_VERB = /\b(?:move|reschedule|change|push|switch)\b/i;

/** False for "10-11", which could also be pages or a score. */
function hasTimeFormat({ start = '', end = '' }: PhraseMatch['groups']): boolean {
  return hasMeridiem(end) || (start.includes(':') && end.includes(':'));
}

/** True for "2-3pm", "6:30am-8:00" and "6:00-14:00". */
function isStartUnambiguous(groups: PhraseMatch['groups']): boolean {
  const { start = '', end = '' } = groups;
  const hasTwentyFourHourEnd = hasTimeFormat(groups) && parseInt(end, 10) > 12;
  return hasMeridiem(start) || hasMeridiem(end) || hasTwentyFourHourEnd;
}

function isTimeRange({ lead, body, groups, textBefore }: PhraseMatch): boolean {
  const { start = '', joiner } = groups;
  if ((joiner === 'and') !== (lead === 'between')) return false;
  // "Room 4 - 3pm" is a label and a time.
  if (/^\d+ [-–]/.test(body) && endsWithWord(textBefore, NUMBER_LABELS)) return false;
  // "Move it from 2pm to 4pm" is a change of time.
  if (joiner === 'to' && RESCHEDULING_VERB.test(textBefore)) return false;
  return hasTimeFormat(groups) || (!hasMeridiem(start) && DAY_BEFORE.test(textBefore));
}

/** Chrono reads neither "noon" nor a bare hour as the end of a range. */
function toChronoRange(start: string, end: string): string {
  return `${start} to ${end.replace(/^\d+$/, '$&:00')}`.replaceAll('noon', '12pm');
}

/** "2-3pm", "from 9:30 to 11:00", "Monday 10-11". It sets the duration too. */
export const timeRangeRecognizer: Recognizer = {
  field: 'time',
  pattern: createPhrasePattern(
    `(?<start>${RANGE_LIMIT})(?: ?[-–] ?| (?<joiner>to|until|till|and) )(?<end>${RANGE_LIMIT})`,
    'from|between|at|@',
  ),
  interpret(match) {
    if (!isTimeRange(match) || hasTimeZone(match)) return null;

    const { start = '', end = '' } = match.groups;
    const components = parseTimeComponents(toChronoRange(start, end));
    if (!components || components.endMinute === null) return null;

    const { startMinute, endMinute } = components;
    const minute = isStartUnambiguous(match.groups)
      ? startMinute
      : inferMeridiem(startMinute, match);
    // "11:30-1:00" passes noon, and "22:00-01:00" passes midnight.
    const passesNoon = !hasMeridiem(end) && parseInt(start, 10) <= 12 && endMinute < startMinute;
    const impliedDurationMin =
      (endMinute - startMinute + MINUTES_PER_DAY) % (passesNoon ? HALF_DAY_MIN : MINUTES_PER_DAY);
    if (minute === null || impliedDurationMin === 0) return null;

    const values = { dueTime: toTimeOfDay(minute), impliedDurationMin };
    if (hasTimeFormat(match.groups)) return { values, ambiguity: 'low' };
    // "Saturday 3-1" is a score.
    return minute + impliedDurationMin < MINUTES_PER_DAY ? { values, ambiguity: 'high' } : null;
  },
};
