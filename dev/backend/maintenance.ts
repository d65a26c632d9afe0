import { randomUUID } from 'node:crypto';

import { DAY_MS, TOMBSTONE_RETENTION_DAYS } from '@fernday/core';

import type { MemoryAccount, MemoryStore, StoredVersion } from './store';

/** What an operator or a timer does to a real server. */
export type Maintenance = {
  purgeExpiredRecords(): void;
  /** Returns a function that restores the records of this moment and revokes every session. */
  createDump(): () => void;
};

function purgeAccount({ state, records }: MemoryAccount, cutoff: number): void {
  const isExpired = ({ entity, payload, receivedAt }: StoredVersion): boolean =>
    receivedAt < cutoff && (payload.deletedAt !== null || entity === 'replacedEdit');
  const expiredTaskIds = new Set<unknown>(
    [...records.values()]
      .filter((version) => version.entity === 'task' && isExpired(version))
      .map(({ entityId }) => entityId),
  );

  for (const [key, version] of records) {
    const { entityId, payload, seq, sizeBytes } = version;
    if (!isExpired(version) && !expiredTaskIds.has(payload.taskId ?? entityId)) continue;
    records.delete(key);
    state.recordBytes -= sizeBytes;
    if (isExpired(version) && payload.deletedAt !== null) {
      state.purgedSeq = Math.max(state.purgedSeq, seq);
    }
  }
}

export function createMaintenance(store: MemoryStore): Maintenance {
  return {
    purgeExpiredRecords() {
      const cutoff = store.getNow() - TOMBSTONE_RETENTION_DAYS * DAY_MS;
      store.accountsByEmail.forEach((account) => purgeAccount(account, cutoff));
    },

    createDump() {
      const dumps = [...store.accountsByEmail.values()].map((account) => ({
        account,
        state: { ...account.state },
        records: [...account.records],
      }));
      return () => {
        for (const { account, state, records } of dumps) {
          account.state = { ...state, epoch: randomUUID() };
          account.records = new Map(records);
        }
        store.sessionsByToken.clear();
      };
    },
  };
}
