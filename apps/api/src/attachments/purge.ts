import { rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { DAY_MS } from '@fernday/core';
import { and, eq, isNull, lt, notExists, sql } from 'drizzle-orm';

import {
  getAccountDirectory,
  getFilePath,
  getIncomingDirectory,
  ignoreMissingPath,
  listDirectory,
} from './paths';
import { files } from './tables';
import { accounts } from '../accounts/tables';
import { backups } from '../backups/tables';
import { runTransaction } from '../database/connection';
import type { Services } from '../services';
import { records } from '../sync/tables';

/** A file can arrive before its record does. */
const UPLOAD_GRACE_PERIOD_MS = 7 * DAY_MS;

export async function deleteAccountFiles(services: Services, accountId: string): Promise<void> {
  await rm(getAccountDirectory(services, accountId), { recursive: true, force: true });
  await services.database.delete(files).where(eq(files.accountId, accountId));
}

/** Finishes account deletions that were interrupted before `deleteAccountFiles` completed. */
export async function purgeDeletedAccountFiles(services: Services): Promise<void> {
  const owners = await services.database
    .selectDistinct({ id: files.accountId })
    .from(files)
    .leftJoin(accounts, eq(accounts.id, files.accountId))
    .where(isNull(accounts.id));
  for (const { id } of owners) await deleteAccountFiles(services, id);
}

/** Deletes files that no record or backup names. A tombstone counts, since it can be undone. */
export async function purgeUnreferencedFiles(services: Services): Promise<void> {
  const { database, clock } = services;
  const referencingRecords = database
    .select({ id: records.entityId })
    .from(records)
    .where(
      and(
        eq(records.entityId, files.attachmentId),
        eq(records.entity, 'attachment'),
        eq(records.accountId, files.accountId),
      ),
    );
  const referencingBackups = database
    .select({ day: backups.day })
    .from(backups)
    .where(
      and(
        eq(backups.accountId, files.accountId),
        sql`${files.attachmentId} = any(${backups.attachmentIds})`,
      ),
    );

  // The row locks keep a new upload of the same file waiting until the old one is off the disk.
  await runTransaction(database, async (transaction) => {
    const deletedFiles = await transaction
      .delete(files)
      .where(
        and(
          lt(files.uploadedAt, clock.now() - UPLOAD_GRACE_PERIOD_MS),
          notExists(referencingRecords),
          notExists(referencingBackups),
        ),
      )
      .returning();
    for (const file of deletedFiles) await rm(getFilePath(services, file), { force: true });
  });
}

/** Deletes the partial files of uploads during which the process ended. */
export async function purgeAbandonedUploads(services: Services): Promise<void> {
  const directory = getIncomingDirectory(services);
  for (const fileName of await listDirectory(directory)) {
    const filePath = path.join(directory, fileName);
    const stats = await stat(filePath).catch(ignoreMissingPath);
    if (stats && stats.mtimeMs < services.clock.now() - DAY_MS) await rm(filePath, { force: true });
  }
}
