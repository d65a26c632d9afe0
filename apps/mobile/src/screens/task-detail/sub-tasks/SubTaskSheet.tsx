import { type SubTask, subTaskFieldsSchema } from '@fernday/core/records';
import { type ReactNode, useState } from 'react';

import { type Due, DuePicker } from '@/components/pickers/DuePicker';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Menu, type MenuItem } from '@/components/ui/Menu';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { formatDue } from '@/lib/format/dates';
import { useAutosaveForm } from '@/lib/forms/useAutosaveForm';
import { useToday } from '@/lib/time/current-time';

import { AutosaveTitleField } from '../AutosaveTitleField';

type Props = { subTask: SubTask; menuItems: MenuItem[]; onClose: () => void };

const subTaskFormSchema = subTaskFieldsSchema.pick({ title: true });

export function SubTaskSheet({ subTask, menuItems, onClose }: Props): ReactNode {
  const today = useToday();
  const { runCommand } = useCommandRunner();
  const [isPickingDue, setIsPickingDue] = useState(false);
  const form = useAutosaveForm({
    entity: 'subTask',
    record: subTask,
    schema: subTaskFormSchema,
    onSubmit: onClose,
  });
  const { id, dueDate, dueTime } = subTask;

  async function saveDue(due: Due): Promise<void> {
    const result = await runCommand((transaction) =>
      transaction.updateRecords('subTask', [{ id, ...due }]),
    );
    if (result) setIsPickingDue(false);
  }

  if (isPickingDue) {
    return (
      <Sheet title="Sub-task date" onClose={onClose}>
        <DiscardGuard hasUnsavedEdits={form.hasUnsavedEdits} />
        <DuePicker value={subTask} onChange={saveDue} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title="Sub-task"
      onClose={onClose}
      footer={<Button label="Done" onPress={form.submitForm} />}
    >
      <DiscardGuard hasUnsavedEdits={form.hasUnsavedEdits} />
      <AutosaveTitleField
        label="Sub-task title"
        value={form.values.title}
        error={form.errors.title}
        onEdit={(text, titleToSave) => form.editField('title', text, titleToSave)}
        onSubmitEditing={form.submitForm}
      />
      <RowGroup>
        <Row
          icon="calendar-outline"
          label="Date"
          value={dueDate === null ? 'None' : formatDue(dueDate, dueTime, today)}
          onPress={() => setIsPickingDue(true)}
        />
      </RowGroup>
      <Menu items={menuItems} onSelect={onClose} />
    </Sheet>
  );
}
