import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarItem } from '@/lib/calendar/calendar-items';
import type { Rect } from '@/lib/calendar/geometry';
import { useTheme } from '@/theme/ThemeProvider';
import { radius } from '@/theme/tokens';

import type { Density } from '../chip-metrics';
import { Draggable } from '../drag/Draggable';
import { getCategoryColor } from '../item-colors';
import { ItemChip } from '../ItemChip';

type Props = Rect & { item: CalendarItem; density: Density };

/** A timed item. An open task has a grip on its bottom edge that changes its duration. */
export const TimeBlock = memo(function TimeBlock({
  item,
  density,
  x,
  y,
  width,
  height,
}: Props): ReactNode {
  const gripColor = getCategoryColor(item.category, useTheme());
  return (
    <View testID="time-block" style={[styles.block, { left: x, top: y, width }]}>
      <ItemChip item={item} density={density} width={width} height={height} />
      {item.kind === 'task' && !item.isDone && (
        <Draggable item={item} mode="resize" activation="immediate" style={styles.handle}>
          <View style={[styles.grip, { backgroundColor: gripColor }]} />
        </Draggable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  block: { position: 'absolute' },
  // The handle covers part of the edge only, because a touch that starts on it cannot scroll.
  handle: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '50%',
    maxWidth: 72,
    height: '35%',
    maxHeight: 24,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 1,
  },
  grip: { width: 18, height: 3, borderRadius: radius.pill, opacity: 0.45 },
});
