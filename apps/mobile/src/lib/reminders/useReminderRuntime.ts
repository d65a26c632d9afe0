import { useEffect } from 'react';

import { useRefreshOnChange } from '@/lib/background/useRefreshOnChange';
import type { TableName } from '@/lib/db/schema';
import { useAppState } from '@/lib/platform/useAppState';
import { useServices } from '@/lib/services/services';
import { useCurrentTime } from '@/lib/time/current-time';

import { requestNotificationPermissionOnce } from './permission';
import { refreshReminders, useReminderStatus } from './refresh-reminders';
import { useReminderResponses } from './useReminderResponses';

const PLAN_TABLES: TableName[] = ['task', 'completion', 'reminder', 'repeatRule'];

/** True after a failed refresh, or when an alert has fired and left room for a later one. */
function isPlanStale(now: number): boolean {
  const { plan, hasFailed } = useReminderStatus.getState();
  return hasFailed || (plan?.alerts[0]?.timestamp ?? Infinity) <= now;
}

export function useReminderRuntime(): void {
  const services = useServices();
  const isInBackground = useAppState() === 'background';
  const needsPermission = useReminderStatus(
    ({ isBlocked, permission }) => isBlocked && permission === 'requestable',
  );

  useRefreshOnChange(refreshReminders, PLAN_TABLES);
  useReminderResponses();

  useEffect(
    () =>
      useCurrentTime.subscribe(() => {
        if (isPlanStale(services.clock.getNow())) void refreshReminders(services);
      }),
    [services],
  );

  useEffect(() => {
    if (!needsPermission || isInBackground) return;
    requestNotificationPermissionOnce(services).catch(services.crashReporter?.reportError);
  }, [needsPermission, isInBackground, services]);
}
