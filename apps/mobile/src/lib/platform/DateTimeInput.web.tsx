import { LIMITS } from '@fernday/core/constants';
import { type ChangeEvent, type ReactNode, useState } from 'react';

import type { DateTimeInputProps } from './DateTimeInput.types';

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  appearance,
}: DateTimeInputProps): ReactNode {
  // Typing passes through invalid values, such as the year 0002, which stay local to the input.
  const [invalidValue, setInvalidValue] = useState<string | null>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setInvalidValue(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(target.value);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      required
      min={mode === 'date' ? LIMITS.minDate : undefined}
      max={mode === 'date' ? LIMITS.maxDate : undefined}
      value={invalidValue ?? value}
      onChange={handleChange}
      onBlur={() => setInvalidValue(null)}
      style={{
        boxSizing: 'border-box',
        minHeight: 44,
        maxWidth: '100%',
        padding: '0 8px',
        border: 0,
        borderRadius: 8,
        // The value cannot wrap, so the width of the window limits its size.
        fontSize: 'min(1rem, 9vw)',
        fontFamily: appearance.fontFamily,
        color: appearance.textColor,
        backgroundColor: appearance.backgroundColor,
        colorScheme: appearance.isDark ? 'dark' : 'light',
      }}
    />
  );
}
