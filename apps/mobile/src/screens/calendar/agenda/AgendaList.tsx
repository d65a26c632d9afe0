import type { CalendarDate } from '@fernday/core/dates';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type RefObject, useEffect, useState } from 'react';
import { View } from 'react-native';

import { AddTaskButton } from '@/components/tasks/AddTaskButton';
import { useListDrawProps } from '@/components/tasks/useListDrawProps';
import type { AgendaRow } from '@/lib/calendar/agenda-rows';
import { ListCell } from '@/lib/platform/ListCell';
import { createStyles } from '@/theme/create-styles';
import { PAGE_GUTTER, radius, shadows } from '@/theme/tokens';

import { useDragState } from '../drag/drag-context';
import type { CalendarNavigation } from '../useCalendarNavigation';
import { AgendaRowView } from './AgendaRowView';

export type AgendaListProps = {
  listRef: RefObject<FlashListRef<AgendaRow> | null>;
  rows: readonly AgendaRow[];
  /** The due date of a task added from this list. */
  date: CalendarDate;
  navigation: CalendarNavigation;
  isMultiDay?: boolean;
  header?: ReactNode;
  /** Drawn between `header` and the rows. */
  dateGrid?: ReactNode;
  /** Floats above the list during a drag, once `dateGrid` has scrolled out of view. */
  dropGrid?: ReactNode;
  footer?: ReactNode;
  onEndReached?: () => void;
};

/** The weekday names of a grid can scroll away without hiding a date. */
const GRID_SCROLL_TOLERANCE = 40;
const ADD_BUTTON_CLEARANCE = 88;

export function AgendaList({
  listRef,
  rows,
  date,
  navigation,
  isMultiDay = false,
  header,
  dateGrid,
  dropGrid,
  footer,
  onEndReached,
}: AgendaListProps): ReactNode {
  const styles = useStyles();
  const drawProps = useListDrawProps(rows.length > 0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isGridHidden, setIsGridHidden] = useState(false);

  // A new date starts at the top, unless the user has just pressed it in the visible grid.
  const firstDate = rows[0]?.date;
  useEffect(() => {
    const list = listRef.current;
    if (list && list.getAbsoluteLastScrollOffset() > list.getFirstItemOffset()) {
      list.scrollToTop({ animated: false });
    }
  }, [listRef, firstDate]);

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="agenda"
        data={rows}
        {...drawProps}
        CellRendererComponent={ListCell}
        keyExtractor={(row) => row.key}
        getItemType={(row) => (row.type === 'item' ? row.item.kind : row.type)}
        renderItem={({ item }) => (
          <AgendaRowView row={item} navigation={navigation} isMultiDay={isMultiDay} />
        )}
        ListHeaderComponent={
          <View style={styles.gutter}>
            <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
              {header}
            </View>
            {dateGrid}
          </View>
        }
        ListFooterComponent={<View style={[styles.gutter, styles.footer]}>{footer}</View>}
        onScroll={({ nativeEvent }) =>
          setIsGridHidden(nativeEvent.contentOffset.y > headerHeight + GRID_SCROLL_TOLERANCE)
        }
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {rows.length > 0 && <AddTaskButton defaults={{ dueDate: date }} />}
      {isGridHidden && dropGrid && <DropGridOverlay>{dropGrid}</DropGridOverlay>}
    </View>
  );
}

function DropGridOverlay({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isDragging = useDragState((state) => state.drag !== null);
  if (!isDragging) return null;
  return (
    <View testID="drop-grid" style={styles.overlay}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1 },
  gutter: { paddingHorizontal: PAGE_GUTTER },
  footer: { paddingBottom: ADD_BUTTON_CLEARANCE },
  overlay: {
    position: 'absolute',
    top: 0,
    left: PAGE_GUTTER,
    right: PAGE_GUTTER,
    borderRadius: radius.lg,
    backgroundColor: colors.panel,
    boxShadow: shadows.floating,
  },
}));
