import { toWallClock } from '@fernday/core';
import { type BackupSummary, backupSummarySchema, KEPT_BACKUP_COUNT } from '@fernday/core/backup';

import { BackendError } from '@/lib/api/backend-error';
import type { BackupBackend } from '@/lib/api/backups';
import type { Credentials } from '@/lib/api/http-client';

import { authenticateSession, type MemoryAccount, type MemoryStore } from './store';
import { ApiError } from '../../apps/api/src/api-error';
import { inspectArchive } from '../../apps/api/src/backups/inspect-archive';
import { assertBackupAllowed } from '../../apps/api/src/backups/policy';

type StoredBackup = BackupSummary & { cursor: string; contentHash: string; archive: Uint8Array };

function rethrowAsBackendError(error: unknown): never {
  if (!(error instanceof ApiError)) throw error;
  throw new BackendError(error.message, { code: error.code, status: error.statusCode });
}

export function createMemoryBackupBackend(store: MemoryStore): BackupBackend {
  const backupsByAccount = new WeakMap<MemoryAccount, StoredBackup[]>();

  /** Newest first. */
  function getBackups(credentials: Credentials): StoredBackup[] {
    return backupsByAccount.get(authenticateSession(store, credentials).account) ?? [];
  }

  const saveBackup: BackupBackend['saveBackup'] = async (credentials, archive, query) => {
    const { account } = authenticateSession(store, credentials);
    const contents = await inspectArchive(Buffer.from(archive));
    const backups = getBackups(credentials);
    const [latest] = backups;
    if (latest?.contentHash === contents.contentHash) return backupSummarySchema.parse(latest);

    const { cursor, allowSmaller } = query;
    const createdAt = store.getNow();
    const day = toWallClock(createdAt, 'UTC').date;
    const candidate = { ...contents, day, createdAt, cursor, archive, sizeBytes: archive.length };
    assertBackupAllowed({ candidate, latest, syncState: account.state, allowSmaller });

    const earlierBackups = backups.filter((backup) => backup.day !== day);
    backupsByAccount.set(account, [candidate, ...earlierBackups].slice(0, KEPT_BACKUP_COUNT));
    return backupSummarySchema.parse(candidate);
  };

  return {
    saveBackup: (...args) => saveBackup(...args).catch(rethrowAsBackendError),

    listBackups: async (credentials) => backupSummarySchema.array().parse(getBackups(credentials)),

    async downloadBackup(credentials, day) {
      const backup = getBackups(credentials).find((candidate) => candidate.day === day);
      if (!backup) throw new BackendError('No such backup.', { code: 'not_found', status: 404 });
      return backup.archive;
    },

    /** Accepts the request and sends no mail. */
    async sendExport(credentials) {
      authenticateSession(store, credentials);
    },
  };
}
