import { MINUTE_MS, toTimestamp, toWallClock } from '@fernday/core/dates';
import {
  type Alert,
  MAX_PLANNED_ALERTS,
  type PlanOptions,
  type ReminderPlan,
  type ReminderSource,
} from '@fernday/core/reminders';
import { uniqBy } from 'es-toolkit';

import type { Orm } from '@/lib/db/orm';
import type { ReminderPayload } from '@/lib/platform/notifications/notifier.types';

import { getReminderPlan } from './queries';

type CurrentTime = { now: number; timeZone: string };

/** Android can hold a notification back for up to an hour to save power. */
const MAX_DELIVERY_DELAY_MS = 60 * MINUTE_MS;

/** True when a pending request is due, and the system may still deliver it. */
export function isAwaitingDelivery({ timestamp }: ReminderPayload, now: number): boolean {
  return timestamp <= now && timestamp > now - MAX_DELIVERY_DELAY_MS;
}

/** True when travel eastward has moved the wall-clock time of a pending request into the past. */
export function isSkippedByZoneChange(
  payload: ReminderPayload,
  plan: ReminderPlan,
  { now, timeZone }: CurrentTime,
): boolean {
  if (payload.timeZone === timeZone || payload.timestamp <= now) return false;

  // A snooze is an instant, so it keeps its timestamp in every zone.
  const isStillPlanned = plan.alerts.some(
    ({ source, timestamp }) =>
      source.reminder.id === payload.reminderId && timestamp === payload.timestamp,
  );
  const wallClock = toWallClock(payload.timestamp, payload.timeZone);
  return !isStillPlanned && toTimestamp(wallClock, timeZone) <= now;
}

/** Returns the reminders of open tasks that had an alert between `startTimestamp` and now. */
export async function listSourcesDueSince(
  orm: Orm,
  startTimestamp: number,
  options: PlanOptions,
): Promise<ReminderSource[]> {
  const { alerts } = await getReminderPlan(orm, { ...options, now: startTimestamp });
  return alerts.filter(({ timestamp }) => timestamp <= options.now).map(({ source }) => source);
}

/** Returns `plan` with an alert at `now` for each task in `missedSources`. */
export function prependMissedAlerts(
  plan: ReminderPlan,
  missedSources: readonly ReminderSource[],
  now: number,
): ReminderPlan {
  const missedAlerts = uniqBy(missedSources, ({ task }) => task.id).map((source): Alert => {
    const { dueDate, dueTime } = source.task;
    return { source, dueDate, dueTime, isProjected: false, timestamp: now };
  });
  const alerts = [...missedAlerts, ...plan.alerts];
  return {
    alerts: alerts.slice(0, MAX_PLANNED_ALERTS),
    isTruncated: plan.isTruncated || alerts.length > MAX_PLANNED_ALERTS,
  };
}
