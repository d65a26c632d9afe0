import { rm } from 'node:fs/promises';
import path from 'node:path';

import { DAY_MS } from '@fernday/core/dates';
import { noop } from 'es-toolkit';

import { createHttpBackend } from '@/lib/api/backend';
import { deletePurgedFiles } from '@/lib/attachments/file-cleanup';
import { listAttachments } from '@/lib/attachments/queries';
import { queueMissingUploads, uploadDueFiles } from '@/lib/attachments/uploads';
import { tasks } from '@/lib/db/schema';
import { purgeExpiredRecords } from '@/lib/sync/purge';
import { IS_LIVE } from '@/lib/tasks/conditions';
import { deleteTasks } from '@/lib/tasks/delete-tasks';
import { listReminders } from '@/lib/tasks/queries';
import { signIn, startTestServer, waitUntil } from '@test/api';
import { createFileDevice } from '@test/backup/file-device';

import { createArchiveSource, createJsonSource } from './archive';
import { startAutomaticBackup } from './automatic-backup';
import { restoreBackup } from './restore-backup';
import { lastBackupAt, uploadBackup, uploadBackupIfDue } from './upload-backup';

let server, backend, session, phone, tablet;
beforeAll(async () => {
  server = await startTestServer();
  backend = createHttpBackend(server.url);
});
afterAll(() => server.close());
beforeEach(async () => {
  [phone, tablet] = [await createFileDevice(backend), await createFileDevice(backend)];
  server.clock.setTime(phone.database.clock.getNow());
  session = await signIn(server);
  await Promise.all([phone.signIn(session), tablet.signIn(session)]);
});

function advanceDays(dayCount) {
  for (const { clock } of [server, phone.database, tablet.database])
    clock.advanceBy(dayCount * DAY_MS);
}

async function syncBothDevices() {
  for (const device of [phone, tablet, phone]) await device.client.syncNow();
}

const listTaskCounts = async () =>
  (await backend.listBackups(session)).map(({ taskCount }) => taskCount);

async function describeTasks(device) {
  const { read } = device.database;
  const rows = await read((orm) => orm.select().from(tasks).where(IS_LIVE).orderBy(tasks.title));
  return Promise.all(
    rows.map(async ({ id, title }) => {
      const reminders = await read((orm) => listReminders(orm, [id]));
      const attachments = await read((orm) => listAttachments(orm, id));
      return {
        title,
        reminders: reminders.map(({ offsetMin }) => ({ offsetMin })),
        images: await Promise.all(attachments.map((image) => device.readAttachment(image.id))),
      };
    }),
  );
}

test.each([
  ["yesterday's backup", 0],
  ['a backup that outlived their tombstones', 31],
])('ten deleted tasks come back on two devices from %s', async (_name, laterDayCount) => {
  const expectedTasks = Array.from({ length: 10 }, (_, index) => ({
    title: `Task ${index}`,
    reminders: [{ offsetMin: index }],
    images: [`Image ${index}`],
  }));
  const taskIds = [];
  for (const { images, ...draft } of expectedTasks) {
    taskIds.push(await phone.database.addTask({ ...draft, dueDate: '2027-06-01' }));
    await phone.attachImage(taskIds.at(-1), images[0]);
  }
  await uploadDueFiles(phone);
  await uploadBackupIfDue(phone);
  await syncBothDevices();

  advanceDays(1);
  await tablet.database.write((transaction) => deleteTasks(transaction, taskIds));
  await tablet.database.addTask({ title: 'Added after the backup' });
  await syncBothDevices();
  advanceDays(laterDayCount);
  await server.app.cleanup.runPurge();
  await phone.database.write(purgeExpiredRecords);
  await deletePurgedFiles(phone);

  const source = createArchiveSource(await backend.downloadBackup(session, '2027-01-07'));
  await phone.client.syncNow();
  await phone.database.write((transaction) => restoreBackup(transaction, source, noop));
  await syncBothDevices();

  expect(await describeTasks(phone)).toEqual(expectedTasks);
  expect(await describeTasks(tablet)).toEqual(expectedTasks);
});

test('a finished sync starts the daily backup', async () => {
  const stopAutomaticBackup = startAutomaticBackup(phone, 0);
  await phone.database.addTask();
  await phone.client.syncNow();
  await waitUntil(async () => (await phone.database.read(lastBackupAt.read)) !== null);
  stopAutomaticBackup();
  expect(await listTaskCounts()).toEqual([1]);
});

test('two devices make one automatic backup a day', async () => {
  for (let dayIndex = 0; dayIndex < 2; dayIndex++) {
    for (const device of [phone, tablet, phone]) {
      await device.database.addTask();
      await device.client.syncNow();
      await uploadBackupIfDue(device);
    }
    advanceDays(1);
  }
  expect(await listTaskCounts()).toEqual([4, 1]);
});

test('a new empty device displaces no backup', async () => {
  await phone.database.addTask();
  await uploadBackup(phone);
  advanceDays(1);
  await uploadBackup(tablet);
  expect(await backend.listBackups(session)).toMatchObject([{ day: '2027-01-07', taskCount: 1 }]);
});

test('the backup that the server mails can be restored', async () => {
  const draft = { title: 'Café', reminders: [{ offsetMin: 5 }] };
  await phone.database.addTask(draft);
  await phone.client.syncNow();
  await backend.sendExport(session);

  const source = createJsonSource(server.smtp.messages.at(-1).attachments[1].content);
  await tablet.database.write((transaction) => restoreBackup(transaction, source, noop));
  expect(await describeTasks(tablet)).toMatchObject([draft]);
});

test('a server that lost its files gets them from any device with a copy', async () => {
  const attachmentId = await phone.attachImage(await phone.database.addTask(), 'pixels');
  await uploadDueFiles(phone);
  await syncBothDevices();
  await tablet.readAttachment(attachmentId);
  await rm(path.join(server.services.filesDirectory, session.account.id), { recursive: true });

  await queueMissingUploads(tablet);
  await uploadDueFiles(tablet);
  expect(await backend.listFiles(session)).toEqual([attachmentId]);
});
