import { BackupFormatError } from './errors';
import { formatFileSize } from '../attachments';
import type { Payload } from '../contract';
import { ENTITIES, type Entity } from '../records';

export const BACKUP_FORMAT = 'fernday-backup';

/** Increase it when an entity or field is added, since an older release would drop that data. */
export const BACKUP_VERSION = 1;

const MAX_BACKUP_BYTES = 256 * 1024 * 1024;

export type BackupEntity = Exclude<Entity, 'replacedEdit'>;

/** A replaced edit is a temporary notice from the server, so it is not backed up. */
export const BACKUP_ENTITIES = ENTITIES.filter((entity) => entity !== 'replacedEdit');

export type BackupHeader = { createdAt: number; recordCount: number };
export type BackupRecord = { entity: BackupEntity; id: string } & Payload;

/** `sizeBytes` is the size before compression. */
export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_BACKUP_BYTES) return;
  throw new BackupFormatError(
    `This file is too large. A backup can be up to ${formatFileSize(MAX_BACKUP_BYTES)}.`,
  );
}
