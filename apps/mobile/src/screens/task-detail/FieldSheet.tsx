import type { RepeatRule, Task } from '@fernday/core/records';
import { countOccurrencesMade, type RepeatPattern } from '@fernday/core/repeats';
import type { ReactNode } from 'react';

import { CategoryPicker } from '@/components/pickers/CategoryPicker';
import { type Due, DuePicker } from '@/components/pickers/DuePicker';
import { DurationPicker } from '@/components/pickers/DurationPicker';
import { PriorityPicker } from '@/components/pickers/PriorityPicker';
import { RepeatSheet } from '@/components/pickers/repeat/RepeatSheet';
import { TagSheet } from '@/components/pickers/TagSheet';
import { SUGGESTED_TIME } from '@/components/pickers/TimeRows';
import { Sheet } from '@/components/ui/Sheet';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { setRepeat } from '@/lib/tasks/set-repeat';

import type { FieldSheetName, TaskForm, TaskFormValues } from './task-form';
import { useChangeDue } from './useChangeDue';

type Props = {
  name: FieldSheetName;
  task: Task;
  rule: RepeatRule | null;
  form: TaskForm;
  onClose: () => void;
};

export function FieldSheet({ name, task, rule, form, onClose }: Props): ReactNode {
  const { runCommand } = useCommandRunner();
  const changeDue = useChangeDue(task, rule);
  const { values, errors, editField } = form;

  function pickValue<Field extends keyof TaskFormValues>(
    field: Field,
    value: TaskFormValues[Field],
  ): void {
    editField(field, value);
    onClose();
  }

  async function pickDue(due: Due): Promise<void> {
    if (await changeDue(due)) onClose();
  }

  async function pickRepeat(pattern: RepeatPattern | null): Promise<void> {
    if (await runCommand((transaction) => setRepeat(transaction, task.id, pattern))) onClose();
  }

  switch (name) {
    case 'date':
    case 'time': {
      const dueTime = task.dueTime ?? (name === 'time' ? SUGGESTED_TIME : null);
      return (
        <Sheet title="Date and time" onClose={onClose}>
          <DuePicker value={{ dueDate: task.dueDate, dueTime }} onChange={pickDue} />
        </Sheet>
      );
    }
    case 'duration':
      return (
        <Sheet title="Duration" onClose={onClose}>
          <DurationPicker
            value={values.durationMin}
            onChange={(value) => pickValue('durationMin', value)}
          />
        </Sheet>
      );
    case 'repeat':
      return (
        <RepeatSheet
          occurrence={{ dueDate: task.dueDate, occurrencesMade: countOccurrencesMade(task) }}
          rule={rule}
          onSave={pickRepeat}
          onClose={onClose}
        />
      );
    case 'priority':
      return (
        <Sheet title="Priority" onClose={onClose}>
          <PriorityPicker
            value={values.priority}
            onChange={(value) => pickValue('priority', value)}
          />
        </Sheet>
      );
    case 'category':
      return (
        <Sheet title="Category" onClose={onClose}>
          <CategoryPicker
            value={values.categoryId}
            onChange={(value) => pickValue('categoryId', value)}
          />
        </Sheet>
      );
    case 'tags':
      return (
        <TagSheet
          tagIds={values.tagIds}
          error={errors.tagIds?.toString()}
          onChange={(tagIds) => editField('tagIds', tagIds)}
          onClose={onClose}
        />
      );
  }
}
