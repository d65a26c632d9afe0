import { LIMITS } from '@fernday/core';
import { formatFileTooLargeMessage } from '@fernday/core/attachments';

import type { AttachmentBackend } from '@/lib/api/attachments';
import { BackendError } from '@/lib/api/backend-error';
import type { Credentials } from '@/lib/api/http-client';

import { authenticateSession, type MemoryAccount, type MemoryStore } from './store';

export function createMemoryAttachmentBackend(
  store: MemoryStore,
  serverUrl: string,
): AttachmentBackend {
  const filesByAccount = new WeakMap<MemoryAccount, Map<string, Blob>>();

  function getFiles(credentials: Credentials): Map<string, Blob> {
    const { account } = authenticateSession(store, credentials);
    if (!filesByAccount.has(account)) filesByAccount.set(account, new Map());
    return filesByAccount.get(account)!;
  }

  return {
    async uploadFile(credentials, attachmentId, file) {
      const files = getFiles(credentials);
      if ('uri' in file) throw new TypeError('file must be a Blob: only a phone can read a uri.');
      if (file.size > LIMITS.fileSizeBytes) {
        const details = { code: 'too_large', status: 413 };
        throw new BackendError(formatFileTooLargeMessage(file.size), details);
      }
      files.set(attachmentId, file);
      return { remoteId: attachmentId, remoteUrl: `${serverUrl}/attachments/${attachmentId}` };
    },

    async downloadFile(credentials, attachmentId) {
      const file = getFiles(credentials).get(attachmentId);
      if (!file) throw new BackendError('No such file.', { code: 'not_found', status: 404 });
      return new Uint8Array(await file.arrayBuffer());
    },

    listFiles: async (credentials) => [...getFiles(credentials).keys()],
  };
}
