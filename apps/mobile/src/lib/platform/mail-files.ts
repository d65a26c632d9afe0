import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import type { MailDelivery, MailDraft } from './mail-files.types';
import { writeOutgoingFile } from './outgoing-files';
import { saveFile } from './save-file';
import { runWithSystemScreen } from './system-screen';

/** Opens a mail draft. Without a mail account, it opens the share sheet for each file in turn. */
export async function mailFiles({ subject, body, files }: MailDraft): Promise<MailDelivery> {
  if (await isAvailableAsync()) {
    const attachments = files.map(writeOutgoingFile);
    await runWithSystemScreen(() => composeAsync({ subject, body, attachments }));
    return 'draft';
  }
  for (const file of files) await saveFile(file);
  return 'shareSheet';
}
