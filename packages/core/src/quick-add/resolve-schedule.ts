import { addDays, type CalendarDate, type WallClock } from '../dates';
import { getFirstDueDate, type RepeatPattern } from '../repeats';
import { addPeriod } from './recognizers/amounts';
import { NIGHT_TIME } from './recognizers/day-part';
import { mergeValues } from './select-phrases';
import type { ParseContext, Phrase, PhraseValues, QuickAddResult } from './types';

type Schedule = Pick<QuickAddResult, 'dueDate' | 'dueTime' | 'repeat'>;

const NIGHT_END = '05:00';
const LAST_MINUTE = '23:59';
const START_WORD = /^(?:starting|beginning|from)/;

/** Gives a repeat the day that a separate date phrase names: "June 18 every year". */
function addNamedDay(repeat: RepeatPattern, { weekday, monthDay }: PhraseValues): RepeatPattern {
  if (repeat.weekdays || repeat.monthDay || repeat.nthWeekday) return repeat;
  if (repeat.freq === 'weekly' && weekday !== undefined) return { ...repeat, weekdays: [weekday] };
  if (repeat.freq === 'monthly' && monthDay !== undefined) return { ...repeat, monthDay };
  return repeat;
}

function resolveRepeatEnd(
  end: PhraseValues['repeatEnd'],
  firstDate: CalendarDate,
): Partial<RepeatPattern> {
  if (!end) return {};
  if ('count' in end) return { endType: 'count', count: end.count };
  const endDate = 'date' in end ? end.date : addDays(addPeriod(firstDate, end.period), -1);
  return { endType: 'onDate', endDate: endDate < firstDate ? firstDate : endDate };
}

function resolveRepeat(repeat: RepeatPattern, values: PhraseValues, now: WallClock): Schedule {
  const dueDate = getFirstDueDate(repeat, values.dueDate ?? now.date);
  return {
    dueDate,
    dueTime: values.dueTime ?? values.impliedTime,
    repeat: { ...repeat, ...resolveRepeatEnd(values.repeatEnd, dueDate) },
  };
}

/** Combines the date, time and repeat phrases of one line. */
export function resolveSchedule(phrases: Phrase[], { now, defaultDate }: ParseContext): Schedule {
  const values = mergeValues(phrases);
  if (values.dueTime || values.repeat) values.dueDate ??= defaultDate;
  if (values.isEndOfDay && (values.dueDate || values.repeat)) values.dueTime = LAST_MINUTE;
  if (values.repeat) {
    const hasStartDate = phrases.some(
      ({ field, lead }) => field === 'date' && START_WORD.test(lead),
    );
    const repeat = hasStartDate ? values.repeat : addNamedDay(values.repeat, values);
    return resolveRepeat(repeat, values, now);
  }

  const dueTime = values.dueTime ?? values.impliedTime;
  if (!dueTime) return { dueDate: values.dueDate };

  const dueDate = values.dueDate ?? now.date;
  // "Friday night at 1am" is on Saturday.
  if (values.impliedTime === NIGHT_TIME && dueTime < NIGHT_END) {
    return { dueDate: addDays(dueDate, 1), dueTime };
  }
  if (dueDate !== now.date || dueTime > now.time) return { dueDate, dueTime };

  // The time has already passed today.
  if (!values.dueDate) return { dueDate: addDays(dueDate, 1), dueTime };
  if (values.weekday !== undefined) return { dueDate: addDays(dueDate, 7), dueTime };
  return { dueDate, dueTime: values.dueTime };
}
