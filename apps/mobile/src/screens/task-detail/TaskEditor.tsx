import { memo, type ReactNode, useDeferredValue, useState } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { AttachmentsSection } from '@/components/attachments/AttachmentsSection';
import { RemindersSection } from '@/components/reminders/RemindersSection';
import { ReplacedEdits } from '@/components/sync/ReplacedEdits';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { ScreenScrollView } from '@/components/ui/Screen';
import { confirmDiscard, useDiscardConfirmation } from '@/lib/forms/discard-confirmation';
import { useAutosaveForm } from '@/lib/forms/useAutosaveForm';
import { openTask } from '@/lib/navigation/open-task';

import { FieldRows } from './FieldRows';
import { FieldSheet } from './FieldSheet';
import { MissedOccurrencesBanner } from './MissedOccurrencesBanner';
import { SubTasksSection } from './sub-tasks/SubTasksSection';
import { useNewSubTask } from './sub-tasks/useNewSubTask';
import { SummaryCard } from './SummaryCard';
import { type FieldSheetName, taskFormSchema } from './task-form';
import { TaskFooter } from './TaskFooter';
import type { LiveTaskDetail } from './useTaskDetail';

type Props = LiveTaskDetail & { onClose: () => void };

// The editor renders on each keystroke, which changes none of these sections.
const MemoizedReminders = memo(RemindersSection);
const MemoizedAttachments = memo(AttachmentsSection);

export function TaskEditor({ task, rule, subTasks, onClose }: Props): ReactNode {
  const form = useAutosaveForm({
    entity: 'task',
    record: task,
    schema: taskFormSchema,
    onSubmit: onClose,
  });
  const newSubTask = useNewSubTask(task.id);
  const [sheetName, setSheetName] = useState<FieldSheetName | null>(null);
  const scrollViewRef = useAnimatedRef<ScrollView>();
  // The sections below the first screenful mount after the first paint.
  const hasPainted = useDeferredValue(true, false);
  const invalidSubTaskText = newSubTask.error === undefined ? '' : newSubTask.value;
  const hasUnsavedInput = form.hasUnsavedEdits || invalidSubTaskText !== '';
  const { skipConfirmation } = useDiscardConfirmation({
    editorKey: task.id,
    unsavedInput: hasUnsavedInput ? { values: form.unsavedValues, invalidSubTaskText } : null,
    reopenEditor: () => openTask(task.id),
    restoreInput(input) {
      form.editFields(input.values);
      newSubTask.onChangeText(input.invalidSubTaskText);
    },
  });

  function discardAndClose(): void {
    if (form.hasUnsavedEdits) form.discardUnsavedEdits();
    skipConfirmation();
    onClose();
  }

  async function requestClose(): Promise<void> {
    if (!hasUnsavedInput || (await confirmDiscard())) discardAndClose();
  }

  function submitForm(): void {
    if (form.errors.title || form.errors.notes) scrollViewRef.current?.scrollTo({ y: 0 });
    void form.submitForm();
  }

  function openSheet(name: FieldSheetName): void {
    Keyboard.dismiss();
    setSheetName(name);
  }

  return (
    <>
      <NavigationBar title="Task" onClose={requestClose}>
        <IconButton icon="checkmark" variant="accent" label="Save" onPress={submitForm} />
      </NavigationBar>
      <ScreenScrollView ref={scrollViewRef} testID="task-detail">
        <ReplacedEdits taskId={task.id} />
        {rule && <MissedOccurrencesBanner task={task} rule={rule} />}
        <SummaryCard task={task} rule={rule} form={form} onOpenSheet={openSheet} />
        <SubTasksSection
          subTasks={subTasks}
          newSubTask={newSubTask}
          scrollViewRef={scrollViewRef}
        />
        <FieldRows task={task} rule={rule} form={form} onOpenSheet={openSheet} />
        {hasPainted && (
          <>
            <MemoizedReminders taskId={task.id} dueDate={task.dueDate} dueTime={task.dueTime} />
            <MemoizedAttachments taskId={task.id} />
            <TaskFooter task={task} isRepeating={rule !== null} onDeleted={discardAndClose} />
          </>
        )}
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
