import { toWallClock } from '@fernday/core';
import { type BackupSummary, KEPT_BACKUP_COUNT, type SaveBackupQuery } from '@fernday/core/backup';
import { and, desc, eq, notInArray, sql } from 'drizzle-orm';

import { inspectArchive } from './inspect-archive';
import { assertBackupAllowed } from './policy';
import { backups } from './tables';
import { lockAccount } from '../accounts/lock';
import { runTransaction, type Transaction } from '../database/connection';
import type { Services } from '../services';

const SUMMARY_COLUMNS = {
  day: backups.day,
  createdAt: backups.createdAt,
  taskCount: backups.taskCount,
  sizeBytes: sql<number>`octet_length(${backups.archive})`,
};

async function deleteOldBackups(transaction: Transaction, accountId: string): Promise<void> {
  const isOwned = eq(backups.accountId, accountId);
  const keptDays = transaction
    .select({ day: backups.day })
    .from(backups)
    .where(isOwned)
    .orderBy(desc(backups.day))
    .limit(KEPT_BACKUP_COUNT);
  await transaction.delete(backups).where(and(isOwned, notInArray(backups.day, keptDays)));
}

/** Stores `archive` as today's backup. If the latest backup has the same records, returns that. */
export async function saveBackup(
  { database, clock }: Services,
  accountId: string,
  archive: Buffer,
  { cursor, allowSmaller }: SaveBackupQuery,
): Promise<BackupSummary> {
  const contents = await inspectArchive(archive);

  return runTransaction(database, async (transaction) => {
    const syncState = await lockAccount(transaction, accountId);
    const [latest] = await transaction
      .select({ ...SUMMARY_COLUMNS, cursor: backups.cursor, contentHash: backups.contentHash })
      .from(backups)
      .where(eq(backups.accountId, accountId))
      .orderBy(desc(backups.day))
      .limit(1);
    if (latest?.contentHash === contents.contentHash) return latest;

    const createdAt = clock.now();
    const day = toWallClock(createdAt, 'UTC').date;
    const candidate = { ...contents, accountId, day, createdAt, cursor, archive };
    assertBackupAllowed({ candidate, latest, syncState, allowSmaller });

    await transaction
      .delete(backups)
      .where(and(eq(backups.accountId, accountId), eq(backups.day, day)));
    const [saved] = await transaction.insert(backups).values(candidate).returning(SUMMARY_COLUMNS);
    await deleteOldBackups(transaction, accountId);
    return saved!;
  });
}

export function listBackups({ database }: Services, accountId: string): Promise<BackupSummary[]> {
  return database
    .select(SUMMARY_COLUMNS)
    .from(backups)
    .where(eq(backups.accountId, accountId))
    .orderBy(desc(backups.day));
}

export async function findArchive(
  { database }: Services,
  accountId: string,
  day: string,
): Promise<Buffer | undefined> {
  const [backup] = await database
    .select({ archive: backups.archive })
    .from(backups)
    .where(and(eq(backups.accountId, accountId), eq(backups.day, day)));
  return backup?.archive;
}
