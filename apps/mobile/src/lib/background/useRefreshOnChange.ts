import { debounce } from 'es-toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDatabase } from '@/lib/db/DatabaseProvider';
import type { TableName } from '@/lib/db/schema';
import { type Services, useServices } from '@/lib/services/services';
import { useSettings } from '@/lib/settings/settings';
import { useCurrentTime } from '@/lib/time/current-time';

/** Merges a burst of writes, and lets the queries of the visible screen run first. */
const DEBOUNCE_MS = 250;

/**
 * Calls `refresh` on mount, and when `tables`, the settings, the date, the time zone or the app
 * state change. Both arguments must be stable, and `refresh` must not reject.
 */
export function useRefreshOnChange(
  refresh: (services: Services) => Promise<void>,
  tables: readonly TableName[],
): void {
  const services = useServices();
  const database = useDatabase();

  useEffect(() => {
    const debouncedRefresh = debounce(() => void refresh(services), DEBOUNCE_MS);

    function requestRefresh(): void {
      debouncedRefresh();
      // Timers stop while a phone app is in the background.
      if (AppState.currentState === 'background') debouncedRefresh.flush();
    }

    const appStateSubscription = AppState.addEventListener('change', () => {
      debouncedRefresh.cancel();
      void refresh(services);
    });
    const unsubscribeFunctions = [
      database.subscribe((change) => {
        if (tables.some((table) => change.tables.has(table))) requestRefresh();
      }),
      useSettings.subscribe(requestRefresh),
      useCurrentTime.subscribe(({ date, timeZone }, previous) => {
        if (date !== previous.date || timeZone !== previous.timeZone) requestRefresh();
      }),
    ];
    requestRefresh();

    return () => {
      appStateSubscription.remove();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      debouncedRefresh.cancel();
    };
  }, [refresh, tables, services, database]);
}
