import { noop, once } from 'es-toolkit';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { fileStore } from './file-store';
import type { PickedDocument } from './pick-document.types';
import { runWithSystemScreen } from './system-screen';

/** The picker's copy of an import or backup holds task text, and would outlast an erase. */
async function readAndDeleteFile(file: File): Promise<Uint8Array> {
  const bytes = await file.bytes();
  await fileStore.deleteSource(file.uri).catch(noop);
  return bytes;
}

/** Resolves with null when the user cancels. */
export async function pickDocument(): Promise<PickedDocument | null> {
  // There is no type filter, because Android providers report CSV and ICS under many MIME types.
  const [asset] = (await runWithSystemScreen(getDocumentAsync)).assets ?? [];
  if (!asset) return null;
  const { name, uri, mimeType } = asset;
  const file = new File(uri);
  const readBytes = once(() => readAndDeleteFile(file));
  return { name, uri, mimeType, sizeBytes: file.size, readBytes };
}
