import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { showDialog } from '@/lib/feedback/dialog';
import { showToast } from '@/lib/feedback/toast';
import { formatCount } from '@/lib/format/quantities';
import { undoLastImport } from '@/lib/import/last-import';

type Props = { taskCount: number; onUndone?: () => void };

export function UndoImportButton({ taskCount, onUndone }: Props): ReactNode {
  const { runCommand } = useCommandRunner();
  const [isBusy, setIsBusy] = useState(false);

  async function confirmUndo(): Promise<void> {
    const choice = await showDialog({
      title: 'Undo this import?',
      message:
        'Everything that it added moves to the Trash, with any changes you have made since. You can import the file again.',
      choices: [
        { value: 'undo', label: `Remove ${formatCount(taskCount, 'task')}`, variant: 'danger' },
      ],
    });
    if (!choice) return;

    setIsBusy(true);
    const result = await runCommand(undoLastImport);
    setIsBusy(false);
    if (!result) return;
    showToast({ message: 'Import undone' });
    onUndone?.();
  }

  return (
    <Button
      variant="secondary"
      icon="arrow-undo-outline"
      label="Undo import"
      isBusy={isBusy}
      onPress={() => void confirmUndo()}
    />
  );
}
