import { randomUUID } from 'node:crypto';

import type { FileStore } from '@/lib/platform/file-store.types';

/** `createSource` returns the URI of a temporary file, as a picker does. */
export function createMemoryFileStore(): FileStore & { createSource(content: BlobPart): string } {
  const sources = new Map<string, Blob>();
  const files = new Map<string, Blob>();
  return {
    createSource(content) {
      const uri = `file:///cache/${randomUUID()}`;
      sources.set(uri, new Blob([content]));
      return uri;
    },
    inspectSource: async (uri) => ({ sizeBytes: sources.get(uri)!.size, mimeType: 'image/jpeg' }),
    copySource: async (uri, path) => void files.set(path, sources.get(uri)!),
    deleteSource: async (uri) => void sources.delete(uri),
    writeFile: async (path, bytes) => void files.set(path, new Blob([bytes.slice()])),
    readFile: async (path) => new Uint8Array(await files.get(path)!.arrayBuffer()),
    getUri: async (path) => (files.has(path) ? `file:///documents/${path}` : null),
    getUploadPart: async (path) => files.get(path)!,
    listPaths: async () => [...files.keys()],
    deleteFile: async (path) => void files.delete(path),
    deleteAllFiles: async () => files.clear(),
  };
}
