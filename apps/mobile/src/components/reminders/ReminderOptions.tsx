import type { Fields, Reminder } from '@fernday/core/records';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { formatReminder } from '@/lib/format/reminder';
import { ALARM_DURATION_SEC, getReminderSound } from '@/lib/platform/notifications/tones';
import type { ReminderTiming } from '@/lib/reminders/reminder-draft';
import { useToday } from '@/lib/time/current-time';

import { ReminderPicker } from './ReminderPicker';
import { ToneChoices } from './ToneChoices';

type Props = { reminder: Reminder; hasDueDate: boolean; onDone: () => void };

/** The content of a `Sheet` that edits a stored reminder. Each change is saved at once. */
export function ReminderOptions({ reminder, hasDueDate, onDone }: Props): ReactNode {
  const { runCommand } = useCommandRunner();
  const today = useToday();
  const [isEditingTiming, setIsEditingTiming] = useState(false);

  function updateReminder(patch: Partial<Fields<'reminder'>>): void {
    void runCommand((transaction) =>
      transaction.updateRecords('reminder', [{ id: reminder.id, ...patch }]),
    );
  }

  function updateTiming(timing: ReminderTiming): void {
    updateReminder({ ...timing, snoozedUntil: null });
    setIsEditingTiming(false);
  }

  if (isEditingTiming) {
    return <ReminderPicker value={reminder} hasDueDate={hasDueDate} onChange={updateTiming} />;
  }
  return (
    <>
      <RowGroup>
        <Row
          icon="time-outline"
          label="When"
          value={formatReminder(reminder, today)}
          onPress={() => setIsEditingTiming(true)}
        />
        <SwitchRow
          icon="alarm-outline"
          label="Alarm"
          description={`Rings for ${ALARM_DURATION_SEC} seconds`}
          isOn={reminder.alarm}
          onChange={(alarm) => updateReminder({ alarm })}
        />
        <SwitchRow
          icon="repeat-outline"
          label="Ring again"
          description="Every 10 minutes, up to 3 times, until it is done"
          isOn={reminder.ringAgain}
          onChange={(ringAgain) => updateReminder({ ringAgain })}
        />
      </RowGroup>
      <FieldGroup title="Tone">
        <ToneChoices
          value={getReminderSound(reminder).tone}
          onChange={(tone) => updateReminder({ tone })}
        />
      </FieldGroup>
      <Button label="Done" onPress={onDone} />
    </>
  );
}
