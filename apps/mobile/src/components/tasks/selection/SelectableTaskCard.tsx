import { type ReactNode, useCallback } from 'react';

import type { TaskSummary } from '@/lib/tasks/task-summaries';

import { TaskCard, type TaskCardProps } from '../TaskCard';
import { getSelectMenuItem } from './SelectButton';
import { SelectionCard } from './SelectionCard';
import type { TaskSelection } from './useTaskSelection';

type Props = TaskCardProps & { selection: TaskSelection };

/** A `TaskCard` with a Select menu item, which becomes a `SelectionCard` in selection mode. */
export function SelectableTaskCard({ selection, getExtraMenuItems, ...props }: Props): ReactNode {
  const { isActive, tasksById, selectTasks, toggleTask } = selection;
  const getMenuItems = useCallback(
    (task: TaskSummary) => [
      ...(getExtraMenuItems?.(task) ?? []),
      getSelectMenuItem(task, selectTasks),
    ],
    [getExtraMenuItems, selectTasks],
  );

  if (!isActive) return <TaskCard {...props} getExtraMenuItems={getMenuItems} />;
  return (
    <SelectionCard
      task={props.task}
      impliedDate={props.impliedDate}
      isSelected={tasksById.has(props.task.id)}
      onToggle={toggleTask}
    />
  );
}
