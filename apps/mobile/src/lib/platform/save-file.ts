import { shareAsync } from 'expo-sharing';

import { writeOutgoingFile } from './outgoing-files';
import type { OutgoingFile } from './save-file.types';

/** Opens the share sheet, and resolves when it closes. On Android, overlapping calls reject. */
export async function saveFile(file: OutgoingFile): Promise<void> {
  await shareAsync(writeOutgoingFile(file), { mimeType: file.mimeType, dialogTitle: file.name });
}
