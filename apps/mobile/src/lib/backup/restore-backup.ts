import { BACKUP_ENTITIES, type BackupEntity } from '@fernday/core/backup';
import { isGeneratedVersion } from '@fernday/core/versions';
import { partition } from 'es-toolkit';

import type { RecordInput, Transaction } from '@/lib/db/transaction';

import type { BackupSource } from './archive';
import { compareBackup, type Difference } from './compare-backup';
import { removeTasks } from './remove-tasks';
import { saveSafetySnapshot } from './safety-snapshot';
import { createDirectReader, type ProgressListener } from './snapshot';

/** The share of the progress that the safety snapshot takes. */
const SNAPSHOT_FRACTION = 0.3;

/** An untouched occurrence comes back untouched, unless it has to replace a user's edit. */
function staysGenerated({ record, current }: Difference): boolean {
  return isGeneratedVersion(record) && (!current || isGeneratedVersion(current));
}

function getRecordInputs(differences: Difference[]): RecordInput<BackupEntity>[] {
  return differences.map(({ record }) => record as unknown as RecordInput<BackupEntity>);
}

/**
 * Makes this device's records equal to the backup's. Each difference is written as a new edit, so
 * it wins at the next sync, and equal records are left alone.
 */
export async function restoreBackup(
  transaction: Transaction,
  source: BackupSource,
  onProgress: ProgressListener,
): Promise<void> {
  await saveSafetySnapshot(transaction, (fraction) => onProgress(fraction * SNAPSHOT_FRACTION));

  const { surplusRecords } = await compareBackup(createDirectReader(transaction.orm), source, {
    onProgress: (fraction) => onProgress(SNAPSHOT_FRACTION + fraction * (1 - SNAPSHOT_FRACTION)),
    async onDifferences(entity, differences) {
      const [generated, edited] = partition(differences, staysGenerated);
      await transaction.putRecords(entity, getRecordInputs(generated), { generated: true });
      await transaction.putRecords(entity, getRecordInputs(edited));
    },
  });

  function listSurplusIds(entity: BackupEntity): string[] {
    return surplusRecords.filter((record) => record.entity === entity).map(({ id }) => id);
  }

  for (const entity of BACKUP_ENTITIES.filter((name) => name !== 'task')) {
    await transaction.deleteRecords(entity, listSurplusIds(entity));
  }
  await removeTasks(transaction, listSurplusIds('task'));
}
