import { randomUUID } from 'node:crypto';

import {
  changesResponseSchema,
  SYNC_PROTOCOL_VERSION,
  type SyncOp,
  type SyncRecord,
  type SyncResponse,
  syncResponseSchema,
} from '@fernday/core';

import type { TestSession } from './sign-in';

type Fields = Record<string, unknown>;

/** Returns an op that writes a record. `fields` may set `updatedAt` and `deletedAt`. */
export function createOp(entity: string, fields: Fields, entityId: string = randomUUID()): SyncOp {
  const now = Date.now();
  return {
    id: randomUUID(),
    entity,
    entityId,
    op: fields.deletedAt ? 'delete' : 'upsert',
    payload: { updatedAt: now, deletedAt: null, ...fields },
    baseOpId: null,
    createdAt: now,
  };
}

export function createTaskOp(fields: Fields = {}, taskId?: string): SyncOp {
  return createOp('task', { title: 'Buy milk', createdAt: Date.now(), ...fields }, taskId);
}

/** Returns an edit of the version that `base` wrote, 1 ms newer unless `fields` sets `updatedAt`. */
export function createEditOp(base: SyncOp, fields: Fields): SyncOp {
  const payload = { ...base.payload, updatedAt: Number(base.payload.updatedAt) + 1, ...fields };
  return { ...createOp(base.entity, payload, base.entityId), baseOpId: base.id };
}

export function createDeleteOp(base: SyncOp): SyncOp {
  return createEditOp(base, { deletedAt: Date.now() });
}

export function createSyncBody(
  ops: unknown[] = [],
  cursor: string | null = null,
  deviceId: string = randomUUID(),
) {
  return { protocolVersion: SYNC_PROTOCOL_VERSION, deviceId, cursor, ops };
}

/** Returns a minimal protocol client with its own device id and cursor, and no local records. */
export function createSyncDevice(session: TestSession) {
  const deviceId = randomUUID();
  let cursor: string | null = null;

  async function sync(ops: unknown[] = []): Promise<SyncResponse> {
    const response = await session.sendRequest(
      'POST',
      '/sync',
      createSyncBody(ops, cursor, deviceId),
    );
    if (!response.ok) throw new Error(`POST /sync replied with status ${response.status}.`);
    const reply = syncResponseSchema.parse(await response.json());
    cursor = reply.cursor;
    return reply;
  }

  async function pullAll(): Promise<SyncRecord[]> {
    const { records, hasMore } = await sync();
    return hasMore ? [...records, ...(await pullAll())] : records;
  }

  async function waitForChanges(): Promise<boolean> {
    const response = await session.sendRequest('GET', `/sync/changes?cursor=${cursor}`);
    return changesResponseSchema.parse(await response.json()).changed;
  }

  return { sync, pullAll, waitForChanges };
}
