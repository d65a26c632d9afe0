import { clear, createStore, del, get, keys, set } from 'idb-keyval';

import type { FileStore } from './file-store.types';

/**
 * A blob URL has this app's origin, so a blob takes its type from this list and never from a
 * record. HTML or SVG therefore cannot run, even when its URL is opened in a tab.
 */
const MIME_TYPES_BY_EXTENSION: Record<string, string> = {
  jpg: 'image/jpeg',
  m4a: 'audio/mp4',
  ogg: 'audio/ogg',
  webm: 'audio/webm',
};

const store = createStore('fernday-attachments', 'files');
const urisByPath = new Map<string, string>();

function findBytes(path: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
  return get(path, store);
}

async function readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await findBytes(path);
  if (!bytes) throw new Error(`No file is stored at path ${path}.`);
  return bytes;
}

function createBlob(path: string, bytes: Uint8Array<ArrayBuffer>): Blob {
  const [, extension = ''] = path.split('.');
  return new Blob([bytes], {
    type: MIME_TYPES_BY_EXTENSION[extension] ?? 'application/octet-stream',
  });
}

function revokeUri(path: string): void {
  const uri = urisByPath.get(path);
  if (uri) URL.revokeObjectURL(uri);
  urisByPath.delete(path);
}

export const fileStore: FileStore = {
  async inspectSource(sourceUri) {
    const blob = await (await fetch(sourceUri)).blob();
    return { sizeBytes: blob.size, mimeType: blob.type };
  },
  async copySource(sourceUri, path) {
    const response = await fetch(sourceUri);
    await set(path, new Uint8Array(await response.arrayBuffer()), store);
  },
  deleteSource: async (sourceUri) => URL.revokeObjectURL(sourceUri),
  writeFile: (path, bytes) => set(path, bytes, store),
  readFile: readBytes,
  async getUri(path) {
    if (!urisByPath.has(path)) {
      const bytes = await findBytes(path);
      if (bytes) urisByPath.set(path, URL.createObjectURL(createBlob(path, bytes)));
    }
    return urisByPath.get(path) ?? null;
  },
  getUploadPart: async (path) => createBlob(path, await readBytes(path)),
  listPaths: () => keys<string>(store),
  async deleteFile(path) {
    revokeUri(path);
    await del(path, store);
  },
  async deleteAllFiles() {
    [...urisByPath.keys()].forEach(revokeUri);
    await clear(store);
  },
};
