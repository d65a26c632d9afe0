import { TOMBSTONE_RETENTION_DAYS } from '@fernday/core/constants';
import { DAY_MS, toTimestamp } from '@fernday/core/dates';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createTaskItems } from '@/components/tasks/list-items';
import { SelectButton } from '@/components/tasks/selection/SelectButton';
import { SelectionBar } from '@/components/tasks/selection/SelectionBar';
import { useTaskSelection } from '@/components/tasks/selection/useTaskSelection';
import { TaskList } from '@/components/tasks/TaskList';
import type { MenuItem } from '@/components/ui/Menu';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { clockOffsetMs } from '@/lib/db/device-state';
import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { formatCount } from '@/lib/format/quantities';
import { restoreTasks } from '@/lib/tasks/delete-tasks';
import { useTaskEntries } from '@/lib/tasks/useTaskEntries';
import { useCurrentTime } from '@/lib/time/current-time';
import { countRemainingDays, getTrashSection } from '@/lib/trash/queries';
import { spacing } from '@/theme/tokens';

import { DeletedTaskCard } from './DeletedTaskCard';

const RETENTION_NOTE = `A deleted task can be restored for ${TOMBSTONE_RETENTION_DAYS} days, with its sub-tasks and reminders.`;

export function TrashScreen(): ReactNode {
  const bottomInset = useSafeAreaInsets().bottom;
  const { runCommand } = useCommandRunner();
  const selection = useTaskSelection();
  const currentTime = useCurrentTime();
  const { data: offsetMs = 0 } = useLiveQuery({
    queryKey: ['clockOffset'],
    tables: ['deviceState'],
    query: clockOffsetMs.read,
  });
  // The purge counts in the server's time.
  const now = toTimestamp(currentTime, currentTime.timeZone) + offsetMs;
  const sections = [getTrashSection(now)];
  const query = useTaskEntries(['trash', Math.floor(now / DAY_MS)], sections);
  const items = useMemo(
    () =>
      createTaskItems(query.data ?? [], ({ task }) => {
        const dayCount = countRemainingDays(Math.max(task.deletedAt ?? now, task.updatedAt), now);
        return `${formatCount(dayCount, 'day')} left`;
      }),
    [query.data, now],
  );

  function getRestoreAction(taskIds: readonly string[]): MenuItem {
    async function restoreAndEndSelection(): Promise<void> {
      const result = await runCommand(
        (transaction) => restoreTasks(transaction, taskIds),
        `${formatCount(taskIds.length, 'task')} restored`,
      );
      if (result) selection.endSelection();
    }
    return { label: 'Restore', icon: 'arrow-undo-outline', onPress: restoreAndEndSelection };
  }

  const note = (
    <Text variant="detail" color="quiet" style={styles.note}>
      {RETENTION_NOTE}
    </Text>
  );

  return (
    <Screen>
      <NavigationBar title="Trash">
        {items.length > 0 && <SelectButton selection={selection} />}
      </NavigationBar>
      <TaskList
        query={query}
        items={items}
        renderTask={({ task }) => (
          <DeletedTaskCard
            task={task}
            selection={selection}
            restoreAction={getRestoreAction([task.id])}
          />
        )}
        header={items.length > 0 ? note : undefined}
        emptyState={{ icon: 'trash-outline', title: 'Trash is empty', message: RETENTION_NOTE }}
      />
      {selection.isActive && (
        <SelectionBar
          selection={selection}
          sections={sections}
          bottomInset={bottomInset}
          actions={[getRestoreAction([...selection.tasksById.keys()])]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.xs } });
