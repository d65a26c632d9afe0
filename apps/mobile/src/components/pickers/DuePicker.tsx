import type { Task } from '@fernday/core/records';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { RadioChips } from '@/components/ui/RadioChips';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatTime } from '@/lib/format/dates';
import { useToday } from '@/lib/time/current-time';

import { DatePresets } from './DatePresets';
import type { PickerProps } from './picker-props';
import { SUGGESTED_TIME, TimeRows } from './TimeRows';

export type Due = Pick<Task, 'dueDate' | 'dueTime'>;

const TIME_PRESETS = [SUGGESTED_TIME, '12:00', '15:00', '18:00'].map((time) => ({
  value: time,
  label: formatTime(time),
}));

export function DuePicker({ value, onChange }: PickerProps<Due>): ReactNode {
  const today = useToday();
  const [dueDate, setDueDate] = useState(value.dueDate ?? today);
  const [dueTime, setDueTime] = useState(value.dueTime);

  return (
    <>
      <DiscardGuard
        hasUnsavedEdits={dueDate !== (value.dueDate ?? today) || dueTime !== value.dueTime}
      />
      <DatePresets value={dueDate} onChange={setDueDate} />
      <RowGroup>
        <DateTimeRow
          mode="date"
          icon="calendar-outline"
          label="Date"
          value={dueDate}
          onChange={setDueDate}
        />
        <TimeRows value={dueTime} onChange={setDueTime} />
      </RowGroup>
      <RadioChips
        label="Suggested hours"
        options={TIME_PRESETS}
        value={dueTime}
        onChange={setDueTime}
      />
      <Button label="Set date" onPress={() => onChange({ dueDate, dueTime })} />
      <Button
        label="No date"
        variant="text"
        onPress={() => onChange({ dueDate: null, dueTime: null })}
      />
    </>
  );
}
