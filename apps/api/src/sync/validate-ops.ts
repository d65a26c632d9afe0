import { parsePayload, sanitizeJson, syncOpSchema, type SyncRejection } from '@fernday/core';
import { z } from 'zod';

import { type NewVersion, serializePayload } from './versions';

const MAX_PAYLOAD_BYTES = 1024 * 1024;
/** Unknown fields are kept, and deep nesting in one would overflow the stack. */
const MAX_PAYLOAD_DEPTH = 16;
const INVALID_TEXT_PATTERN = /[\0\p{Surrogate}]/u;

/** `parsePayload` checks the payload. */
const envelopeSchema = z.compile(syncOpSchema.extend({ payload: z.unknown() }));
const rejectedOpSchema = z.object({ id: z.string().max(100) }).catch({ id: '' });

type OpResult = { success: true; version: NewVersion } | { success: false; message: string };

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

/** Skips the copy that `sanitizeJson` makes, which almost no payload needs. */
function needsSanitizing(value: unknown): boolean {
  if (typeof value === 'string') return INVALID_TEXT_PATTERN.test(value);
  if (typeof value !== 'object' || value === null) return false;
  return Object.keys(value).some(needsSanitizing) || Object.values(value).some(needsSanitizing);
}

function validateOp(input: unknown, deviceId: string): OpResult {
  const { data: op, error } = envelopeSchema.safeParse(input);
  if (!op) {
    const { path, message } = error.issues[0]!;
    return { success: false, message: `${path.join('.') || 'op'}: ${message}` };
  }
  if (exceedsDepth(op.payload, MAX_PAYLOAD_DEPTH)) {
    return { success: false, message: `payload: Nested more than ${MAX_PAYLOAD_DEPTH} levels.` };
  }

  const sanitizedPayload = needsSanitizing(op.payload) ? sanitizeJson(op.payload) : op.payload;
  const result = parsePayload(op.entity, sanitizedPayload);
  if (!result.success) return result;

  const { payload } = result;
  if ((op.op === 'delete') !== (payload.deletedAt !== null)) {
    return { success: false, message: 'op: Must be "delete" exactly when deletedAt is set.' };
  }
  const { payloadJson, sizeBytes } = serializePayload(payload);
  if (sizeBytes > MAX_PAYLOAD_BYTES) {
    return { success: false, message: `payload: Larger than ${MAX_PAYLOAD_BYTES} bytes.` };
  }

  const { id: opId, entity, entityId, baseOpId } = op;
  return {
    success: true,
    version: { entity, entityId, opId, baseOpId, deviceId, payload, payloadJson, sizeBytes },
  };
}

/** Validates each op separately, so an invalid one does not block the rest. */
export function validateOps(
  inputs: unknown[],
  deviceId: string,
): { versions: NewVersion[]; rejections: SyncRejection[] } {
  const versions: NewVersion[] = [];
  const rejections: SyncRejection[] = [];
  for (const input of inputs) {
    const result = validateOp(input, deviceId);
    if (result.success) {
      versions.push(result.version);
    } else {
      const opId = rejectedOpSchema.parse(input).id;
      rejections.push({ opId, code: 'invalid', message: result.message });
    }
  }
  return { versions, rejections };
}
