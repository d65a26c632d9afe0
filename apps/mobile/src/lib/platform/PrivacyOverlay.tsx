import type { ReactNode } from 'react';
import { FullWindowOverlay } from 'react-native-screens';

import { useAppState } from './useAppState';

export type PrivacyOverlayProps = { isVisible: boolean; children: ReactNode };

/** Draws `children` above everything that is open, and hides the app in the app switcher. */
export function PrivacyOverlay({ isVisible, children }: PrivacyOverlayProps): ReactNode {
  // The switcher shows an inactive app live, and a snapshot of one that is in the background.
  const isActive = useAppState() === 'active';
  // A root-level Modal cannot be presented while a sheet is open.
  return (isVisible || !isActive) && <FullWindowOverlay>{children}</FullWindowOverlay>;
}
