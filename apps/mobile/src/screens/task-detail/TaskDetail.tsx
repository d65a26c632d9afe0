import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { ScreenScrollView } from '@/components/ui/Screen';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { restoreTasks } from '@/lib/tasks/delete-tasks';

import { TaskEditor } from './TaskEditor';
import { useTaskDetail } from './useTaskDetail';

type Props = { taskId: string; onClose: () => void };

/** Fills its parent, which is a screen or the pane beside a list. */
export function TaskDetail({ taskId, onClose }: Props): ReactNode {
  const query = useTaskDetail(taskId);
  const detail = query.data;
  if (detail?.task) return <TaskEditor key={taskId} {...detail} onClose={onClose} />;

  return (
    <>
      <NavigationBar title="Task" onClose={onClose} />
      <ScreenScrollView>
        {detail ? (
          <UnavailableTask taskId={taskId} isInTrash={detail.isInTrash} />
        ) : (
          <QueryStatus query={query} />
        )}
      </ScreenScrollView>
    </>
  );
}

function UnavailableTask({ taskId, isInTrash }: { taskId: string; isInTrash: boolean }): ReactNode {
  const { runCommand } = useCommandRunner();
  const restoreTask = (): void =>
    void runCommand((transaction) => restoreTasks(transaction, [taskId]), 'Task restored');

  return isInTrash ? (
    <EmptyState
      icon="trash-outline"
      title="This task was deleted"
      message="It is in the Trash, with its sub-tasks and reminders."
      action={{ label: 'Restore task', onPress: restoreTask }}
    />
  ) : (
    <EmptyState
      icon="help-circle-outline"
      title="This task is not here"
      message="It may have been removed, or may not have synced to this device yet."
    />
  );
}
