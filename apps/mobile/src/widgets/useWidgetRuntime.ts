import { router } from 'expo-router';
import { useEffect } from 'react';

import { useRefreshOnChange } from '@/lib/background/useRefreshOnChange';
import type { TableName } from '@/lib/db/schema';
import { useServices } from '@/lib/services/services';

import { refreshWidgets } from './refresh-widgets';

const SNAPSHOT_TABLES: TableName[] = ['task', 'completion'];

/** Keeps the widgets current, and handles the shortcut on the app's icon. */
export function useWidgetRuntime(): void {
  const { subscribeToAddShortcut } = useServices();

  useRefreshOnChange(refreshWidgets, SNAPSHOT_TABLES);
  useEffect(
    () => subscribeToAddShortcut?.(() => router.navigate('/add')),
    [subscribeToAddShortcut],
  );
}
