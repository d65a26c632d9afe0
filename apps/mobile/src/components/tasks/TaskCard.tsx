import type { CalendarDate } from '@fernday/core/dates';
import { compact } from 'es-toolkit/array';
import { memo, type ReactNode, useRef } from 'react';

import { getAccessibilityActionProps } from '@/components/ui/accessibility-actions';
import { Checkbox } from '@/components/ui/Checkbox';
import { IconButton } from '@/components/ui/IconButton';
import type { MenuItem } from '@/components/ui/Menu';
import { createDeferredComponent } from '@/deferred/load';
import { openTask } from '@/lib/navigation/open-task';
import type { TaskSummary } from '@/lib/tasks/task-summaries';
import { useTaskActions } from '@/lib/tasks/useTaskActions';
import { useToday } from '@/lib/time/current-time';

import type { SwipeActionsProps } from './SwipeActions';
import { getTaskMenuItems } from './task-menu';
import { openMenu } from './task-sheets';
import { TaskCardLayout } from './TaskCardLayout';
import { useOptimisticValue } from './useOptimisticValue';

export type TaskCardProps = {
  task: TaskSummary;
  /** The date that the surrounding list already shows. */
  impliedDate?: CalendarDate;
  /** Adds items to the menu and to the screen reader actions. Keep the function stable. */
  getExtraMenuItems?: (task: TaskSummary) => MenuItem[];
  /** Also keeps a long press, such as the start of a drag, from opening the task. */
  onLongPress?: (task: TaskSummary) => void;
};

const SwipeActions = createDeferredComponent<SwipeActionsProps>((module) => module.SwipeActions);

export const TaskCard = memo(function TaskCard({
  task,
  impliedDate,
  getExtraMenuItems,
  onLongPress,
}: TaskCardProps): ReactNode {
  const actions = useTaskActions();
  const [isDone, setIsDone] = useOptimisticValue(task, task.status === 'done', (value) =>
    actions.setTasksDone([task.id], value),
  );
  const { postpone, skipMissed, move, remove } = getTaskMenuItems(task, actions, useToday());
  const menuItems = compact([
    postpone,
    skipMissed,
    move,
    ...(getExtraMenuItems?.(task) ?? []),
    remove,
  ]);

  // In a browser, a swipe with the mouse ends in a click on the control where it started.
  // Phones send no pointer events, so there the state stays `idle`.
  const pointerStateRef = useRef<'idle' | 'down' | 'swiped'>('idle');
  function runUnlessSwiped(action: () => void): void {
    if (pointerStateRef.current !== 'swiped') action();
    pointerStateRef.current = 'idle';
  }
  function handleSwipeStart(): void {
    if (pointerStateRef.current === 'down') pointerStateRef.current = 'swiped';
  }

  const card = (
    <TaskCardLayout
      task={task}
      isDone={isDone}
      impliedDate={impliedDate}
      onPointerDown={() => (pointerStateRef.current = 'down')}
      leading={
        <Checkbox
          label={task.title}
          isChecked={isDone}
          onChange={(value) => runUnlessSwiped(() => setIsDone(value))}
        />
      }
      bodyProps={{
        onPress: () => runUnlessSwiped(() => openTask(task.id)),
        onLongPress: onLongPress && (() => runUnlessSwiped(() => onLongPress(task))),
        ...getAccessibilityActionProps(menuItems),
      }}
      trailing={
        <IconButton
          icon="ellipsis-vertical"
          iconSize={18}
          color="quiet"
          label={`Actions for ${task.title}`}
          onPress={() => runUnlessSwiped(() => openMenu(task.title, menuItems))}
        />
      }
    />
  );

  return (
    <SwipeActions leadingAction={postpone} trailingAction={remove} onSwipeStart={handleSwipeStart}>
      {card}
    </SwipeActions>
  );
});
