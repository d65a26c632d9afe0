import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastClearance } from '@/lib/feedback/toast-clearance';
import { createStyles } from '@/theme/create-styles';
import { PAGE_GUTTER, spacing } from '@/theme/tokens';

/** Holds the buttons of a step below its scrolling content. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reportLayout = useToastClearance(-insets.bottom);
  const paddingBottom = insets.bottom + PAGE_GUTTER;
  return (
    <View onLayout={reportLayout} style={[styles.bar, { paddingBottom }]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { padding: PAGE_GUTTER, gap: spacing.sm, borderTopWidth: 1, borderTopColor: colors.line },
}));
