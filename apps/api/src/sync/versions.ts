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

export function formatRecordKey({ entity, entityId }: RecordKey): string {
  return `${entity}/${entityId}`;
}

export function measurePayloadBytes(payload: Payload): number {
  return Buffer.byteLength(JSON.stringify(payload));
}
