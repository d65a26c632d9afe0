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
/** A write of several batches prepares each one while the previous one is being stored. */
const RECORDS_PER_WRITE = 4000;

/** An untouched occurrence comes back untouched, unless it has to replace a user's edit. */
function staysGenerated({ record, current }: Difference): boolean {
  return isGeneratedVersion(record) && (!current || isGeneratedVersion(current));
}

function getRecordInputs(differences: Difference[]): RecordInput<BackupEntity>[] {
  return differences.map(({ record }) => record as unknown as RecordInput<BackupEntity>);
}

async function writeDifferences(
  transaction: Transaction,
  differences: Difference[],
): Promise<void> {
  for (const entity of BACKUP_ENTITIES) {
    const entityDifferences = differences.filter(({ record }) => record.entity === entity);
    const [generated, edited] = partition(entityDifferences, staysGenerated);
    await transaction.putRecords(entity, getRecordInputs(generated), { generated: true });
    await transaction.putRecords(entity, getRecordInputs(edited));
  }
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

  const pendingDifferences: Difference[] = [];
  const { surplusRecords } = await compareBackup(createDirectReader(transaction.orm), source, {
    onProgress: (fraction) => onProgress(SNAPSHOT_FRACTION + fraction * (1 - SNAPSHOT_FRACTION)),
    async onDifferences(_entity, differences) {
      pendingDifferences.push(...differences);
      if (pendingDifferences.length >= RECORDS_PER_WRITE) {
        await writeDifferences(transaction, pendingDifferences.splice(0));
      }
    },
  });
  await writeDifferences(transaction, pendingDifferences);

  function listSurplusIds(entity: BackupEntity): string[] {
    return surplusRecords.filter((record) => record.entity === entity).map(({ id }) => id);
  }

  for (const entity of BACKUP_ENTITIES.filter((name) => name !== 'task')) {
    await transaction.deleteRecords(entity, listSurplusIds(entity));
  }
  await removeTasks(transaction, listSurplusIds('task'));
}
