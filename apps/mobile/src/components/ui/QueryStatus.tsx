import { type ReactNode, use } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ScreenVisibilityContext } from '@/lib/navigation/screen-visibility';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

import { EmptyState } from './EmptyState';

type Props = { query: { isError: boolean; refetch: () => unknown } };

/** Stands in for content whose query has no data: a spinner, or an error with a retry. */
export function QueryStatus({ query }: Props): ReactNode {
  if (!query.isError) return <Spinner />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="This could not be loaded"
      message="Nothing has been changed or lost."
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}

export function Spinner(): ReactNode {
  const { colors } = useTheme();
  // A covered screen's queries are paused, so its spinner would otherwise never stop.
  const isVisible = use(ScreenVisibilityContext);
  return (
    <ActivityIndicator
      animating={isVisible}
      aria-label="Loading"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: spacing.xxl } });
