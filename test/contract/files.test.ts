import { randomBytes, randomUUID } from 'node:crypto';

import { DAY_MS } from '@fernday/core';

import { createSyncBody } from '@test/api';
import { createBackupArchive, createTaskRecords } from '@test/backup/backup-files';
import { BACKEND_HARNESSES } from '@test/sync/backend-harness';

const START_TIME = Date.parse('2027-03-01T12:00Z');

describe.each(BACKEND_HARNESSES)('$name', ({ startHarness }) => {
  const attachmentId = randomUUID();
  let harness, backend, session;
  beforeAll(async () => {
    harness = await startHarness();
    backend = harness.backend;
  });
  afterAll(() => harness.close());
  beforeEach(async () => {
    harness.setTime(START_TIME);
    session = await harness.signIn();
  });

  const uploadFile = (content) => backend.uploadFile(session, attachmentId, new Blob([content]));

  async function saveArchive(archive, query = {}) {
    const { cursor } = await backend.exchangeChanges(session, createSyncBody());
    return backend.saveBackup(session, archive, { cursor, allowSmaller: false, ...query });
  }

  const saveTasks = (taskCount, query?) =>
    saveArchive(createBackupArchive(createTaskRecords(taskCount)), query);

  test('returns the bytes of an upload', async () => {
    const bytes = randomBytes(100);
    await uploadFile(bytes);
    expect([...(await backend.downloadFile(session, attachmentId))]).toEqual([...bytes]);
  });

  test('stores a repeated upload once', async () => {
    expect(await uploadFile('pixels')).toEqual(await uploadFile('pixels'));
    expect(await backend.listFiles(session)).toEqual([attachmentId]);
  });

  test('refuses a file over 20 MB with its size', async () => {
    await expect(uploadFile(new Uint8Array(21 * 1024 * 1024))).rejects.toMatchObject({
      status: 413,
      message: expect.stringContaining('21 MB'),
    });
  });

  test("does not serve another account's file", async () => {
    await uploadFile('pixels');
    const download = backend.downloadFile(await harness.signIn(), attachmentId);
    await expect(download).rejects.toMatchObject({ status: 404, code: 'not_found' });
  });

  test('returns the bytes of a backup', async () => {
    const archive = createBackupArchive(createTaskRecords(2));
    const { day } = await saveArchive(archive);
    expect([...(await backend.downloadBackup(session, day))]).toEqual([...archive]);
  });

  test('lists a backup with its day, time, task count and size', async () => {
    const archive = createBackupArchive(createTaskRecords(2));
    await saveArchive(archive);
    expect(await backend.listBackups(session)).toEqual([
      { day: '2027-03-01', createdAt: expect.any(Number), taskCount: 2, sizeBytes: archive.length },
    ]);
  });

  test('keeps the last 7 daily backups, newest first', async () => {
    for (let dayNumber = 1; dayNumber <= 9; dayNumber++) {
      harness.setTime(START_TIME + dayNumber * DAY_MS);
      await saveTasks(dayNumber);
    }
    const backups = await backend.listBackups(session);
    expect(backups.map(({ taskCount }) => taskCount)).toEqual([9, 8, 7, 6, 5, 4, 3]);
  });

  test.each([
    ['backup_empty', () => saveTasks(0)],
    ['backup_smaller', () => saveTasks(4)],
    ['backup_stale', () => saveTasks(10, { cursor: 'unknown' })],
    ['invalid_backup', () => saveArchive(new Uint8Array([1, 2, 3]))],
    ['invalid_backup', () => saveArchive(createBackupArchive([{ entity: 'task' }]))],
  ])('refuses to displace a good backup with %s', async (code, saveBackup) => {
    await saveTasks(10);
    await expect(saveBackup()).rejects.toMatchObject({ code });
    expect(await backend.listBackups(session)).toMatchObject([{ taskCount: 10 }]);
  });

  test("replaces today's backup with a much smaller one after confirmation", async () => {
    await saveTasks(10);
    await saveTasks(4, { allowSmaller: true });
    expect(await backend.listBackups(session)).toMatchObject([{ taskCount: 4 }]);
  });

  test('accepts a request for an export', async () => {
    await expect(backend.sendExport(session)).resolves.toBeUndefined();
  });

  test('a deleted account leaves no file or backup to the next owner of its address', async () => {
    await Promise.all([uploadFile('pixels'), saveTasks(1)]);
    await backend.deleteAccount(session);
    const next = await harness.signIn(session.account.email);
    expect([await backend.listFiles(next), await backend.listBackups(next)]).toEqual([[], []]);
  });
});
