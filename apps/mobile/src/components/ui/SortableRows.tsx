import { compact } from 'es-toolkit';
import { type ReactNode, useCallback, useDeferredValue } from 'react';
import { type ScrollView, View } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { announceMessage } from '@/lib/platform/announce';
import { playHapticFeedback } from '@/lib/platform/haptics';
import { createStyles } from '@/theme/create-styles';
import { LARGE_TEXT_SCALE, MIN_TARGET_SIZE } from '@/theme/tokens';

import { Icon } from './Icon';
import type { MenuItem } from './Menu';

/** From `useAnimatedRef`. The scroll view follows a row that is dragged to its edge. */
export type ScrollViewRef = AnimatedRef<ScrollView>;

export type SortableRowsProps<Item> = {
  items: Item[];
  /** Returns the content of a row, which is laid out horizontally before the drag handle. */
  renderItem: (item: Item, index: number) => ReactNode;
  onMove: (item: Item, toIndex: number) => void;
  scrollViewRef: ScrollViewRef;
};

const FIRST_PAINT_ROW_COUNT = 15;

/** Rows of a `RowGroup` that are reordered by a handle. Offer `getMoveMenuItems` on each too. */
export function SortableRows<Item extends { id: string }>({
  items,
  renderItem,
  onMove,
  scrollViewRef,
}: SortableRowsProps<Item>): ReactNode {
  const styles = useStyles();
  // Sortable rows are slow to mount, so the first paint draws one screenful of plain rows.
  const isSortable = useDeferredValue(true, false);

  // The library renders every row again when this function changes.
  const renderRow = useCallback(
    ({ item, index }: { item: Item; index: number }): ReactNode => {
      const handle = (
        <View testID="drag-handle" style={styles.handle}>
          <Icon name="reorder-two-outline" color="outline" />
        </View>
      );
      return (
        <View key={item.id} style={styles.row}>
          <View style={styles.content}>{renderItem(item, index)}</View>
          {isSortable ? <Sortable.Handle>{handle}</Sortable.Handle> : handle}
        </View>
      );
    },
    [isSortable, renderItem, styles],
  );

  if (items.length === 0) return null;
  if (!isSortable)
    return items.slice(0, FIRST_PAINT_ROW_COUNT).map((item, index) => renderRow({ item, index }));
  return (
    <Sortable.Grid
      data={items}
      customHandle
      dragActivationDelay={0}
      dragActivationFailOffset={MIN_TARGET_SIZE}
      activeItemScale={1}
      inactiveItemOpacity={0.6}
      enableActiveItemSnap={false}
      overDrag="none"
      scrollableRef={scrollViewRef}
      onDragStart={playHapticFeedback}
      onDragEnd={({ key, toIndex }) => {
        const item = items.find(({ id }) => id === key);
        if (item) onMove(item, toIndex);
      }}
      renderItem={renderRow}
    />
  );
}

/** Returns the alternatives to dragging the row at `index`. */
export function getMoveMenuItems(
  index: number,
  itemCount: number,
  onMove: (toIndex: number) => void,
): MenuItem[] {
  function moveTo(toIndex: number): void {
    onMove(toIndex);
    announceMessage(`Position ${toIndex + 1} of ${itemCount}`);
  }
  return compact<MenuItem | false>([
    index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: () => moveTo(index - 1) },
    index < itemCount - 1 && {
      label: 'Move down',
      icon: 'arrow-down',
      onPress: () => moveTo(index + 1),
    },
  ]);
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  content: {
    flexDirection: 'row',
    flexGrow: 1,
    // Large text needs the whole width, so the handle wraps below it.
    flexBasis: fontScale < LARGE_TEXT_SCALE ? 0 : '100%',
  },
  handle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
    // Stops a browser from scrolling before the drag has started. Phones ignore it.
    touchAction: 'none',
  },
}));
