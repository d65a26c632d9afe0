import { LIMITS } from '../../constants';
import type { RepeatPattern } from '../../repeats';
import {
  compilePattern,
  createPhrasePattern,
  FREQUENCY_ADVERB,
  NUMBER,
  parseNumber,
  UNRESOLVABLE,
} from '../grammar';
import type { Interpretation, PhraseMatch, Recognizer } from '../types';
import { startsWithWord, TASK_VERBS } from '../word-classes';
import { DAY_PART, DAY_PART_SUFFIX, getDayPartValues } from './day-part';

type Frequency = Pick<RepeatPattern, 'freq' | 'interval'>;

// The first match wins: "fortnight" contains "night", and "biweekly" contains "week".
const UNIT_FREQUENCIES: [RegExp, Frequency][] = [
  [/fortnight|bi-?week/, { freq: 'weekly', interval: 2 }],
  [/week|wk/, { freq: 'weekly', interval: 1 }],
  [/mo|mth/, { freq: 'monthly', interval: 1 }],
  [/quarter/, { freq: 'monthly', interval: 3 }],
  [/year|yr|annual/, { freq: 'monthly', interval: 12 }],
];
const DAILY: Frequency = { freq: 'daily', interval: 1 };

const UNIT = '(?<unit>day|week|wk|fortnight|month|mth|mo|quarter|year|yr)s?';
const AFTER_COMPLETION =
  " (?:after|from) (?:completion|completing|completed|(?:it['’]s |last )?done)";
const COMPLETION_ANCHOR = compilePattern(`every!|${AFTER_COMPLETION}`);
const FREQUENCY_BEFORE = /\b(?:twice|times|\dx)\s+$/i;

export const EVERY = '(?:(?:repeats? )?(?:every!?|each))';
/** An optional "3" or "other" before a unit, captured as `multiplier`. */
export const MULTIPLIER = `(?:(?<multiplier>${NUMBER}|other|second|2nd|third|3rd) )?`;
export const REPEAT_SUFFIX = `${DAY_PART_SUFFIX}(?:${AFTER_COMPLETION})?`;

function parseMultiplier(multiplier = '1'): number {
  if (['other', 'second', '2nd'].includes(multiplier)) return 2;
  return ['third', '3rd'].includes(multiplier) ? 3 : parseNumber(multiplier);
}

/** Completes `rule` with the multiplier, the anchor and the part of the day that `match` states. */
export function interpretRepeat(match: PhraseMatch, rule: RepeatPattern): Interpretation {
  const interval = rule.interval * parseMultiplier(match.groups.multiplier);
  if (interval < 1 || interval > LIMITS.repeatInterval) return UNRESOLVABLE;

  // "Weekly report" and "every 3rd row" go on to a noun.
  const isComplete = /\bevery\b/i.test(match.body) && !/every\s+\d+\w\w$/i.test(match.body);
  const anchor = COMPLETION_ANCHOR.test(match.body) ? 'completion' : 'due';
  return {
    values: { repeat: { ...rule, interval, anchor }, ...getDayPartValues(match.groups.dayPart) },
    ambiguity: isComplete ? 'none' : 'high',
  };
}

function interpretInterval(match: PhraseMatch): Interpretation | null {
  const { unit = '' } = match.groups;
  const frequency = UNIT_FREQUENCIES.find(([pattern]) => pattern.test(unit))?.[1] ?? DAILY;
  // "Twice weekly" does not say on which days.
  if (frequency !== DAILY && FREQUENCY_BEFORE.test(match.textBefore)) return UNRESOLVABLE;
  // "Weekly review": the next word is a noun, even where it could be a verb.
  if (match.body.toLowerCase() === unit && startsWithWord(match.textAfter, TASK_VERBS)) return null;
  return interpretRepeat(match, frequency);
}

/** Repeats that name no day: "every 3 days", "every morning", "weekly", "a week after completion". */
export const intervalRecognizers: Recognizer[] = [
  `(?:(?:once )?${EVERY}|once a|once per) ${MULTIPLIER}${UNIT}${REPEAT_SUFFIX}`,
  `${EVERY} ${MULTIPLIER}(?<dayPart>${DAY_PART})`,
  `(?:repeats? |once )?(?<unit>everyday|${FREQUENCY_ADVERB})${REPEAT_SUFFIX}`,
  `(?:(?<multiplier>${NUMBER})|a) ${UNIT}${AFTER_COMPLETION}`,
].map((body) => ({
  field: 'repeat',
  pattern: createPhrasePattern(body),
  interpret: interpretInterval,
}));
