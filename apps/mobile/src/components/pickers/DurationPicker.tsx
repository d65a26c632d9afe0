import { LIMITS } from '@fernday/core/constants';
import { taskFieldsSchema } from '@fernday/core/records';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import { formatDuration } from '@/lib/format/quantities';

import type { PickerProps } from './picker-props';

const PRESETS_MIN = [15, 30, 45, 60, 90, 120, 180, 240];

/** The value is in minutes. */
export function DurationPicker({ value, onChange }: PickerProps<number | null>): ReactNode {
  const [minutesText, setMinutesText] = useState(value?.toString() ?? '');
  const [error, setError] = useState<string>();

  function submitMinutes(): void {
    const parsed = taskFieldsSchema.shape.durationMin.safeParse(Number(minutesText));
    if (parsed.success) onChange(parsed.data);
    else setError(`Enter a whole number of minutes from 1 to ${LIMITS.durationMin}.`);
  }

  return (
    <>
      <ChipGroup>
        {PRESETS_MIN.map((durationMin) => (
          <Chip
            key={durationMin}
            role="radio"
            label={formatDuration(durationMin)}
            isSelected={durationMin === value}
            onPress={() => onChange(durationMin)}
          />
        ))}
      </ChipGroup>
      <TextField
        label="Minutes"
        inputMode="numeric"
        value={minutesText}
        error={error}
        onChangeText={setMinutesText}
        onSubmitEditing={submitMinutes}
      />
      <Button label="Set duration" onPress={submitMinutes} />
      {value !== null && (
        <Button label="No duration" variant="text" onPress={() => onChange(null)} />
      )}
    </>
  );
}
