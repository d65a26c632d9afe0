import { randomUUID } from 'node:crypto';

import { createEmailAddress, createTaskOp, startTestServer } from '@test/api';

import { createSyncStore } from './store';
import { validateOps } from './validate-ops';
import { findOrCreateAccount } from '../accounts/service';

let server, store;
beforeAll(async () => {
  server = await startTestServer();
  store = createSyncStore(server.services.database);
});
afterAll(() => server.close());

function createVersions(count) {
  return validateOps(
    Array.from({ length: count }, () => createTaskOp()),
    randomUUID(),
  ).versions;
}

/** Creates an account with `recordCount` records, and returns the write that stored them. */
async function seedAccount(recordCount) {
  const { id: accountId } = await findOrCreateAccount(server.services, createEmailAddress());
  const state = await store.readState(accountId);
  const write = { accountId, state, versions: createVersions(recordCount), recordBytes: 0, now: 0 };
  await store.writeVersions(write);
  return write;
}

test('a write computed from an outdated state stores nothing', async () => {
  const firstWrite = await seedAccount(1);
  expect(await store.writeVersions({ ...firstWrite, versions: createVersions(2) })).toBe(false);
  expect((await store.readSnapshot(firstWrite.accountId, [], 0)).page).toHaveLength(1);
});

test('a lookup reads one row per key in an account that the table statistics do not cover', async () => {
  await seedAccount(2000);
  await server.services.database.execute('analyze records');
  const { accountId, versions } = await seedAccount(500);

  const rowsRead = await server.services.database.transaction(async (transaction) => {
    async function countRowsRead() {
      const { rows } = await transaction.execute(
        "select seq_tup_read + idx_tup_fetch as count from pg_stat_xact_user_tables where relname = 'records'",
      );
      return Number(rows[0].count);
    }
    const countBefore = await countRowsRead();
    await createSyncStore(transaction).readSnapshot(accountId, versions, versions.length);
    return (await countRowsRead()) - countBefore;
  });
  expect(rowsRead).toBe(versions.length);
});
