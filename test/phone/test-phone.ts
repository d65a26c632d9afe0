import { DAY_MS, MINUTE_MS } from '@fernday/core/dates';
import { getUptimeAsync } from 'expo-device';

import { useReminderStatus } from '@/lib/reminders/refresh-reminders';
import { updateSettings, useSettings } from '@/lib/settings/settings';
import { createTestClock, openTestDatabase } from '@test/device/test-database';

import { resetAppState } from './app-state';
import { listPendingRequests, resetSystem, system } from './fake-notifications';

/** Discards what the app holds in memory, as a new process would. */
export function restartProcess() {
  useReminderStatus.setState(useReminderStatus.getInitialState());
}

/** Starts an Android phone, which clears the tray and discards the requests that have passed. */
export function restartAndroidPhone() {
  system.presented.clear();
  for (const { identifier, trigger } of listPendingRequests()) {
    if (trigger.date < Date.now()) system.pending.delete(identifier);
  }
  jest.mocked(getUptimeAsync).mockResolvedValue(MINUTE_MS);
  restartProcess();
}

/** Returns a newly installed app at 10:00 UTC on 7 January 2027. `Date.now` follows `clock`. */
export async function createTestPhone() {
  const clock = createTestClock();
  const database = await openTestDatabase({ clock });
  jest.spyOn(Date, 'now').mockImplementation(clock.getNow);
  jest.mocked(getUptimeAsync).mockResolvedValue(DAY_MS);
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
