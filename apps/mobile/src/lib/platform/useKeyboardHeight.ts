import { Keyboard } from 'react-native';
import { create } from 'zustand';

/** The height of the window that the keyboard covers. A browser resizes the page, so there it is 0. */
export const useKeyboardHeight = create<number>((setState) => {
  Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setState(endCoordinates.height));
  Keyboard.addListener('keyboardDidHide', () => setState(0));
  return 0;
});
