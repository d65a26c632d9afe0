import { addDays } from '../../dates';
import { createPhrasePattern, RELATIVE_DATE_LEAD, TODAY, TOMORROW, UNRESOLVABLE } from '../grammar';
import type { Recognizer } from '../types';
import { DAY_PART, DAY_PART_PREFIX, DAY_PART_SUFFIX, getDayPartValues } from './day-part';

const FUTURE_DAY = `(?<dayAfter>(?:the )?day after )?(?<tomorrow>${TOMORROW})`;

/** "Today", "tomorrow morning", "tonight", "this evening". */
export const relativeDayRecognizer: Recognizer = {
  field: 'date',
  pattern: createPhrasePattern(
    `${DAY_PART_PREFIX}(?:(?:later )?${TODAY}|${FUTURE_DAY}|(?<yesterday>yesterday))${DAY_PART_SUFFIX}` +
      `|(?<tonight>(?:to|2)ni(?:ght|te))|this (?<todayPart>${DAY_PART})`,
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
