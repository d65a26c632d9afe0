import { getDocumentAsync } from 'expo-document-picker';

import type { PickedDocument } from './pick-document.types';

/** Resolves with null when the user cancels. Browsers require a call from a press handler. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset?.file) return null;
  const { name, uri, mimeType, file } = asset;
  const readBytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
  return { name, uri, mimeType, sizeBytes: file.size, readBytes };
}
