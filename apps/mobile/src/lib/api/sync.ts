import {
  changesResponseSchema,
  SYNC_LIMITS,
  type SyncRecord,
  syncRecordSchema,
  type SyncRequest,
  type SyncResponse,
  syncResponseSchema,
} from '@fernday/core/contract';
import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';

import { createGzipBody, type Credentials, type HttpClient } from './http-client';

export type SyncBackend = {
  /** Pushes `request.ops` and pulls one page. */
  exchangeChanges(credentials: Credentials, request: SyncRequest): Promise<SyncResponse>;
  /** Resolves with true once records exist after `cursor`, or with false when the poll expires. */
  waitForChanges(credentials: Credentials, cursor: string): Promise<boolean>;
};

const SYNC_TIMEOUT_MS = 60_000;
const LONG_POLL_TIMEOUT_MS = SYNC_LIMITS.longPollTimeoutMs + 10_000;

// Each payload is validated when it is applied, so it is not traversed here as well.
const payloadSchema = z.custom<SyncRecord['payload']>(isPlainObject);
const responseSchema = syncResponseSchema.extend({
  records: z.array(syncRecordSchema.extend({ payload: payloadSchema })),
});

export function createSyncBackend({ sendRequest }: HttpClient): SyncBackend {
  return {
    exchangeChanges(credentials, request) {
      const body = createGzipBody(JSON.stringify(request));
      return sendRequest(
        { method: 'POST', url: '/sync', credentials, timeout: SYNC_TIMEOUT_MS, ...body },
        responseSchema,
      );
    },
    async waitForChanges(credentials, cursor) {
      const { changed } = await sendRequest(
        { url: '/sync/changes', params: { cursor }, credentials, timeout: LONG_POLL_TIMEOUT_MS },
        changesResponseSchema,
      );
      return changed;
    },
  };
}
