import {
  remoteFileListSchema,
  UPLOAD_FIELD_NAME,
  type UploadResponse,
  uploadResponseSchema,
} from '@fernday/core/attachments';

import type { UploadPart } from '@/lib/platform/file-store.types';

import type { Credentials, HttpClient } from './http-client';
import { downloadBytes, TRANSFER_TIMEOUT_MS } from './transfers';

export type AttachmentBackend = {
  /** Repeating an upload is safe. */
  uploadFile(
    credentials: Credentials,
    attachmentId: string,
    file: UploadPart,
  ): Promise<UploadResponse>;
  /** Rejects with status 404 until a device has uploaded the file. */
  downloadFile(credentials: Credentials, attachmentId: string): Promise<Uint8Array>;
  /** Resolves with the ids of the attachments whose files the server holds. */
  listFiles(credentials: Credentials): Promise<string[]>;
};

export function createAttachmentBackend(client: HttpClient): AttachmentBackend {
  return {
    uploadFile(credentials, attachmentId, file) {
      const data = new FormData();
      // The DOM types do not describe React Native's `{ uri }` parts.
      data.append(UPLOAD_FIELD_NAME, file as Blob);
      return client.sendRequest(
        {
          method: 'POST',
          url: '/attachments',
          params: { id: attachmentId },
          headers: { 'Content-Type': 'multipart/form-data' },
          data,
          credentials,
          timeout: TRANSFER_TIMEOUT_MS,
        },
        uploadResponseSchema,
      );
    },
    downloadFile: (credentials, attachmentId) =>
      downloadBytes(client, credentials, `/attachments/${attachmentId}`),
    async listFiles(credentials) {
      const request = { url: '/attachments', credentials };
      return (await client.sendRequest(request, remoteFileListSchema)).remoteIds;
    },
  };
}
