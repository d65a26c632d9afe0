import { loadDeferredModule } from '@/deferred/load';
import type { Command } from '@/lib/db/database';
import { refreshReminders } from '@/lib/reminders/refresh-reminders';
import type { Services } from '@/lib/services/services';
import { loadSettings } from '@/lib/settings/settings';
import { refreshWidgets } from '@/widgets/refresh-widgets';

async function refreshRemindersAndWidgets(services: Services): Promise<void> {
  await Promise.all([refreshReminders(services), refreshWidgets(services)]);
}

/**
 * The work of a headless task: runs `command`, if given, then updates reminders, widgets and the
 * server. Resolves with false after reporting a failure.
 */
export async function runInBackground(
  services: Services,
  command?: Command<unknown>,
): Promise<boolean> {
  try {
    await loadSettings();
    if (command) await (await services.getDatabase()).write(command);
    // The system can end the task during a slow sync, so the local work is also done before it.
    await refreshRemindersAndWidgets(services);
    await (await loadDeferredModule()).syncInBackground(services);
    await refreshRemindersAndWidgets(services);
    return true;
  } catch (error) {
    services.crashReporter?.reportError(error);
    return false;
  }
}
