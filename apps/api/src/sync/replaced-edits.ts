import { isDeepStrictEqual } from 'node:util';

import { deriveId, isGeneratedVersion, type Payload } from '@fernday/core';

import { type NewVersion, serializePayload, type Version } from './versions';

/** Fields that the app maintains itself. A difference in these alone is not worth restoring. */
const AUTOMATIC_FIELDS = new Set([
  'createdAt',
  'updatedAt',
  'deletedAt',
  'sortOrder',
  'seriesId',
  'occurrenceIndex',
  'skippedCount',
  'sizeBytes',
]);

/** Returns whether `incoming` and `stored` were each written without knowledge of the other. */
export function areConcurrentEdits(incoming: Version, stored: Version): boolean {
  return (
    incoming.deviceId !== stored.deviceId &&
    incoming.baseOpId !== stored.opId &&
    incoming.opId !== stored.baseOpId
  );
}

function differsInUserFields(loser: Payload, winner: Payload): boolean {
  return Object.keys(loser).some(
    (field) => !AUTOMATIC_FIELDS.has(field) && !isDeepStrictEqual(loser[field], winner[field]),
  );
}

function isRestorable({ entity, payload }: Version): boolean {
  const isTaskOrNote = entity === 'task' || (entity === 'attachment' && payload.kind === 'note');
  return isTaskOrNote && payload.deletedAt === null && !isGeneratedVersion(payload);
}

/** Returns the record that preserves `loser`, or null when it holds nothing to restore. */
export function createReplacedEdit(
  loser: Version,
  winner: Version,
  now: number,
): NewVersion | null {
  if (!isRestorable(loser) || !differsInUserFields(loser.payload, winner.payload)) return null;

  const id = deriveId(loser.opId, 'replacedEdit');
  const payload = {
    taskId: loser.entity === 'task' ? loser.entityId : loser.payload.taskId,
    recordEntity: loser.entity,
    recordId: loser.entityId,
    fields: loser.payload,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
  };
  return {
    entity: 'replacedEdit',
    entityId: id,
    // After a restore this record can be created again, and one opId must not name two payloads.
    opId: deriveId(id, String(now)),
    baseOpId: null,
    deviceId: null,
    payload,
    ...serializePayload(payload),
  };
}
