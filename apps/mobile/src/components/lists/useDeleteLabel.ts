import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { type DialogOptions, showDialog } from '@/lib/feedback/dialog';
import { formatCount } from '@/lib/format/quantities';
import { deleteCategoryWithTasks } from '@/lib/lists/commands';
import { useOpenCounts } from '@/lib/lists/useOpenCounts';

import type { LabelTarget } from './label-target';

type DeleteChoice = 'keepTasks' | 'deleteTasks';

function getDialogOptions(
  { entity, label }: LabelTarget,
  openCount: number,
): DialogOptions<DeleteChoice> {
  const title = `Delete “${label.name}”?`;
  if (entity === 'tag' || openCount === 0) {
    return {
      title,
      message: 'No tasks will be deleted.',
      choices: [{ value: 'keepTasks', label: `Delete ${entity}`, variant: 'danger' }],
    };
  }
  return {
    title,
    message: `It has ${formatCount(openCount, 'open task')}. Completed tasks are kept either way.`,
    choices: [
      { value: 'keepTasks', label: 'Move tasks to Inbox' },
      { value: 'deleteTasks', label: 'Delete tasks too', variant: 'danger' },
    ],
  };
}

/** Returns a function that asks, then deletes with Undo. It resolves with true once deleted. */
export function useDeleteLabel(): (target: LabelTarget) => Promise<boolean> {
  const { runCommand } = useCommandRunner();
  const { data: openCounts } = useOpenCounts();

  return async (target) => {
    const { id, name } = target.label;
    const choice = await showDialog(getDialogOptions(target, openCounts?.[id] ?? 0));
    if (choice === null) return false;

    // Keeping the tasks writes none of them: a deleted category or tag reads as absent.
    const result = await (choice === 'keepTasks'
      ? runCommand(
          (transaction) => transaction.deleteRecords(target.entity, [id]),
          `“${name}” deleted`,
        )
      : runCommand(
          (transaction) => deleteCategoryWithTasks(transaction, id),
          `“${name}” and its tasks deleted`,
        ));
    return result !== null;
  };
}
