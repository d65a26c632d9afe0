import { randomUUID } from 'node:crypto';

import type { Account } from '@fernday/core';

import { BackendError } from '@/lib/api/backend-error';
import type { Credentials } from '@/lib/api/http-client';

import type { SyncState } from '../../apps/api/src/sync/cursor';
import type { Version } from '../../apps/api/src/sync/versions';

export type StoredVersion = Version & { seq: number; receivedAt: number };

/** A feature keeps its own data in a `WeakMap` keyed by this, so the data ends with the account. */
export type MemoryAccount = Account & {
  state: SyncState;
  /** By record key, in ascending order of `seq`. */
  records: Map<string, StoredVersion>;
};

export type MemorySession = {
  id: string;
  account: MemoryAccount;
  deviceName: string;
  createdAt: number;
};

export type MemoryStore = {
  getNow(): number;
  accountsByEmail: Map<string, MemoryAccount>;
  sessionsByToken: Map<string, MemorySession>;
};

export function findOrCreateAccount(store: MemoryStore, email: string): MemoryAccount {
  const account = store.accountsByEmail.get(email) ?? {
    id: randomUUID(),
    email,
    state: { epoch: randomUUID(), headSeq: 0, purgedSeq: 0, recordBytes: 0 },
    records: new Map(),
  };
  store.accountsByEmail.set(email, account);
  return account;
}

export function authenticateSession(store: MemoryStore, { token }: Credentials): MemorySession {
  const session = store.sessionsByToken.get(token);
  if (!session) throw new BackendError('Sign in again.', { code: 'unauthorized', status: 401 });
  return session;
}
