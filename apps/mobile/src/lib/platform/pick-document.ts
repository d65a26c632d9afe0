import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedDocument } from './pick-document.types';
import { runWithSystemScreen } from './system-screen';

/** Resolves with null when the user cancels. */
export async function pickDocument(): Promise<PickedDocument | null> {
  // There is no type filter, because Android providers report CSV and ICS under many MIME types.
  const [asset] = (await runWithSystemScreen(getDocumentAsync)).assets ?? [];
  if (!asset) return null;
  const { name, uri, mimeType } = asset;
  const file = new File(uri);
  return { name, uri, mimeType, sizeBytes: file.size, readBytes: () => file.bytes() };
}
