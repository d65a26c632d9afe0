import { type ReactNode, useState } from 'react';

import { getErrorMessage, hasStatus } from '@/lib/api/backend-error';
import type { AttachmentEntry } from '@/lib/attachments/queries';
import { useLocalFile } from '@/lib/attachments/useLocalFile';
import { showToast } from '@/lib/feedback/toast';
import { fileStore } from '@/lib/platform/file-store';
import { saveFile } from '@/lib/platform/save-file';
import { useAccount } from '@/lib/sync/useSyncClient';

import { formatFileDetails, KIND_NAMES } from './attachment-text';
import { AttachmentRow } from './AttachmentRow';
import { ImageViewer } from './ImageViewer';
import { VoicePlayer } from './VoicePlayer';

type Props = {
  attachment: AttachmentEntry;
  /** True for the one attachment of a task whose viewer or player is open. */
  isActive: boolean;
  onActiveChange: (isActive: boolean) => void;
};

const ACTIONS = {
  view: { actionName: 'View', icon: 'image-outline' },
  play: { actionName: 'Play', icon: 'play' },
  pause: { actionName: 'Pause', icon: 'pause' },
  open: { actionName: 'Open', icon: 'document-outline' },
} as const;

function getAction({ kind }: AttachmentEntry, isPlaying: boolean): keyof typeof ACTIONS {
  if (kind === 'voice') return isPlaying ? 'pause' : 'play';
  return kind === 'image' ? 'view' : 'open';
}

function explainMissingFile(isSignedIn: boolean, error: Error | null): string {
  if (!isSignedIn) return 'This file is not on this device. Sign in to download it.';
  if (hasStatus(error, 404)) return 'The device that added this file has not uploaded it yet.';
  return error ? getErrorMessage(error) : 'This file is still downloading.';
}

/** The row of an image, a voice memo or a document. */
export function FileRow({ attachment, isActive, onActiveChange }: Props): ReactNode {
  const { data: file, failureReason } = useLocalFile(attachment.id);
  const isSignedIn = useAccount() !== null;
  const [isPaused, setIsPaused] = useState(false);
  const title = attachment.name || KIND_NAMES[attachment.kind];
  const action = getAction(attachment, isActive && !isPaused);
  const deactivate = (): void => onActiveChange(false);

  async function openDocument(path: string): Promise<void> {
    try {
      const mimeType = attachment.mimeType || 'application/octet-stream';
      await saveFile({ name: title, mimeType, parts: [await fileStore.readFile(path)] });
    } catch {
      showToast({ message: 'The file could not be opened.', isError: true });
    }
  }

  function handlePress(): void {
    if (!file) return showToast({ message: explainMissingFile(isSignedIn, failureReason) });
    if (action === 'open') return void openDocument(file.path);
    setIsPaused(action === 'pause');
    onActiveChange(true);
  }

  return (
    <AttachmentRow
      {...ACTIONS[action]}
      attachment={attachment}
      title={title}
      details={formatFileDetails(attachment, { isSignedIn, hasDownloadFailed: !!failureReason })}
      imageUri={action === 'view' ? file?.uri : undefined}
      onPress={handlePress}
    >
      {isActive && file && attachment.kind === 'image' && (
        <ImageViewer uri={file.uri} title={title} onClose={deactivate} />
      )}
      {isActive && file && attachment.kind === 'voice' && (
        <VoicePlayer
          uri={file.uri}
          durationSec={attachment.durationSec || 1}
          isPaused={isPaused}
          onEnded={deactivate}
        />
      )}
    </AttachmentRow>
  );
}
