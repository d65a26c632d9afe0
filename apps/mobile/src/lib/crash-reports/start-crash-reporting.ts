import Constants from 'expo-constants';

import type { CrashReporter } from '@/lib/services/phone-services';

/** Returns undefined in a build that was made without the Firebase files. */
export function startCrashReporting(): CrashReporter | undefined {
  if (!Constants.expoConfig?.extra?.hasFirebase) return undefined;

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Other builds lack the native module.
  const { startCrashlytics } = require('./crashlytics') as typeof import('./crashlytics');
  return startCrashlytics();
}
