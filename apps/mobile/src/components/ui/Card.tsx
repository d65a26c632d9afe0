import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import { radius, shadows } from '@/theme/tokens';

/** A bordered surface with no padding. A `panel` is the off-white surface that holds cards. */
export function Card({
  surface = 'card',
  style,
  ...props
}: ViewProps & { surface?: 'card' | 'panel' }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.frame, styles[surface], style]} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  frame: { borderWidth: 1, borderColor: colors.line },
  card: { backgroundColor: colors.card, borderRadius: radius.md },
  panel: { backgroundColor: colors.panel, borderRadius: radius.lg, boxShadow: shadows.card },
}));
