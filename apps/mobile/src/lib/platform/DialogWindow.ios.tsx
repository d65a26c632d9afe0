import { type ReactNode, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { DialogWindowProps } from './DialogWindow';

/**
 * A `Modal` is a presented view controller. UIKit refuses to present one while another is being
 * dismissed, and React Native does not retry, so the second of two dialogs would never appear.
 */
export function DialogWindow({ children }: DialogWindowProps): ReactNode {
  // The keyboard has its own window, which would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}
