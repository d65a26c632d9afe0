import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  DAY_MS,
  type LocalDateTime,
  MINUTE_MS,
  parseLocalDateTime,
  toLocalDateTime,
} from '../dates';
import { countOccurrencesMade, projectDueDates } from '../repeats';
import type { Alert, PlanOptions, ReminderSource } from './types';

export type AlertContext = Pick<PlanOptions, 'now' | 'allDayReminderTime'> & {
  /** The earliest date on which an alert can have fired and still have a follow-up ahead. */
  earliestDate: CalendarDate;
  getTimestamp: (localDateTime: LocalDateTime) => number;
};

type AlertOccurrence = Pick<Alert, 'dueDate' | 'dueTime' | 'isProjected'>;

const FOLLOW_UP_DELAYS_MS = [10, 20, 30].map((delayMin) => delayMin * MINUTE_MS);

/** Yields the task's own occurrence, then the projected ones. The sequence can be infinite. */
function* listOccurrences(
  { reminder, task, rule }: ReminderSource,
  earliestDate: CalendarDate,
): Generator<AlertOccurrence, void> {
  const { dueDate, dueTime } = task;
  yield { dueDate, dueTime, isProjected: false };
  if (rule === null || dueDate === null) return;

  // A fixed time can be any number of days before or after its due date.
  const leadDays = reminder.fireAt
    ? countDaysBetween(parseLocalDateTime(reminder.fireAt).date, dueDate)
    : 0;
  const current = { dueDate, occurrencesMade: countOccurrencesMade(task) };
  for (const date of projectDueDates(rule, current, addDays(earliestDate, leadDays))) {
    yield { dueDate: date, dueTime: rule.dueTime ?? null, isProjected: true };
  }
}

/** Returns null for an offset on a task that has no due date. */
function getFireTimestamp(
  { reminder, task }: ReminderSource,
  { dueDate, dueTime }: AlertOccurrence,
  { getTimestamp, allDayReminderTime }: AlertContext,
): number | null {
  if (reminder.fireAt !== null) {
    const { date, time } = parseLocalDateTime(reminder.fireAt);
    const shiftDays = task.dueDate && dueDate ? countDaysBetween(task.dueDate, dueDate) : 0;
    return getTimestamp(toLocalDateTime({ date: addDays(date, shiftDays), time }));
  }
  if (dueDate === null) return null;

  // Whole days are calendar days, so "1 day before" keeps its time across a clock change.
  const offsetMs = (reminder.offsetMin ?? 0) * MINUTE_MS;
  const date = addDays(dueDate, -Math.floor(offsetMs / DAY_MS));
  const time = dueTime ?? allDayReminderTime;
  return getTimestamp(toLocalDateTime({ date, time })) - (offsetMs % DAY_MS);
}

function listFollowUps(alert: Alert): Alert[] {
  const { ringAgain, snoozedUntil } = alert.source.reminder;
  const isSnoozed = snoozedUntil !== null && snoozedUntil > alert.timestamp;
  if (!ringAgain || isSnoozed) return [];
  return FOLLOW_UP_DELAYS_MS.map((delayMs) => ({ ...alert, timestamp: alert.timestamp + delayMs }));
}

/**
 * Returns the alerts of one reminder from now to `maxTimestamp`, in no particular order.
 * It stops projecting a series once `maxOccurrenceCount` occurrences lie ahead.
 */
export function listAlerts(
  source: ReminderSource,
  context: AlertContext,
  { maxTimestamp, maxOccurrenceCount }: { maxTimestamp: number; maxOccurrenceCount: number },
): Alert[] {
  const { reminder, task } = source;
  const alerts: Alert[] = [];
  let futureCount = 0;

  for (const occurrence of listOccurrences(source, context.earliestDate)) {
    const timestamp = getFireTimestamp(source, occurrence, context);
    if (timestamp === null || timestamp > maxTimestamp || futureCount === maxOccurrenceCount) break;
    alerts.push({ ...occurrence, source, timestamp });
    if (timestamp > context.now) futureCount += 1;
  }
  if (reminder.snoozedUntil !== null) {
    const { dueDate, dueTime } = task;
    alerts.push({ source, dueDate, dueTime, isProjected: false, timestamp: reminder.snoozedUntil });
  }

  return [...alerts, ...alerts.flatMap(listFollowUps)].filter(
    ({ timestamp }) => timestamp > context.now && timestamp <= maxTimestamp,
  );
}
