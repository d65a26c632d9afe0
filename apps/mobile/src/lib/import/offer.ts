import { defineDeviceValue } from '@/lib/db/device-state';
import type { Orm } from '@/lib/db/orm';
import { tasks } from '@/lib/db/schema';
import type { Transaction } from '@/lib/db/transaction';

const isOfferDismissed = defineDeviceValue('isImportOfferDismissed', false);

/** True on a fresh install: until the offer is dismissed or the device stores any task. */
export async function shouldOfferImport(orm: Orm): Promise<boolean> {
  const anyTask = await orm.select({ id: tasks.id }).from(tasks).limit(1).get();
  return !anyTask && !(await isOfferDismissed.read(orm));
}

export function dismissImportOffer(transaction: Transaction): Promise<void> {
  return isOfferDismissed.write(transaction, true);
}
