import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { usePreventScreenCapture } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceAuthenticator } from '@/lib/app-lock/device-authenticator';
import { useLockState } from '@/lib/app-lock/lock-state';
import { runWithSystemScreen } from '@/lib/platform/system-screen';
import { closeQuickAdd, useQuickAddRequest } from '@/lib/quick-add/quick-add-request';
import { updateSettings, useSettings } from '@/lib/settings/settings';
import { setAppState } from '@test/phone/app-state';
import { renderApp } from '@test/phone/render-app';
import { createTestPhone } from '@test/phone/test-phone';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const SUCCESS = { success: true };
const CANCELLED = { success: false, error: 'user_cancel' };

let clock, database;

beforeEach(async () => {
  ({ clock, database } = await createTestPhone());
  useLockState.setState(useLockState.getInitialState());
  closeQuickAdd();
  authenticateAsync.mockReset().mockResolvedValue(CANCELLED);
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
});

async function launchApp({ url = '/', appLock = true } = {}) {
  await updateSettings({ appLock });
  await renderApp(database, url, { authenticator: deviceAuthenticator });
  await screen.findByTestId('runtime', { includeHiddenElements: true });
}

async function expectLocked(isLocked) {
  await waitFor(() => expect(screen.queryAllByText('Fernday is locked').length > 0).toBe(isLocked));
}

test('the app stays covered at launch when the prompt is cancelled', async () => {
  await launchApp();
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
  await expectLocked(true);
});

test('the app locks again in the background', async () => {
  authenticateAsync.mockResolvedValueOnce(SUCCESS);
  await launchApp();
  await expectLocked(false);

  await setAppState('background');
  await setAppState('active');

  await expectLocked(true);
  expect(authenticateAsync).toHaveBeenCalledTimes(2);
});

test.each([
  [false, '2027-01-07T10:01'],
  [true, '2027-01-07T10:03'],
])('isLocked is %s when a picker opened at 10:00 closes at %s', async (isLocked, closeTime) => {
  authenticateAsync.mockResolvedValueOnce(SUCCESS);
  await launchApp();
  await expectLocked(false);

  await runWithSystemScreen(async () => {
    await setAppState('background');
    clock.setLocalTime(closeTime);
  });
  await setAppState('active');

  await expectLocked(isLocked);
});

test('the app is locked when its interface restarts behind a picker', async () => {
  authenticateAsync.mockResolvedValueOnce(SUCCESS);
  await launchApp();
  await expectLocked(false);

  await runWithSystemScreen(() => setAppState('background'));
  screen.unmount();
  await launchApp();

  await expectLocked(true);
});

test('the app is hidden in the app switcher', async () => {
  authenticateAsync.mockResolvedValueOnce(SUCCESS);
  await launchApp();

  await setAppState('inactive');

  if (Platform.OS === 'ios') await expectLocked(true);
  else expect(usePreventScreenCapture).toHaveBeenCalled();
});

test('a cancelled passcode screen does not start another prompt', async () => {
  let closePrompt;
  authenticateAsync.mockReturnValueOnce(new Promise((resolve) => (closePrompt = resolve)));
  await launchApp();

  await setAppState('background');
  await act(async () => closePrompt(CANCELLED));
  await setAppState('active');

  expect(authenticateAsync).toHaveBeenCalledTimes(1);
});

test('the lock turns itself off when the phone has lost its passcode', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  await launchApp();
  await expectLocked(false);
  expect(useSettings.getState().appLock).toBe(false);
});

test('a link to Quick Add waits until the app is unlocked', async () => {
  await launchApp({ url: '/add' });
  expect(useQuickAddRequest.getState().defaults).toBeNull();

  authenticateAsync.mockResolvedValueOnce(SUCCESS);
  fireEvent.press(screen.getByText('Unlock'));

  await waitFor(() => expect(useQuickAddRequest.getState().defaults).toEqual({}));
});

test.each([
  [true, SUCCESS],
  [false, CANCELLED],
])('the switch sets appLock to %s after the prompt result %j', async (expected, result) => {
  authenticateAsync.mockResolvedValueOnce(result);
  await launchApp({ url: '/settings', appLock: false });

  await act(async () => fireEvent.press(screen.getByText('App lock')));

  expect(useSettings.getState().appLock).toBe(expected);
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
});
