import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import { radius } from '@/theme/tokens';

type Props = {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** Defaults to the accent. */
  fillColor?: string;
};

export function ProgressBar({ label, fraction, fillColor }: Props): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%` },
          fillColor !== undefined && { backgroundColor: fillColor },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.line, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accent },
}));
