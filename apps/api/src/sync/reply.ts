import type { SyncResponse } from '@fernday/core';

import type { RecordKey } from './versions';

/** The payload stays JSON text from PostgreSQL to the client. It was validated when it was stored. */
export type ReplyRecord = RecordKey & { opId: string; payloadJson: string };

export type SyncReply = Omit<SyncResponse, 'records'> & { records: ReplyRecord[] };

/** Entity names and UUIDs contain no character that JSON escapes. */
function serializeRecord({ entity, entityId, opId, payloadJson }: ReplyRecord): string {
  return `{"entity":"${entity}","entityId":"${entityId}","opId":"${opId}","payload":${payloadJson}}`;
}

/** Returns the JSON of a `SyncResponse`. */
export function serializeReply({ records, ...otherFields }: SyncReply): string {
  const otherMembers = JSON.stringify(otherFields).slice(1, -1);
  return `{${otherMembers},"records":[${records.map(serializeRecord).join()}]}`;
}
