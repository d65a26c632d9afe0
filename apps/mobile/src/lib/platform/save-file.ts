import { shareAsync } from 'expo-sharing';

import { writeOutgoingFile } from './outgoing-files';
import type { OutgoingFile } from './save-file.types';
import { runWithSystemScreen } from './system-screen';

/** Opens the share sheet, and resolves when it closes. On Android, overlapping calls reject. */
export async function saveFile(file: OutgoingFile): Promise<void> {
  const uri = writeOutgoingFile(file);
  await runWithSystemScreen(() =>
    shareAsync(uri, { mimeType: file.mimeType, dialogTitle: file.name }),
  );
}
