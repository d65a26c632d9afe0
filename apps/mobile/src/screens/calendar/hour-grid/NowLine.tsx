import { type CalendarDate, toMinuteOfDay } from '@fernday/core/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentTime } from '@/lib/time/current-time';
import { createStyles } from '@/theme/create-styles';
import { radius } from '@/theme/tokens';

type Props = { date: CalendarDate; minuteHeight: number };

const DOT_SIZE = 10;

/** Marks the current time if `date` is today. */
export function NowLine({ date, minuteHeight }: Props): ReactNode {
  const styles = useStyles();
  const time = useCurrentTime((now) => (now.date === date ? now.time : null));
  if (time === null) return null;
  return (
    <View testID="now-line" style={[styles.marker, { top: toMinuteOfDay(time) * minuteHeight }]}>
      <View style={styles.dot} />
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marker: {
    position: 'absolute',
    left: -DOT_SIZE / 2,
    right: 0,
    marginTop: -DOT_SIZE / 2,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
  line: { flex: 1, height: 2, backgroundColor: colors.danger },
}));
