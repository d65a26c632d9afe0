import { randomUUID } from 'node:crypto';

import { SYNC_LIMITS } from '@fernday/core';

import { createEmailAddress, createTaskOp, startTestServer } from '@test/api';
import { countRowsRead } from '@test/api/rows-read';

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

test('a page reads only its own rows before the table has statistics', async () => {
  const { accountId } = await seedAccount(10 * SYNC_LIMITS.recordsPerPage);
  const rowsRead = await countRowsRead(server.services.database, (transaction) =>
    createSyncStore(transaction).readSnapshot(accountId, [], 0),
  );
  // The window function reads one row ahead.
  expect(rowsRead).toBeLessThanOrEqual(SYNC_LIMITS.recordsPerPage + 1);
});

test('tabs, line feeds and backslashes in a payload survive a write and a read', async () => {
  const write = await seedAccount(0);
  const ops = ['a\tb\nc\\n"d"', '\r\n\u2028'].map((notes) => createTaskOp({ notes }));
  await store.writeVersions({ ...write, versions: validateOps(ops, randomUUID()).versions });

  const { page } = await store.readSnapshot(write.accountId, [], 0);
  expect(page.map(({ payloadJson }) => JSON.parse(payloadJson))).toMatchObject(
    ops.map(({ payload }) => payload),
  );
});

test('a lookup reads one row per key in an account that the table statistics do not cover', async () => {
  await seedAccount(2000);
  await server.services.database.execute('analyze records');
  const { accountId, versions } = await seedAccount(500);

  const rowsRead = await countRowsRead(server.services.database, (transaction) =>
    createSyncStore(transaction).readSnapshot(accountId, versions, versions.length),
  );
  expect(rowsRead).toBe(versions.length);
});
