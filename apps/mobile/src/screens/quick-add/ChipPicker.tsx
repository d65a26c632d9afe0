import type { QuickAddField } from '@fernday/core/quick-add';
import type { ReactNode } from 'react';

import { CategoryPicker } from '@/components/pickers/CategoryPicker';
import { type Due, DuePicker } from '@/components/pickers/DuePicker';
import { DurationPicker } from '@/components/pickers/DurationPicker';
import { PriorityPicker } from '@/components/pickers/PriorityPicker';
import { RepeatSheet } from '@/components/pickers/repeat/RepeatSheet';
import { TagSheet } from '@/components/pickers/TagSheet';
import { ReminderPicker } from '@/components/reminders/ReminderPicker';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { applyChoices, type Choices, filterSpans, REPEAT_FIELDS } from '@/lib/quick-add/draft';
import { updateDraft } from '@/lib/quick-add/draft-store';
import type { ResolvedDraft } from '@/lib/quick-add/resolve-draft';

export type PickerName =
  'Date' | 'Repeat' | 'Priority' | 'Category' | 'Tags' | 'Reminder' | 'Duration';

type Props = { name: PickerName; resolved: ResolvedDraft; onClose: () => void };

export function ChipPicker(props: Props): ReactNode {
  if (props.name === 'Repeat') return <DraftRepeatSheet {...props} />;
  if (props.name === 'Tags') return <DraftTagSheet {...props} />;
  return (
    <Sheet title={props.name} onClose={props.onClose}>
      <PickerContent {...props} />
    </Sheet>
  );
}

function DraftRepeatSheet({ resolved: { task, spans, statedDate }, onClose }: Props): ReactNode {
  const { repeat, dueDate } = task;
  return (
    <RepeatSheet
      occurrence={{ dueDate: statedDate, occurrencesMade: 0 }}
      rule={repeat && dueDate ? { ...repeat, startDate: dueDate } : null}
      onSave={(pattern) => {
        updateDraft((draft) =>
          applyChoices(draft, { repeat: pattern }, filterSpans(spans, REPEAT_FIELDS)),
        );
        onClose();
      }}
      onClose={onClose}
    />
  );
}

function DraftTagSheet({ resolved: { task, typedTags }, onClose }: Props): ReactNode {
  const existingTags = typedTags.filter((tag) => tag.id !== null);
  return (
    <TagSheet
      tagIds={task.tagIds}
      onChange={(tagIds) => updateDraft((draft) => applyChoices(draft, { tagIds }, existingTags))}
      onClose={onClose}
    />
  );
}

function PickerContent({ name, resolved: { task, spans }, onClose }: Props): ReactNode {
  function setValues(choices: Choices, replacedFields: QuickAddField[]): void {
    updateDraft((draft) => applyChoices(draft, choices, filterSpans(spans, replacedFields)));
  }

  function confirmValues(choices: Choices, replacedFields: QuickAddField[] = []): void {
    setValues(choices, replacedFields);
    onClose();
  }

  function confirmDue(due: Due): void {
    // The duration is passed on because a replaced time range may have implied it.
    const choices = { ...due, durationMin: task.durationMin ?? undefined };
    if (due.dueDate !== null) confirmValues(choices, ['date', 'time']);
    else confirmValues({ ...choices, repeat: null }, ['date', 'time', ...REPEAT_FIELDS]);
  }

  switch (name) {
    case 'Date':
      return <DuePicker value={task} onChange={confirmDue} />;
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
    case 'Reminder':
      return (
        <ReminderPicker
          value={task.reminder}
          hasDueDate={task.dueDate !== null}
          onChange={(reminder) => confirmValues({ reminder }, ['reminder'])}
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
