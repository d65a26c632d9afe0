import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@fernday/core/dates';
import { range } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatMinute } from '@/lib/calendar/labels';
import { createStyles } from '@/theme/create-styles';
import { spacing } from '@/theme/tokens';

import { GRID_MAX_TEXT_SCALE } from '../grid-text';
import type { GridMetrics } from './grid-metrics';

const LINE_MINUTES = range(0, MINUTES_PER_DAY + 1, MINUTES_PER_HOUR);
const ROW_HEIGHT = 30;
/** Each line extends this far into the gutter, toward its label. */
const TICK_WIDTH = spacing.xs;

export const HourLines = memo(function HourLines({ metrics }: { metrics: GridMetrics }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {LINE_MINUTES.map((minute) => (
        <View key={minute} style={[styles.row, { top: minute * metrics.minuteHeight }]}>
          <Text
            variant="caption"
            color="quiet"
            maxScale={GRID_MAX_TEXT_SCALE}
            numberOfLines={1}
            style={[styles.label, { width: metrics.gutterWidth - TICK_WIDTH }]}
          >
            {formatMinute(minute)}
          </Text>
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    marginTop: -ROW_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { paddingRight: spacing.xs, textAlign: 'right', fontVariant: ['tabular-nums'] },
  line: { flex: 1, height: 1, backgroundColor: colors.line },
}));
