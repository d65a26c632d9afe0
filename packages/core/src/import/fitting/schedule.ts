import { LIMITS } from '../../constants';
import {
  addDays,
  type CalendarDate,
  getMonthDay,
  getWeekday,
  MINUTES_PER_DAY,
  toLocalDateTime,
} from '../../dates';
import type { Fields } from '../../records';
import { nextDueDate, type RepeatPattern } from '../../repeats';
import {
  addDetail,
  type Due,
  formatDue,
  type SourceReminder,
  type SourceTask,
} from '../source-task';
import type { ImportedReminder } from '../types';
import { addMinutes, countMinutesBetween } from '../values/moment';

function createRule(pattern: RepeatPattern, due: Due): Fields<'repeatRule'> {
  const hasMonthDay = pattern.freq === 'monthly' && !pattern.nthWeekday;
  return {
    freq: pattern.freq,
    interval: pattern.interval,
    weekdays: pattern.freq === 'weekly' ? (pattern.weekdays ?? [getWeekday(due.date)]) : null,
    monthDay: hasMonthDay ? (pattern.monthDay ?? getMonthDay(due.date)) : null,
    nthWeekday: pattern.nthWeekday ?? null,
    endType: pattern.endType ?? 'never',
    endDate: pattern.endDate ?? null,
    count: pattern.count ?? null,
    anchor: pattern.anchor ?? 'due',
    startDate: due.date,
    weekStart: pattern.weekStart ?? 1,
    dueTime: due.time,
  };
}

/** Also dates an undated repeating task, because a rule needs a start date. */
export function fitRepeat(task: SourceTask, today: CalendarDate): Fields<'repeatRule'> | null {
  if (!task.repeat) return null;
  const { text, pattern } = task.repeat;
  if (task.status !== 'open') {
    addDetail(task, 'Repeat', text);
    return null;
  }

  if (pattern && !task.due) {
    const date = nextDueDate({ ...pattern, startDate: today }, addDays(today, -1));
    if (date) {
      task.due = { date, time: null };
      task.relativeDueText = text;
      task.adjustments.push('undatedRepeat');
    }
  }
  if (pattern && task.due) return createRule(pattern, task.due);
  addDetail(task, 'Repeat', text, 'unsupportedRepeat');
  return null;
}

export function fitDuration(task: SourceTask): number | null {
  const { durationMin } = task;
  if (durationMin === null || durationMin <= 0) return null;
  if (durationMin <= LIMITS.durationMin) return durationMin;
  addDetail(task, 'Duration', describeDuration(durationMin), 'unreadableValue');
  return null;
}

export function describeDuration(durationMin: number): string {
  const dayCount = durationMin / MINUTES_PER_DAY;
  return Number.isInteger(dayCount) && dayCount > 1 ? `${dayCount} days` : `${durationMin} min`;
}

export function describeReminder(reminder: SourceReminder): string {
  if ('at' in reminder) return formatDue(reminder.at);
  const { beforeDueMin } = reminder;
  return `${describeDuration(Math.abs(beforeDueMin))} ${beforeDueMin < 0 ? 'after' : 'before'}`;
}

function createOffsetReminder(offsetMin: number): ImportedReminder | null {
  if (offsetMin < 0 || offsetMin > LIMITS.reminderOffsetMin) return null;
  // Math.abs turns the -0 of a negated zero duration into 0.
  return { offsetMin: Math.abs(offsetMin), fireAt: null };
}

/** Prefers an offset, which follows the task when it is moved or repeats. */
function fitReminder(reminder: SourceReminder, due: Due | null): ImportedReminder | null {
  const dueClock = due && { date: due.date, time: due.time ?? '00:00' };
  if ('at' in reminder) {
    const offsetReminder =
      dueClock && due.time
        ? createOffsetReminder(countMinutesBetween(reminder.at, dueClock))
        : null;
    return offsetReminder ?? { offsetMin: null, fireAt: toLocalDateTime(reminder.at) };
  }
  if (!dueClock) return null;

  // The offset of an all-day task counts from a time in Settings, so only whole days carry over.
  const { beforeDueMin } = reminder;
  const canBeOffset = due.time !== null || beforeDueMin % MINUTES_PER_DAY === 0;
  const offsetReminder = canBeOffset ? createOffsetReminder(beforeDueMin) : null;
  if (offsetReminder) return offsetReminder;
  const at = addMinutes(dueClock, -beforeDueMin);
  return at && { offsetMin: null, fireAt: toLocalDateTime(at) };
}

export function fitReminders(task: SourceTask): ImportedReminder[] {
  const remindersByTime = new Map<string | number | null, ImportedReminder>();
  for (const source of task.reminders) {
    const reminder = fitReminder(source, task.due);
    if (reminder) remindersByTime.set(reminder.fireAt ?? reminder.offsetMin, reminder);
    else addDetail(task, 'Reminder', describeReminder(source), 'unreadableValue');
  }
  return [...remindersByTime.values()];
}
