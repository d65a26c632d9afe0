import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { parseResponse } from '@/lib/platform/notifications/parse-notification';
import { HAS_BACKGROUND_ACTIONS } from '@/lib/platform/notifications/system';
import { applyReminderAction } from '@/lib/reminders/commands';
import type { Services } from '@/lib/services/services';

import { runInBackground } from './run-in-background';

// The system stores these names across app updates.
const REFRESH_TASK = 'fernday-refresh';
const NOTIFICATION_ACTION_TASK = 'fernday-notification-action';
const REFRESH_INTERVAL_MIN = 15;

/** Android runs this for a button that is pressed while the app is not in the foreground. */
async function handleNotificationAction(
  services: Services,
  data: Notifications.NotificationTaskPayload,
): Promise<void> {
  const response = 'actionIdentifier' in data ? parseResponse(data) : null;
  if (!response || response.action === 'open') return;

  const { action, payload } = response;
  // Otherwise the app would apply the response again when its interface next starts.
  Notifications.clearLastNotificationResponse();
  await runInBackground(services, (transaction) =>
    applyReminderAction(transaction, action, payload),
  );
}

/** Call this while the entry module loads: a task that fires while undefined is unregistered. */
export async function registerBackgroundTasks(services: Services): Promise<void> {
  defineTask(REFRESH_TASK, async () => {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    return (await runInBackground(services)) ? Success : Failed;
  });
  defineTask<Notifications.NotificationTaskPayload>(NOTIFICATION_ACTION_TASK, ({ data }) =>
    handleNotificationAction(services, data),
  );

  // iOS rejects this registration in an app that has no remote notifications.
  if (HAS_BACKGROUND_ACTIONS) await Notifications.registerTaskAsync(NOTIFICATION_ACTION_TASK);
  await BackgroundTask.registerTaskAsync(REFRESH_TASK, { minimumInterval: REFRESH_INTERVAL_MIN });
}
