import { Keyboard, type TextInput } from 'react-native';

/** React Native has no event for the moment at which the window of a `Modal` receives the focus. */
const WINDOW_FOCUS_DELAY_MS = 300;

/** Android ignores a request for the keyboard from a window that has only just opened. */
export function focusInput(input: TextInput): void {
  input.focus();
  setTimeout(() => {
    if (!input.isFocused() || Keyboard.isVisible()) return;
    // `focus` does nothing on an input that is already focused.
    input.blur();
    input.focus();
  }, WINDOW_FOCUS_DELAY_MS);
}
