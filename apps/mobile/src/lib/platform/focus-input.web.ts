import type { TextInput } from 'react-native';

/** A browser puts the caret before the text of a new input. The ref is the DOM element. */
export function focusInput(input: TextInput & HTMLTextAreaElement): void {
  input.focus();
  input.setSelectionRange(input.value.length, input.value.length);
}
