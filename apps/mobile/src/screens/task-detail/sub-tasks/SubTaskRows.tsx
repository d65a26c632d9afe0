import type { SubTask } from '@fernday/core/records';
import { type ReactNode, useCallback, useState } from 'react';

import type { MenuItem } from '@/components/ui/Menu';
import { PagedSortableRows } from '@/components/ui/PagedSortableRows';
import { getMoveMenuItems, type ScrollViewRef } from '@/components/ui/SortableRows';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { moveSubTask } from '@/lib/sub-tasks/commands';

import { SubTaskRow } from './SubTaskRow';
import { SubTaskSheet } from './SubTaskSheet';

type Props = { subTasks: SubTask[]; scrollViewRef: ScrollViewRef };

// The callbacks keep their identity, so that ticking one row does not render the others.
export function SubTaskRows({ subTasks, scrollViewRef }: Props): ReactNode {
  const { runCommand } = useCommandRunner();
  const [editedId, setEditedId] = useState<string | null>(null);
  const [failedMoveCount, setFailedMoveCount] = useState(0);
  const editedSubTask = subTasks.find(({ id }) => id === editedId);
  const rowCount = subTasks.length;

  const moveRow = useCallback(
    async (subTask: SubTask, toIndex: number): Promise<void> => {
      const result = await runCommand((transaction) => moveSubTask(transaction, subTask, toIndex));
      if (!result) setFailedMoveCount((count) => count + 1);
    },
    [runCommand],
  );

  const getMenuItems = useCallback(
    (subTask: SubTask, index: number): MenuItem[] => {
      const deleteSubTask = (): void =>
        void runCommand(
          (transaction) => transaction.deleteRecords('subTask', [subTask.id]),
          'Sub-task deleted',
        );
      return [
        ...getMoveMenuItems(index, rowCount, (toIndex) => moveRow(subTask, toIndex)),
        {
          label: 'Delete sub-task',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: deleteSubTask,
        },
      ];
    },
    [moveRow, rowCount, runCommand],
  );

  const renderSubTask = useCallback(
    (subTask: SubTask, index: number): ReactNode => (
      <SubTaskRow
        subTask={subTask}
        menuItems={getMenuItems(subTask, index)}
        onPress={() => setEditedId(subTask.id)}
      />
    ),
    [getMenuItems],
  );

  return (
    <>
      <PagedSortableRows
        // The list keeps a dragged order, so it is remounted when that order was not stored.
        key={failedMoveCount}
        items={subTasks}
        scrollViewRef={scrollViewRef}
        onMove={moveRow}
        renderItem={renderSubTask}
      />
      {editedSubTask && (
        <SubTaskSheet
          subTask={editedSubTask}
          menuItems={getMenuItems(editedSubTask, subTasks.indexOf(editedSubTask))}
          onClose={() => setEditedId(null)}
        />
      )}
    </>
  );
}
