import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';

import type { AttachmentContext } from './context';
import { queueMissingUploads, retryAllUploads, uploadDueFiles } from './uploads';

/**
 * Runs the uploads whenever there may be work. The queue itself is the `attachment_files` table,
 * so it survives a restart. Returns a function that stops it.
 */
export function startUploadQueue(context: AttachmentContext): () => void {
  const { database, client } = context;
  const mutex = new Mutex();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let hasComparedWithServer = false;
  let isStopped = false;

  async function runUploads(): Promise<void> {
    clearTimeout(retryTimer);
    if (isStopped || !client.session.store.getState().account) return;

    const delayMs = await uploadDueFiles(context);
    if (delayMs !== null && !isStopped) retryTimer = setTimeout(requestRun, delayMs);
    if (hasComparedWithServer) return;

    hasComparedWithServer = true;
    await queueMissingUploads(context).catch(() => {
      hasComparedWithServer = false;
    });
  }

  /** Replaces a run that is still waiting. After a failed run, the next trigger tries again. */
  function requestRun(): void {
    mutex.cancel();
    mutex.runExclusive(runUploads).catch(noop);
  }

  function resumeUploads(): void {
    database.write(retryAllUploads).then(requestRun, noop);
  }

  const subscriptions = [
    database.subscribe(({ tables }) => {
      if (tables.has('attachment') || tables.has('attachmentFile')) requestRun();
    }),
    client.session.store.subscribe((session, previousSession) => {
      if (!session.account || session.account === previousSession.account) return;
      hasComparedWithServer = false;
      resumeUploads();
    }),
    client.subscribe('reconnected', resumeUploads),
    client.subscribe('synced', requestRun),
  ];
  resumeUploads();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
