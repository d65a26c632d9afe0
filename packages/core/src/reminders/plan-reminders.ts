import { memoize, uniqBy } from 'es-toolkit';

import {
  addDays,
  type LocalDateTime,
  parseLocalDateTime,
  toTimestamp,
  toWallClock,
} from '../dates';
import { type AlertContext, listAlerts } from './list-alerts';
import type { Alert, PlanOptions, ReminderPlan, ReminderSource } from './types';

/** iOS keeps at most 64 pending notifications for an app. */
export const MAX_PLANNED_ALERTS = 60;

/** A total order, so the plan does not depend on the order of its sources. */
function compareAlerts(first: Alert, second: Alert): number {
  return (
    first.timestamp - second.timestamp ||
    Number(second.source.reminder.alarm) - Number(first.source.reminder.alarm) ||
    Number(first.isProjected) - Number(second.isProjected) ||
    (first.source.reminder.id < second.source.reminder.id ? -1 : 1)
  );
}

/** Alerts of one task or series that coincide fire once. */
function getDeduplicationKey({ source: { task }, timestamp }: Alert): string {
  return `${task.seriesId ?? task.id}/${timestamp}`;
}

/** Returns the next `MAX_PLANNED_ALERTS` alerts after `options.now`. */
export function planReminders(
  sources: readonly ReminderSource[],
  { now, timeZone, allDayReminderTime }: PlanOptions,
): ReminderPlan {
  const context: AlertContext = {
    now,
    allDayReminderTime,
    earliestDate: addDays(toWallClock(now, timeZone).date, -1),
    getTimestamp: memoize((localDateTime: LocalDateTime) =>
      toTimestamp(parseLocalDateTime(localDateTime), timeZone),
    ),
  };

  // One alert beyond the limit shows whether the plan is truncated.
  const capacity = MAX_PLANNED_ALERTS + 1;
  let alerts: Alert[] = [];
  for (const source of sources) {
    const candidates = listAlerts(source, context, {
      maxTimestamp: alerts[capacity - 1]?.timestamp ?? Infinity,
      maxOccurrenceCount: capacity,
    });
    if (candidates.length === 0) continue;

    const sortedAlerts = [...alerts, ...candidates].sort(compareAlerts);
    alerts = uniqBy(sortedAlerts, getDeduplicationKey).slice(0, capacity);
  }
  return { alerts: alerts.slice(0, MAX_PLANNED_ALERTS), isTruncated: alerts.length === capacity };
}
