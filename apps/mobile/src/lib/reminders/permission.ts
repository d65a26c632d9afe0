import { defineDeviceValue } from '@/lib/db/device-state';
import { showToast } from '@/lib/feedback/toast';
import { notifier } from '@/lib/platform/notifications/notifier';
import { runWithSystemScreen } from '@/lib/platform/system-screen';
import type { Services } from '@/lib/services/services';

import { refreshReminders } from './refresh-reminders';

const wasPermissionRequested = defineDeviceValue('wasNotificationPermissionRequested', false);

export async function requestNotificationPermission(services: Services): Promise<void> {
  await runWithSystemScreen(notifier.requestPermission);
  await refreshReminders(services);
}

/** Shows the system prompt unasked only once. Afterwards the user starts it from the banner. */
export async function requestNotificationPermissionOnce(services: Services): Promise<void> {
  const database = await services.getDatabase();
  if (await database.read(wasPermissionRequested.read)) return;

  await database.write((transaction) => wasPermissionRequested.write(transaction, true));
  await requestNotificationPermission(services);
}

/** Some Android builds lack a settings page, in which case `openSettings` rejects. */
export function openSystemSettings(openSettings: () => Promise<void>): void {
  openSettings().catch(() =>
    showToast({ message: 'Open the Settings app and look under Notifications.', isError: true }),
  );
}
