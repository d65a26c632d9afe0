import { LIMITS } from '@fernday/core/constants';
import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

import type { DateTimeInputProps } from './DateTimeInput.types';
import { parsePickerDate, PICKER_TIME_ZONE, toPickerDate } from './picker-value';

/** On iOS the picker is an inline view that opens its own popover. */
export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  appearance,
}: DateTimeInputProps): ReactNode {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="compact"
      value={toPickerDate(mode, value)}
      minimumDate={toPickerDate('date', LIMITS.minDate)}
      maximumDate={toPickerDate('date', LIMITS.maxDate)}
      timeZoneName={PICKER_TIME_ZONE}
      themeVariant={appearance.isDark ? 'dark' : 'light'}
      accentColor={appearance.accentColor}
      onValueChange={(_, pickerDate) => onChange(parsePickerDate(mode, pickerDate))}
    />
  );
}
