import { createMemoryBackend, dropRequest, dropResponse, refuseRequest } from '@dev/backend';
import { waitUntil } from '@test/api/wait';
import { createFileDevice } from '@test/backup/file-device';

import { listAttachments } from './queries';
import { startUploadQueue } from './upload-queue';
import { retryUpload, uploadDueFiles } from './uploads';

let backend, session, device, taskId, attachmentId, stopQueue;
beforeEach(async () => {
  backend = createMemoryBackend();
  session = await backend.signIn();
  device = await createFileDevice(backend, session);
  taskId = await device.database.addTask();
  attachmentId = await device.attachImage(taskId, 'pixels');
});
afterEach(() => stopQueue?.());

async function getUploadState() {
  const [attachment] = await device.database.read((orm) => listAttachments(orm, taskId));
  return attachment.uploadState;
}

/** Runs the queue until the file is uploaded or failed, and returns the delays in between. */
async function exhaustRetries() {
  const delayMs = await uploadDueFiles(device);
  if ((await getUploadState()) !== 'uploading') return [];
  device.database.clock.advanceBy(delayMs);
  return [delayMs, ...(await exhaustRetries())];
}

async function expectUpload(credentials = session) {
  await waitUntil(async () => (await backend.listFiles(credentials)).length > 0);
  expect(Buffer.from(await backend.downloadFile(credentials, attachmentId)).toString()).toBe(
    'pixels',
  );
}

test('an unreachable server leaves the file uploading', async () => {
  backend.setFault(dropRequest);
  await uploadDueFiles(device);
  expect(await getUploadState()).toBe('uploading');
});

test('backs off, and fails after the fifth attempt', async () => {
  backend.setFault(dropRequest);
  expect(await exhaustRetries()).toEqual([2000, 4000, 8000, 16_000]);
  expect(await getUploadState()).toBe('failed');
});

test('a failed upload succeeds by itself once the server accepts it', async () => {
  backend.queueFaults(...Array(5).fill(refuseRequest(507)));
  await exhaustRetries();
  device.database.clock.advanceBy(await uploadDueFiles(device));
  await uploadDueFiles(device);
  expect(await getUploadState()).toBe('uploaded');
});

test('waits for as long as the server asks', async () => {
  backend.queueFaults(refuseRequest(429, 60_000));
  expect(await exhaustRetries()).toEqual([60_000]);
});

test('does not repeat an upload that the server refused for its size', async () => {
  backend.setFault(refuseRequest(413));
  expect([await uploadDueFiles(device), await getUploadState()]).toEqual([null, 'failed']);
});

test('repeats an upload whose reply was lost', async () => {
  backend.queueFaults(dropResponse);
  await exhaustRetries();
  expect(await getUploadState()).toBe('uploaded');
});

test('a failed upload can be retried', async () => {
  backend.queueFaults(refuseRequest(403));
  await exhaustRetries();
  await device.database.write((transaction) => retryUpload(transaction, attachmentId));
  await exhaustRetries();
  expect(await getUploadState()).toBe('uploaded');
});

test('does not upload a removed attachment', async () => {
  await device.database.write((transaction) =>
    transaction.deleteRecords('attachment', [attachmentId]),
  );
  await uploadDueFiles(device);
  expect(await backend.listFiles(session)).toEqual([]);
});

describe('the running queue', () => {
  test('resumes a failed upload on reconnect', async () => {
    backend.queueFaults(refuseRequest(403));
    stopQueue = startUploadQueue(device);
    await waitUntil(async () => (await getUploadState()) === 'failed');
    device.client.setConnected(false);
    device.client.setConnected(true);
    await expectUpload();
  });

  test('resumes after a restart', async () => {
    backend.queueFaults(dropRequest);
    await uploadDueFiles(device);
    device.restartApp();
    stopQueue = startUploadQueue(device);
    await device.client.session.load();
    await expectUpload();
  });

  test('uploads a file that was added while signed out after sign-in', async () => {
    device = await createFileDevice(backend);
    stopQueue = startUploadQueue(device);
    attachmentId = await device.attachImage(await device.database.addTask(), 'pixels');
    await device.signIn(session);
    await expectUpload();
  });

  test('uploads a file again for an account that lacks it', async () => {
    stopQueue = startUploadQueue(device);
    await waitUntil(async () => (await getUploadState()) === 'uploaded');
    await device.client.session.signOut('keep');
    const otherSession = await backend.signIn();
    await device.signIn(otherSession, 'keep');
    await expectUpload(otherSession);
  });
});
