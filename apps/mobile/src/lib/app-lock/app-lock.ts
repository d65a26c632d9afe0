import { MINUTE_MS } from '@fernday/core/dates';
import { AppState, Keyboard } from 'react-native';

import { showToast } from '@/lib/feedback/toast';
import { isSystemScreenOpen } from '@/lib/platform/system-screen';
import type { AuthenticationResult, Authenticator } from '@/lib/services/phone-services';
import { saveSettings } from '@/lib/settings/save-settings';

import { useLockState } from './lock-state';

/** The user can leave the phone on a picker or share sheet, so the lock waits only this long. */
const SYSTEM_SCREEN_TIMEOUT_MS = 2 * MINUTE_MS;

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

function lockApp(): void {
  useLockState.setState({ isAuthenticated: false });
  Keyboard.dismiss();
}

/** Locks in the background and prompts on each return. Returns a function that stops it. */
export function startAutoLock(authenticator: Authenticator): () => void {
  let shouldPrompt = !useLockState.getState().isAuthenticated;
  /** When the unlocked app entered the background behind a system screen that it opened. */
  let lockDeferredAt: number | null = null;

  function handleBackground(): void {
    const { isAuthenticated, isPromptOpen } = useLockState.getState();
    if (isAuthenticated && isSystemScreenOpen()) {
      lockDeferredAt ??= Date.now();
      return;
    }
    // On Android the passcode prompt can itself send the app to the background. Prompting again
    // after it is cancelled would loop.
    shouldPrompt = !isPromptOpen;
    lockApp();
  }

  function handleForeground(): void {
    // The absolute value keeps a clock that was set back from extending the timeout.
    const deferredMs = lockDeferredAt === null ? 0 : Math.abs(Date.now() - lockDeferredAt);
    const hasTimedOut = deferredMs > SYSTEM_SCREEN_TIMEOUT_MS;
    if (hasTimedOut) lockApp();
    if (hasTimedOut || shouldPrompt) void unlockApp(authenticator);
    shouldPrompt = false;
    lockDeferredAt = null;
  }

  if (AppState.currentState === 'active') handleForeground();
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') handleBackground();
    if (appState === 'active') handleForeground();
  });
  return () => {
    subscription.remove();
    // Android can destroy the activity behind a system screen and keep the process running.
    if (lockDeferredAt !== null) lockApp();
  };
}
