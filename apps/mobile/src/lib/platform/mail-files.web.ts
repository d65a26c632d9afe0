import type { MailDelivery, MailDraft } from './mail-files.types';
import { saveFile } from './save-file';

/** A `mailto:` link cannot carry attachments, so the files are downloaded. */
export async function mailFiles({ files }: MailDraft): Promise<MailDelivery> {
  for (const file of files) await saveFile(file);
  return 'download';
}
