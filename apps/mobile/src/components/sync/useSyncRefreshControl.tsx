import { type ReactElement, type ReactNode, useState } from 'react';
import { RefreshControl, type RefreshControlProps, StyleSheet } from 'react-native';

import { useManualSync } from '@/lib/sync/manual-sync';
import { useTheme } from '@/theme/ThemeProvider';

/** The control is present while signed out too, because adding one remounts a list on Android. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  return useState(() => <SyncRefreshControl />)[0];
}

/** On Android and in browsers the control wraps the scroll view, which passes itself in `props`. */
function SyncRefreshControl({ style, ...props }: Partial<RefreshControlProps>): ReactNode {
  const { colors } = useTheme();
  const { runManualSync } = useManualSync();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshTasks(): Promise<void> {
    setIsRefreshing(true);
    await runManualSync?.();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      {...props}
      enabled={runManualSync !== null}
      refreshing={isRefreshing}
      onRefresh={() => void refreshTasks()}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      style={[styles.wrapper, style]}
    />
  );
}

const styles = StyleSheet.create({ wrapper: { flexShrink: 1 } });
