import { ENTITIES } from '@fernday/core/records';
import { and, eq, isNull, ne, sql } from 'drizzle-orm';

import type { Orm } from '@/lib/db/orm';
import {
  attachmentFiles,
  attachments,
  deviceState,
  entityTables,
  syncOps,
  unreadableRecords,
} from '@/lib/db/schema';
import type { Transaction } from '@/lib/db/transaction';
import { INITIAL_CHECKPOINT, syncCheckpoint } from '@/lib/sync/checkpoint';
import { startFullUpload } from '@/lib/sync/resets';
import { purgedTasks, revivedTasks, unconfirmedRecords } from '@/lib/sync/tables';

const ALL_TABLES = [
  ...Object.values(entityTables),
  attachmentFiles,
  deviceState,
  purgedTasks,
  revivedTasks,
  syncOps,
  unconfirmedRecords,
  unreadableRecords,
];

export type UnsentCounts = { changeCount: number; fileCount: number };

export async function hasLocalRecords(orm: Orm): Promise<boolean> {
  for (const table of Object.values(entityTables)) {
    const rows = await orm.select({ id: table.id }).from(table).limit(1);
    if (rows.length > 0) return true;
  }
  return false;
}

/** Counts what exists only on this device. */
export async function countUnsentData(orm: Orm): Promise<UnsentCounts> {
  const files = await orm
    .select({ id: attachments.id })
    .from(attachmentFiles)
    .innerJoin(attachments, eq(attachments.id, attachmentFiles.attachmentId))
    .where(and(ne(attachmentFiles.uploadState, 'uploaded'), isNull(attachments.deletedAt)));
  return { changeCount: await orm.$count(syncOps), fileCount: files.length };
}

/** Forgets the previous account's sync state, and queues every record for the next. */
export async function prepareForNewAccount(transaction: Transaction): Promise<void> {
  await transaction.orm.delete(syncOps);
  await startFullUpload(transaction);
  await syncCheckpoint.write(transaction, INITIAL_CHECKPOINT);
}

export async function deleteAllRows(transaction: Transaction): Promise<void> {
  for (const table of ALL_TABLES) await transaction.orm.delete(table);
  for (const name of [...ENTITIES, 'syncOp', 'attachmentFile', 'deviceState'] as const) {
    transaction.markChanged(name);
  }
}

/** Removes the content of deleted rows from the database files. It cannot run in a transaction. */
export async function compactDatabase(orm: Orm): Promise<void> {
  await orm.run(sql`vacuum`);
  await orm.run(sql`pragma wal_checkpoint(truncate)`);
}
