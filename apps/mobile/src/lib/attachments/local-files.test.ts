import { DAY_MS } from '@fernday/core/dates';

import { purgeExpiredRecords } from '@/lib/sync/purge';
import { deleteTasks } from '@/lib/tasks/delete-tasks';
import { createMemoryBackend, dropRequest } from '@dev/backend';
import { createFileDevice } from '@test/backup/file-device';
import { createTestClock } from '@test/device/test-database';

import { deletePurgedFiles, reconcileFileStore, startFileCleanup } from './file-cleanup';
import { listAttachments } from './queries';
import { uploadDueFiles } from './uploads';

let backend, session, device, taskId, attachmentId;
beforeEach(async () => {
  backend = createMemoryBackend({ getNow: createTestClock().getNow });
  session = await backend.signIn();
  device = await createFileDevice(backend, session);
  taskId = await device.database.addTask();
  attachmentId = await device.attachImage(taskId, 'pixels');
  await uploadDueFiles(device);
});

async function createSecondDevice() {
  const secondDevice = await createFileDevice(backend, session);
  await device.client.syncNow();
  await secondDevice.client.syncNow();
  return secondDevice;
}

async function countFilesAfter(dayCount) {
  device.database.clock.advanceBy(dayCount * DAY_MS);
  await device.database.write(purgeExpiredRecords);
  await deletePurgedFiles(device);
  return (await device.fileStore.listPaths()).length;
}

test('refuses a file over 20 MB with its size', async () => {
  await expect(device.attachImage(taskId, new Uint8Array(21 * 1024 * 1024))).rejects.toThrow(
    'That file is 21 MB. An attachment can be up to 20 MB.',
  );
});

test('adds no attachment when its file cannot be stored', async () => {
  jest.spyOn(device.fileStore, 'copySource').mockRejectedValue(new Error('ENOSPC'));
  await expect(device.attachImage(taskId, 'more')).rejects.toThrow('ENOSPC');
  expect(await device.database.read((orm) => listAttachments(orm, taskId))).toHaveLength(1);
});

test('a second device keeps its download for offline use', async () => {
  const secondDevice = await createSecondDevice();
  await secondDevice.readAttachment(attachmentId);
  backend.setFault(dropRequest);
  expect(await secondDevice.readAttachment(attachmentId)).toBe('pixels');
});

test('an incomplete download is not kept', async () => {
  const secondDevice = await createSecondDevice();
  backend.queueFaults(async () => Buffer.from('pix'));
  await expect(secondDevice.readAttachment(attachmentId)).rejects.toThrow('does not match');
  expect(await secondDevice.readAttachment(attachmentId)).toBe('pixels');
});

test('a file that is missing from the device is downloaded again', async () => {
  await device.fileStore.deleteAllFiles();
  await reconcileFileStore(device);
  expect(await device.readAttachment(attachmentId)).toBe('pixels');
});

test('a file that no attachment names is deleted', async () => {
  await device.fileStore.writeFile('orphan.jpg', new Uint8Array(1));
  await reconcileFileStore(device);
  expect(await device.fileStore.listPaths()).toEqual([`${attachmentId}.jpg`]);
});

test('a file stays for as long as its task is in Trash', async () => {
  await device.database.write((transaction) => deleteTasks(transaction, [taskId]));
  await device.client.syncNow();
  expect([await countFilesAfter(29), await countFilesAfter(2)]).toEqual([1, 0]);
});

test('signing out with erase deletes the files', async () => {
  const stopCleanup = startFileCleanup(device);
  await device.client.session.signOut('erase');
  stopCleanup();
  expect(await device.fileStore.listPaths()).toEqual([]);
});
