import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@fernday/core/dates';
import { reminderFieldsSchema } from '@fernday/core/records';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { formatReminderOffset } from '@/lib/format/reminder';

type Props = {
  value: number | null;
  onChange: (offsetMin: number) => void;
  /** Adds a None choice. */
  onClear?: () => void;
};

const PRESETS_MIN = [0, 5, 10, 30, MINUTES_PER_HOUR, MINUTES_PER_DAY];

/** Each value is the unit's length in minutes. */
const UNITS = [
  { label: 'Minutes', value: 1 },
  { label: 'Hours', value: MINUTES_PER_HOUR },
  { label: 'Days', value: MINUTES_PER_DAY },
];

/** The value is the number of minutes before the due time. */
export function OffsetPicker({ value, onChange, onClear }: Props): ReactNode {
  const [isCustom, setIsCustom] = useState(value !== null && !PRESETS_MIN.includes(value));
  return (
    <>
      <ChipGroup>
        {onClear && (
          <Chip
            role="radio"
            label="None"
            isSelected={!isCustom && value === null}
            onPress={onClear}
          />
        )}
        {PRESETS_MIN.map((offsetMin) => (
          <Chip
            key={offsetMin}
            role="radio"
            label={formatReminderOffset(offsetMin)}
            isSelected={!isCustom && offsetMin === value}
            onPress={() => onChange(offsetMin)}
          />
        ))}
        <Chip role="radio" label="Custom" isSelected={isCustom} onPress={() => setIsCustom(true)} />
      </ChipGroup>
      {isCustom && <CustomOffsetForm value={value} onChange={onChange} />}
    </>
  );
}

function getLargestUnitMin(offsetMin: number): number {
  return UNITS.findLast((unit) => offsetMin % unit.value === 0)?.value ?? 1;
}

function CustomOffsetForm({ value, onChange }: Props): ReactNode {
  const [unitMin, setUnitMin] = useState(value ? getLargestUnitMin(value) : 1);
  const [amountText, setAmountText] = useState(value ? String(value / unitMin) : '');
  const [error, setError] = useState<string>();
  const offsetMin = Number(amountText) * unitMin;

  function submitOffset(): void {
    if (!/^\d+$/.test(amountText.trim())) setError('Enter a whole number.');
    else if (reminderFieldsSchema.shape.offsetMin.safeParse(offsetMin).success) onChange(offsetMin);
    else setError('Choose 7 days or less.');
  }

  return (
    <>
      <DiscardGuard hasUnsavedEdits={offsetMin !== (value ?? 0)} />
      <TextField
        label="How long before"
        inputMode="numeric"
        value={amountText}
        error={error}
        onChangeText={setAmountText}
        onSubmitEditing={submitOffset}
      />
      <SegmentedControl label="Unit" options={UNITS} value={unitMin} onChange={setUnitMin} />
      <Button label="Set reminder" onPress={submitOffset} />
    </>
  );
}
