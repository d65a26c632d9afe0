import { randomUUID } from 'node:crypto';

import type { CreateSessionRequest, CreateSessionResponse } from '@fernday/core';

import { type Backend, createHttpBackend } from '@/lib/api/backend';
import { createMemoryBackend } from '@dev/backend';

import { findOrCreateAccount, invalidateClientState } from '../../apps/api/src/accounts/service';
import { createSession } from '../../apps/api/src/accounts/sessions';
import { authorizeDevice, createEmailAddress, startTestServer } from '../api';

/** A backend together with the controls that are outside its interface. */
export type BackendHarness = {
  backend: Backend;
  /** Completes the sign-in page, and returns the argument for `backend.createSession`. */
  authorizeDevice(email: string): Promise<CreateSessionRequest>;
  /** Creates a session directly. `email` defaults to a new account's address. */
  signIn(email?: string, deviceName?: string): Promise<CreateSessionResponse>;
  setTime(timestamp: number): void;
  purgeExpiredRecords(): Promise<void>;
  /** Returns a function that restores the records of this moment and revokes every session. */
  createDump(): Promise<() => Promise<void>>;
  close(): Promise<void>;
};

export async function startMemoryHarness(pageSize?: number): Promise<BackendHarness> {
  let now = Date.now();
  const backend = createMemoryBackend({ getNow: () => now, pageSize });
  return {
    backend,
    authorizeDevice: async (email) => backend.authorizeDevice(email),
    signIn: backend.signIn,
    setTime(timestamp) {
      now = timestamp;
    },
    purgeExpiredRecords: async () => backend.purgeExpiredRecords(),
    async createDump() {
      const restoreDump = backend.createDump();
      return async () => restoreDump();
    },
    close: async () => undefined,
  };
}

/** Starts the real API on PostgreSQL, and reaches it through the app's HTTP client. */
export async function startHttpHarness(): Promise<BackendHarness> {
  const server = await startTestServer();
  const { services } = server;
  const pool = services.database.$client;
  return {
    backend: createHttpBackend(server.url),
    authorizeDevice: (email) => authorizeDevice(server, email),
    async signIn(email = createEmailAddress(), deviceName = 'Test device') {
      const account = await findOrCreateAccount(services, email);
      return { account, token: await createSession(services, account.id, deviceName) };
    },
    setTime: server.clock.setTime,
    purgeExpiredRecords: () => server.app.cleanup.runPurge(),
    async createDump() {
      const schema = `"dump-${randomUUID()}"`;
      await pool.query(`
        create schema ${schema};
        create table ${schema}.records as table records;
        create table ${schema}.accounts as table accounts`);
      return async () => {
        await pool.query(`
          delete from records;
          insert into records table ${schema}.records;
          update accounts
          set (head_seq, purged_seq, record_bytes) = (dump.head_seq, dump.purged_seq, dump.record_bytes)
          from ${schema}.accounts as dump where dump.id = accounts.id`);
        await invalidateClientState(services.database);
      };
    },
    close: server.close,
  };
}

/** For `describe.each`. */
export const BACKEND_HARNESSES = [
  { name: 'the in-memory backend', startHarness: () => startMemoryHarness() },
  { name: 'the API on PostgreSQL', startHarness: startHttpHarness },
];
