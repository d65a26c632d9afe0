import type { Recognizer } from '../types';
import { calendarDateRecognizer, dateRangeRecognizer, monthDayRecognizer } from './calendar-date';
import { durationRecognizer } from './duration';
import { categoryRecognizer, tagRecognizer } from './names';
import { dateOffsetRecognizer, timeOffsetRecognizer } from './offset';
import { namedMonthEndRecognizer, periodEndRecognizer, periodStartRecognizer } from './period';
import { priorityRecognizer, urgentRecognizer } from './priority';
import { relativeDayRecognizer } from './relative-day';
import { reminderRecognizer } from './reminder';
import { repeatEndRecognizer } from './repeat-end';
import { intervalRecognizers } from './repeat-interval';
import { monthlyRecognizers } from './repeat-monthly';
import { weeklyRecognizers } from './repeat-weekly';
import { timeRecognizer } from './time';
import { timeRangeRecognizer } from './time-range';
import { weekdayRecognizer } from './weekday';

export const RECOGNIZERS: Recognizer[] = [
  categoryRecognizer,
  tagRecognizer,
  priorityRecognizer,
  urgentRecognizer,
  ...monthlyRecognizers,
  ...weeklyRecognizers,
  ...intervalRecognizers,
  repeatEndRecognizer,
  relativeDayRecognizer,
  weekdayRecognizer,
  calendarDateRecognizer,
  dateRangeRecognizer,
  monthDayRecognizer,
  periodStartRecognizer,
  periodEndRecognizer,
  namedMonthEndRecognizer,
  dateOffsetRecognizer,
  timeOffsetRecognizer,
  timeRecognizer,
  timeRangeRecognizer,
  durationRecognizer,
  reminderRecognizer,
];
