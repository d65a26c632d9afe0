import { toWallClock } from '@fernday/core/dates';

import type { Database } from '@/lib/db/database';
import { clockOffsetMs, defineDeviceValue } from '@/lib/db/device-state';
import { tasks } from '@/lib/db/schema';
import { syncCheckpoint } from '@/lib/sync/checkpoint';
import type { SyncClient } from '@/lib/sync/sync-client';
import { IS_LIVE } from '@/lib/tasks/conditions';

import { createArchive } from './archive';
import { type ProgressListener, readConsistently, streamSnapshot } from './snapshot';

export type BackupContext = { database: Database; client: SyncClient };

type BackupOptions = { allowSmaller?: boolean; onProgress?: ProgressListener };

/** The server time at which the account was last known to have a current backup. */
export const lastBackupAt = defineDeviceValue<number | null>('lastBackupAt', null);

async function readServerTime(database: Database): Promise<number> {
  return database.clock.getNow() + (await database.read(clockOffsetMs.read));
}

/** Syncs first, so a device that lacks some of the account's records never backs up. */
export async function uploadBackup(
  { database, client }: BackupContext,
  { allowSmaller = false, onProgress = () => undefined }: BackupOptions = {},
): Promise<void> {
  await client.syncNow();
  // The snapshot is taken inside the call, so it cannot be sent to an account that signs in later.
  await client.session.callBackend(async (backend, credentials) => {
    const { archive, cursor } = await readConsistently(database, async (read) => ({
      cursor: (await read(syncCheckpoint.read)).cursor ?? '',
      archive: await createArchive(streamSnapshot(read, database.clock.getNow(), onProgress)),
    }));
    return backend.saveBackup(credentials, archive, { cursor, allowSmaller });
  });
  const backedUpAt = await readServerTime(database);
  await database.write((transaction) => lastBackupAt.write(transaction, backedUpAt));
}

/** Backs up, unless there are no tasks or any device has done so on the server's current day. */
export async function uploadBackupIfDue(context: BackupContext): Promise<void> {
  const { database, client } = context;
  const serverDay = toWallClock(await readServerTime(database), 'UTC').date;
  const backedUpAt = await database.read(lastBackupAt.read);
  if (backedUpAt !== null && toWallClock(backedUpAt, 'UTC').date === serverDay) return;

  const [anyTask] = await database.read((orm) =>
    orm.select({ id: tasks.id }).from(tasks).where(IS_LIVE).limit(1),
  );
  if (!anyTask) return;

  const [latest] = await client.session.callBackend((backend, credentials) =>
    backend.listBackups(credentials),
  );
  if (latest?.day !== serverDay) return uploadBackup(context);
  await database.write((transaction) => lastBackupAt.write(transaction, latest.createdAt));
}
