import {
  addDays,
  type CalendarDate,
  getStartOfWeek,
  getWeekday,
  getWeekdayOffset,
} from '@fernday/core/dates';
import type { Task } from '@fernday/core/records';
import { uniqBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatTime } from '@/lib/format/dates';
import { useSettings } from '@/lib/settings/settings';
import { useToday } from '@/lib/time/current-time';

import type { PickerProps } from './picker-props';

export type Due = Pick<Task, 'dueDate' | 'dueTime'>;

const SATURDAY = 6;
const TIME_PRESETS = ['09:00', '12:00', '15:00', '18:00'] as const;

export function DuePicker({ value, onChange }: PickerProps<Due>): ReactNode {
  const today = useToday();
  const weekStart = useSettings((settings) => settings.weekStart);
  const [dueDate, setDueDate] = useState(value.dueDate ?? today);
  const [dueTime, setDueTime] = useState(value.dueTime);

  return (
    <>
      <ChipGroup>
        {getDatePresets(today, weekStart).map(({ label, date }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={date === dueDate}
            onPress={() => setDueDate(date)}
          />
        ))}
      </ChipGroup>
      <RowGroup>
        <DateTimeRow
          mode="date"
          icon="calendar-outline"
          label="Date"
          value={dueDate}
          onChange={setDueDate}
        />
        <SwitchRow
          icon="sunny-outline"
          label="All day"
          isOn={dueTime === null}
          onChange={(isAllDay) => setDueTime(isAllDay ? null : TIME_PRESETS[0])}
        />
        {dueTime !== null && (
          <DateTimeRow
            mode="time"
            icon="time-outline"
            label="Time"
            value={dueTime}
            onChange={setDueTime}
          />
        )}
      </RowGroup>
      <ChipGroup>
        {TIME_PRESETS.map((time) => (
          <Chip
            key={time}
            role="radio"
            label={formatTime(time)}
            isSelected={time === dueTime}
            onPress={() => setDueTime(time)}
          />
        ))}
      </ChipGroup>
      <Button label="Set date" onPress={() => onChange({ dueDate, dueTime })} />
      <Button
        label="No date"
        variant="text"
        onPress={() => onChange({ dueDate: null, dueTime: null })}
      />
    </>
  );
}

export function getDatePresets(
  today: CalendarDate,
  weekStart: number,
): { label: string; date: CalendarDate }[] {
  const presets = [
    { label: 'Today', date: today },
    { label: 'Tomorrow', date: addDays(today, 1) },
    { label: 'Saturday', date: addDays(today, getWeekdayOffset(getWeekday(today), SATURDAY)) },
    { label: 'Next week', date: addDays(getStartOfWeek(today, weekStart), 7) },
  ];
  return uniqBy(presets, (preset) => preset.date);
}
