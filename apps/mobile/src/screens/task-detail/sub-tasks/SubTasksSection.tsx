import type { SubTask } from '@fernday/core/records';
import { type ReactNode, useState } from 'react';

import type { MenuItem } from '@/components/ui/Menu';
import { Panel } from '@/components/ui/Panel';
import { RowGroup } from '@/components/ui/RowGroup';
import { getMoveMenuItems, type ScrollViewRef, SortableRows } from '@/components/ui/SortableRows';
import { Text } from '@/components/ui/Text';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { moveSubTask } from '@/lib/sub-tasks/commands';

import { NewSubTaskRow } from './NewSubTaskRow';
import { SubTaskRow } from './SubTaskRow';
import { SubTaskSheet } from './SubTaskSheet';

type Props = { taskId: string; subTasks: SubTask[]; scrollViewRef: ScrollViewRef };

export function SubTasksSection({ taskId, subTasks, scrollViewRef }: Props): ReactNode {
  const { runCommand } = useCommandRunner();
  const [editedId, setEditedId] = useState<string | null>(null);
  const [failedMoveCount, setFailedMoveCount] = useState(0);
  const editedSubTask = subTasks.find(({ id }) => id === editedId);
  const doneCount = subTasks.filter((subTask) => subTask.done).length;

  async function moveRow(subTask: SubTask, toIndex: number): Promise<void> {
    const result = await runCommand((transaction) => moveSubTask(transaction, subTask, toIndex));
    if (!result) setFailedMoveCount((count) => count + 1);
  }

  function getMenuItems(subTask: SubTask, index: number): MenuItem[] {
    const deleteSubTask = (): void =>
      void runCommand(
        (transaction) => transaction.deleteRecords('subTask', [subTask.id]),
        'Sub-task deleted',
      );
    return [
      ...getMoveMenuItems(index, subTasks.length, (toIndex) => moveRow(subTask, toIndex)),
      {
        label: 'Delete sub-task',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: deleteSubTask,
      },
    ];
  }

  const progress = subTasks.length > 0 && (
    <Text variant="label" color="quiet">
      {doneCount} of {subTasks.length} done
    </Text>
  );

  return (
    <Panel title="Sub-tasks" action={progress}>
      <RowGroup testID="sub-tasks">
        <SortableRows
          // The list keeps a dragged order, so it is remounted when that order was not stored.
          key={failedMoveCount}
          items={subTasks}
          scrollViewRef={scrollViewRef}
          onMove={moveRow}
          renderItem={(subTask, index) => (
            <SubTaskRow
              subTask={subTask}
              menuItems={getMenuItems(subTask, index)}
              onPress={() => setEditedId(subTask.id)}
            />
          )}
        />
        <NewSubTaskRow taskId={taskId} />
      </RowGroup>
      {editedSubTask && (
        <SubTaskSheet
          subTask={editedSubTask}
          menuItems={getMenuItems(editedSubTask, subTasks.indexOf(editedSubTask))}
          onClose={() => setEditedId(null)}
        />
      )}
    </Panel>
  );
}
