import { randomBytes, randomUUID } from 'node:crypto';

import { APP_SCHEME, type CreateSessionRequest, REDIRECT_PATH } from '@fernday/core';

import type { AccountBackend } from '@/lib/api/accounts';
import { BackendError } from '@/lib/api/backend-error';

import {
  authenticateSession,
  findOrCreateAccount,
  type MemorySession,
  type MemoryStore,
} from './store';

export type MemoryAccountBackend = AccountBackend & {
  /** Stands in for the sign-in page, and returns the argument for `createSession`. */
  authorizeDevice(email: string, overrides?: Partial<CreateSessionRequest>): CreateSessionRequest;
};

export function createMemoryAccountBackend(store: MemoryStore): MemoryAccountBackend {
  const grantsByCode = new Map<string, CreateSessionRequest & { email: string }>();

  function deleteSessions(shouldDelete: (session: MemorySession) => boolean): void {
    for (const [token, session] of store.sessionsByToken) {
      if (shouldDelete(session)) store.sessionsByToken.delete(token);
    }
  }

  return {
    authorizeDevice(email, overrides) {
      const request = {
        code: randomUUID(),
        codeVerifier: randomBytes(32).toString('base64url'),
        redirectUri: `${APP_SCHEME}://${REDIRECT_PATH}`,
        deviceName: 'Test device',
        ...overrides,
      };
      grantsByCode.set(request.code, { ...request, email });
      return request;
    },

    async createSession({ code, codeVerifier, redirectUri, deviceName }) {
      const grant = grantsByCode.get(code);
      grantsByCode.delete(code);
      if (grant?.codeVerifier !== codeVerifier || grant.redirectUri !== redirectUri) {
        const details = { code: 'invalid_grant', status: 400 };
        throw new BackendError('That sign-in has expired. Try again.', details);
      }

      const account = findOrCreateAccount(store, grant.email);
      const token = randomUUID();
      const createdAt = store.getNow();
      store.sessionsByToken.set(token, { id: randomUUID(), account, deviceName, createdAt });
      return { token, account: { id: account.id, email: account.email } };
    },

    async listSessions(credentials) {
      const current = authenticateSession(store, credentials);
      return [...store.sessionsByToken.values()]
        .filter(({ account }) => account === current.account)
        .map(({ id, deviceName, createdAt }) => ({
          id,
          deviceName,
          createdAt,
          lastSeenAt: createdAt,
          isCurrent: id === current.id,
        }));
    },

    async revokeCurrentSession(credentials) {
      const current = authenticateSession(store, credentials);
      deleteSessions((session) => session === current);
    },

    async revokeSession(credentials, sessionId) {
      const { account } = authenticateSession(store, credentials);
      deleteSessions((session) => session.account === account && session.id === sessionId);
    },

    async deleteAccount(credentials) {
      const { account } = authenticateSession(store, credentials);
      deleteSessions((session) => session.account === account);
      store.accountsByEmail.delete(account.email);
    },
  };
}
