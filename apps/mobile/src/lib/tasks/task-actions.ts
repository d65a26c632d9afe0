import { addDays, type CalendarDate } from '@fernday/core/dates';

import type { CommandRunner } from '@/lib/commands/command-runner';
import type { Toast, ToastAction } from '@/lib/feedback/toast';
import { formatDue, formatRelativeDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/quantities';
import { playHapticFeedback } from '@/lib/platform/haptics';
import { useCurrentTime } from '@/lib/time/current-time';

import { type CompletedTask, completeTasks, reopenTasks } from './complete-tasks';
import { deleteTasks } from './delete-tasks';
import { skipOccurrences } from './reschedule-series';
import { rescheduleTasks, type TaskMove } from './reschedule-tasks';
import { setSubTaskDone } from './sub-task-done';

/** The task commands with their feedback: haptics, a toast and Undo. False means the write failed. */
export type TaskActions = {
  setTasksDone(taskIds: readonly string[], isDone: boolean): Promise<boolean>;
  setSubTaskDone(subTask: { id: string; taskId: string }, isDone: boolean): Promise<boolean>;
  moveTasks(taskIds: readonly string[], target: Omit<TaskMove, 'id'>): Promise<boolean>;
  /** Moves the task to tomorrow, or one day later if it is due after today. */
  postponeTask(task: { id: string; dueDate: CalendarDate | null }): Promise<boolean>;
  deleteTasks(taskIds: readonly string[]): Promise<boolean>;
  skipOccurrences(taskId: string, earliest: CalendarDate): Promise<boolean>;
};

function getToday(): CalendarDate {
  return useCurrentTime.getState().date;
}

function describeTasks(taskIds: readonly unknown[]): string {
  return taskIds.length === 1 ? 'Task' : formatCount(taskIds.length, 'task');
}

export function createTaskActions({ runCommand }: CommandRunner): TaskActions {
  function getSkipActions({ task, successor }: CompletedTask): ToastAction[] {
    if (!successor) return [];

    const createSkipAction = (label: string, earliest: CalendarDate): ToastAction => ({
      label,
      onPress: () => void actions.skipOccurrences(successor.id, earliest),
    });
    if (successor.dueDate < getToday()) return [createSkipAction('Skip missed', getToday())];
    if (task.movedFromDate !== null && successor.dueDate <= task.movedFromDate) {
      return [createSkipAction('Skip', addDays(task.movedFromDate, 1))];
    }
    return [];
  }

  function createCompletionToast(completedTasks: CompletedTask[]): Toast {
    const [completed] = completedTasks;
    if (completedTasks.length > 1 || !completed?.successor) {
      return { message: `${describeTasks(completedTasks)} completed` };
    }
    const nextDate = formatRelativeDate(completed.successor.dueDate, getToday());
    return { message: `Done. Next: ${nextDate}`, actions: getSkipActions(completed) };
  }

  const actions: TaskActions = {
    async setTasksDone(taskIds, isDone) {
      playHapticFeedback();
      const result = isDone
        ? await runCommand(
            (transaction) => completeTasks(transaction, taskIds),
            createCompletionToast,
          )
        : await runCommand(
            (transaction) => reopenTasks(transaction, taskIds),
            `${describeTasks(taskIds)} reopened`,
          );
      return result !== null;
    },

    async setSubTaskDone(subTask, isDone) {
      playHapticFeedback();
      const completeAction = {
        label: 'Complete',
        onPress: () => void actions.setTasksDone([subTask.taskId], true),
      };
      const result = await runCommand(
        (transaction) => setSubTaskDone(transaction, subTask, isDone),
        (areAllDone) =>
          areAllDone
            ? { message: 'Complete task?', actions: [completeAction] }
            : { message: isDone ? 'Sub-task completed' : 'Sub-task reopened' },
      );
      return result !== null;
    },

    async moveTasks(taskIds, target) {
      const { dueDate, dueTime = null } = target;
      const destination = dueDate === null ? 'Inbox' : formatDue(dueDate, dueTime, getToday());
      const moves = taskIds.map((id) => ({ id, ...target }));
      const message = `${describeTasks(taskIds)} moved to ${destination}`;
      return (
        (await runCommand((transaction) => rescheduleTasks(transaction, moves), message)) !== null
      );
    },

    postponeTask({ id, dueDate }) {
      const today = getToday();
      return actions.moveTasks([id], {
        dueDate: addDays(dueDate && dueDate > today ? dueDate : today, 1),
      });
    },

    async deleteTasks(taskIds) {
      const result = await runCommand(
        (transaction) => deleteTasks(transaction, taskIds),
        ([successor]) => ({
          message:
            successor && taskIds.length === 1
              ? `Deleted. Next: ${formatRelativeDate(successor.dueDate, getToday())}`
              : `${describeTasks(taskIds)} deleted`,
        }),
      );
      return result !== null;
    },

    async skipOccurrences(taskId, earliest) {
      const result = await runCommand(
        (transaction) => skipOccurrences(transaction, taskId, earliest),
        (dueDate) => ({
          message: dueDate
            ? `Skipped to ${formatRelativeDate(dueDate, getToday())}`
            : 'Skipped. That was the last one.',
        }),
      );
      return result !== null;
    },
  };
  return actions;
}
