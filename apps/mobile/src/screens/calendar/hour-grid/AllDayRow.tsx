import { memo, type ReactNode, useDeferredValue, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { findCell } from '@/lib/calendar/geometry';
import type { CalendarDay } from '@/lib/calendar/queries';
import { formatDate } from '@/lib/format/dates';
import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

import { CHIP_GAP, getChipHeight } from '../chip-metrics';
import { DropHighlight } from '../drag/DropHighlight';
import { measureView } from '../drag/measure-view';
import { useDropZone } from '../drag/useDropZone';
import { GRID_MAX_TEXT_SCALE } from '../grid-text';
import { ItemChip } from '../ItemChip';
import type { GridProps } from './grid-metrics';
import { MoreButton } from './MoreButton';

type CellProps = Omit<GridProps, 'days'> & { day: CalendarDay };

/** A partly visible chip shows that the row scrolls. */
const VISIBLE_CHIP_COUNTS = { regular: 2.6, dense: 4.6 };

export function AllDayRow({ days, metrics, navigation }: GridProps): ReactNode {
  const styles = useStyles();
  const cellsRef = useRef<View>(null);
  const chipHeight = getChipHeight(metrics.density, useTheme().fontScale);
  const maxHeight = (chipHeight + CHIP_GAP) * VISIBLE_CHIP_COUNTS[metrics.density];

  useDropZone(cellsRef, {
    findTarget(point, { mode }) {
      const day = findCell(days, days.length, measureView(cellsRef.current), point);
      return day && mode === 'move' ? { kind: 'allDay', date: day.date } : null;
    },
  });

  return (
    <View style={styles.row}>
      <Text
        variant="caption"
        color="quiet"
        maxScale={GRID_MAX_TEXT_SCALE}
        style={[styles.label, { width: metrics.gutterWidth }]}
      >
        All day
      </Text>
      <View ref={cellsRef} testID="all-day-cells" style={styles.viewport}>
        <ScrollView
          nestedScrollEnabled
          alwaysBounceVertical={false}
          style={{ maxHeight }}
          contentContainerStyle={styles.cells}
        >
          {days.map((day) => (
            <AllDayCell key={day.date} day={day} metrics={metrics} navigation={navigation} />
          ))}
        </ScrollView>
      </View>
    </View>
  );
}

const AllDayCell = memo(function AllDayCell({ day, metrics, navigation }: CellProps): ReactNode {
  const styles = useStyles();
  const { density, dayWidth } = metrics;
  const chipHeight = getChipHeight(density, useTheme().fontScale);
  // Every timed item is loaded, so the items that are missing are all-day ones.
  const hiddenCount = day.itemCount - day.items.length;
  const drawnChipCount = useDeferredValue(Infinity, Math.ceil(VISIBLE_CHIP_COUNTS[density]));
  return (
    <View style={styles.cell}>
      <DropHighlight kind="allDay" date={day.date} />
      {day.items
        .filter((item) => item.dueTime === null)
        .slice(0, drawnChipCount)
        .map((item) => (
          <ItemChip key={item.key} item={item} density={density} width={dayWidth} />
        ))}
      {hiddenCount > 0 && (
        <MoreButton
          hiddenCount={hiddenCount}
          description={`on ${formatDate(day.date, 'long')}`}
          onPress={() => navigation.openAgenda(day.date)}
          style={{ height: chipHeight }}
        />
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.line },
  label: { paddingVertical: spacing.sm, paddingRight: spacing.sm, textAlign: 'right' },
  viewport: { flex: 1 },
  cells: { flexGrow: 1, flexDirection: 'row' },
  cell: { flex: 1, gap: CHIP_GAP, padding: 3, borderLeftWidth: 1, borderColor: colors.line },
}));
