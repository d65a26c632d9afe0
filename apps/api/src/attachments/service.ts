import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

import { and, eq, ne, sum } from 'drizzle-orm';

import { detectMimeType } from './mime-type';
import {
  type FileKey,
  getAccountDirectory,
  getFilePath,
  getIncomingDirectory,
  ignoreMissingPath,
  listDirectory,
} from './paths';
import { files } from './tables';
import { lockAccount } from '../accounts/lock';
import { ApiError } from '../api-error';
import { runTransaction, type Transaction } from '../database/connection';
import type { Services } from '../services';

type StoredFile = { mimeType: string; sizeBytes: number; content: Readable };

const ACCOUNT_QUOTA_GB = 2;

async function assertWithinQuota(
  transaction: Transaction,
  { accountId, attachmentId }: FileKey,
  sizeBytes: number,
): Promise<void> {
  const [usage] = await transaction
    .select({ sizeBytes: sum(files.sizeBytes) })
    .from(files)
    .where(and(eq(files.accountId, accountId), ne(files.attachmentId, attachmentId)));
  if (Number(usage!.sizeBytes) + sizeBytes <= ACCOUNT_QUOTA_GB * 1024 ** 3) return;

  const message = `Your account has used its ${ACCOUNT_QUOTA_GB} GB of space for attachments.`;
  throw new ApiError(403, 'quota_exceeded', message);
}

async function commitFile(services: Services, key: FileKey, incomingPath: string): Promise<void> {
  const details = {
    mimeType: await detectMimeType(incomingPath),
    sizeBytes: (await stat(incomingPath)).size,
    uploadedAt: services.clock.now(),
  };
  await runTransaction(services.database, async (transaction) => {
    await lockAccount(transaction, key.accountId);
    await assertWithinQuota(transaction, key, details.sizeBytes);
    await transaction
      .insert(files)
      .values({ ...key, ...details })
      .onConflictDoUpdate({ target: [files.accountId, files.attachmentId], set: details });
    await mkdir(getAccountDirectory(services, key.accountId), { recursive: true });
    await rename(incomingPath, getFilePath(services, key));
  });
}

/** Streams `content` to disk, and replaces an earlier upload only once all of it has arrived. */
export async function saveFile(
  services: Services,
  key: FileKey,
  content: AsyncIterable<Uint8Array>,
): Promise<void> {
  const incomingPath = path.join(getIncomingDirectory(services), randomUUID());
  await mkdir(path.dirname(incomingPath), { recursive: true });
  try {
    await writeFile(incomingPath, content, { mode: 0o600, flush: true });
    await commitFile(services, key, incomingPath);
  } finally {
    await rm(incomingPath, { force: true });
  }
}

export async function openFile(services: Services, key: FileKey): Promise<StoredFile | null> {
  const [file] = await services.database
    .select({ mimeType: files.mimeType, sizeBytes: files.sizeBytes })
    .from(files)
    .where(and(eq(files.accountId, key.accountId), eq(files.attachmentId, key.attachmentId)));
  if (!file) return null;

  const handle = await open(getFilePath(services, key)).catch(ignoreMissingPath);
  return handle && { ...file, content: handle.createReadStream() };
}

/** Checks the disk too: after a server restore, a row or its file can be missing. */
export async function listStoredIds(services: Services, accountId: string): Promise<string[]> {
  const rows = await services.database
    .select({ id: files.attachmentId })
    .from(files)
    .where(eq(files.accountId, accountId));
  const fileNames = new Set(await listDirectory(getAccountDirectory(services, accountId)));
  return rows.map(({ id }) => id).filter((id) => fileNames.has(id));
}
