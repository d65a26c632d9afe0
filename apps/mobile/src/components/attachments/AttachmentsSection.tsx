import type { Attachment } from '@fernday/core/records';
import { truncateText } from '@fernday/core/text';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { RowGroup } from '@/components/ui/RowGroup';
import type { FileSource } from '@/lib/attachments/local-files';
import { requestPermission } from '@/lib/attachments/permissions';
import { type AttachmentEntry, listAttachments } from '@/lib/attachments/queries';
import { useFileAttacher } from '@/lib/attachments/useFileAttacher';
import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { useTheme } from '@/theme/ThemeProvider';

import { KIND_NAMES } from './attachment-text';
import { AttachmentPicker } from './AttachmentPicker';
import { AttachmentRow } from './AttachmentRow';
import { CameraSheet } from './CameraSheet';
import { FileRow } from './FileRow';
import { NoteSheet } from './NoteSheet';
import { VoiceRecorderSheet } from './VoiceRecorderSheet';

type OpenSheet = { name: 'note'; note?: Attachment } | { name: 'camera' | 'microphone' };

const NOTE_PREVIEW_LENGTH = 300;

export function AttachmentsSection({ taskId }: { taskId: string }): ReactNode {
  const { colors } = useTheme();
  const attacher = useFileAttacher(taskId);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [activeId, setActiveId] = useState<string | null>(null);
  const query = useLiveQuery({
    queryKey: ['attachments', taskId],
    tables: ['attachment', 'attachmentFile'],
    query: (orm) => listAttachments(orm, taskId),
  });
  const attachments = query.data ?? [];
  const closeSheet = (): void => setSheet(null);

  async function openCaptureSheet(name: 'camera' | 'microphone'): Promise<void> {
    setActiveId(null);
    if (await requestPermission(name)) setSheet({ name });
  }

  function attachCapture(source: FileSource): void {
    closeSheet();
    attacher.attachSource(source);
  }

  function renderRow(attachment: AttachmentEntry): ReactNode {
    return attachment.kind === 'note' ? (
      <AttachmentRow
        key={attachment.id}
        attachment={attachment}
        icon="reader-outline"
        actionName="Edit"
        title={truncateText(attachment.text ?? '', NOTE_PREVIEW_LENGTH).trim()}
        details={KIND_NAMES.note}
        onPress={() => setSheet({ name: 'note', note: attachment })}
      />
    ) : (
      <FileRow
        key={attachment.id}
        attachment={attachment}
        isActive={attachment.id === activeId}
        onActiveChange={(isActive) => setActiveId(isActive ? attachment.id : null)}
      />
    );
  }

  return (
    <Panel
      title="Attachments"
      action={
        attacher.isAttaching && <ActivityIndicator aria-label="Attaching" color={colors.accent} />
      }
    >
      {query.isError && <QueryStatus query={query} />}
      {attachments.length > 0 && <RowGroup>{attachments.map(renderRow)}</RowGroup>}
      <AttachmentPicker
        actions={{
          note: () => setSheet({ name: 'note' }),
          voice: () => void openCaptureSheet('microphone'),
          camera: () => void openCaptureSheet('camera'),
          image: attacher.chooseImages,
          file: attacher.chooseFile,
        }}
      />
      {sheet?.name === 'note' && (
        <NoteSheet taskId={taskId} note={sheet.note} onClose={closeSheet} />
      )}
      {sheet?.name === 'microphone' && (
        <VoiceRecorderSheet onCapture={attachCapture} onClose={closeSheet} />
      )}
      {sheet?.name === 'camera' && <CameraSheet onCapture={attachCapture} onClose={closeSheet} />}
    </Panel>
  );
}
