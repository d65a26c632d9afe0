import type { OutgoingFile } from './save-file.types';

export type MailDraft = { subject: string; body: string; files: readonly OutgoingFile[] };

export type MailDelivery = 'draft' | 'shareSheet' | 'download';
