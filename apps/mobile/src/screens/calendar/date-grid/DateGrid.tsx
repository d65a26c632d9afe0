import type { CalendarDate } from '@fernday/core/dates';
import { memo, type ReactNode, useCallback } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { describeDay } from '@/lib/calendar/labels';
import { createStyles } from '@/theme/create-styles';
import { radius, spacing } from '@/theme/tokens';

import { DateBadge, getDateBadgeSize } from '../DateBadge';
import { DropHighlight } from '../drag/DropHighlight';
import { PeriodSwipe } from '../PeriodSwipe';
import { CategoryMarkers, MARKERS_HEIGHT } from './CategoryMarkers';
import { type DateCellData, type DateGridProps, useDateGrid } from './useDateGrid';
import { WeekdayNames } from './WeekdayNames';

type Props = DateGridProps & {
  /** The grid draws no items. It shares one query with a list that has the same limit. */
  itemLimit?: number;
  /** Called after the pressed date has been selected. */
  onDatePress?: (date: CalendarDate) => void;
};

type CellProps = DateCellData & { onPress: (date: CalendarDate) => void };

/** A week or a month of dates, each with markers for its categories. */
export function DateGrid(props: Props): ReactNode {
  const { location, navigation, itemLimit = 0, onDatePress } = props;
  const styles = useStyles();
  const { weeks, frameRef, weeksRef } = useDateGrid(props, itemLimit);
  const selectDate = useCallback(
    (date: CalendarDate) => {
      navigation.selectDate(date);
      onDatePress?.(date);
    },
    [navigation, onDatePress],
  );

  return (
    <PeriodSwipe location={location} navigation={navigation}>
      <View ref={frameRef} testID="date-grid">
        <Card surface="panel" style={styles.card}>
          <WeekdayNames />
          <View ref={weeksRef} testID="date-grid-weeks">
            {/* Index keys let a new month update the cells instead of mounting new ones. */}
            {weeks.map((week, weekIndex) => (
              <View key={weekIndex} style={styles.week}>
                {week.map((cell, dayIndex) => (
                  <DateCell key={dayIndex} {...cell} onPress={selectDate} />
                ))}
              </View>
            ))}
          </View>
        </Card>
      </View>
    </PeriodSwipe>
  );
}

const DateCell = memo(function DateCell({ date, day, onPress, ...state }: CellProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={describeDay(date, day, state)}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      <DropHighlight kind="day" date={date} />
      <DateBadge date={date} {...state} />
      <CategoryMarkers markers={day?.markers} />
    </Touchable>
  );
});

const useStyles = createStyles(({ fontScale }) => ({
  card: { padding: 2 },
  week: { height: getDateBadgeSize(fontScale) + MARKERS_HEIGHT + spacing.sm, flexDirection: 'row' },
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingTop: spacing.xs,
    borderRadius: radius.sm,
  },
}));
