import { getFeedPath } from '@fernday/core/calendar-feed';

import type { CalendarFeedBackend } from '@/lib/api/calendar-feed';

import { authenticateSession, type MemoryAccount, type MemoryStore } from './store';
import { generateToken } from '../../apps/api/src/accounts/tokens';

/** Manages links only: nothing serves their URLs. */
export function createMemoryCalendarFeedBackend(
  store: MemoryStore,
  serverUrl: string,
): CalendarFeedBackend {
  const createdAtByAccount = new WeakMap<MemoryAccount, number>();
  return {
    async getFeedStatus(credentials) {
      const { account } = authenticateSession(store, credentials);
      return { createdAt: createdAtByAccount.get(account) ?? null };
    },

    async createFeedLink(credentials) {
      const createdAt = store.getNow();
      createdAtByAccount.set(authenticateSession(store, credentials).account, createdAt);
      return { url: serverUrl + getFeedPath(generateToken()), createdAt };
    },

    async revokeFeedLink(credentials) {
      createdAtByAccount.delete(authenticateSession(store, credentials).account);
    },
  };
}
