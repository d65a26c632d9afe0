import type { TimeOfDay } from '@fernday/core/dates';
import { useEffect, useRef } from 'react';

import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { useSettings } from '@/lib/settings/settings';

import { addDefaultReminder } from './commands';

/** Adds the default reminder at the moment that the task being edited receives a due time. */
export function useDefaultReminder(taskId: string, dueTime: TimeOfDay | null): void {
  const { runCommand } = useCommandRunner();
  const untimedTaskIdRef = useRef<string | null>(null);

  useEffect(() => {
    if (dueTime !== null && untimedTaskIdRef.current === taskId) {
      void runCommand((transaction) =>
        addDefaultReminder(transaction, taskId, useSettings.getState()),
      );
    }
    untimedTaskIdRef.current = dueTime === null ? taskId : null;
  }, [taskId, dueTime, runCommand]);
}
