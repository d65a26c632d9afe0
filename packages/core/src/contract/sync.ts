import { z } from 'zod';

import { idSchema, timestampSchema } from '../records';

export const SYNC_PROTOCOL_VERSION = 1;

/** Replaces `Content-Encoding`, which React Native on Android removes from a binary request. */
export const SYNC_ENCODING_HEADER = 'x-content-encoding';

export const SYNC_LIMITS = {
  opsPerRequest: 5000,
  /** Measured after decompression. */
  requestBytes: 8 * 1024 * 1024,
  recordsPerPage: 2000,
  /** How far `updatedAt` may exceed both the server time and the stored `updatedAt`. */
  clockSkewMs: 5 * 60_000,
  longPollTimeoutMs: 25_000,
} as const;

/** A record's fields with `updatedAt` and `deletedAt`. `parsePayload` validates one at a time. */
const payloadSchema = z.record(z.string(), z.unknown());

export const syncOpSchema = z.object({
  id: idSchema,
  entity: z.string().max(64),
  entityId: idSchema,
  /** `delete` exactly when `payload.deletedAt` is set. A tombstone keeps its fields for Trash. */
  op: z.enum(['upsert', 'delete']),
  payload: payloadSchema,
  /** The `opId` of the version that the edit was made from, or null for a new record. */
  baseOpId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type SyncOp = z.output<typeof syncOpSchema>;

export const syncRecordSchema = z.object({
  entity: z.string(),
  entityId: idSchema,
  opId: idSchema,
  payload: payloadSchema,
});
export type SyncRecord = z.output<typeof syncRecordSchema>;

export const syncRejectionSchema = z.object({
  opId: z.string(),
  /** With `clock_ahead`, `records` has the stored version. The client corrects `updatedAt`. */
  code: z.enum(['invalid', 'clock_ahead', 'quota_exceeded']),
  message: z.string(),
});
export type SyncRejection = z.output<typeof syncRejectionSchema>;

const cursorSchema = z.string().max(200);

/** `POST /sync` */
export const syncRequestSchema = z.object({
  protocolVersion: z.int(),
  deviceId: idSchema,
  cursor: cursorSchema.nullable(),
  ops: z.array(syncOpSchema).max(SYNC_LIMITS.opsPerRequest),
});
export type SyncRequest = z.output<typeof syncRequestSchema>;

export const syncResponseSchema = z.object({
  serverTime: timestampSchema,
  /**
   * When set, no op was applied, `records` is empty and `cursor` points at the first record.
   * `cursor_expired`: tombstones that the client never saw were purged. It pulls everything, deletes
   * local records that it did not receive and that have no pending op, then pushes.
   * `epoch_changed`: the server was restored from a dump. It pushes everything and deletes nothing.
   */
  reset: z.enum(['cursor_expired', 'epoch_changed']).nullable(),
  /** Every op of the request that is not listed here is acknowledged, whether it won or lost. */
  rejections: z.array(syncRejectionSchema),
  /**
   * The records changed since the request's cursor, plus the winner of each op that lost. A version
   * written by an op of this request is omitted, since the client already has it.
   */
  records: z.array(syncRecordSchema),
  cursor: cursorSchema,
  hasMore: z.boolean(),
});
export type SyncResponse = z.output<typeof syncResponseSchema>;

/** `GET /sync/changes` replies when records exist after `cursor`, or at `longPollTimeoutMs`. */
export const changesQuerySchema = z.object({ cursor: cursorSchema });
export const changesResponseSchema = z.object({ changed: z.boolean() });
