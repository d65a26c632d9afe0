import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { type RefreshControlProps, StyleSheet, View } from 'react-native';

import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { ListCell } from '@/lib/platform/ListCell';
import type { TaskEntry } from '@/lib/tasks/task-pages';
import type { TaskEntriesQuery } from '@/lib/tasks/useTaskEntries';
import { PAGE_GUTTER, spacing } from '@/theme/tokens';

import type { TaskListItem } from './list-items';
import { SectionHeading } from './SectionHeading';
import { SubTaskCard } from './SubTaskCard';
import { useListDrawProps } from './useListDrawProps';

export type TaskListRef = FlashListRef<TaskListItem>;

type Props = {
  query: TaskEntriesQuery;
  items: readonly TaskListItem[];
  /** `index` is the entry's index in `items`. */
  renderTask: (entry: TaskEntry, index: number) => ReactNode;
  emptyState: EmptyStateProps;
  header?: ReactElement;
  footer?: ReactElement;
  refreshControl?: ReactElement<RefreshControlProps>;
  ref?: Ref<TaskListRef>;
};

/** Lets the last row scroll clear of the floating Add button and the home indicator. */
const BOTTOM_PADDING = 120;

/** A virtualized list that loads the next page of `query` as it scrolls. */
export function TaskList({
  query,
  items,
  renderTask,
  emptyState,
  header,
  footer,
  refreshControl,
  ref,
}: Props): ReactNode {
  const drawProps = useListDrawProps(items.length > 0);

  function renderItem(item: TaskListItem, index: number): ReactNode {
    if (item.type === 'heading') return <SectionHeading title={item.title} />;
    if (item.type === 'subTask') return <SubTaskCard subTask={item.subTask} />;
    return renderTask(item, index);
  }

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      ref={ref}
      data={items}
      {...drawProps}
      CellRendererComponent={ListCell}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        query.isSuccess ? <EmptyState {...emptyState} /> : <QueryStatus query={query} />
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      // Otherwise the scroll position follows the first visible task when it moves to Done.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_GUTTER, paddingBottom: BOTTOM_PADDING },
  item: { paddingTop: spacing.sm },
});
