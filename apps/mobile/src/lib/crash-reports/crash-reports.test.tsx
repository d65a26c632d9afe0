import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { render, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import Constants from 'expo-constants';

import { createCommandRunner } from '@/lib/commands/command-runner';
import { RootErrorBoundary } from '@/screens/shell/RootErrorBoundary';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { openTestDatabase } from '@test/device/test-database';

import { scrubError } from './scrub-error';
import { startCrashReporting } from './start-crash-reporting';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const TITLE = 'Biopsy results';
const FRAME = '    at saveTask (address at index.android.bundle:1:48213)';

const crashlyticsHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig.extra.hasFirebase = true;
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
  getCrashlytics.mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return { isCrashlyticsCollectionEnabled: true };
  });
});

function expectScrubbed(error, expectedMessage) {
  expect(error.message).toBe(expectedMessage);
  expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toContain(TITLE);
}

const getRecordedError = () => recordError.mock.lastCall[1];

test('a build without the Firebase files has no reporter', () => {
  Constants.expoConfig.extra.hasFirebase = undefined;
  expect(startCrashReporting()).toBeUndefined();
  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('a render error is reported without the title', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  function FailingScreen() {
    throw new TypeError(`Cannot draw ${TITLE}`);
  }

  render(
    <ThemeProvider>
      <RootErrorBoundary onError={startCrashReporting().reportError}>
        <FailingScreen />
      </RootErrorBoundary>
    </ThemeProvider>,
  );

  await screen.findByText('Try again');
  expectScrubbed(getRecordedError(), 'TypeError');
  consoleError.mockRestore();
});

test('an unhandled rejection is reported without the title', () => {
  startCrashReporting();
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, Object.assign(new Error(TITLE), { code: 'ERR_FILE_SYSTEM', task: TITLE }));

  expectScrubbed(getRecordedError(), 'Error ERR_FILE_SYSTEM');
});

test('an SQL error is reported without its parameters', async () => {
  const database = await openTestDatabase();
  const reportError = jest.fn(startCrashReporting().reportError);
  const { runCommand } = createCommandRunner({ database, crashReporter: { reportError } });

  await runCommand(({ orm }) => orm.run(sql`select json_extract('{}', ${TITLE})`));

  const [error] = reportError.mock.lastCall;
  expect(`${error.message} ${error.cause?.message}`).toContain(TITLE);
  expectScrubbed(getRecordedError(), 'Error, caused by Error SQLITE_ERROR');
});

test('a fatal error reaches the handler of Crashlytics without the title', () => {
  startCrashReporting();

  ErrorUtils.reportFatalError(new RangeError(TITLE));

  const [error, isFatal] = crashlyticsHandler.mock.lastCall;
  expectScrubbed(error, 'RangeError');
  expect(isFatal).toBe(true);
});

test('a thrown string is reduced to its type', () => {
  expectScrubbed(scrubError(TITLE), 'Thrown value of type string');
});

test('a name or code that is not an identifier is dropped', () => {
  expectScrubbed(scrubError(Object.assign(new Error(), { name: TITLE, code: TITLE })), 'Error');
});

test('the stack keeps its frames and drops message lines that look like frames', () => {
  const error = new Error('Failed:\n    at clinic (notes.js:10:30)');
  error.stack = `Error: ${error.message}\n${FRAME}`;
  expect(scrubError(error).stack).toBe(`Error: Error\n${FRAME}`);
});
