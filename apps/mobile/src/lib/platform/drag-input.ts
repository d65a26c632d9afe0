import type { View } from 'react-native';

/**
 * Keeps a drag inside `view` from also scrolling or pressing. Returns a function that detaches it.
 * A phone has none: gesture-handler cancels the other responders when a gesture activates.
 */
export const attachDragInputGuard: ((view: View, isDragging: () => boolean) => () => void) | null =
  null;
