import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DAY_MS } from '@fernday/core';
import { sql } from 'drizzle-orm';

import {
  createDeleteOp,
  createOp,
  createSyncDevice,
  createTaskOp,
  signIn,
  startTestServer,
} from '@test/api';
import { postFile, putBackup } from '@test/api/transfers';
import { createBackupArchive, createTaskRecords } from '@test/backup/backup-files';

import { getAccountDirectory, getIncomingDirectory, listDirectory } from './paths';
import { deleteAccount } from '../accounts/service';

const taskOp = createTaskOp();
const attachmentOp = createOp('attachment', {
  taskId: taskOp.entityId,
  kind: 'file',
  createdAt: 1,
});
const attachmentId = attachmentOp.entityId;
const attachmentRecord = { entity: 'attachment', id: attachmentId, ...attachmentOp.payload };

let server, session;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  session = await signIn(server);
  await postFile(server, session, attachmentId, new Blob(['content']));
});

const pushOps = (...ops) => createSyncDevice(session).sync(ops);

/** Runs the purge `dayCount` days later, and returns the names of the account's files. */
async function purgeAfter(dayCount) {
  server.clock.advanceBy(dayCount * DAY_MS);
  await server.app.cleanup.runPurge();
  return listDirectory(getAccountDirectory(server.services, session.account.id));
}

/** Returns every table and directory in which the account's id or address appears. */
async function findAccountData() {
  const { database, filesDirectory } = server.services;
  const { id, email } = session.account;
  const tables = await database.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const locations = (await listDirectory(filesDirectory)).filter((name) => name === id);
  for (const { tablename } of tables.rows) {
    const { rowCount } = await database.execute(sql`
      select from ${sql.identifier(tablename)} entry
      where strpos(entry::text, ${id}) > 0 or strpos(entry::text, ${email}) > 0`);
    if (rowCount > 0) locations.push(tablename);
  }
  return locations;
}

test('keeps the file of a live attachment', async () => {
  await pushOps(taskOp, attachmentOp);
  expect(await purgeAfter(40)).toEqual([attachmentId]);
});

test('waits a week for the record of a new file', async () => {
  expect(await purgeAfter(6)).toEqual([attachmentId]);
  expect(await purgeAfter(2)).toEqual([]);
});

test.each([
  ['attachment', attachmentOp],
  ['task', taskOp],
])('keeps the file of a deleted %s until the tombstone is purged', async (_name, op) => {
  await pushOps(taskOp, attachmentOp);
  await pushOps(createDeleteOp(op));
  expect(await purgeAfter(29)).toEqual([attachmentId]);
  expect(await purgeAfter(2)).toEqual([]);
});

test('keeps a file for as long as a backup names it', async () => {
  await putBackup(server, session, createBackupArchive([attachmentRecord]));
  for (let backupCount = 1; backupCount <= 7; backupCount++) {
    expect(await purgeAfter(2)).toEqual([attachmentId]);
    await putBackup(server, session, createBackupArchive(createTaskRecords(1)));
  }
  expect(await purgeAfter(0)).toEqual([]);
});

test('deletes the partial file of an abandoned upload', async () => {
  const directory = getIncomingDirectory(server.services);
  await writeFile(path.join(directory, 'partial'), 'cont');
  await purgeAfter(2);
  expect(await listDirectory(directory)).toEqual([]);
});

test('deleting the account leaves no row or file of it', async () => {
  await pushOps(taskOp, attachmentOp);
  await putBackup(server, session, createBackupArchive([attachmentRecord]));
  await session.sendRequest('POST', '/exports');
  expect(await findAccountData()).toEqual(
    expect.arrayContaining([session.account.id, 'files', 'backups', 'records']),
  );

  await session.sendRequest('DELETE', '/account');
  expect(await findAccountData()).toEqual([]);
});

test('finishes an account deletion that was interrupted before its files', async () => {
  await deleteAccount(server.services, session.account.id);
  await purgeAfter(0);
  expect(await findAccountData()).toEqual([]);
});
