import { getWeekdayOffset, listWeekdays } from '../../dates';
import {
  compilePattern,
  createPhrasePattern,
  parseWeekday,
  UNRESOLVABLE,
  WEEKDAY,
} from '../grammar';
import type { Interpretation, PhraseMatch, Recognizer } from '../types';
import { endsWithWord, HOLIDAY_QUALIFIERS } from '../word-classes';
import { EVERY, interpretRepeat, MULTIPLIER, REPEAT_SUFFIX } from './repeat-interval';

const DAY_SETS: Record<string, number[]> = {
  weekday: [1, 2, 3, 4, 5],
  workday: [1, 2, 3, 4, 5],
  'work day': [1, 2, 3, 4, 5],
  'working day': [1, 2, 3, 4, 5],
  'business day': [1, 2, 3, 4, 5],
  weekend: [0, 6],
};
const DAY_SET = Object.keys(DAY_SETS).join('|');
const RANGE_JOINER = '(?: ?[-–] ?| (?:to|through|thru) )';
const LIST_JOINER = '(?:,? and | ?[,/&+] ?| )';
const DAY_ITEM = `(?:${DAY_SET}|${WEEKDAY}(?:${RANGE_JOINER}${WEEKDAY})?)s?`;
const DAY_LIST = `${DAY_ITEM}(?:${LIST_JOINER}${DAY_ITEM}){0,6}`;
const PLURAL_DAY = '(?:sun|mon|tues|wednes|thurs|fri|satur|week)days|weekends';
const DAY_ITEM_PARTS = compilePattern(
  `(${DAY_SET})|(${WEEKDAY})(?:${RANGE_JOINER}(${WEEKDAY}))?`,
  'g',
);

function parseDayList(list: string): number[] {
  return [...list.matchAll(DAY_ITEM_PARTS)].flatMap(([, setName, first = '', last = first]) => {
    if (setName) return DAY_SETS[setName] ?? [];
    const start = parseWeekday(first);
    return listWeekdays(start).slice(0, getWeekdayOffset(start, parseWeekday(last)) + 1);
  });
}

function interpretWeekly(match: PhraseMatch): Interpretation {
  const { days = 'sun-sat', exceptions = '' } = match.groups;
  const [included, excluded] = [parseDayList(days), parseDayList(exceptions)];
  const weekdays = listWeekdays(0).filter(
    (day) => included.includes(day) && !excluded.includes(day),
  );
  if (weekdays.length === 0) return UNRESOLVABLE;
  return interpretRepeat(match, { freq: 'weekly', interval: 1, weekdays });
}

/** Detects "meal prep Sundays", but neither "taco Tuesdays" nor "stop working weekends". */
function isTrailingDayName({ body, textBefore, textAfter }: PhraseMatch): boolean {
  const isTitleEnd = /^(?:\s*$|\s+[#@!])/.test(textAfter);
  return isTitleEnd && !/^week/i.test(body) && !endsWithWord(textBefore, HOLIDAY_QUALIFIERS);
}

/** "Every Mon and Thu", "every 2 weeks on Friday", "every day except Sunday", "on Tuesdays". */
export const weeklyRecognizers: Recognizer[] = [
  {
    field: 'repeat',
    pattern: createPhrasePattern(
      `(?:${EVERY} ${MULTIPLIER}(?:weeks? (?:on )?)?|weekly on )` +
        `(?:(?<days>${DAY_LIST})|day(?= except))(?: except (?:on )?(?<exceptions>${DAY_LIST}))?${REPEAT_SUFFIX}`,
    ),
    interpret: interpretWeekly,
  },
  {
    field: 'repeat',
    pattern: createPhrasePattern(
      `(?<days>${WEEKDAY}${LIST_JOINER}${DAY_LIST}) ${EVERY} ${MULTIPLIER}weeks?`,
      'on',
    ),
    interpret: interpretWeekly,
  },
  {
    field: 'repeat',
    pattern: createPhrasePattern(
      `(?<days>(?:${PLURAL_DAY})(?:${LIST_JOINER}(?:${PLURAL_DAY})){0,6})${REPEAT_SUFFIX}`,
      'on',
    ),
    interpret(match) {
      // A plural alone is often a noun: "Tuesdays with Morrie".
      const hasEvidence =
        match.lead !== '' || /^\s+(?:at\s+)?\d/.test(match.textAfter) || /\s/.test(match.body);
      return hasEvidence || isTrailingDayName(match) ? interpretWeekly(match) : null;
    },
  },
];
