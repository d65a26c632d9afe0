import { memo, type ReactNode, useDeferredValue } from 'react';
import { Dimensions, View } from 'react-native';

import { type Block, layOutBlocks, MIN_BLOCK_MIN } from '@/lib/calendar/block-layout';
import type { Rect } from '@/lib/calendar/geometry';
import { formatMinute } from '@/lib/calendar/labels';
import type { CalendarDay } from '@/lib/calendar/queries';
import { getTimeSpan } from '@/lib/calendar/time-spans';
import { formatDate } from '@/lib/format/dates';
import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/ThemeProvider';

import { CHIP_GAP, getChipHeight } from '../chip-metrics';
import { EmptySlots } from './EmptySlots';
import { type GridProps, SIDE_INSET } from './grid-metrics';
import { MoreButton } from './MoreButton';
import { NowLine } from './NowLine';
import { SlotHighlight } from './SlotHighlight';
import { TimeBlock } from './TimeBlock';

type Props = Omit<GridProps, 'days'> & {
  day: CalendarDay;
  /** The scroll offset at which the grid opens. */
  initialY: number;
};

export const DayColumn = memo(function DayColumn({
  day,
  metrics,
  navigation,
  initialY,
}: Props): ReactNode {
  const styles = useStyles();
  const { date } = day;
  const { density, minuteHeight, dayWidth, maxColumnCount, overflowColumnCount } = metrics;
  const moreButtonWidth = getChipHeight(density, useTheme().fontScale);

  const entries = day.items.flatMap((item) => {
    const span = getTimeSpan(item);
    return span ? [{ ...span, item }] : [];
  });
  const { blocks, overflowMarkers } = layOutBlocks(entries, maxColumnCount, overflowColumnCount);

  // The first render draws only the blocks in view.
  const drawnBlocks = useDeferredValue(true, false) ? blocks : blocks.filter(isInitiallyInView);

  function isInitiallyInView({ startMin, endMin }: Block<unknown>): boolean {
    const endY = initialY + Dimensions.get('window').height;
    return endMin * minuteHeight > initialY && startMin * minuteHeight < endY;
  }

  function getBlockRect(block: Block<unknown>): Rect {
    const reservedWidth = block.hasOverflow ? moreButtonWidth + CHIP_GAP : 0;
    const columnWidth = (dayWidth - 2 * SIDE_INSET - reservedWidth) / block.columnCount;
    return {
      x: SIDE_INSET + block.columnIndex * columnWidth,
      y: block.startMin * minuteHeight + CHIP_GAP / 2,
      width: block.columnSpan * columnWidth - CHIP_GAP,
      height: (block.endMin - block.startMin) * minuteHeight - CHIP_GAP,
    };
  }

  return (
    <View style={styles.column}>
      <EmptySlots date={date} minuteHeight={minuteHeight} />
      {drawnBlocks.map((block) => (
        <TimeBlock
          key={block.entry.item.key}
          item={block.entry.item}
          density={density}
          {...getBlockRect(block)}
        />
      ))}
      {overflowMarkers.map(({ startMin, entryCount }) => (
        <MoreButton
          key={startMin}
          hiddenCount={entryCount}
          description={`from ${formatMinute(startMin)} on ${formatDate(date, 'long')}`}
          onPress={() => navigation.openAgenda(date)}
          style={[
            styles.moreButton,
            {
              top: startMin * minuteHeight + CHIP_GAP / 2,
              width: moreButtonWidth,
              height: MIN_BLOCK_MIN * minuteHeight - CHIP_GAP,
            },
          ]}
        />
      ))}
      <SlotHighlight date={date} minuteHeight={minuteHeight} />
      <NowLine date={date} minuteHeight={minuteHeight} />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  column: { flex: 1, borderLeftWidth: 1, borderColor: colors.line },
  moreButton: { position: 'absolute', right: SIDE_INSET },
}));
