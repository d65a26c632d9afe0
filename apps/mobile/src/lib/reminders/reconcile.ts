import { MINUTE_MS } from '@fernday/core/dates';
import type { Settings } from '@fernday/core/records';
import type { ReminderPlan, ReminderSource } from '@fernday/core/reminders';
import { difference, differenceBy, orderBy, partition, uniqBy } from 'es-toolkit';

import type { Database } from '@/lib/db/database';
import type { Notifier, ReminderNotification } from '@/lib/platform/notifications/notifier.types';

import {
  isAwaitingDelivery,
  isSkippedByZoneChange,
  listSourcesDueSince,
  prependMissedAlerts,
} from './missed-alerts';
import { createNotificationRequests } from './notification-requests';
import { isPayloadCurrent } from './payload';
import { getReminderPlan, getReminderSources } from './queries';

type ReconcileOptions = Pick<Settings, 'allDayReminderTime' | 'appLock'> & {
  /** Also schedules the requests that the system already lists as pending. */
  reschedulesAll: boolean;
  /** Set after a restart of the phone. The alerts since this time fire at once. */
  downtimeStart: number | null;
};

/** `errors` holds the rejections of single notifier calls. One rejection does not stop the rest. */
type ReconcileResult = { plan: ReminderPlan; errors: unknown[] };

/** Android discards a new notification once the app has 50 in the tray. */
const MAX_PRESENTED_COUNT = 30;

/** Returns the latest notification of each task, for at most `MAX_PRESENTED_COUNT` tasks. */
function selectLatest(notifications: ReminderNotification[]): ReminderNotification[] {
  const latestFirst = orderBy(notifications, [({ payload }) => payload.timestamp], ['desc']);
  return uniqBy(latestFirst, ({ payload }) => payload.taskId).slice(0, MAX_PRESENTED_COUNT);
}

function hasNotification(source: ReminderSource, notifications: ReminderNotification[]): boolean {
  return notifications.some(({ payload }) => payload.reminderId === source.reminder.id);
}

async function collectErrors(operations: Promise<void>[]): Promise<unknown[]> {
  const results = await Promise.allSettled(operations);
  return results.filter((result) => result.status === 'rejected').map(({ reason }) => reason);
}

/** Makes the pending and presented notifications match the database. It is idempotent. */
export async function reconcileNotifications(
  database: Database,
  notifier: Notifier,
  { allDayReminderTime, appLock, reschedulesAll, downtimeStart }: ReconcileOptions,
): Promise<ReconcileResult> {
  // The lists are read before the time, so a request that fires in between is not scheduled again.
  const pending = await notifier.listPending();
  const presented = await notifier.listPresented();
  const now = database.clock.getNow();
  const timeZone = database.clock.getTimeZone();

  const reminderIds = [...pending, ...presented].map(({ payload }) => payload.reminderId);
  const planOptions = { now, timeZone, allDayReminderTime };
  const { plan, sources, downtimeSources } = await database.read(async (orm) => ({
    plan: await getReminderPlan(orm, planOptions),
    sources: await getReminderSources(orm, reminderIds),
    downtimeSources: downtimeStart
      ? await listSourcesDueSince(orm, downtimeStart, planOptions)
      : [],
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
  const awaitingDelivery = otherPending.filter(({ payload }) => isAwaitingDelivery(payload, now));
  const delivered = [...presented, ...awaitingDelivery];
  const missedSources = [
    ...sources.filter((source) => hasNotification(source, missed)),
    ...downtimeSources.filter((source) => !hasNotification(source, delivered)),
  ];
  const requests = createNotificationRequests(prependMissedAlerts(plan, missedSources, now), {
    timeZone,
    hidesTitle: appLock,
  });

  const obsoletePending = differenceBy(pending, [...requests, ...awaitingDelivery], ({ id }) => id);
  const validPresented = presented.filter(
    (notification) => isCurrent(notification) && (!appLock || notification.payload.hidesTitle),
  );
  const obsoletePresented = difference(presented, selectLatest(validPresented));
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
