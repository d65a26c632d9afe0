import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getStartOfWeek,
} from '@fernday/core/dates';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format/quantities';
import { useSettings } from '@/lib/settings/settings';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

type Props = { completionDates: CalendarDate[]; today: CalendarDate };

const WEEK_COUNT = 12;
const CELL_SIZE = 10;
const DOT_SIZE = 8;

/** One column per week and one row per weekday. A filled dot is a day with a completion. */
export function RoutineGrid({ completionDates, today }: Props): ReactNode {
  const { colors } = useTheme();
  const weekStart = useSettings((settings) => settings.weekStart);
  const start = addDays(getStartOfWeek(today, weekStart), -DAYS_PER_WEEK * (WEEK_COUNT - 1));
  const allIndexes = range(countDaysBetween(start, today) + 1);
  const doneIndexes = completionDates
    .filter((date) => date >= start && date <= today)
    .map((date) => countDaysBetween(start, date));
  const dotProps = { strokeWidth: DOT_SIZE, strokeLinecap: 'round' } as const;

  return (
    <View
      accessible
      style={styles.grid}
      role="img"
      aria-label={`Done on ${formatCount(doneIndexes.length, 'day')} in the last ${WEEK_COUNT} weeks`}
    >
      <Svg width={WEEK_COUNT * CELL_SIZE} height={DAYS_PER_WEEK * CELL_SIZE}>
        <Path d={drawDots(allIndexes)} stroke={colors.line} {...dotProps} />
        <Path d={drawDots(doneIndexes)} stroke={colors.accent} {...dotProps} />
      </Svg>
      <Text variant="caption" color="quiet" maxScale={2}>
        Last {WEEK_COUNT} weeks
      </Text>
    </View>
  );
}

// Each dot is a very short line with round caps, so that the whole grid is two elements.
function drawDots(dayIndexes: number[]): string {
  return dayIndexes
    .map(
      (index) =>
        `M${(Math.floor(index / DAYS_PER_WEEK) + 0.5) * CELL_SIZE} ${((index % DAYS_PER_WEEK) + 0.5) * CELL_SIZE}h0.01`,
    )
    .join('');
}

const styles = StyleSheet.create({ grid: { gap: spacing.xs } });
