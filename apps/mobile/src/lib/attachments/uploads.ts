import { HOUR_MS } from '@fernday/core/dates';
import { and, eq, inArray, isNotNull, isNull, or, type SQL } from 'drizzle-orm';
import { difference } from 'es-toolkit';

import { BackendError, getErrorMessage, hasStatus } from '@/lib/api/backend-error';
import { isAnyOf, type Orm } from '@/lib/db/orm';
import { attachmentFiles, attachments } from '@/lib/db/schema';
import type { Transaction } from '@/lib/db/transaction';

import type { AttachmentContext } from './context';

type FileRow = typeof attachmentFiles.$inferSelect;

const ATTEMPTS_UNTIL_FAILED = 5;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = HOUR_MS;

const NO_ATTEMPTS = { attemptCount: 0, nextAttemptAt: null, errorMessage: null };

async function updateFiles(
  transaction: Transaction,
  condition: SQL | undefined,
  patch: Partial<FileRow>,
): Promise<void> {
  const rows = await transaction.orm
    .update(attachmentFiles)
    .set(patch)
    .where(condition)
    .returning({ id: attachmentFiles.attachmentId });
  if (rows.length > 0) transaction.markChanged('attachmentFile');
}

function queueUploads(transaction: Transaction, condition: SQL | undefined): Promise<void> {
  return updateFiles(transaction, condition, { ...NO_ATTEMPTS, uploadState: 'uploading' });
}

export function retryUpload(transaction: Transaction, attachmentId: string): Promise<void> {
  return queueUploads(transaction, eq(attachmentFiles.attachmentId, attachmentId));
}

export function retryAllUploads(transaction: Transaction): Promise<void> {
  return queueUploads(transaction, inArray(attachmentFiles.uploadState, ['uploading', 'failed']));
}

/** Queues the local files that the server lacks, as after its own restore or its purge. */
export async function queueMissingUploads({ database, client }: AttachmentContext): Promise<void> {
  const rows = await database.read((orm) =>
    orm
      .select({ id: attachmentFiles.attachmentId })
      .from(attachmentFiles)
      .where(eq(attachmentFiles.uploadState, 'uploaded')),
  );
  if (rows.length === 0) return;

  const remoteIds = await client.session.callBackend((backend, credentials) =>
    backend.listFiles(credentials),
  );
  const localIds = rows.map(({ id }) => id);
  const isMissing = isAnyOf(attachmentFiles.attachmentId, difference(localIds, remoteIds));
  await database.write((transaction) => queueUploads(transaction, isMissing));
}

async function findNextUpload(orm: Orm): Promise<FileRow | undefined> {
  const isQueued = or(
    eq(attachmentFiles.uploadState, 'uploading'),
    isNotNull(attachmentFiles.nextAttemptAt),
  );
  const [row] = await orm
    .select({ file: attachmentFiles })
    .from(attachmentFiles)
    .innerJoin(attachments, eq(attachments.id, attachmentFiles.attachmentId))
    .where(and(isQueued, isNull(attachments.deletedAt)))
    .orderBy(attachmentFiles.nextAttemptAt, attachments.sizeBytes)
    .limit(1);
  return row?.file;
}

/** A file that shows as failed keeps its backoff, so it uploads by itself when an outage ends. */
function getFailurePatch(file: FileRow, error: unknown, now: number): Partial<FileRow> {
  const attemptCount = file.attemptCount + 1;
  const failure = { uploadState: 'failed', errorMessage: getErrorMessage(error) } as const;
  const isRefused = hasStatus(error, 403) || hasStatus(error, 413);
  if (isRefused) return { ...failure, attemptCount, nextAttemptAt: null };

  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** file.attemptCount, MAX_RETRY_DELAY_MS);
  const requestedMs = error instanceof BackendError ? error.retryAfterMs : 0;
  const retry = { attemptCount, nextAttemptAt: now + Math.max(backoffMs, requestedMs) };
  return attemptCount >= ATTEMPTS_UNTIL_FAILED ? { ...retry, ...failure } : retry;
}

async function attemptUpload(context: AttachmentContext, file: FileRow): Promise<void> {
  const { database, client, fileStore } = context;
  let patch: Partial<FileRow> = { ...NO_ATTEMPTS, uploadState: 'uploaded' };
  try {
    await client.session.callBackend(async (backend, credentials) => {
      const part = await fileStore.getUploadPart(file.localPath);
      return backend.uploadFile(credentials, file.attachmentId, part);
    });
  } catch (error) {
    patch = getFailurePatch(file, error, database.clock.getNow());
  }
  await database.write((transaction) =>
    updateFiles(transaction, eq(attachmentFiles.attachmentId, file.attachmentId), patch),
  );
}

/** Uploads the due files one at a time. Resolves with the delay until the next retry, or null. */
export async function uploadDueFiles(context: AttachmentContext): Promise<number | null> {
  const { database, client } = context;
  while (client.session.store.getState().account) {
    const { value: file } = await database.write(async (transaction) => {
      await queueUploads(transaction, eq(attachmentFiles.uploadState, 'local'));
      return findNextUpload(transaction.orm);
    });
    if (!file) break;

    const delayMs = (file.nextAttemptAt ?? 0) - database.clock.getNow();
    if (delayMs > 0) return delayMs;
    await attemptUpload(context, file);
  }
  return null;
}
