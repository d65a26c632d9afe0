import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { openQuickAdd } from '@/lib/quick-add/quick-add-request';
import { useServices } from '@/lib/services/services';

const SHORTCUTS = [
  { label: 'Add a task', keys: 'Q' },
  { label: 'Search', keys: '/' },
  { label: 'Move between tasks', keys: 'Up and down arrows' },
  { label: 'Tick the task', keys: 'Space' },
  { label: 'Open the task', keys: 'Enter' },
  { label: 'Undo', keys: 'Ctrl+Z or Cmd+Z' },
  { label: 'Close a sheet', keys: 'Esc' },
  { label: 'Show these shortcuts', keys: '?' },
];

/** Handles the shortcuts, and shows their list on request. */
export function KeyboardShortcuts(): ReactNode {
  const { keyboard } = useServices();
  const { undoLastCommand } = useCommandRunner();
  const [isListOpen, setIsListOpen] = useState(false);

  useEffect(
    () =>
      keyboard?.subscribe({
        addTask: () => openQuickAdd(),
        search: () => router.navigate('/search'),
        undo: () => void undoLastCommand(),
        listShortcuts: () => setIsListOpen(true),
      }),
    [keyboard, undoLastCommand],
  );

  if (!isListOpen) return null;
  return (
    <Sheet title="Keyboard shortcuts" onClose={() => setIsListOpen(false)}>
      <RowGroup>
        {SHORTCUTS.map(({ label, keys }) => (
          <Row key={label} label={label} value={keys} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
