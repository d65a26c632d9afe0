import type { CreateSessionResponse } from '@fernday/core/contract';

import type { Backend } from '@/lib/api/backend';
import { attachFile, ensureLocalFile } from '@/lib/attachments/local-files';
import { createTestDevice } from '@test/sync/test-device';

import { createMemoryFileStore } from './memory-file-store';

/** A test device with a file store. It serves as an `AttachmentContext` and a `BackupContext`. */
export async function createFileDevice(backend: Backend, session?: CreateSessionResponse) {
  const fileStore = createMemoryFileStore();
  const device = Object.assign(await createTestDevice(backend), { fileStore });
  if (session) await device.signIn(session);

  return Object.assign(device, {
    attachImage: (taskId: string, content: BlobPart) =>
      attachFile(device, taskId, {
        kind: 'image',
        uri: fileStore.createSource(content),
        name: null,
      }),
    async readAttachment(attachmentId: string) {
      const path = await ensureLocalFile(device, attachmentId);
      return Buffer.from(await fileStore.readFile(path)).toString();
    },
  });
}
