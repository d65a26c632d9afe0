import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '@/lib/services/phone-services';

import { scrubError } from './scrub-error';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
    onHandled: () => void;
  }): void;
};

/** Returns undefined when collection is off, which is the default for a debug build. */
export function startCrashlytics(): CrashReporter | undefined {
  // This call installs a global handler that uploads raw messages.
  const crashlytics = getCrashlytics();
  if (!crashlytics.isCrashlyticsCollectionEnabled) return undefined;

  // Wrapping that handler also covers React Native's, which puts the message in a native crash.
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => previousHandler(scrubError(error), isFatal));

  const reportError = (error: unknown): void => recordError(crashlytics, scrubError(error));
  // Crashlytics tracks rejections only in the `promise` polyfill, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => reportError(reason),
    onHandled: () => undefined,
  });
  return { reportError };
}
