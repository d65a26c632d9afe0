import { memoize } from 'es-toolkit/function';
import { z } from 'zod';

import { type Entity, type Envelope, entitySchemas, isEntity, timestampSchema } from '../records';

/** A record without its id. Keys that this release does not know are preserved. */
export type Payload = Omit<Envelope, 'id'> & Record<string, unknown>;

export type PayloadResult =
  { success: true; payload: Payload } | { success: false; message: string };

const envelopeShape = {
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable().default(null),
};

/** A compiled schema parses about four times as fast. Under a CSP, zod returns it uncompiled. */
const getPayloadSchema = memoize((entity: Entity): z.ZodType => {
  const fieldsSchema: z.ZodObject = entitySchemas[entity];
  return z.compile(fieldsSchema.safeExtend(envelopeShape).loose());
});

/** A failure message names the invalid fields and never contains their values. */
export function parsePayload(entity: string, input: unknown): PayloadResult {
  if (!isEntity(entity)) return { success: false, message: 'entity: Unknown entity name.' };

  const result = getPayloadSchema(entity).safeParse(input);
  if (result.success) return { success: true, payload: result.data as Payload };

  const messages = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  return { success: false, message: messages.slice(0, 3).join(' ') };
}
