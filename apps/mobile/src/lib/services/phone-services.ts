import type { Database } from '@/lib/db/database';

export type CrashReporter = { reportError(error: unknown): void };

/** `unavailable` means that the phone has no passcode, so no prompt can succeed. */
export type AuthenticationResult = 'success' | 'failure' | 'unavailable';
export type Authenticator = {
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
};

/** The services that exist only on a phone. */
export type PhoneServices = {
  crashReporter: CrashReporter;
  authenticator: Authenticator;
  updateWidgets: (database: Database) => Promise<void>;
  /** Also delivers the press that launched the app. Returns a function that unsubscribes. */
  subscribeToAddShortcut: (listener: () => void) => () => void;
};
