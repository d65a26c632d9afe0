import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { ShortcutsSheet } from '@/components/keyboard/ShortcutsSheet';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { openQuickAdd } from '@/lib/quick-add/quick-add-request';
import { useServices } from '@/lib/services/services';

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

  return isListOpen && <ShortcutsSheet onClose={() => setIsListOpen(false)} />;
}
