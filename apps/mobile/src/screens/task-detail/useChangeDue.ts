import type { RepeatRule, Task } from '@fernday/core/records';

import type { Due } from '@/components/pickers/DuePicker';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { rescheduleSeries } from '@/lib/tasks/reschedule-series';
import { rescheduleTasks } from '@/lib/tasks/reschedule-tasks';

import { askRescheduleScope, type ChangeScope, confirmDateRemoval } from './dialogs';

/** The returned function resolves with false when the user cancels or the write fails. */
export function useChangeDue(task: Task, rule: RepeatRule | null): (due: Due) => Promise<boolean> {
  const { runCommand } = useCommandRunner();

  async function getScope({ dueDate }: Due): Promise<ChangeScope | null> {
    if (!rule) return 'single';
    if (dueDate === null) return confirmDateRemoval();
    // The series has moved on from a done occurrence.
    return task.status === 'done' ? 'single' : askRescheduleScope();
  }

  return async function changeDue(due) {
    if (due.dueDate === task.dueDate && due.dueTime === task.dueTime) return true;
    const scope = await getScope(due);
    if (scope === null) return false;

    const move = { id: task.id, ...due };
    const result = await runCommand((transaction) =>
      scope === 'future'
        ? rescheduleSeries(transaction, move)
        : rescheduleTasks(transaction, [move]),
    );
    return result !== null;
  };
}
