import { LIMITS } from '@fernday/core/constants';
import { taskFieldsSchema } from '@fernday/core/records';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { RadioChips } from '@/components/ui/RadioChips';
import { TextField } from '@/components/ui/TextField';
import { formatDuration } from '@/lib/format/quantities';
import { parseWholeNumber } from '@/lib/forms/parse-whole-number';

import type { PickerProps } from './picker-props';

const PRESETS = [15, 30, 45, 60, 90, 120, 180, 240].map((durationMin) => ({
  value: durationMin,
  label: formatDuration(durationMin),
}));

/** The value is in minutes. */
export function DurationPicker({ value, onChange }: PickerProps<number | null>): ReactNode {
  const initialText = value?.toString() ?? '';
  const [minutesText, setMinutesText] = useState(initialText);
  const [error, setError] = useState<string>();

  function submitMinutes(): void {
    const parsed = taskFieldsSchema.shape.durationMin.safeParse(parseWholeNumber(minutesText));
    if (parsed.success) onChange(parsed.data);
    else setError(`Enter a whole number of minutes from 1 to ${LIMITS.durationMin}.`);
  }

  return (
    <>
      <DiscardGuard hasUnsavedEdits={minutesText !== initialText} />
      <RadioChips label="Suggested lengths" options={PRESETS} value={value} onChange={onChange} />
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
