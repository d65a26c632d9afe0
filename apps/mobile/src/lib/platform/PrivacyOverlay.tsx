import type { ReactNode } from 'react';
import { FullWindowOverlay } from 'react-native-screens';

import { useAppState } from './useAppState';

export type PrivacyOverlayProps = { isVisible: boolean; children: ReactNode };

/** Draws `children` above everything that is open, and hides the app in the app switcher. */
export function PrivacyOverlay({ isVisible, children }: PrivacyOverlayProps): ReactNode {
  // iOS shows a live, inactive app in the switcher.
  const isInactive = useAppState() === 'inactive';
  // A root-level Modal cannot be presented while a sheet is open.
  return (isVisible || isInactive) && <FullWindowOverlay>{children}</FullWindowOverlay>;
}
