import { useCallback, useState } from 'react';

import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { reorderTask } from '@/lib/lists/commands';
import { useOpenCounts } from '@/lib/lists/useOpenCounts';
import type { TaskEntry } from '@/lib/tasks/task-pages';

import type { ListDefinition } from '../list-definitions';

export type ManualOrder = {
  /** The loaded entries. A dropped task is at its new index before the list has been read again. */
  entries: readonly TaskEntry[];
  /** The number of tasks in the manual section, loaded or not. */
  taskCount: number;
  /** Keeps its identity across renders. Resolves with false when the write failed. */
  moveTask(taskId: string, indexOffset: number): Promise<boolean>;
  dropTask(taskId: string, toIndex: number): Promise<void>;
};

type PendingOrder = { source: readonly TaskEntry[]; entries: readonly TaskEntry[] };

const NO_ENTRIES: TaskEntry[] = [];

export function useManualOrder(
  { id, manualSection }: ListDefinition,
  storedEntries: readonly TaskEntry[] = NO_ENTRIES,
): ManualOrder {
  const { runCommand } = useCommandRunner();
  const openCount = useOpenCounts().data?.[id] ?? 0;
  const [pendingOrder, setPendingOrder] = useState<PendingOrder | null>(null);
  const entries = pendingOrder?.source === storedEntries ? pendingOrder.entries : storedEntries;

  const moveTask = useCallback(
    async (taskId: string, indexOffset: number) => {
      if (!manualSection) return false;
      const result = await runCommand((transaction) =>
        reorderTask(transaction, manualSection, taskId, indexOffset),
      );
      return result !== null;
    },
    [manualSection, runCommand],
  );

  async function dropTask(taskId: string, toIndex: number): Promise<void> {
    // A sync can move or remove the task during its drag.
    const fromIndex = entries.findIndex(({ task }) => task.id === taskId);
    const entry = entries[fromIndex];
    if (!entry || entry.sectionKey !== manualSection?.key) return;

    const reordered = entries.filter((other) => other !== entry);
    const boundedIndex = Math.min(toIndex, openCount - 1);
    reordered.splice(boundedIndex, 0, entry);
    setPendingOrder({ source: storedEntries, entries: reordered });
    if (!(await moveTask(taskId, boundedIndex - fromIndex))) setPendingOrder(null);
  }

  return { entries, taskCount: manualSection ? openCount : 0, moveTask, dropTask };
}
