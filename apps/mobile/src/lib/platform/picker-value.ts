import { parseLocalDateTime } from '@fernday/core/dates';

import type { DateTimeInputProps } from './DateTimeInput.types';

/** The native pickers run in UTC, so neither the device's zone nor a clock change shifts a value. */
export const PICKER_TIME_ZONE = 'UTC';

type Mode = DateTimeInputProps['mode'];

export function toPickerDate(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

export function parsePickerDate(mode: Mode, pickerDate: Date): string {
  return parseLocalDateTime(pickerDate.toISOString())[mode];
}
