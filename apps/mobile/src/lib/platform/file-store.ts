import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './file-store.types';
import { getOutgoingDirectory } from './outgoing-files';

function openDirectory(): Directory {
  const directory = new Directory(Paths.document, 'attachments');
  directory.create({ idempotent: true });
  return directory;
}

function getFile(path: string): File {
  return new File(openDirectory(), path);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const fileStore: FileStore = {
  async inspectSource(sourceUri) {
    const source = new File(sourceUri);
    return { sizeBytes: source.size, mimeType: source.type };
  },
  copySource: async (sourceUri, path) => new File(sourceUri).copy(getFile(path)),
  async deleteSource(sourceUri) {
    // A file outside the cache could be the user's original.
    if (sourceUri.startsWith(Paths.cache.uri)) deleteIfExists(new File(sourceUri));
  },
  async writeFile(path, bytes) {
    const file = getFile(path);
    file.create({ overwrite: true });
    file.write(bytes);
  },
  readFile: async (path) => getFile(path).bytes(),
  async getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
  async getUploadPart(path) {
    // Android refuses a part that has no type. The server detects the real one.
    return { uri: getFile(path).uri, name: path, type: 'application/octet-stream' };
  },
  async listPaths() {
    const entries = openDirectory().list();
    return entries.map((entry) => entry.name);
  },
  deleteFile: async (path) => deleteIfExists(getFile(path)),
  deleteAllFiles: async () => [openDirectory(), getOutgoingDirectory()].forEach(deleteIfExists),
};
