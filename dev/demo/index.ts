import { hasLocalRecords } from '@/lib/account/local-data';
import { createHttpBackend } from '@/lib/api/backend';
import { createTestDevice } from '@test/sync/test-device';

import { createDemoRecords } from './records';
import { findOrCreateAccount } from '../../apps/api/src/accounts/service';
import { createSession } from '../../apps/api/src/accounts/sessions';
import type { Services } from '../../apps/api/src/services';

export const DEMO_EMAIL = 'demo@example.com';

/** Fills the demo account unless it has records. The API must be listening at `publicUrl`. */
export async function seedDemoAccount(services: Services): Promise<void> {
  const account = await findOrCreateAccount(services, DEMO_EMAIL);
  const token = await createSession(services, account.id, 'Demo data');
  const backend = createHttpBackend(services.publicUrl);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const clock = { getNow: services.clock.now, getTimeZone: () => timeZone };

  const { database, client, signIn } = await createTestDevice(backend, { clock });
  await signIn({ account, token });
  await client.syncNow();
  if (!(await database.read(hasLocalRecords))) {
    await database.write((transaction) => createDemoRecords(transaction, timeZone));
    await client.syncNow();
  }
  await backend.revokeCurrentSession({ token });
}
