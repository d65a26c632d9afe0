import {
  ARCHIVE_MIME_TYPE,
  backupListSchema,
  type BackupSummary,
  backupSummarySchema,
  type SaveBackupQuery,
} from '@fernday/core/backup';
import { z } from 'zod';

import type { Credentials, HttpClient } from './http-client';
import { downloadBytes, TRANSFER_TIMEOUT_MS } from './transfers';

export type BackupBackend = {
  /** Rejects with a `BackupConflict` code when `archive` could displace a better backup. */
  saveBackup(
    credentials: Credentials,
    archive: Uint8Array,
    query: SaveBackupQuery,
  ): Promise<BackupSummary>;
  /** Newest first. */
  listBackups(credentials: Credentials): Promise<BackupSummary[]>;
  downloadBackup(credentials: Credentials, day: string): Promise<Uint8Array>;
  /** Has the server mail the synced records to the account's own address. */
  sendExport(credentials: Credentials): Promise<void>;
};

export function createBackupBackend(client: HttpClient): BackupBackend {
  const timeout = TRANSFER_TIMEOUT_MS;
  return {
    saveBackup(credentials, archive, params) {
      const headers = { 'Content-Type': ARCHIVE_MIME_TYPE };
      return client.sendRequest(
        { method: 'PUT', url: '/backup', params, headers, data: archive, credentials, timeout },
        backupSummarySchema,
      );
    },
    listBackups: async (credentials) =>
      (await client.sendRequest({ url: '/backup', credentials }, backupListSchema)).backups,
    downloadBackup: (credentials, day) => downloadBytes(client, credentials, `/backup/${day}`),
    async sendExport(credentials) {
      const request = { method: 'POST', url: '/exports', data: {}, credentials, timeout };
      await client.sendRequest(request, z.literal(''));
    },
  };
}
