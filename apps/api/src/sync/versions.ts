import type { Payload } from '@fernday/core';

export type RecordKey = { entity: string; entityId: string };

/** One version of a record: a validated op, or a row of the `records` table. */
export type Version = RecordKey & {
  opId: string;
  baseOpId: string | null;
  deviceId: string | null;
  payload: Payload;
  /** The length of `payload` as JSON. */
  sizeBytes: number;
};

/** A version to be stored. Its payload is serialized once, for its size and for PostgreSQL. */
export type NewVersion = Version & { payloadJson: string };

export function formatRecordKey({ entity, entityId }: RecordKey): string {
  return `${entity}/${entityId}`;
}

export function serializePayload(payload: Payload): Pick<NewVersion, 'payloadJson' | 'sizeBytes'> {
  const payloadJson = JSON.stringify(payload);
  return { payloadJson, sizeBytes: Buffer.byteLength(payloadJson) };
}
