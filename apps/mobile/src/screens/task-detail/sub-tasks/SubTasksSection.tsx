import type { SubTask } from '@fernday/core/records';
import { memo, type ReactNode } from 'react';

import { type AddItemField, AddItemRow } from '@/components/ui/AddItemRow';
import { Panel } from '@/components/ui/Panel';
import { RowGroup } from '@/components/ui/RowGroup';
import type { ScrollViewRef } from '@/components/ui/SortableRows';
import { Text } from '@/components/ui/Text';

import { SubTaskRows } from './SubTaskRows';

type Props = { subTasks: SubTask[]; newSubTask: AddItemField; scrollViewRef: ScrollViewRef };

// The section renders on each keystroke in the editor.
const MemoizedRows = memo(SubTaskRows);

export function SubTasksSection({ subTasks, newSubTask, scrollViewRef }: Props): ReactNode {
  const doneCount = subTasks.filter((subTask) => subTask.done).length;
  const progress = subTasks.length > 0 && (
    <Text variant="label" color="quiet">
      {doneCount} of {subTasks.length} done
    </Text>
  );

  return (
    <Panel title="Sub-tasks" action={progress}>
      <RowGroup testID="sub-tasks">
        <MemoizedRows subTasks={subTasks} scrollViewRef={scrollViewRef} />
        <AddItemRow noun="sub-task" {...newSubTask} />
      </RowGroup>
    </Panel>
  );
}
