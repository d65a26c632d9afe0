import type { z } from 'zod';

import { ENTITIES, type Envelope, entitySchemas, timestampSchema } from '../records';

/** A record without its id. Keys that this release does not know are preserved. */
export type Payload = Omit<Envelope, 'id'> & Record<string, unknown>;

export type PayloadResult =
  { success: true; payload: Payload } | { success: false; message: string };

const envelopeShape = {
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable().default(null),
};

const payloadSchemas = new Map<string, z.ZodType>(
  ENTITIES.map((entity) => {
    const fieldsSchema: z.ZodObject = entitySchemas[entity];
    return [entity, fieldsSchema.safeExtend(envelopeShape).loose()];
  }),
);

/** A failure message names the invalid fields and never contains their values. */
export function parsePayload(entity: string, input: unknown): PayloadResult {
  const schema = payloadSchemas.get(entity);
  if (!schema) return { success: false, message: 'entity: Unknown entity name.' };

  const result = schema.safeParse(input);
  if (result.success) return { success: true, payload: result.data as Payload };

  const messages = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  return { success: false, message: messages.slice(0, 3).join(' ') };
}
