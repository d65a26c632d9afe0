import type { ReactNode } from 'react';

export function AttachmentThumbnail(_: { attachmentId: string }): ReactNode {
  return null;
}
