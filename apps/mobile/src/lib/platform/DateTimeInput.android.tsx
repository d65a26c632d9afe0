import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import type { DateTimeInputProps } from './DateTimeInput.types';
import { parsePickerDate, PICKER_TIME_ZONE, toPickerDate } from './picker-value';

/** On Android the picker is a dialog, so the input is a button that opens it. */
export function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const { mode, label, value, displayValue, onChange } = props;
  const { textColor, accentColor, backgroundColor, fontFamily } = props.appearance;

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, value),
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_, pickerDate) => onChange(parsePickerDate(mode, pickerDate)),
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={displayValue}
      android_ripple={{ color: accentColor }}
      onPress={openDialog}
      style={[styles.button, { backgroundColor }]}
    >
      <Text style={[styles.value, { color: textColor, fontFamily }]}>{displayValue}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 12, borderRadius: 8 },
  value: { fontSize: 16 },
});
