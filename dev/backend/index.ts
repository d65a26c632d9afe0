import { randomUUID } from 'node:crypto';

import { type CreateSessionResponse, SYNC_LIMITS } from '@fernday/core';

import type { Backend } from '@/lib/api/backend';

import { createMemoryAccountBackend, type MemoryAccountBackend } from './accounts';
import { createMemoryAttachmentBackend } from './attachments';
import { createMemoryBackupBackend } from './backups';
import { createMemoryCalendarFeedBackend } from './calendar-feed';
import { addFaultInjection, type FaultControls } from './faults';
import { createMaintenance, type Maintenance } from './maintenance';
import type { MemoryStore } from './store';
import { createMemorySyncBackend } from './sync';

export * from './faults';

const SERVER_URL = 'https://fernday.test';

type MemoryBackend = Backend &
  FaultControls &
  Maintenance &
  Pick<MemoryAccountBackend, 'authorizeDevice'> & {
    /** Creates a session whatever fault is set. `email` defaults to a new account's address. */
    signIn(email?: string, deviceName?: string): Promise<CreateSessionResponse>;
  };

type MemoryBackendOptions = { getNow?: () => number; pageSize?: number };

/** Creates a backend that keeps everything in memory, and can delay, drop or refuse calls. */
export function createMemoryBackend(options: MemoryBackendOptions = {}): MemoryBackend {
  const { getNow = Date.now, pageSize = SYNC_LIMITS.recordsPerPage } = options;
  const store: MemoryStore = { getNow, accountsByEmail: new Map(), sessionsByToken: new Map() };
  const { authorizeDevice, ...accountBackend } = createMemoryAccountBackend(store);

  return {
    ...addFaultInjection({
      serverUrl: SERVER_URL,
      ...accountBackend,
      ...createMemoryAttachmentBackend(store, SERVER_URL),
      ...createMemoryBackupBackend(store),
      ...createMemoryCalendarFeedBackend(store, SERVER_URL),
      ...createMemorySyncBackend(store, pageSize),
    }),
    ...createMaintenance(store),
    authorizeDevice,
    signIn: (email = `${randomUUID()}@example.com`, deviceName = 'Test device') =>
      accountBackend.createSession(authorizeDevice(email, { deviceName })),
  };
}
