import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getSelectMenuItem } from '@/components/tasks/selection/SelectButton';
import { SelectionCard } from '@/components/tasks/selection/SelectionCard';
import type { TaskSelection } from '@/components/tasks/selection/useTaskSelection';
import { openMenu } from '@/components/tasks/task-sheets';
import { TaskCardLayout } from '@/components/tasks/TaskCardLayout';
import { getAccessibilityActionProps } from '@/components/ui/accessibility-actions';
import { IconButton } from '@/components/ui/IconButton';
import type { MenuItem } from '@/components/ui/Menu';
import type { TaskSummary } from '@/lib/tasks/task-summaries';
import { spacing } from '@/theme/tokens';

type Props = { task: TaskSummary; selection: TaskSelection; restoreAction: MenuItem };

export function DeletedTaskCard({ task, selection, restoreAction }: Props): ReactNode {
  const { isActive, tasksById, selectTasks, toggleTask } = selection;
  if (isActive) {
    return <SelectionCard task={task} isSelected={tasksById.has(task.id)} onToggle={toggleTask} />;
  }

  const menuItems = [restoreAction, getSelectMenuItem(task, selectTasks)];
  return (
    <TaskCardLayout
      task={task}
      isDone={task.status === 'done'}
      bodyProps={{
        onPress: () => openMenu(task.title, menuItems),
        ...getAccessibilityActionProps(menuItems),
      }}
      trailing={
        <IconButton
          icon={restoreAction.icon}
          variant="outlined"
          color="accent"
          style={styles.restoreButton}
          label={`Restore ${task.title}`}
          onPress={restoreAction.onPress}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ restoreButton: { marginHorizontal: spacing.sm } });
