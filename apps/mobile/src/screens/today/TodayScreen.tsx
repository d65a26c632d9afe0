import { partition } from 'es-toolkit/array';
import { type ReactNode, useMemo } from 'react';

import { useSyncRefreshControl } from '@/components/sync/useSyncRefreshControl';
import { AddTaskButton } from '@/components/tasks/AddTaskButton';
import {
  createSubTaskItems,
  createTaskItems,
  type TaskListItem,
} from '@/components/tasks/list-items';
import { SelectableTaskCard } from '@/components/tasks/selection/SelectableTaskCard';
import type { SelectionBarProps } from '@/components/tasks/selection/SelectionBar';
import { useTaskSelection } from '@/components/tasks/selection/useTaskSelection';
import { TaskList } from '@/components/tasks/TaskList';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { createDeferredComponent } from '@/deferred/load';
import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { openQuickAdd } from '@/lib/quick-add/quick-add-request';
import { DATED_SUB_TASK_TABLES, type DatedSubTask } from '@/lib/tasks/dated-sub-tasks';
import type { TaskEntry } from '@/lib/tasks/task-pages';
import { useCurrentTime } from '@/lib/time/current-time';
import { getTodaySections, listTodaySubTasks } from '@/lib/today/queries';
import { useTodayEntries } from '@/lib/today/useTodayEntries';

import { TodayHeader } from './TodayHeader';

const BulkActionBar = createDeferredComponent<SelectionBarProps>((module) => module.BulkActionBar);
const ImportOffer = createDeferredComponent<object>((module) => module.ImportOffer);

const SECTION_TITLES: Record<string, string> = { overdue: 'Overdue', today: 'To do', done: 'Done' };

const EMPTY_STATE: EmptyStateProps = {
  icon: 'leaf-outline',
  title: 'Nothing planned today',
  message: 'Tasks due today show up here. Those without a date wait in your Inbox, under Lists.',
  action: { label: 'Add', icon: 'add', onPress: () => openQuickAdd() },
};

export function TodayScreen(): ReactNode {
  const now = useCurrentTime();
  const today = now.date;
  const selection = useTaskSelection();
  const query = useTodayEntries();
  const { data: subTasks } = useLiveQuery({
    queryKey: ['datedSubTasks', today],
    tables: DATED_SUB_TASK_TABLES,
    query: (orm) => listTodaySubTasks(orm, today),
  });
  // Only an empty list shows that its query is loading or has failed.
  const items = useMemo(
    () => (query.data ? createItems(query.data, subTasks) : []),
    [query.data, subTasks],
  );
  const refreshControl = useSyncRefreshControl();
  const isEmpty = query.isSuccess && items.length === 0;

  return (
    <Screen>
      <TaskList
        query={query}
        items={items}
        renderTask={({ task }) => (
          <SelectableTaskCard task={task} impliedDate={today} selection={selection} />
        )}
        header={<TodayHeader today={today} onSelectTasks={selection.selectTasks} />}
        footer={isEmpty ? <ImportOffer /> : undefined}
        emptyState={EMPTY_STATE}
        refreshControl={refreshControl}
      />

      {selection.isActive ? (
        <BulkActionBar selection={selection} sections={getTodaySections(now)} />
      ) : (
        <AddTaskButton />
      )}
    </Screen>
  );
}

function createItems(entries: TaskEntry[], subTasks: DatedSubTask[] = []): TaskListItem[] {
  const [doneEntries, openEntries] = partition(entries, (entry) => entry.sectionKey === 'done');
  const getHeading = (entry: TaskEntry): string | undefined => SECTION_TITLES[entry.sectionKey];
  return [
    ...createTaskItems(openEntries, getHeading),
    ...createSubTaskItems(subTasks),
    ...createTaskItems(doneEntries, getHeading),
  ];
}
