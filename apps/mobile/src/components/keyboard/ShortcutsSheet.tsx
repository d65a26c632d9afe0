import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';

const SHORTCUTS = [
  { label: 'Add a task', keys: 'Q' },
  { label: 'Search', keys: '/' },
  { label: 'Move between tasks', keys: 'Up and down arrows' },
  { label: 'Tick the task', keys: 'Space' },
  { label: 'Open the task', keys: 'Enter' },
  { label: 'Edit the open task', keys: 'Right arrow' },
  { label: 'Close a task or a sheet', keys: 'Esc' },
  { label: 'Undo', keys: 'Ctrl+Z or Cmd+Z' },
  { label: 'Show these shortcuts', keys: '?' },
];

export function ShortcutsSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Keyboard shortcuts" onClose={onClose}>
      <RowGroup>
        {SHORTCUTS.map(({ label, keys }) => (
          <Row key={label} label={label} value={keys} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
