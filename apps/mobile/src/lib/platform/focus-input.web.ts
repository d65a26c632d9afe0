import type { TextInput } from 'react-native';

/** In react-native-web, the ref of a text input is its DOM element. */
export function focusInput(input: TextInput & HTMLTextAreaElement, caretIndex: number): void {
  input.focus();
  input.setSelectionRange(caretIndex, caretIndex);
}
