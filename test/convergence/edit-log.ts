// Records what users typed and what the server acknowledged, independently of the sync code.
import {
  DAY_MS,
  type Entity,
  isNewerVersion,
  type SyncOp,
  type SyncRequest,
  type SyncResponse,
  type SyncRecord,
  TOMBSTONE_RETENTION_DAYS,
} from '@fernday/core';
import { isEqual, isNull, omitBy } from 'es-toolkit';

import type { Orm } from '@/lib/db/orm';
import { selectRecordsById } from '@/lib/db/rows';
import type { Edit } from '@/lib/db/transaction';

const TEXT_FIELDS: Partial<Record<Entity, string>> = { task: 'notes', attachment: 'text' };

function formatKey(entity: string, id: unknown) {
  return `${entity}/${id}`;
}

function formatTextKey(entity: string, id: unknown, fields: Record<string, unknown>) {
  return `${formatKey(entity, id)}: ${fields[TEXT_FIELDS[entity as Entity]!]}`;
}

export function createEditLog() {
  const acknowledgedOps: SyncOp[] = [];
  /** The time from which a record may be purged, by record key. */
  const purgeTimes = new Map<string, number>();
  const typedTexts = new Set<string>();
  /** Texts that a user overwrote or deleted while seeing them, or that a replaced edit offered. */
  const settledTexts = new Set<string>();

  async function recordEdits(orm: Orm, edits: Edit[]) {
    for (const { entity, id, previous } of edits) {
      const field = TEXT_FIELDS[entity];
      if (!field) continue;
      const [record] = await selectRecordsById(orm, entity, [id]);
      const textKey = formatTextKey(entity, id, record!);
      if (!previous || field in previous) typedTexts.add(textKey);
      if (previous && field in previous) settledTexts.add(formatTextKey(entity, id, previous));
      if (record!.deletedAt !== null) settledTexts.add(textKey);
    }
  }

  function recordExchange({ ops }: SyncRequest, response: SyncResponse) {
    if (response.reset) return;
    for (const op of ops) {
      if (response.rejections.some(({ opId }) => opId === op.id)) continue;
      acknowledgedOps.push(op);
      const key = formatKey(op.entity, op.entityId);
      const canExpire = op.op === 'delete' || op.entity === 'replacedEdit';
      if (canExpire && !purgeTimes.has(key)) {
        const storedAt =
          op.entity === 'replacedEdit' ? Number(op.payload.createdAt) : response.serverTime;
        purgeTimes.set(key, storedAt + TOMBSTONE_RETENTION_DAYS * DAY_MS);
      }
    }
    for (const { entity, payload } of response.records) {
      if (entity !== 'replacedEdit') continue;
      const fields = payload.fields as Record<string, unknown>;
      settledTexts.add(formatTextKey(String(payload.recordEntity), payload.recordId, fields));
    }
  }

  /** Devices count retention from the deletion, so a restore can lose a tombstone before its time. */
  function recordRestore() {
    for (const key of purgeTimes.keys()) purgeTimes.set(key, 0);
  }

  /** Returns a description of each edit that is missing from `records` without a reason. */
  function findLostEdits(records: SyncRecord[], now: number): string[] {
    const recordsByKey = new Map(
      records.map((record) => [formatKey(record.entity, record.entityId), record]),
    );
    const mayBePurged = ({ entity, entityId, payload }: SyncOp) =>
      [formatKey(entity, entityId), formatKey('task', payload.taskId ?? entityId)].some(
        (key) => (purgeTimes.get(key) ?? Infinity) <= now,
      );

    function isStoredOrReplaced(op: SyncOp) {
      const record = recordsByKey.get(formatKey(op.entity, op.entityId));
      if (!record) return false;
      // An op omits its null fields.
      if (record.opId === op.id) return isEqual(omitBy(record.payload, isNull), op.payload);
      return isNewerVersion(
        { opId: record.opId, updatedAt: Number(record.payload.updatedAt) },
        { opId: op.id, updatedAt: Number(op.payload.updatedAt) },
      );
    }

    const purgedNotes = acknowledgedOps.filter(
      (op) => op.entity === 'attachment' && mayBePurged(op),
    );
    const accountedTexts = new Set([
      ...settledTexts,
      ...[...records, ...purgedNotes].map(({ entity, entityId, payload }) =>
        formatTextKey(entity, entityId, payload),
      ),
    ]);
    return [
      ...acknowledgedOps
        .filter((op) => !isStoredOrReplaced(op) && !mayBePurged(op))
        .map((op) => `op ${op.id} of ${formatKey(op.entity, op.entityId)}`),
      ...[...typedTexts].filter((textKey) => !accountedTexts.has(textKey)),
    ];
  }

  return { recordEdits, recordExchange, recordRestore, findLostEdits };
}

export type EditLog = ReturnType<typeof createEditLog>;
