import { addDays, type CalendarDate, getEndOfMonth } from '../dates';
import type { Task } from '../records';
import { isPastEndDate, nextDueDate, type Recurrence } from './next-due-date';

/** The part of a rule that the user chooses. The rest comes from the task's schedule. */
export type RepeatPattern = Omit<Recurrence, 'startDate' | 'dueTime'>;

/** `occurrencesMade` is the number of occurrences before this one, skipped ones included. */
export type Occurrence = { dueDate: CalendarDate; occurrencesMade: number };

/** Returns the first date from `today` on that matches `pattern`. */
export function getFirstDueDate(pattern: RepeatPattern, today: CalendarDate): CalendarDate {
  return nextDueDate({ ...pattern, interval: 1, startDate: today }, addDays(today, -1)) ?? today;
}

export function countOccurrencesMade(task: Pick<Task, 'occurrenceIndex' | 'skippedCount'>): number {
  return (task.occurrenceIndex ?? 0) + task.skippedCount;
}

export function isWithinSeries(rule: Recurrence, occurrence: Occurrence): boolean {
  if (rule.endType === 'count' && occurrence.occurrencesMade >= (rule.count ?? Infinity)) {
    return false;
  }
  return !isPastEndDate(rule, occurrence.dueDate);
}

function getDateAfterCompletion(rule: Recurrence, completedOn: CalendarDate): CalendarDate | null {
  const restartedRule = { ...rule, startDate: completedOn };
  // The month of completion is used up even when the rule names a later day in it.
  const after = rule.freq === 'monthly' ? getEndOfMonth(completedOn) : completedOn;
  return nextDueDate(restartedRule, after);
}

/**
 * Returns the occurrence that follows `current`, or null when the series ends.
 * `completedOn` is used by completion-anchored rules only.
 */
export function getNextOccurrence(
  rule: Recurrence,
  current: Occurrence,
  completedOn: CalendarDate = current.dueDate,
): Occurrence | null {
  const dueDate =
    rule.anchor === 'completion'
      ? getDateAfterCompletion(rule, completedOn)
      : nextDueDate(rule, current.dueDate);
  if (dueDate === null) return null;

  const next = { dueDate, occurrencesMade: current.occurrencesMade + 1 };
  return isWithinSeries(rule, next) ? next : null;
}

/** Returns the first occurrence after `current` that is due on or after `earliest`. */
export function findOccurrenceFrom(
  rule: Recurrence,
  current: Occurrence,
  earliest: CalendarDate,
): Occurrence | null {
  let next = getNextOccurrence(rule, current);
  while (next && next.dueDate < earliest) next = getNextOccurrence(rule, next);
  return next;
}

/**
 * Yields the dates of the occurrences after `current`, from `earliest` on. The sequence is infinite
 * for a rule with no end, and empty for a completion-anchored rule, whose dates are not known yet.
 */
export function* projectDueDates(
  rule: Recurrence,
  current: Occurrence,
  earliest: CalendarDate,
): Generator<CalendarDate, void> {
  if (rule.anchor === 'completion') return;

  // Only a rule that ends by count needs the occurrences before `earliest` enumerated.
  const canSeek = rule.endType !== 'count' && current.dueDate < earliest;
  const origin = canSeek ? { ...current, dueDate: addDays(earliest, -1) } : current;
  let next = findOccurrenceFrom(rule, origin, earliest);
  while (next) {
    yield next.dueDate;
    next = getNextOccurrence(rule, next);
  }
}
