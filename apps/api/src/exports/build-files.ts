import type { EntityRecord } from '@fernday/core';
import { type BackupEntity, type BackupRecord, writeBackup } from '@fernday/core/backup';
import { CSV_HEADER, formatCsvRows } from '@fernday/core/export';

function indexLiveRecords<E extends BackupEntity>(
  records: BackupRecord[],
  entity: E,
): Map<string, EntityRecord<E>> {
  const liveRecords = records.filter(
    (record): record is BackupRecord & EntityRecord<E> =>
      record.entity === entity && record.deletedAt === null,
  );
  return new Map(liveRecords.map((record) => [record.id, record]));
}

export function buildCsv(records: BackupRecord[]): string {
  const categories = indexLiveRecords(records, 'category');
  const completions = indexLiveRecords(records, 'completion');
  const tasks = [...indexLiveRecords(records, 'task').values()]
    .sort((first, second) => first.sortOrder - second.sortOrder)
    .map((task) => ({
      ...task,
      status: completions.get(task.id)?.status ?? 'open',
      categoryName: (task.categoryId && categories.get(task.categoryId)?.name) ?? null,
    }));
  return CSV_HEADER + formatCsvRows(tasks);
}

export async function buildBackup(records: BackupRecord[], createdAt: number): Promise<string> {
  const header = { createdAt, recordCount: records.length };
  let json = '';
  for await (const part of writeBackup(header, [records])) json += part;
  return json;
}
