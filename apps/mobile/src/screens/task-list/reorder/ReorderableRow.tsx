import { type ReactNode, use, useCallback } from 'react';
import Animated from 'react-native-reanimated';

import { SelectableTaskCard } from '@/components/tasks/selection/SelectableTaskCard';
import type { TaskSelection } from '@/components/tasks/selection/useTaskSelection';
import { getMoveMenuItems } from '@/components/ui/SortableRows';
import type { TaskSummary } from '@/lib/tasks/task-summaries';
import { useReducedMotion } from '@/theme/useReducedMotion';

import { getRowShift, RowDragContext } from './row-drag';
import type { ManualOrder } from './useManualOrder';

type Props = { task: TaskSummary; index: number; order: ManualOrder; selection: TaskSelection };

const SHIFT_TRANSITION = { transitionProperty: 'transform', transitionDuration: 150 } as const;

/** A task of the manual section. It has Move up and Move down, and shifts around a dragged row. */
export function ReorderableRow({ task, index, order, selection }: Props): ReactNode {
  const { taskCount, moveTask } = order;
  const drag = use(RowDragContext);
  const isMotionReduced = useReducedMotion();
  const getMoveItems = useCallback(
    ({ id }: TaskSummary) =>
      getMoveMenuItems(index, taskCount, (toIndex) => void moveTask(id, toIndex - index)),
    [index, taskCount, moveTask],
  );

  return (
    <Animated.View
      style={{
        opacity: drag?.task.id === task.id ? 0 : 1,
        transform: [{ translateY: drag ? getRowShift(index, drag) : 0 }],
        // On a drop the list moves the row to where it was shifted, so the shift ends at once.
        ...(drag && !isMotionReduced && SHIFT_TRANSITION),
      }}
    >
      <SelectableTaskCard task={task} selection={selection} getExtraMenuItems={getMoveItems} />
    </Animated.View>
  );
}
