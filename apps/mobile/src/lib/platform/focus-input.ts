import type { TextInput } from 'react-native';

/** Focuses `input` with the caret at `caretIndex`. */
export function focusInput(input: TextInput, caretIndex: number): void {
  input.focus();
  input.setSelection(caretIndex, caretIndex);
}
