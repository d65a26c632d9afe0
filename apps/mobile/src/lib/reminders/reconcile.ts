import { MINUTE_MS } from '@fernday/core/dates';
import type { Settings } from '@fernday/core/records';
import type { ReminderPlan } from '@fernday/core/reminders';
import { differenceBy, partition } from 'es-toolkit';

import type { Database } from '@/lib/db/database';
import type { Notifier, ReminderNotification } from '@/lib/platform/notifications/notifier.types';

import { isAwaitingDelivery, isSkippedByZoneChange, prependMissedAlerts } from './missed-alerts';
import { createNotificationRequests } from './notification-requests';
import { isPayloadCurrent } from './payload';
import { getReminderPlan, getReminderSources } from './queries';

type ReconcileOptions = Pick<Settings, 'allDayReminderTime' | 'appLock'> & {
  /** Also schedules the requests that the system already lists as pending. */
  reschedulesAll: boolean;
};

/** `errors` holds the rejections of single notifier calls. One rejection does not stop the rest. */
type ReconcileResult = { plan: ReminderPlan; errors: unknown[] };

async function collectErrors(operations: Promise<void>[]): Promise<unknown[]> {
  const results = await Promise.allSettled(operations);
  return results.filter((result) => result.status === 'rejected').map(({ reason }) => reason);
}

/** Makes the pending and presented notifications match the database. It is idempotent. */
export async function reconcileNotifications(
  database: Database,
  notifier: Notifier,
  { allDayReminderTime, appLock, reschedulesAll }: ReconcileOptions,
): Promise<ReconcileResult> {
  // The lists are read before the time, so a request that fires in between is not scheduled again.
  const pending = await notifier.listPending();
  const presented = await notifier.listPresented();
  const now = database.clock.getNow();
  const timeZone = database.clock.getTimeZone();

  const reminderIds = [...pending, ...presented].map(({ payload }) => payload.reminderId);
  const { plan, sources } = await database.read(async (orm) => ({
    plan: await getReminderPlan(orm, { now, timeZone, allDayReminderTime }),
    sources: await getReminderSources(orm, reminderIds),
  }));
  const isCurrent = ({ payload }: ReminderNotification): boolean =>
    isPayloadCurrent(payload, sources);

  // A request that is a minute late when the pending list cannot be trusted has lost its alarm.
  const [missed, otherPending] = partition(
    pending.filter(isCurrent),
    ({ payload }) =>
      isSkippedByZoneChange(payload, plan, { now, timeZone }) ||
      (reschedulesAll && isAwaitingDelivery(payload, now - MINUTE_MS)),
  );
  const missedSources = sources.filter(({ reminder }) =>
    missed.some(({ payload }) => payload.reminderId === reminder.id),
  );
  const requests = createNotificationRequests(prependMissedAlerts(plan, missedSources, now), {
    timeZone,
    hidesTitle: appLock,
  });

  const awaitingDelivery = otherPending.filter(({ payload }) => isAwaitingDelivery(payload, now));
  const obsoletePending = differenceBy(pending, [...requests, ...awaitingDelivery], ({ id }) => id);
  const obsoletePresented = presented.filter(
    (notification) => !isCurrent(notification) || (appLock && !notification.payload.hidesTitle),
  );
  const newRequests = reschedulesAll ? requests : differenceBy(requests, pending, ({ id }) => id);

  // Removal comes first, to stay within the iOS limit on pending notifications.
  const removalErrors = await collectErrors([
    ...obsoletePending.map(({ id }) => notifier.cancelNotification(id)),
    ...obsoletePresented.map(({ id }) => notifier.dismissNotification(id)),
  ]);
  const schedulingErrors = await collectErrors(
    newRequests.map((request) => notifier.scheduleNotification(request)),
  );
  return { plan, errors: [...removalErrors, ...schedulingErrors] };
}
