import { AppState, type AppStateStatus, Keyboard } from 'react-native';

import { showToast } from '@/lib/feedback/toast';
import type { AuthenticationResult, Authenticator } from '@/lib/services/phone-services';
import { saveSettings } from '@/lib/settings/save-settings';

import { useLockState } from './lock-state';

async function promptUser(
  authenticator: Authenticator,
  message: string,
): Promise<AuthenticationResult> {
  useLockState.setState({ isPromptOpen: true });
  const result = await authenticator.authenticateUser(message).catch(() => 'failure' as const);
  useLockState.setState({ isPromptOpen: false });
  if (result === 'success') useLockState.setState({ isAuthenticated: true });
  return result;
}

/** Turns the lock off when the phone's passcode has been removed, since nothing could open it. */
export async function unlockApp(authenticator: Authenticator): Promise<void> {
  if ((await promptUser(authenticator, 'Unlock Fernday')) !== 'unavailable') return;
  saveSettings({ appLock: false });
  showToast({ message: 'App lock is off, because this phone has no screen lock.' });
}

export async function setAppLockEnabled(
  authenticator: Authenticator,
  isEnabled: boolean,
): Promise<void> {
  const result = await promptUser(authenticator, `Turn ${isEnabled ? 'on' : 'off'} app lock`);
  if (result === 'success') saveSettings({ appLock: isEnabled });
  if (result === 'unavailable') {
    showToast({ message: 'Set a screen lock in your phone’s settings first.', isError: true });
  }
}

/** Locks in the background and prompts on each return. Returns a function that stops it. */
export function startAutoLock(authenticator: Authenticator): () => void {
  let shouldPrompt = !useLockState.getState().isAuthenticated;

  function handleAppState(appState: AppStateStatus): void {
    if (appState === 'background') {
      // On Android the passcode prompt can itself send the app to the background. Prompting again
      // after it is cancelled would loop.
      shouldPrompt = !useLockState.getState().isPromptOpen;
      useLockState.setState({ isAuthenticated: false });
      Keyboard.dismiss();
    } else if (appState === 'active' && shouldPrompt) {
      shouldPrompt = false;
      void unlockApp(authenticator);
    }
  }

  if (AppState.currentState === 'active') handleAppState('active');
  const subscription = AppState.addEventListener('change', handleAppState);
  return () => subscription.remove();
}
