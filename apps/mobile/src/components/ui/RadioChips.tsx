import type { ReactNode } from 'react';

import { Chip, ChipGroup } from './Chip';

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  /** No chip is selected when it matches no option. */
  value: Value | null;
  onChange: (value: Value) => void;
};

export function RadioChips<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  return (
    <ChipGroup role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}
