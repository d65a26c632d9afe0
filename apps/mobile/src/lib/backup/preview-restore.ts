import type { BackupEntity } from '@fernday/core/backup';
import { difference } from 'es-toolkit';

import type { Database } from '@/lib/db/database';

import type { BackupSource } from './archive';
import { compareBackup } from './compare-backup';
import type { ProgressListener } from './snapshot';

export type RestorePreview = {
  /** When the backup was made. */
  createdAt: number;
  returningTaskCount: number;
  /** Tasks that stay, and differ in a field, their completion or a child. */
  changedTaskCount: number;
  removedTaskCount: number;
  /** Categories, tags, templates and repeat rules that come back, change or go. */
  otherChangeCount: number;
};

type RecordReference = { entity: BackupEntity; id: string; taskId?: unknown };

/** Reads the whole backup and writes nothing. Rejects with `BackupFormatError` if it is invalid. */
export async function previewRestore(
  database: Database,
  source: BackupSource,
  onProgress: ProgressListener,
): Promise<RestorePreview> {
  const returningTaskIds = new Set<string>();
  const affectedTaskIds = new Set<string>();
  let otherChangeCount = 0;

  function countChange({ entity, id, taskId }: RecordReference): void {
    if (entity === 'task' || entity === 'completion') affectedTaskIds.add(id);
    else if (typeof taskId === 'string') affectedTaskIds.add(taskId);
    else otherChangeCount++;
  }

  const { createdAt, taskIds, surplusRecords } = await compareBackup(database.read, source, {
    onProgress,
    onDifferences(entity, differences) {
      for (const { record, current } of differences) {
        if (record.deletedAt !== null) continue;
        countChange(record);
        if (entity === 'task' && current?.deletedAt !== null) returningTaskIds.add(record.id);
      }
    },
  });
  surplusRecords.forEach(countChange);

  const presentTaskIds = difference([...affectedTaskIds], [...returningTaskIds]);
  return {
    createdAt,
    returningTaskCount: returningTaskIds.size,
    changedTaskCount: presentTaskIds.filter((id) => taskIds.has(id)).length,
    removedTaskCount: surplusRecords.filter(({ entity }) => entity === 'task').length,
    otherChangeCount,
  };
}
