// Phone only: other apps receive a file by its URI, so it must be on disk under its visible name.
import { Directory, File, Paths } from 'expo-file-system';

import type { OutgoingFile } from './save-file.types';

/** Path separators, and characters that a file system or a URI parser treats specially. */
const RESERVED_CHARACTERS = /[\p{Cc}/\\:*?"<>|#%[\]^`{}]|^\./gu;

/** File systems allow 255 bytes, and a code point takes up to four. */
const MAX_NAME_LENGTH = 63;

export function getOutgoingDirectory(): Directory {
  return new Directory(Paths.cache, 'outgoing');
}

/** Keeps the end of a long name, which has the extension. */
function sanitizeFileName(name: string): string {
  return [...name].slice(-MAX_NAME_LENGTH).join('').replace(RESERVED_CHARACTERS, '_');
}

/** Returns the URI of the file. It stays in the cache, since the receiving app reads it later. */
export function writeOutgoingFile({ name, parts }: OutgoingFile): string {
  const file = new File(getOutgoingDirectory(), sanitizeFileName(name));
  file.create({ intermediates: true, overwrite: true });
  for (const part of parts) file.write(part, { append: true });
  return file.uri;
}
