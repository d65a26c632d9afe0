import { BACKUP_ENTITIES, type BackupRecord, writeBackup } from '@fernday/core/backup';
import { gt } from 'drizzle-orm';

import type { Database } from '@/lib/db/database';
import type { Orm } from '@/lib/db/orm';
import { entityTables } from '@/lib/db/schema';
import { syncCheckpoint } from '@/lib/sync/checkpoint';

import { selectBackupRecords } from './select-records';

/** Runs one query: `database.read`, or `createDirectReader` where the database is already held. */
export type Reader = Database['read'];

/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const PAGE_SIZE = 1000;
const MAX_UNLOCKED_ATTEMPTS = 2;

export function createDirectReader(orm: Orm): Reader {
  return async (query) => query(orm);
}

/**
 * Returns a result of `collect` during which no record changed. Other reads and writes run between
 * its queries, so the app stays usable; only after repeated changes does it hold the database.
 */
export async function readConsistently<T>(
  database: Database,
  collect: (read: Reader) => Promise<T>,
): Promise<T> {
  const readCursor = async (): Promise<string | null> =>
    (await database.read(syncCheckpoint.read)).cursor;

  for (let attempt = 1; attempt <= MAX_UNLOCKED_ATTEMPTS; attempt++) {
    let hasChanged = false;
    const unsubscribe = database.subscribe(({ tables }) => {
      hasChanged ||= BACKUP_ENTITIES.some((entity) => tables.has(entity));
    });
    try {
      // A pull announces its records only when it ends, but moves the cursor with each page.
      const initialCursor = await readCursor();
      const result = await collect(database.read);
      if ((await readCursor()) === initialCursor && !hasChanged) return result;
    } finally {
      unsubscribe();
    }
  }
  return database.read((orm) => collect(createDirectReader(orm)));
}

async function countRecords(orm: Orm): Promise<number> {
  let recordCount = 0;
  for (const entity of BACKUP_ENTITIES) recordCount += await orm.$count(entityTables[entity]);
  return recordCount;
}

/** The id order is the same on every device, so equal records give an equal backup. */
async function* readPages(
  read: Reader,
  onPageRead: (readCount: number) => void,
): AsyncGenerator<BackupRecord[]> {
  let readCount = 0;
  for (const entity of BACKUP_ENTITIES) {
    let page: BackupRecord[] = [];
    do {
      const isAfterPage = gt(entityTables[entity].id, page.at(-1)?.id ?? '');
      page = await read((orm) => selectBackupRecords(orm, entity, isAfterPage, PAGE_SIZE));
      readCount += page.length;
      onPageRead(readCount);
      yield page;
    } while (page.length === PAGE_SIZE);
  }
}

/** Yields the JSON backup of every record in parts. Tombstones are included, which keeps Trash. */
export async function* streamSnapshot(
  read: Reader,
  createdAt: number,
  onProgress: ProgressListener,
): AsyncGenerator<string> {
  const recordCount = await read(countRecords);
  const pages = readPages(read, (readCount) => onProgress(readCount / (recordCount || 1)));
  yield* writeBackup({ createdAt, recordCount }, pages);
}
