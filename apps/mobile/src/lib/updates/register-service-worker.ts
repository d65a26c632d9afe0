import { Workbox } from 'workbox-window';

import type { Database } from '@/lib/db/database';
import { showToast } from '@/lib/feedback/toast';

/**
 * Makes the web app open without a network. A new release waits until the user accepts it or closes
 * the app, so a running page never loses the files of its own release.
 */
export async function registerServiceWorker(getDatabase: () => Promise<Database>): Promise<void> {
  const workbox = new Workbox('/sw.js');

  async function reloadAfterWrites(): Promise<void> {
    const database = await getDatabase();
    // A read runs after every queued write.
    await database.read(async () => location.reload());
  }

  function activateRelease(): void {
    workbox.addEventListener('controlling', () => void reloadAfterWrites());
    workbox.messageSkipWaiting();
  }

  workbox.addEventListener('waiting', () =>
    showToast({
      message: 'A new version of Fernday is ready',
      actions: [{ label: 'Update', onPress: activateRelease }],
    }),
  );

  const registration = await workbox.register();
  // An installed app can stay open for weeks. The check fails while offline and runs again later.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration?.update().catch(() => undefined);
  });
}
