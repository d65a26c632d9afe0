import { EventEmitter, once } from 'node:events';

import {
  SYNC_LIMITS,
  SYNC_PROTOCOL_VERSION,
  type SyncRequest,
  type SyncResponse,
} from '@fernday/core';
import { pick, sumBy, uniqBy } from 'es-toolkit';

import { BackendError, createCanceledError } from '@/lib/api/backend-error';
import type { SyncBackend } from '@/lib/api/sync';

import { authenticateSession, type MemoryAccount, type MemoryStore } from './store';
import { formatCursor, getResetReason, parseCursor } from '../../apps/api/src/sync/cursor';
import { mergeVersions } from '../../apps/api/src/sync/merge';
import { validateOps } from '../../apps/api/src/sync/validate-ops';
import { formatRecordKey, type Version } from '../../apps/api/src/sync/versions';

/** Neither side may see the other's objects, as over a network. */
function cloneAsJson<T>(value: T): T {
  return JSON.parse(JSON.stringify(value)) as T;
}

function writeVersion({ state, records }: MemoryAccount, version: Version, now: number): void {
  const key = formatRecordKey(version);
  state.headSeq += 1;
  records.delete(key);
  records.set(key, { ...version, seq: state.headSeq, receivedAt: now });
}

function syncAccount(
  account: MemoryAccount,
  request: SyncRequest,
  pageSize: number,
  now: number,
): SyncResponse {
  const { state } = account;
  const cursor = request.cursor === null ? null : parseCursor(request.cursor);
  const reset = cursor && getResetReason(cursor, state);
  if (reset) {
    const firstPage = { cursor: formatCursor(state, 0), hasMore: true };
    return { serverTime: now, reset, rejections: [], records: [], ...firstPage };
  }

  const { versions, rejections } = validateOps(request.ops, request.deviceId);
  const merge = mergeVersions({
    incomingVersions: versions,
    storedVersions: [...account.records.values()],
    recordBytes: state.recordBytes,
    now,
  });
  [...merge.writes, ...merge.replacedEdits].forEach((version) =>
    writeVersion(account, version, now),
  );
  state.recordBytes = merge.recordBytes + sumBy(merge.replacedEdits, (edit) => edit.sizeBytes);

  const sentOpIds = new Set(versions.map(({ opId }) => opId));
  const changes = [...account.records.values()].filter(
    ({ seq, opId }) => seq > (cursor?.seq ?? 0) && !sentOpIds.has(opId),
  );
  const page = changes.slice(0, pageSize);
  const hasMore = changes.length > page.length;
  return {
    serverTime: now,
    reset: null,
    rejections: [...rejections, ...merge.rejections],
    records: uniqBy([...page, ...merge.winners, ...merge.replacedEdits], formatRecordKey).map(
      (version) => pick(version, ['entity', 'entityId', 'opId', 'payload']),
    ),
    cursor: formatCursor(state, hasMore ? page.at(-1)!.seq : state.headSeq),
    hasMore,
  };
}

export function createMemorySyncBackend(store: MemoryStore, pageSize: number): SyncBackend {
  const changeEvents = new EventEmitter();

  return {
    async exchangeChanges(credentials, request) {
      const { account } = authenticateSession(store, credentials);
      if (request.protocolVersion !== SYNC_PROTOCOL_VERSION) {
        const details = { code: 'unsupported_protocol', status: 400 };
        throw new BackendError('Sync is paused until this app is updated.', details);
      }

      const previousHeadSeq = account.state.headSeq;
      const response = syncAccount(account, cloneAsJson(request), pageSize, store.getNow());
      if (account.state.headSeq !== previousHeadSeq) changeEvents.emit(account.id);
      return cloneAsJson(response);
    },

    async waitForChanges(credentials, cursor) {
      const { id, state } = authenticateSession(store, credentials).account;
      const { epoch, seq } = parseCursor(cursor);
      if (epoch !== state.epoch || seq !== state.headSeq) return true;

      const timeoutSignal = AbortSignal.timeout(SYNC_LIMITS.longPollTimeoutMs);
      const signal = AbortSignal.any([timeoutSignal, credentials.signal ?? timeoutSignal]);
      try {
        await once(changeEvents, id, { signal });
        return true;
      } catch {
        if (timeoutSignal.aborted) return false;
        throw createCanceledError();
      }
    },
  };
}
