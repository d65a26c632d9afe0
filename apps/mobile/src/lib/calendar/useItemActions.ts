import { toTimeOfDay } from '@fernday/core/dates';

import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { formatDuration } from '@/lib/format/quantities';
import { useTaskActions } from '@/lib/tasks/useTaskActions';

import type { SubTaskItem, TaskItem } from './calendar-items';
import type { DropTarget } from './drop-targets';

/** Each action shows a toast with Undo. */
export type ItemActions = {
  setItemDone(item: TaskItem | SubTaskItem, isDone: boolean): Promise<boolean>;
  moveTask(taskId: string, target: DropTarget): void;
  resizeTask(taskId: string, durationMin: number): void;
};

export function useItemActions(): ItemActions {
  const { runCommand } = useCommandRunner();
  const { moveTasks, setSubTaskDone, setTasksDone } = useTaskActions();
  return {
    setItemDone: (item, isDone) =>
      item.kind === 'task'
        ? setTasksDone([item.taskId], isDone)
        : setSubTaskDone(item.subTask, isDone),

    moveTask(taskId, target) {
      const dueDate = target.date;
      const dueTime = target.kind === 'slot' ? toTimeOfDay(target.startMin) : null;
      void moveTasks([taskId], target.kind === 'day' ? { dueDate } : { dueDate, dueTime });
    },

    resizeTask(taskId, durationMin) {
      void runCommand(
        (transaction) => transaction.updateRecords('task', [{ id: taskId, durationMin }]),
        `Duration set to ${formatDuration(durationMin)}`,
      );
    },
  };
}
