import { TOMBSTONE_RETENTION_DAYS } from '@fernday/core/constants';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import type { RestorePreview } from '@/lib/backup/preview-restore';
import { formatCount } from '@/lib/format/quantities';
import { useTimestampFormatter } from '@/lib/format/useTimestampFormatter';

type Props = {
  preview: RestorePreview;
  isSignedIn: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function RestoreConfirmation({
  preview,
  isSignedIn,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const formatTimestamp = useTimestampFormatter();
  const { returningTaskCount, changedTaskCount, removedTaskCount, otherChangeCount } = preview;

  if (returningTaskCount + changedTaskCount + removedTaskCount + otherChangeCount === 0) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title="Nothing to restore"
        message="Your tasks already match this backup."
        action={{ label: 'Choose another', onPress: onCancel }}
      />
    );
  }
  return (
    <>
      <Text variant="bodyStrong">Backup made: {formatTimestamp(preview.createdAt)}</Text>
      <RowGroup>
        <Row
          icon="arrow-undo-outline"
          label={`${formatCount(returningTaskCount, 'task')} will come back`}
        />
        <Row icon="create-outline" label={`${formatCount(changedTaskCount, 'task')} will change`} />
        <Row
          icon="trash-outline"
          label={`${formatCount(removedTaskCount, 'task')} will be removed`}
          isDestructive={removedTaskCount > 0}
        />
        {otherChangeCount > 0 && (
          <Row
            icon="pricetags-outline"
            label={formatCount(otherChangeCount, 'other change')}
            description="To categories, tags, templates or repeats"
          />
        )}
      </RowGroup>
      <Text variant="detail" color="quiet">
        {isSignedIn && 'Every device on your account will change. '}
        You can undo this in Settings for {TOMBSTONE_RETENTION_DAYS} days.
      </Text>
      <Button label="Restore this backup" onPress={onConfirm} />
      <Button variant="text" label="Cancel" onPress={onCancel} />
    </>
  );
}
