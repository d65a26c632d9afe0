import type { Clock } from '@fernday/core/dates';
import type { ReminderPlan } from '@fernday/core/reminders';
import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { create } from 'zustand';

import type { Database } from '@/lib/db/database';
import { notifier } from '@/lib/platform/notifications/notifier';
import type { NotificationPermission } from '@/lib/platform/notifications/notifier.types';
import type { Services } from '@/lib/services/services';
import { useSettings } from '@/lib/settings/settings';

import { findDowntimeStart, saveUptimeReading, type UptimeReading } from './downtime';
import { hasActiveReminder } from './queries';
import { reconcileNotifications } from './reconcile';

type ReminderStatus = {
  /** `permission` and `plan` are null until the first refresh of this process has finished. */
  permission: NotificationPermission | null;
  plan: ReminderPlan | null;
  /** True when a reminder exists and the permission is not granted. */
  isBlocked: boolean;
  hasFailed: boolean;
};

export const useReminderStatus = create<ReminderStatus>(() => ({
  permission: null,
  plan: null,
  isBlocked: false,
  hasFailed: false,
}));

// The app and its background tasks share one JavaScript runtime, and their refreshes can overlap.
const mutex = new Mutex();

async function readUptime(clock: Clock): Promise<UptimeReading | null> {
  if (!notifier.getUptimeMs) return null;
  return { uptimeMs: await notifier.getUptimeMs(), timestamp: clock.getNow() };
}

async function updateNotifications(database: Database): Promise<void> {
  const previous = useReminderStatus.getState();
  const permission = await notifier.getPermission();
  // After a force stop, Android still lists the alarms that it has dropped. So the pending list is
  // trusted only once this process has scheduled all of it under the current permission.
  const reschedulesAll = permission !== previous.permission || previous.hasFailed;
  if (reschedulesAll) await notifier.configure?.();

  const uptime = await readUptime(database.clock);
  // A storage failure, as on a full disk, must not stop the scheduling.
  const downtimeStart =
    uptime && reschedulesAll ? await findDowntimeStart(uptime).catch(() => null) : null;
  const options = { ...useSettings.getState(), reschedulesAll, downtimeStart };
  const { plan, errors } = await reconcileNotifications(database, notifier, options);
  if (uptime && errors.length === 0) await saveUptimeReading(uptime).catch(noop);

  const isGranted = permission === 'granted';
  const isBlocked =
    !isGranted && (plan.alerts.length > 0 || (await database.read(hasActiveReminder)));
  useReminderStatus.setState({ permission, plan, isBlocked });
  // Without the permission, a rejected request is expected.
  if (isGranted && errors.length > 0) throw errors[0];
}

/** Brings the system's notifications up to date. Never rejects: a failure sets `hasFailed`. */
export function refreshReminders({ getDatabase, crashReporter }: Services): Promise<void> {
  return mutex.runExclusive(async () => {
    try {
      await updateNotifications(await getDatabase());
      useReminderStatus.setState({ hasFailed: false });
    } catch (error) {
      if (!useReminderStatus.getState().hasFailed) crashReporter?.reportError(error);
      useReminderStatus.setState({ hasFailed: true });
    }
  });
}
