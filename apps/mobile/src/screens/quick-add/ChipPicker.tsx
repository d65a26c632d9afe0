import type { QuickAddField } from '@fernday/core/quick-add';
import type { ReactNode } from 'react';

import { CategoryPicker } from '@/components/pickers/CategoryPicker';
import { DuePicker } from '@/components/pickers/DuePicker';
import { DurationPicker } from '@/components/pickers/DurationPicker';
import { PriorityPicker } from '@/components/pickers/PriorityPicker';
import { TagPicker } from '@/components/pickers/TagPicker';
import { ReminderPicker } from '@/components/reminders/ReminderPicker';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { applyChoices, type Choices, filterSpans } from '@/lib/quick-add/draft';
import { updateDraft } from '@/lib/quick-add/draft-store';
import type { ResolvedDraft } from '@/lib/quick-add/resolve-draft';

export type PickerName = 'Date' | 'Priority' | 'Category' | 'Tags' | 'Reminder' | 'Duration';

type Props = { name: PickerName; resolved: ResolvedDraft; onClose: () => void };

export function ChipPicker(props: Props): ReactNode {
  return (
    <Sheet title={props.name} onClose={props.onClose}>
      <PickerContent {...props} />
    </Sheet>
  );
}

function PickerContent({ name, resolved: { task, spans, typedTags }, onClose }: Props): ReactNode {
  function setValues(choices: Choices, replacedFields: QuickAddField[]): void {
    updateDraft((draft) => applyChoices(draft, choices, filterSpans(spans, replacedFields)));
  }

  function confirmValues(choices: Choices, replacedFields: QuickAddField[] = []): void {
    setValues(choices, replacedFields);
    onClose();
  }

  switch (name) {
    case 'Date':
      return (
        <DuePicker
          value={task}
          onChange={(due) =>
            // The duration is passed on because a replaced time range may have implied it.
            confirmValues(
              { ...due, durationMin: task.durationMin ?? undefined },
              due.dueDate === null ? ['date', 'time', 'repeat', 'repeatEnd'] : ['date', 'time'],
            )
          }
        />
      );
    case 'Priority':
      return (
        <>
          <PriorityPicker
            value={task.priority}
            onChange={(priority) => confirmValues({ priority }, ['priority'])}
          />
          <RowGroup>
            <SwitchRow
              icon="flash-outline"
              label="Urgent"
              isOn={task.urgent}
              onChange={(urgent) => setValues({ urgent }, ['urgent'])}
            />
          </RowGroup>
        </>
      );
    case 'Category':
      return (
        <CategoryPicker
          value={task.categoryId}
          onChange={(categoryId) => confirmValues({ categoryId }, ['category'])}
        />
      );
    case 'Tags': {
      const existingTags = typedTags.filter((tag) => tag.id !== null);
      return (
        <>
          <TagPicker
            tagIds={task.tagIds}
            onChange={(tagIds) =>
              updateDraft((draft) => applyChoices(draft, { tagIds }, existingTags))
            }
          />
          <Button label="Done" onPress={onClose} />
        </>
      );
    }
    case 'Reminder':
      return (
        <ReminderPicker
          value={task.reminder}
          hasDueDate={task.dueDate !== null}
          onChange={(reminder) => confirmValues({ reminder })}
        />
      );
    case 'Duration':
      return (
        <DurationPicker
          value={task.durationMin}
          onChange={(durationMin) => confirmValues({ durationMin }, ['duration'])}
        />
      );
  }
}
