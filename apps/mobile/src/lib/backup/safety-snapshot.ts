// The records as they were before the last restore. It is kept in the database, so it commits
// together with the restore and is erased with the records.
import { TOMBSTONE_RETENTION_DAYS } from '@fernday/core/constants';
import { DAY_MS } from '@fernday/core/dates';
import { strFromU8, strToU8 } from 'fflate';

import { defineDeviceValue } from '@/lib/db/device-state';
import type { Orm } from '@/lib/db/orm';
import type { Transaction } from '@/lib/db/transaction';

import { type BackupSource, createArchive, createArchiveSource } from './archive';
import { createDirectReader, type ProgressListener, streamSnapshot } from './snapshot';

/** Null when there is no restore to undo. */
export const lastRestoreAt = defineDeviceValue<number | null>('lastRestoreAt', null);

const safetyArchiveBase64 = defineDeviceValue('safetyArchiveBase64', '');

const AS_BINARY_STRING = true;

export async function saveSafetySnapshot(
  transaction: Transaction,
  onProgress: ProgressListener,
): Promise<void> {
  const { orm, now } = transaction;
  const archive = await createArchive(streamSnapshot(createDirectReader(orm), now, onProgress));
  await safetyArchiveBase64.write(transaction, btoa(strFromU8(archive, AS_BINARY_STRING)));
  await lastRestoreAt.write(transaction, now);
}

export async function loadSafetySnapshot(orm: Orm): Promise<BackupSource> {
  return createArchiveSource(strToU8(atob(await safetyArchiveBase64.read(orm)), AS_BINARY_STRING));
}

/** It lasts as long as Trash does: after that, the files that it names may be gone. */
export async function deleteExpiredSafetySnapshot(transaction: Transaction): Promise<void> {
  const restoredAt = await lastRestoreAt.read(transaction.orm);
  const cutoff = transaction.now - TOMBSTONE_RETENTION_DAYS * DAY_MS;
  if (restoredAt === null || restoredAt > cutoff) return;

  await safetyArchiveBase64.write(transaction, '');
  await lastRestoreAt.write(transaction, null);
}
