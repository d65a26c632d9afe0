import { formatFileSize } from '@fernday/core/attachments';
import type { Attachment, UploadState } from '@fernday/core/records';

import type { AttachmentEntry } from '@/lib/attachments/queries';

type TransferState = { isSignedIn: boolean; hasDownloadFailed: boolean };

export const KIND_NAMES: Record<Attachment['kind'], string> = {
  note: 'Note',
  voice: 'Voice memo',
  image: 'Photo',
  file: 'File',
};

const UPLOAD_STATE_NAMES: Record<UploadState, string> = {
  local: 'Uploading',
  uploading: 'Uploading',
  uploaded: 'Uploaded',
  failed: 'Upload failed',
};

/** Returns "0:07" or "10:00". */
export function formatElapsedTime(totalSec: number): string {
  const seconds = String(Math.floor(totalSec % 60)).padStart(2, '0');
  return `${Math.floor(totalSec / 60)}:${seconds}`;
}

function formatTransferState(
  { uploadState }: AttachmentEntry,
  { isSignedIn, hasDownloadFailed }: TransferState,
): string {
  if (uploadState) return isSignedIn ? UPLOAD_STATE_NAMES[uploadState] : 'On this device';
  if (!isSignedIn) return 'Not on this device';
  return hasDownloadFailed ? 'Waiting to download' : 'Downloading';
}

/** Returns "240 KB · Uploaded". A voice memo has its length in place of the size. */
export function formatFileDetails(
  attachment: AttachmentEntry,
  transferState: TransferState,
): string {
  const { durationSec, sizeBytes } = attachment;
  const extent = durationSec === null ? formatFileSize(sizeBytes) : formatElapsedTime(durationSec);
  return `${extent} · ${formatTransferState(attachment, transferState)}`;
}
