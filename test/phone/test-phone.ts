import { useReminderStatus } from '@/lib/reminders/refresh-reminders';
import { updateSettings, useSettings } from '@/lib/settings/settings';
import { createTestClock, openTestDatabase } from '@test/device/test-database';

import { resetAppState } from './app-state';
import { listPendingRequests, resetSystem } from './fake-notifications';

/** Discards what the app holds in memory, as a new process would. */
export function restartProcess() {
  useReminderStatus.setState(useReminderStatus.getInitialState());
}

/** Returns a newly installed app at 10:00 UTC on 7 January 2027. `Date.now` follows `clock`. */
export async function createTestPhone() {
  const clock = createTestClock();
  const database = await openTestDatabase({ clock });
  jest.spyOn(Date, 'now').mockImplementation(clock.getNow);
  resetSystem();
  resetAppState();
  restartProcess();
  await updateSettings(useSettings.getInitialState());
  return { clock, database, services: { clock, getDatabase: async () => database } };
}

/** Returns the UTC times of the pending notifications. */
export function listPendingTimes() {
  return listPendingRequests().map(({ trigger }) =>
    new Date(trigger.date).toISOString().slice(0, 16),
  );
}
