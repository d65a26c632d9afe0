import { eq } from 'drizzle-orm';

import type { Orm } from './orm';
import { deviceState } from './schema';
import type { Transaction } from './transaction';

type DeviceValue<T> = {
  read(orm: Orm): Promise<T>;
  write(transaction: Transaction, value: T): Promise<void>;
};

/** Declares a JSON value that stays on this device and commits together with records. */
export function defineDeviceValue<T>(key: string, defaultValue: T): DeviceValue<T> {
  return {
    async read(orm) {
      const row = await orm.select().from(deviceState).where(eq(deviceState.key, key)).get();
      return row ? (row.value as T) : defaultValue;
    },
    async write(transaction, value) {
      await transaction.orm
        .insert(deviceState)
        .values({ key, value })
        .onConflictDoUpdate({ target: deviceState.key, set: { value } });
      transaction.markChanged('deviceState');
    },
  };
}

/** Server time minus device time, as of the last sync. It corrects each `updatedAt`. */
export const clockOffsetMs = defineDeviceValue('clockOffsetMs', 0);
