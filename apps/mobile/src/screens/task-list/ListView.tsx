import { type ReactNode, useMemo, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LabelSheet } from '@/components/lists/LabelSheet';
import { useSyncRefreshControl } from '@/components/sync/useSyncRefreshControl';
import { AddTaskButton } from '@/components/tasks/AddTaskButton';
import { ImpliedLabelContext } from '@/components/tasks/implied-label';
import { createTaskItems } from '@/components/tasks/list-items';
import { BulkActionBar } from '@/components/tasks/selection/BulkActionBar';
import { SelectableTaskCard } from '@/components/tasks/selection/SelectableTaskCard';
import { SelectButton } from '@/components/tasks/selection/SelectButton';
import { useTaskSelection } from '@/components/tasks/selection/useTaskSelection';
import { TaskList, type TaskListRef } from '@/components/tasks/TaskList';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/lib/navigation/go-back';
import type { TaskEntry } from '@/lib/tasks/task-pages';
import { useTaskEntries } from '@/lib/tasks/useTaskEntries';
import { useToday } from '@/lib/time/current-time';

import type { ListDefinition } from './list-definitions';
import { ReorderableRow } from './reorder/ReorderableRow';
import { ReorderArea } from './reorder/ReorderArea';
import { useManualOrder } from './reorder/useManualOrder';

export function ListView({ list }: { list: ListDefinition }): ReactNode {
  const {
    sections,
    selectableSections = sections,
    getHeading,
    labelTarget,
    quickAddDefaults,
  } = list;
  const bottomInset = useSafeAreaInsets().bottom;
  const listRef = useRef<TaskListRef>(null);
  const refreshControl = useSyncRefreshControl();
  const selection = useTaskSelection();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const query = useTaskEntries(['list', list.id, useToday()], sections, ['category']);
  const order = useManualOrder(list, query.data);
  const items = useMemo(
    () => createTaskItems(order.entries, (entry) => getHeading?.(entry)),
    [order.entries, getHeading],
  );

  function renderTask({ sectionKey, task }: TaskEntry, index: number): ReactNode {
    if (sectionKey === list.manualSection?.key) {
      return <ReorderableRow task={task} index={index} order={order} selection={selection} />;
    }
    const impliedDate = (list.headingDateField && task[list.headingDateField]) ?? undefined;
    return <SelectableTaskCard task={task} impliedDate={impliedDate} selection={selection} />;
  }

  return (
    <Screen>
      <NavigationBar title={list.name}>
        {items.length > 0 && <SelectButton selection={selection} />}
        {labelTarget && (
          <IconButton
            icon="ellipsis-vertical"
            label="List actions"
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </NavigationBar>
      <ImpliedLabelContext value={labelTarget?.label.id}>
        <ReorderArea
          listRef={listRef}
          order={order}
          isEnabled={list.manualSection !== undefined && !selection.isActive}
        >
          <TaskList
            ref={listRef}
            query={query}
            items={items}
            renderTask={renderTask}
            emptyState={{ icon: list.icon, ...list.emptyState }}
            refreshControl={refreshControl}
          />
        </ReorderArea>
      </ImpliedLabelContext>
      {selection.isActive && (
        <BulkActionBar
          selection={selection}
          sections={selectableSections}
          bottomInset={bottomInset}
        />
      )}
      {!selection.isActive && quickAddDefaults && (
        <AddTaskButton defaults={quickAddDefaults} bottomInset={bottomInset} />
      )}
      {isMenuOpen && labelTarget && (
        <LabelSheet {...labelTarget} onDeleted={goBack} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}
