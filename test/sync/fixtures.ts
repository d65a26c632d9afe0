import { DAY_MS, type Entity } from '@fernday/core';

import { selectRecords } from '@/lib/db/rows';
import { syncOps } from '@/lib/db/schema';
import type { RecordPatch } from '@/lib/db/transaction';
import { deleteTasks } from '@/lib/tasks/delete-tasks';
import { createMemoryBackend } from '@dev/backend';

import { createTestDevice, type TestDevice } from './test-device';
import { createSyncBody } from '../api/sync-device';
import { createTestClock } from '../device/test-database';

export const EMAIL = 'planner@example.com';

/** Creates an in-memory backend and two devices signed in to one account, all on one clock. */
export async function createSyncFixture({ pageSize }: { pageSize?: number } = {}) {
  const clock = createTestClock();
  const backend = createMemoryBackend({ getNow: clock.getNow, pageSize });

  async function addDevice(options: Parameters<typeof createTestDevice>[1] = {}) {
    const device = await createTestDevice(backend, { clock, ...options });
    await device.signIn(await backend.signIn(EMAIL));
    return device;
  }
  const deviceA = await addDevice();
  const deviceB = await addDevice();

  return {
    clock,
    backend,
    deviceA,
    deviceB,
    addDevice,
    /** Creates a task that both devices and the server have. */
    async addSharedTask(draft = {}) {
      const taskId = await deviceA.database.addTask({ title: 'Original', ...draft });
      await syncDevices(deviceA, deviceB);
      clock.advanceBy(1000);
      return taskId;
    },
    /** Advances the clock, then runs the server's purge. */
    skipDays(dayCount: number) {
      clock.advanceBy(dayCount * DAY_MS);
      backend.purgeExpiredRecords();
    },
    /** Sends `ops` from a device without a database, and resolves with all other records. */
    async exchangeOps(ops = [], email = EMAIL) {
      const session = await backend.signIn(email);
      return (await backend.exchangeChanges(session, { ...createSyncBody(), ops })).records;
    },
  };
}

/** Syncs the devices one after another. */
export async function syncDevices(...devices: TestDevice[]) {
  for (const device of devices) await device.client.syncNow();
}

export function editTask({ database }: TestDevice, patch: RecordPatch<'task'>) {
  return database.write((transaction) => transaction.updateRecords('task', [patch]));
}

export function deleteTask({ database }: TestDevice, taskId: string) {
  return database.write((transaction) => deleteTasks(transaction, [taskId]));
}

/** Includes tombstones. */
export function listRecords<E extends Entity>({ database }: TestDevice, entity: E) {
  return database.read((orm) => selectRecords(orm, entity, undefined));
}

/** Returns the sorted titles of the live tasks or sub-tasks. */
export async function listTitles(device: TestDevice, entity: 'task' | 'subTask' = 'task') {
  const records = await listRecords(device, entity);
  return records.flatMap(({ title, deletedAt }) => (deletedAt === null ? [title] : [])).sort();
}

export function countOps({ database }: TestDevice) {
  return database.read((orm) => orm.$count(syncOps));
}
