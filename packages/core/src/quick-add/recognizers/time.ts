import { MINUTES_PER_DAY, toTimeOfDay } from '../../dates';
import { parseTimeComponents } from '../chrono';
import {
  compilePattern,
  createPhrasePattern,
  DEADLINE_LEAD,
  NUMBER_WORD,
  parseNumber,
  TODAY,
  TOMORROW,
  WEEKDAY,
} from '../grammar';
import type { Ambiguity, PhraseMatch, Recognizer } from '../types';
import { endsWithWord, NUMBER_LABELS } from '../word-classes';
import {
  CLOCK_NUMBER,
  DAY_BEFORE,
  hasMeridiem,
  hasTimeZone,
  inferMeridiem,
  TWELVE_HOUR_TIME,
} from './time-formats';

const FRACTION_OFFSETS_MIN: Record<string, number> = {
  'half past': 30,
  'quarter past': 15,
  'quarter to': -15,
};
const TIME_LEAD = `(?:is )?(?:due |starting )?at(?: about| around)?|@|around|for|${DEADLINE_LEAD}`;
const DAY_AFTER = compilePattern(`^ (?:${TODAY}|tonight|${TOMORROW}|(?:on )?${WEEKDAY})\\b`);
/** In "every day 8:00", the word "day" belongs to the repeat and does not label the number. */
const REPEAT_BEFORE = /\b(?:every!?|each)\s+(?:other\s+)?(?:day|week|year)\s*$/i;
const MIXING_VERB = /\b(?:mix|dilute|blend)\b/i;
/** "5p" is a price unless it follows "at" or a day. */
const SHORT_TIME = `(?<=\\b(?:at|${TODAY}|${TOMORROW}|${WEEKDAY}) )(?:1[0-2]|[1-9])(?::[0-5]\\d)?[ap]`;

/** Tells a time with no am or pm from a count, a price, a ratio or a verse. */
function isClockNumber({ lead, body, groups, textBefore, textAfter }: PhraseMatch): boolean {
  const { time = '' } = groups;
  if (/clock|past/i.test(body) || (lead !== '' && /\s/.test(body))) return true;
  if (body.includes(':')) {
    const isLabeled = endsWithWord(textBefore, NUMBER_LABELS) && !REPEAT_BEFORE.test(textBefore);
    const isRatio =
      body.startsWith('1:') && MIXING_VERB.test(textBefore) && !DAY_BEFORE.test(textBefore);
    return lead !== '' || (/^0|[05]$/.test(body) && !isLabeled && !isRatio);
  }
  if (body.includes('.')) {
    const hasEvidence = /\bat|@/.test(lead) || (lead === '' && DAY_BEFORE.test(textBefore));
    return hasEvidence && /(?:00|15|30|45)$/.test(body);
  }

  const hour = parseNumber(time);
  const hasTimeLead =
    /\bat|@|due|before/.test(lead) || (lead === 'by' && DAY_AFTER.test(textAfter));
  const isApproximateHour = /ish$/i.test(body) && lead === '' && DAY_BEFORE.test(textBefore);
  return (hasTimeLead || isApproximateHour) && hour >= 1 && hour <= 12;
}

/** Chrono reads neither "5p" nor "ten". */
function toChronoTime(time: string): string {
  return hasMeridiem(time)
    ? time.replace(/[ap]$/, '$&m')
    : time.replace(/[a-z]+/, (word) => String(parseNumber(word)));
}

function getAmbiguity(time: string, lead: string): Ambiguity {
  if (!hasMeridiem(time)) return /^\d\d:/.test(time) ? 'low' : 'high';
  if (/\d[ap]$/.test(time)) return 'high';
  if (lead !== '' && lead !== 'for') return 'none';
  return /\d/.test(time) ? 'low' : 'high';
}

/** "At 3pm", "14:30", "by noon", "at half past 5". */
export const timeRecognizer: Recognizer = {
  field: 'time',
  pattern: createPhrasePattern(
    `(?:(?<fraction>${Object.keys(FRACTION_OFFSETS_MIN).join('|')}) |12 (?=noon|mid)|~(?=${TWELVE_HOUR_TIME}))?` +
      `(?<time>${TWELVE_HOUR_TIME}|${SHORT_TIME}|noon|midday|midnight|${CLOCK_NUMBER}|${NUMBER_WORD})` +
      "(?: o['’]?clock|-?ish)?(?: in the (?:morning|afternoon|evening)| at night| sharp)?",
    TIME_LEAD,
  ),
  interpret(match) {
    const { time = '', fraction = '' } = match.groups;
    if (hasTimeZone(match) || (!hasMeridiem(time) && !isClockNumber(match))) return null;

    const statedMinute = parseTimeComponents(toChronoTime(time))?.startMinute;
    if (statedMinute === undefined) return null;
    const minute = hasMeridiem(time) ? statedMinute : inferMeridiem(statedMinute, match);
    if (minute === null) return null;

    const offsetMin = FRACTION_OFFSETS_MIN[fraction] ?? 0;
    return {
      values: {
        dueTime: toTimeOfDay((minute + offsetMin + MINUTES_PER_DAY) % MINUTES_PER_DAY),
        isEndOfDay: time === 'midnight' && offsetMin === 0,
      },
      ambiguity: getAmbiguity(time, match.lead),
    };
  },
};
