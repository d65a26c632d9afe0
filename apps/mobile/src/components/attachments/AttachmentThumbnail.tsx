import type { ReactNode } from 'react';

import { useLocalFile } from '@/lib/attachments/useLocalFile';

import { AttachmentTile } from './AttachmentTile';

export function AttachmentThumbnail({ attachmentId }: { attachmentId: string }): ReactNode {
  return <AttachmentTile icon="image-outline" imageUri={useLocalFile(attachmentId).data?.uri} />;
}
