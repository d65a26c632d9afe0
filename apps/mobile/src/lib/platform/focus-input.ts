import type { TextInput } from 'react-native';

/** Focuses `input` so that typing continues its text. */
export function focusInput(input: TextInput): void {
  input.focus();
}
