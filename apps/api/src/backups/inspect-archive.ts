import { createHash } from 'node:crypto';
import { createGunzip } from 'node:zlib';

import { BackupFormatError, readBackup } from '@fernday/core/backup';

import { ApiError } from '../api-error';

type ArchiveContents = { taskCount: number; attachmentIds: string[]; contentHash: string };

const CHUNK_BYTES = 128 * 1024;

/** Validates every record, one chunk at a time, so a stored backup can always be restored. */
export async function inspectArchive(archive: Buffer): Promise<ArchiveContents> {
  const chunks = createGunzip({ chunkSize: CHUNK_BYTES }).end(archive);
  const hash = createHash('sha256');
  const attachmentIds: string[] = [];
  let taskCount = 0;

  try {
    for await (const { records } of readBackup(chunks)) {
      for (const record of records) {
        hash.update(JSON.stringify(record));
        if (record.deletedAt !== null) continue;
        if (record.entity === 'task') taskCount++;
        if (record.entity === 'attachment') attachmentIds.push(record.id);
      }
    }
  } catch (error) {
    const message =
      error instanceof BackupFormatError ? error.message : 'The backup could not be unpacked.';
    throw new ApiError(400, 'invalid_backup', message);
  }
  return { taskCount, attachmentIds, contentHash: hash.digest('hex') };
}
