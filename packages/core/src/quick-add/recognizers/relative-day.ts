import { addDays } from '../../dates';
import { createPhrasePattern, RELATIVE_DATE_LEAD, UNRESOLVABLE } from '../grammar';
import type { Recognizer } from '../types';
import { DAY_PART, DAY_PART_PREFIX, DAY_PART_SUFFIX, getDayPartValues } from './day-part';

const TOMORROW = '(?<dayAfter>(?:the )?day after )?(?<tomorrow>tomm?orr?ow|tmrw?)';

/** "Today", "tomorrow morning", "tonight", "this evening". */
export const relativeDayRecognizer: Recognizer = {
  field: 'date',
  pattern: createPhrasePattern(
    `${DAY_PART_PREFIX}(?:(?:later )?today|${TOMORROW}|(?<yesterday>yesterday))${DAY_PART_SUFFIX}` +
      `|(?<tonight>tonight|tonite)|this (?<todayPart>${DAY_PART})`,
    RELATIVE_DATE_LEAD,
  ),
  interpret({ lead, groups }, { now }) {
    if (groups.yesterday) return UNRESOLVABLE;

    const dayOffset = (groups.tomorrow ? 1 : 0) + (groups.dayAfter ? 1 : 0);
    const dayPart = groups.tonight
      ? 'night'
      : (groups.dayPart ?? groups.todayPart ?? groups.leadingPart);
    return {
      values: { dueDate: addDays(now.date, dayOffset), ...getDayPartValues(dayPart) },
      ambiguity: lead === 'for' ? 'low' : 'none',
    };
  },
};
