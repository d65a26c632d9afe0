// A file is written inside the transaction that records it. A row therefore never names a partial
// file, and the cleanup, which is also a transaction, never sees a file before its row.
import { formatFileTooLargeMessage } from '@fernday/core/attachments';
import { LIMITS } from '@fernday/core/constants';
import type { Attachment } from '@fernday/core/records';
import { truncateText } from '@fernday/core/text';
import { eq } from 'drizzle-orm';

import type { Orm } from '@/lib/db/orm';
import { attachmentFiles } from '@/lib/db/schema';
import type { Transaction } from '@/lib/db/transaction';

import type { AttachmentContext } from './context';

export type FileSource = {
  kind: Exclude<Attachment['kind'], 'note'>;
  uri: string;
  name: string | null;
  /** Defaults to the type that the platform reports for `uri`. */
  mimeType?: string;
  durationSec?: number;
};

/** A file that cannot be attached. `message` gives the user the cause. */
export class AttachmentError extends Error {}

/** Players and image views choose a decoder by extension. A document is stored without one. */
function getLocalPath({
  id,
  kind,
  mimeType,
}: Pick<Attachment, 'id' | 'kind' | 'mimeType'>): string {
  if (kind === 'image') return `${id}.jpg`;
  if (kind === 'voice') return `${id}.${mimeType?.match(/webm|ogg/)?.[0] ?? 'm4a'}`;
  return id;
}

async function findLocalPath(orm: Orm, attachmentId: string): Promise<string | undefined> {
  const [file] = await orm
    .select()
    .from(attachmentFiles)
    .where(eq(attachmentFiles.attachmentId, attachmentId));
  return file?.localPath;
}

async function insertFileRow(
  transaction: Transaction,
  row: typeof attachmentFiles.$inferInsert,
): Promise<void> {
  await transaction.orm.insert(attachmentFiles).values(row).onConflictDoNothing();
  transaction.markChanged('attachmentFile');
}

/** Copies the file into the store and queues its upload. Resolves with the attachment's id. */
export async function attachFile(
  { database, fileStore }: AttachmentContext,
  taskId: string,
  source: FileSource,
): Promise<string> {
  const { sizeBytes, mimeType } = await fileStore.inspectSource(source.uri);
  if (sizeBytes === 0) throw new AttachmentError('That file is empty.');
  if (sizeBytes > LIMITS.fileSizeBytes) {
    throw new AttachmentError(formatFileTooLargeMessage(sizeBytes));
  }

  const { value: attachmentId } = await database.write(async (transaction) => {
    const attachment = {
      id: transaction.createId(),
      taskId,
      kind: source.kind,
      // Apple's file systems report decomposed names, which search would not match.
      name: source.name && truncateText(source.name.normalize('NFC'), LIMITS.fileNameLength),
      mimeType: source.mimeType ?? mimeType,
      durationSec: source.durationSec ?? null,
      sizeBytes,
      createdAt: transaction.now,
    };
    const localPath = getLocalPath(attachment);
    await transaction.putRecords('attachment', [attachment]);
    await fileStore.copySource(source.uri, localPath);
    await insertFileRow(transaction, {
      attachmentId: attachment.id,
      localPath,
      uploadState: 'local',
    });
    return attachment.id;
  });
  return attachmentId;
}

/** Resolves with the path of this device's copy, which is downloaded and kept if there is none. */
export async function ensureLocalFile(
  { database, client, fileStore }: AttachmentContext,
  attachmentId: string,
): Promise<string> {
  const existingPath = await database.read((orm) => findLocalPath(orm, attachmentId));
  if (existingPath !== undefined) return existingPath;

  const bytes = await client.session.callBackend((backend, credentials) =>
    backend.downloadFile(credentials, attachmentId),
  );
  const { value: path } = await database.write(async (transaction) => {
    const attachment = await transaction.getRecord('attachment', attachmentId);
    if (attachment?.sizeBytes !== bytes.length) {
      throw new Error(`The download of attachment ${attachmentId} does not match its record.`);
    }
    const localPath = getLocalPath(attachment);
    await fileStore.writeFile(localPath, bytes);
    await insertFileRow(transaction, { attachmentId, localPath, uploadState: 'uploaded' });
    return localPath;
  });
  return path;
}
