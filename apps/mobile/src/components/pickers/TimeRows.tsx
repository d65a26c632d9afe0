import type { TimeOfDay } from '@fernday/core/dates';
import type { ReactNode } from 'react';

import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { SwitchRow } from '@/components/ui/SwitchRow';

import type { PickerProps } from './picker-props';

export const SUGGESTED_TIME = '09:00';

/** The All day switch and the time, as rows of a `RowGroup`. A null `value` means all day. */
export function TimeRows({ value, onChange }: PickerProps<TimeOfDay | null>): ReactNode {
  return (
    <>
      <SwitchRow
        icon="sunny-outline"
        label="All day"
        isOn={value === null}
        onChange={(isAllDay) => onChange(isAllDay ? null : SUGGESTED_TIME)}
      />
      {value !== null && (
        <DateTimeRow
          mode="time"
          icon="time-outline"
          label="Time"
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}
