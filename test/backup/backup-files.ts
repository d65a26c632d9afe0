import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

export function createTaskRecord(fields: Record<string, unknown> = {}) {
  const timestamps = { createdAt: 1_700_000_000_000, updatedAt: 1_700_000_000_000 };
  return { entity: 'task', id: randomUUID(), title: 'Buy milk', ...timestamps, ...fields };
}

export function createTaskRecords(count: number) {
  return Array.from({ length: count }, () => createTaskRecord());
}

/** Builds a backup without the app's writer, so a change to the format fails a test. */
export function createBackupDocument(records: object[], overrides: object = {}) {
  const header = { format: 'fernday-backup', version: 1, createdAt: Date.now() };
  return { ...header, recordCount: records.length, records, ...overrides };
}

export function createBackupArchive(records: object[]) {
  return new Uint8Array(gzipSync(JSON.stringify(createBackupDocument(records))));
}
