import { notInArray } from 'drizzle-orm';
import { difference, noop } from 'es-toolkit';

import { isAnyOf } from '@/lib/db/orm';
import { attachmentFiles, attachments } from '@/lib/db/schema';

import type { AttachmentContext } from './context';

/** A deleted attachment keeps its file until its tombstone is purged, so it can be restored. */
export async function deletePurgedFiles({ database, fileStore }: AttachmentContext): Promise<void> {
  await database.write(async ({ orm }) => {
    const attachmentIds = orm.select({ id: attachments.id }).from(attachments);
    const rows = await orm
      .delete(attachmentFiles)
      .where(notInArray(attachmentFiles.attachmentId, attachmentIds))
      .returning();
    for (const { localPath } of rows) await fileStore.deleteFile(localPath);
  });
}

/**
 * Deletes files that have no row, which a crash leaves, and rows that have no file, which a
 * transfer to a new phone leaves. The latter are then downloaded again.
 */
export async function reconcileFileStore({
  database,
  fileStore,
}: AttachmentContext): Promise<void> {
  await database.write(async ({ orm, markChanged }) => {
    const storedPaths = await fileStore.listPaths();
    const rows = await orm.select({ path: attachmentFiles.localPath }).from(attachmentFiles);
    const recordedPaths = rows.map(({ path }) => path);
    for (const path of difference(storedPaths, recordedPaths)) await fileStore.deleteFile(path);

    const missingPaths = difference(recordedPaths, storedPaths);
    if (missingPaths.length === 0) return;
    await orm.delete(attachmentFiles).where(isAnyOf(attachmentFiles.localPath, missingPaths));
    markChanged('attachmentFile');
  });
}

/** A step that fails is repeated at the next launch. Returns a function that stops the cleanup. */
export function startFileCleanup(context: AttachmentContext): () => void {
  const { database, client, fileStore } = context;
  deletePurgedFiles(context).catch(noop);
  reconcileFileStore(context).catch(noop);

  const subscriptions = [
    client.subscribe('erased', () => void fileStore.deleteAllFiles().catch(noop)),
    database.subscribe(({ tables }) => {
      if (tables.has('attachment')) deletePurgedFiles(context).catch(noop);
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
