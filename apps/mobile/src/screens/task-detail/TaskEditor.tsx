import type { SubTask } from '@fernday/core/records';
import { memo, type ReactNode, useState } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { AttachmentsSection } from '@/components/attachments/AttachmentsSection';
import type { Due } from '@/components/pickers/DuePicker';
import { RemindersSection } from '@/components/reminders/RemindersSection';
import { ReplacedEdits } from '@/components/sync/ReplacedEdits';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { ScreenScrollView } from '@/components/ui/Screen';
import type { ScrollViewRef } from '@/components/ui/SortableRows';
import { confirmDiscard, useDiscardConfirmation } from '@/lib/forms/discard-confirmation';
import { useAutosaveForm } from '@/lib/forms/useAutosaveForm';

import { FieldRows } from './FieldRows';
import { FieldSheet } from './FieldSheet';
import { MissedOccurrencesBanner } from './MissedOccurrencesBanner';
import { SubTasksSection } from './sub-tasks/SubTasksSection';
import { SummaryCard } from './SummaryCard';
import { type FieldSheetName, taskFormSchema } from './task-form';
import { TaskFooter } from './TaskFooter';
import type { LiveTaskDetail } from './useTaskDetail';

type Props = LiveTaskDetail & { onClose: () => void };

export function TaskEditor({ task, rule, subTasks, onClose }: Props): ReactNode {
  const form = useAutosaveForm({
    entity: 'task',
    record: task,
    schema: taskFormSchema,
    onSubmit: onClose,
  });
  const [sheetName, setSheetName] = useState<FieldSheetName | null>(null);
  const scrollViewRef = useAnimatedRef<ScrollView>();
  useDiscardConfirmation(form.hasUnsavedEdits);

  async function closeEditor(): Promise<void> {
    if (form.hasUnsavedEdits) {
      if (!(await confirmDiscard())) return;
      form.discardUnsavedEdits();
    }
    onClose();
  }

  function openSheet(name: FieldSheetName): void {
    Keyboard.dismiss();
    setSheetName(name);
  }

  return (
    <>
      <NavigationBar title="Task" onClose={closeEditor}>
        <IconButton icon="checkmark" variant="accent" label="Save" onPress={form.submitForm} />
      </NavigationBar>
      <ScreenScrollView ref={scrollViewRef} testID="task-detail">
        <ReplacedEdits taskId={task.id} />
        {rule && <MissedOccurrencesBanner task={task} rule={rule} />}
        <SummaryCard task={task} rule={rule} form={form} onOpenSheet={openSheet} />
        <FieldRows task={task} rule={rule} form={form} onOpenSheet={openSheet} />
        <ChildSections
          taskId={task.id}
          dueDate={task.dueDate}
          dueTime={task.dueTime}
          subTasks={subTasks}
          scrollViewRef={scrollViewRef}
        />
        <TaskFooter
          task={task}
          isRepeating={rule !== null}
          onDeleted={() => {
            form.discardUnsavedEdits();
            onClose();
          }}
        />
      </ScreenScrollView>
      {sheetName && (
        <FieldSheet
          name={sheetName}
          task={task}
          rule={rule}
          form={form}
          onClose={() => setSheetName(null)}
        />
      )}
    </>
  );
}

type ChildSectionsProps = Due & {
  taskId: string;
  subTasks: SubTask[];
  scrollViewRef: ScrollViewRef;
};

// Memoized, because the editor renders on each keystroke.
const ChildSections = memo(function ChildSections(props: ChildSectionsProps): ReactNode {
  const { taskId, dueDate, dueTime, subTasks, scrollViewRef } = props;
  return (
    <>
      <SubTasksSection taskId={taskId} subTasks={subTasks} scrollViewRef={scrollViewRef} />
      <RemindersSection taskId={taskId} dueDate={dueDate} dueTime={dueTime} />
      <AttachmentsSection taskId={taskId} />
    </>
  );
});
