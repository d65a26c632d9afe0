import { BACKUP_FORMAT, BACKUP_VERSION, type BackupHeader, type BackupRecord } from './format';

/** Null is the default of every nullable field, so leaving it out loses nothing. */
function formatRecord(record: BackupRecord): string {
  const fields: Record<string, unknown> = { entity: record.entity, id: record.id };
  for (const key in record) {
    if (record[key] !== null) fields[key] = record[key];
  }
  return JSON.stringify(fields);
}

/** Yields consecutive parts of one JSON document, which has one record on each line. */
export async function* writeBackup(
  header: BackupHeader,
  batches: Iterable<BackupRecord[]> | AsyncIterable<BackupRecord[]>,
): AsyncGenerator<string> {
  const headerJson = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...header });
  yield `${headerJson.slice(0, -1)},"records":[`;

  let separator = '\n';
  for await (const batch of batches) {
    if (batch.length === 0) continue;
    yield separator + batch.map(formatRecord).join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
}
