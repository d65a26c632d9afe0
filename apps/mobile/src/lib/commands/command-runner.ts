import type { ZodError } from 'zod';

import type { Command, Database, WriteResult } from '@/lib/db/database';
import type { Edit } from '@/lib/db/transaction';
import { showToast, type Toast } from '@/lib/feedback/toast';
import type { CrashReporter } from '@/lib/services/phone-services';
import { undoEdits } from '@/lib/tasks/undo-edits';

/** The text of the toast that offers Undo, or a function that builds the toast from the result. */
export type UndoToast<T> = string | ((value: T) => Toast);

export type CommandRunner = {
  /** Never rejects: on failure it tells the user and resolves with null. */
  runCommand<T>(command: Command<T>, undoToast?: UndoToast<T>): Promise<WriteResult<T> | null>;
  /** Reverts the latest command that offered Undo. */
  undoLastCommand(): Promise<void>;
};

type RunnerOptions = { database: Database; crashReporter?: CrashReporter };

const UNDO_HISTORY_LENGTH = 20;
const WRITE_FAILED_MESSAGE =
  'That could not be saved. Check that this device has free space, then try again.';

// `instanceof ZodError` would add zod to the start-up bundle.
function describeWriteError(error: unknown): string {
  const [issue] = (error as Partial<ZodError>).issues ?? [];
  return issue ? `That could not be saved. ${issue.message}` : WRITE_FAILED_MESSAGE;
}

export function createCommandRunner({ database, crashReporter }: RunnerOptions): CommandRunner {
  let undoHistory: Edit[][] = [];

  async function undoCommand(edits: Edit[]): Promise<void> {
    undoHistory = undoHistory.filter((entry) => entry !== edits);
    const result = await runCommand((transaction) => undoEdits(transaction, edits));
    if (result) showToast({ message: 'Undone' });
    else undoHistory.push(edits);
  }

  function offerUndo(edits: Edit[], toast: Toast): void {
    undoHistory = [...undoHistory, edits].slice(-UNDO_HISTORY_LENGTH);
    const undoAction = { label: 'Undo', onPress: () => void undoCommand(edits) };
    showToast({ ...toast, actions: [...(toast.actions ?? []), undoAction] });
  }

  async function runCommand<T>(
    command: Command<T>,
    undoToast?: UndoToast<T>,
  ): Promise<WriteResult<T> | null> {
    const result = await database.write(command).catch((error: unknown) => {
      crashReporter?.reportError(error);
      showToast({ message: describeWriteError(error), isError: true });
      return null;
    });
    if (result && undoToast && result.edits.length > 0) {
      offerUndo(
        result.edits,
        typeof undoToast === 'string' ? { message: undoToast } : undoToast(result.value),
      );
    }
    return result;
  }

  return {
    runCommand,
    async undoLastCommand() {
      const edits = undoHistory.at(-1);
      if (edits) await undoCommand(edits);
      else showToast({ message: 'Nothing to undo' });
    },
  };
}
