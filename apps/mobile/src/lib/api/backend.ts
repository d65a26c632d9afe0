import { type AccountBackend, createAccountBackend } from './accounts';
import { type AttachmentBackend, createAttachmentBackend } from './attachments';
import { type BackupBackend, createBackupBackend } from './backups';
import { createHttpClient } from './http-client';
import { createSyncBackend, type SyncBackend } from './sync';

/** Every method rejects with a `BackendError`. */
export type Backend = { serverUrl: string } & AccountBackend &
  AttachmentBackend &
  BackupBackend &
  SyncBackend;

export function createHttpBackend(serverUrl: string): Backend {
  const baseUrl = serverUrl.replace(/\/+$/, '');
  const client = createHttpClient(baseUrl);
  return {
    serverUrl: baseUrl,
    ...createAccountBackend(client),
    ...createAttachmentBackend(client),
    ...createBackupBackend(client),
    ...createSyncBackend(client),
  };
}
