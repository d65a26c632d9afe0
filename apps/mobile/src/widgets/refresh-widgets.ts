import { Mutex } from 'async-mutex';

import type { Services } from '@/lib/services/services';

// An earlier update must not finish after a later one.
const mutex = new Mutex();

/** Redraws the widgets where the platform has them. Never rejects. */
export async function refreshWidgets({
  updateWidgets,
  getDatabase,
  crashReporter,
}: Services): Promise<void> {
  if (!updateWidgets) return;
  try {
    await mutex.runExclusive(async () => updateWidgets(await getDatabase()));
  } catch (error) {
    crashReporter?.reportError(error);
  }
}
