import { DAYS_PER_WEEK } from '@fernday/core/dates';
import { clamp } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { limitItems } from '@/lib/calendar/calendar-items';
import { describeDay } from '@/lib/calendar/labels';
import { listRangeDates } from '@/lib/calendar/periods';
import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

import { CHIP_GAP, getChipHeight, WIDE_GRID_DENSITY } from '../chip-metrics';
import { DateBadge, getDateBadgeSize } from '../DateBadge';
import { DropHighlight } from '../drag/DropHighlight';
import { GRID_MAX_TEXT_SCALE } from '../grid-text';
import { ItemChip } from '../ItemChip';
import type { CalendarNavigation } from '../useCalendarNavigation';
import { type DateCellData, type DateGridProps, useDateGrid } from './useDateGrid';
import { WEEKDAY_NAMES_HEIGHT, WeekdayNames } from './WeekdayNames';

type Props = DateGridProps & {
  /** The grid fills this height, but always has room for `MIN_TITLE_COUNT` titles a day. */
  preferredHeight?: number;
};

type CellProps = DateCellData & { titleCount: number; navigation: CalendarNavigation };

const MIN_TITLE_COUNT = 2;
const MAX_TITLE_COUNT = 6;
const CELL_PADDING = 3;
const BORDER_WIDTH = 1;

/** The month on a wide screen, with the first titles of each day. */
export function TitledDateGrid({ preferredHeight = 0, ...props }: Props): ReactNode {
  const styles = useStyles();
  const { fontScale } = useTheme();

  const weekCount = listRangeDates(props.range).length / DAYS_PER_WEEK;
  const titleHeight = getChipHeight(WIDE_GRID_DENSITY, fontScale) + CHIP_GAP;
  const emptyWeekHeight = getTitlesOffset(fontScale) + BORDER_WIDTH;
  const weekHeight = Math.max(
    Math.floor((preferredHeight - WEEKDAY_NAMES_HEIGHT - 2 * BORDER_WIDTH) / weekCount),
    emptyWeekHeight + MIN_TITLE_COUNT * titleHeight,
  );
  const titleCount = clamp(
    Math.floor((weekHeight - emptyWeekHeight) / titleHeight),
    MIN_TITLE_COUNT,
    MAX_TITLE_COUNT,
  );
  const { weeks, frameRef, weeksRef } = useDateGrid(props, titleCount);

  return (
    <View ref={frameRef} testID="date-grid">
      <Card surface="panel" style={styles.card}>
        <WeekdayNames />
        <View ref={weeksRef} testID="date-grid-weeks">
          {weeks.map((week, weekIndex) => (
            <View key={weekIndex} style={[styles.week, { height: weekHeight }]}>
              {week.map((cell, dayIndex) => (
                <TitledDateCell
                  key={dayIndex}
                  {...cell}
                  titleCount={titleCount}
                  navigation={props.navigation}
                />
              ))}
            </View>
          ))}
        </View>
      </Card>
    </View>
  );
}

const TitledDateCell = memo(function TitledDateCell({
  date,
  day,
  titleCount,
  navigation,
  ...state
}: CellProps): ReactNode {
  const styles = useStyles();
  const items = limitItems(day?.items ?? [], titleCount);
  const hiddenCount = (day?.itemCount ?? 0) - items.length;
  return (
    <View style={[styles.cell, state.isOutsideMonth && styles.outsideMonth]}>
      <DropHighlight kind="day" date={date} />
      <Touchable
        label={describeDay(date, day, state)}
        onPress={() => navigation.selectDate(date)}
        style={StyleSheet.absoluteFill}
      >
        <View style={styles.dateRow}>
          <DateBadge date={date} {...state} />
          {hiddenCount > 0 && (
            <Text variant="caption" color="quiet" maxScale={GRID_MAX_TEXT_SCALE}>
              +{hiddenCount}
            </Text>
          )}
        </View>
      </Touchable>
      {items.map((item) => (
        <ItemChip key={item.key} item={item} density={WIDE_GRID_DENSITY} />
      ))}
    </View>
  );
});

function getTitlesOffset(fontScale: number): number {
  return getDateBadgeSize(fontScale) + 2 * CELL_PADDING;
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  card: { overflow: 'hidden' },
  // The row's background shows between its cells as the grid lines.
  week: {
    flexDirection: 'row',
    gap: BORDER_WIDTH,
    paddingTop: BORDER_WIDTH,
    backgroundColor: colors.line,
  },
  cell: {
    flex: 1,
    gap: CHIP_GAP,
    paddingTop: getTitlesOffset(fontScale),
    paddingHorizontal: CELL_PADDING,
    backgroundColor: colors.card,
  },
  outsideMonth: { backgroundColor: colors.panel },
  dateRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: CELL_PADDING,
    paddingRight: spacing.sm,
  },
}));
