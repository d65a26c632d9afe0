import { create } from 'zustand';

import { useSettings } from '@/lib/settings/settings';

/** `isAuthenticated` lasts from a successful prompt until the app enters the background. */
export const useLockState = create(() => ({ isAuthenticated: false, isPromptOpen: false }));

export function useIsAppLocked(): boolean {
  const isEnabled = useSettings((settings) => settings.appLock);
  const isAuthenticated = useLockState((state) => state.isAuthenticated);
  return isEnabled && !isAuthenticated;
}
