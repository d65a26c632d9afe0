import {
  changesResponseSchema,
  SYNC_ENCODING_HEADER,
  SYNC_LIMITS,
  type SyncOp,
  type SyncRecord,
  syncRecordSchema,
  type SyncRequest,
  type SyncResponse,
  syncResponseSchema,
} from '@fernday/core/contract';
import { isPlainObject } from 'es-toolkit';
import { gzipSync, strToU8 } from 'fflate';
import { z } from 'zod';

import type { Credentials, HttpClient } from './http-client';

export type SyncBackend = {
  /** Pushes `request.ops` and pulls one page. */
  exchangeChanges(credentials: Credentials, request: SyncRequest): Promise<SyncResponse>;
  /** Optionally encodes `ops` ahead of the `exchangeChanges` call that sends the same array. */
  prepareOps?(ops: SyncOp[]): void;
  /** Resolves with true once records exist after `cursor`, or with false when the poll expires. */
  waitForChanges(credentials: Credentials, cursor: string): Promise<boolean>;
};

const SYNC_TIMEOUT_MS = 60_000;
const LONG_POLL_TIMEOUT_MS = SYNC_LIMITS.longPollTimeoutMs + 10_000;

// Each payload is validated when it is applied, so it is not traversed here as well.
const payloadSchema = z.custom<SyncRecord['payload']>(isPlainObject);
const responseSchema = z.compile(
  syncResponseSchema.extend({
    records: z.array(syncRecordSchema.extend({ payload: payloadSchema })),
  }),
);

function compressText(text: string): Uint8Array {
  return gzipSync(strToU8(text), { level: 1 });
}

const compressedOpsCache = new WeakMap<SyncOp[], Uint8Array>();

function compressOps(ops: SyncOp[]): Uint8Array {
  const bytes = compressedOpsCache.get(ops) ?? compressText(`{"ops":${JSON.stringify(ops)},`);
  compressedOpsCache.set(ops, bytes);
  return bytes;
}

/**
 * Returns two gzip members, which decompress to one JSON object (RFC 1952, section 2.2). This lets
 * the ops be compressed before the previous response has delivered the cursor.
 */
function compressRequest({ ops, ...otherFields }: SyncRequest): Uint8Array {
  const head = compressOps(ops);
  const tail = compressText(JSON.stringify(otherFields).slice('{'.length));
  const body = new Uint8Array(head.length + tail.length);
  body.set(head);
  body.set(tail, head.length);
  return body;
}

export function createSyncBackend({ sendRequest }: HttpClient): SyncBackend {
  return {
    prepareOps: compressOps,
    exchangeChanges(credentials, request) {
      const headers = { 'Content-Type': 'application/json', [SYNC_ENCODING_HEADER]: 'gzip' };
      const data = compressRequest(request);
      return sendRequest(
        { method: 'POST', url: '/sync', headers, data, credentials, timeout: SYNC_TIMEOUT_MS },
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
