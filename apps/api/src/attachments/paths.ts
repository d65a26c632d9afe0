// Every id that reaches these functions has been validated as a UUID.
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { Services } from '../services';

export type FileKey = { accountId: string; attachmentId: string };

/** Holds uploads in progress. It is on the same file system as their targets, so a move is atomic. */
export function getIncomingDirectory({ filesDirectory }: Services): string {
  return path.join(filesDirectory, 'incoming');
}

export function getAccountDirectory({ filesDirectory }: Services, accountId: string): string {
  return path.join(filesDirectory, accountId);
}

export function getFilePath(services: Services, { accountId, attachmentId }: FileKey): string {
  return path.join(getAccountDirectory(services, accountId), attachmentId);
}

/** A rejection handler that turns "no such file or directory" into null. */
export function ignoreMissingPath(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

export async function listDirectory(directory: string): Promise<string[]> {
  return (await readdir(directory).catch(ignoreMissingPath)) ?? [];
}
