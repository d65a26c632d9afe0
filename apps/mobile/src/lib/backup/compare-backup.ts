import {
  BACKUP_ENTITIES,
  type BackupEntity,
  type BackupRecord,
  readBackup,
} from '@fernday/core/backup';
import { entitySchemas } from '@fernday/core/records';
import { and, gt, isNull, type SQL, sql } from 'drizzle-orm';
import { groupBy, isEqual } from 'es-toolkit';

import { isAnyOf, type Orm } from '@/lib/db/orm';
import { entityTables } from '@/lib/db/schema';

import type { BackupSource } from './archive';
import { selectBackupRecords } from './select-records';
import type { ProgressListener, Reader } from './snapshot';

/** A record of the backup that this device lacks, or holds in another form. */
export type Difference = { record: BackupRecord; current: BackupRecord | undefined };

/** A live record of this device that is absent or deleted in the backup. */
type SurplusRecord = { entity: BackupEntity; id: string; taskId: string | null };

type Comparison = {
  createdAt: number;
  /** The ids of the tasks that are live in the backup. */
  taskIds: ReadonlySet<string>;
  surplusRecords: SurplusRecord[];
};

type Listeners = {
  onDifferences(entity: BackupEntity, differences: Difference[]): Promise<void> | void;
  onProgress: ProgressListener;
};

const ID_PAGE_SIZE = 5000;

function isDifferent({ record, current }: Difference, fieldNames: string[]): boolean {
  if (!current) return true;
  // A live record that the backup has as a tombstone is surplus, and keeps its fields for Trash.
  if (record.deletedAt !== null) return false;

  return (
    current.deletedAt !== null || fieldNames.some((name) => !isEqual(record[name], current[name]))
  );
}

async function findDifferences(
  orm: Orm,
  entity: BackupEntity,
  records: BackupRecord[],
): Promise<Difference[]> {
  const ids = records.map(({ id }) => id);
  const rows = await selectBackupRecords(
    orm,
    entity,
    isAnyOf(entityTables[entity].id, ids),
    ids.length,
  );
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const fieldNames = Object.keys(entitySchemas[entity].shape);
  return records
    .map((record) => ({ record, current: rowsById.get(record.id) }))
    .filter((difference) => isDifferent(difference, fieldNames));
}

async function findSurplusRecords(
  read: Reader,
  entity: BackupEntity,
  backupIds: ReadonlySet<string>,
): Promise<SurplusRecord[]> {
  const table = entityTables[entity];
  const taskId: SQL<string | null> = 'taskId' in table ? sql`${table.taskId}` : sql`null`;
  const surplusRecords: SurplusRecord[] = [];
  let page: Omit<SurplusRecord, 'entity'>[] = [];
  do {
    const condition = and(gt(table.id, page.at(-1)?.id ?? ''), isNull(table.deletedAt));
    page = await read((orm) =>
      orm
        .select({ id: table.id, taskId })
        .from(table)
        .where(condition)
        .orderBy(table.id)
        .limit(ID_PAGE_SIZE),
    );
    for (const row of page) if (!backupIds.has(row.id)) surplusRecords.push({ ...row, entity });
  } while (page.length === ID_PAGE_SIZE);
  return surplusRecords;
}

/** Compares a backup with this device one batch at a time, and holds only the ids of its records. */
export async function compareBackup(
  read: Reader,
  source: BackupSource,
  { onDifferences, onProgress }: Listeners,
): Promise<Comparison> {
  const liveIds = Object.fromEntries(
    BACKUP_ENTITIES.map((entity) => [entity, new Set<string>()]),
  ) as Record<BackupEntity, Set<string>>;
  let createdAt = 0;

  for await (const { header, records, readCount } of readBackup(source())) {
    createdAt = header.createdAt;
    for (const { entity, id, deletedAt } of records)
      if (deletedAt === null) liveIds[entity].add(id);

    const recordsByEntity = groupBy(records, (record) => record.entity);
    for (const entity of BACKUP_ENTITIES.filter((name) => name in recordsByEntity)) {
      const differences = await read((orm) =>
        findDifferences(orm, entity, recordsByEntity[entity]),
      );
      await onDifferences(entity, differences);
    }
    onProgress(Math.min(1, readCount / (header.recordCount || 1)));
  }

  const surplusByEntity: SurplusRecord[][] = [];
  for (const entity of BACKUP_ENTITIES) {
    surplusByEntity.push(await findSurplusRecords(read, entity, liveIds[entity]));
  }
  // A task that goes to Trash keeps its children, as it does when the user deletes it.
  const surplusRecords = surplusByEntity
    .flat()
    .filter(({ taskId }) => taskId === null || liveIds.task.has(taskId));
  return { createdAt, taskIds: liveIds.task, surplusRecords };
}
