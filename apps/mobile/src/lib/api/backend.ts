import { type AccountBackend, createAccountBackend } from './accounts';
import { type AttachmentBackend, createAttachmentBackend } from './attachments';
import { type BackupBackend, createBackupBackend } from './backups';
import { type CalendarFeedBackend, createCalendarFeedBackend } from './calendar-feed';
import { createHttpClient } from './http-client';
import { createSyncBackend, type SyncBackend } from './sync';

/** Every method rejects with a `BackendError`. */
export type Backend = { serverUrl: string } & AccountBackend &
  AttachmentBackend &
  BackupBackend &
  CalendarFeedBackend &
  SyncBackend;

export function createHttpBackend(serverUrl: string): Backend {
  const baseUrl = serverUrl.replace(/\/+$/, '');
  const client = createHttpClient(baseUrl);
  return {
    serverUrl: baseUrl,
    ...createAccountBackend(client),
    ...createAttachmentBackend(client),
    ...createBackupBackend(client),
    ...createCalendarFeedBackend(client),
    ...createSyncBackend(client),
  };
}
