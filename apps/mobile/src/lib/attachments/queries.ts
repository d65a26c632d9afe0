import type { Attachment, UploadState } from '@fernday/core/records';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';

import type { Orm } from '@/lib/db/orm';
import { attachmentFiles, attachments } from '@/lib/db/schema';

export type AttachmentEntry = Attachment & {
  /** Null for a note, and for a file that is not on this device. */
  uploadState: UploadState | null;
  errorMessage: string | null;
};

export function listAttachments(orm: Orm, taskId: string): Promise<AttachmentEntry[]> {
  return orm
    .select({
      ...getTableColumns(attachments),
      uploadState: attachmentFiles.uploadState,
      errorMessage: attachmentFiles.errorMessage,
    })
    .from(attachments)
    .leftJoin(attachmentFiles, eq(attachmentFiles.attachmentId, attachments.id))
    .where(and(eq(attachments.taskId, taskId), isNull(attachments.deletedAt)))
    .orderBy(attachments.createdAt, attachments.id);
}
