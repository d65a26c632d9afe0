import {
  type CreateSessionRequest,
  type CreateSessionResponse,
  createSessionResponseSchema,
  type DeviceSession,
  sessionListSchema,
} from '@fernday/core/contract';
import { z } from 'zod';

import type { Credentials, HttpClient } from './http-client';

export type AccountBackend = {
  createSession(request: CreateSessionRequest): Promise<CreateSessionResponse>;
  listSessions(credentials: Credentials): Promise<DeviceSession[]>;
  revokeCurrentSession(credentials: Credentials): Promise<void>;
  revokeSession(credentials: Credentials, sessionId: string): Promise<void>;
  deleteAccount(credentials: Credentials): Promise<void>;
};

export function createAccountBackend({ sendRequest }: HttpClient): AccountBackend {
  async function deleteResource(credentials: Credentials, url: string): Promise<void> {
    await sendRequest({ method: 'DELETE', url, credentials }, z.literal(''));
  }

  return {
    createSession: (data) =>
      sendRequest({ method: 'POST', url: '/auth/session', data }, createSessionResponseSchema),
    async listSessions(credentials) {
      const list = await sendRequest({ url: '/account/sessions', credentials }, sessionListSchema);
      return list.sessions;
    },
    revokeCurrentSession: (credentials) => deleteResource(credentials, '/auth/session'),
    revokeSession: (credentials, sessionId) =>
      deleteResource(credentials, `/account/sessions/${sessionId}`),
    deleteAccount: (credentials) => deleteResource(credentials, '/account'),
  };
}
