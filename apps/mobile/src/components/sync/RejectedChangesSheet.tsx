import type { Entity } from '@fernday/core/records';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDatabase } from '@/lib/db/DatabaseProvider';
import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { showErrorToast } from '@/lib/feedback/error-toast';
import { showToast } from '@/lib/feedback/toast';
import { formatCount } from '@/lib/format/quantities';
import {
  clearRejections,
  countRejectedOps,
  listRejectedOps,
  type RejectedOp,
} from '@/lib/sync/outbox-status';
import { useRejectedCount } from '@/lib/sync/useOutboxCounts';
import { useSyncClient } from '@/lib/sync/useSyncClient';

const MAX_ROW_COUNT = 30;

const ENTITY_LABELS: Record<Entity, string> = {
  task: 'Task',
  completion: 'Completing or reopening a task',
  subTask: 'Sub-task',
  attachment: 'Attachment',
  category: 'Category',
  tag: 'Tag',
  repeatRule: 'Repeat rule',
  reminder: 'Reminder',
  template: 'Template',
  replacedEdit: 'Replaced edit',
};

export function RejectedChangesSheet({ onClose }: { onClose: () => void }): ReactNode {
  const database = useDatabase();
  const { syncNow } = useSyncClient();
  const hiddenCount = useRejectedCount() - MAX_ROW_COUNT;
  const query = useLiveQuery({
    queryKey: ['rejectedOps'],
    tables: ['syncOp'],
    query: (orm) => listRejectedOps(orm, MAX_ROW_COUNT),
  });

  async function retryRejectedOps(): Promise<void> {
    await database.write(clearRejections);
    await syncNow();
    const rejectedCount = await database.read(countRejectedOps);
    showToast(
      rejectedCount === 0
        ? { message: 'Everything is synced' }
        : {
            message: `The server still refuses ${formatCount(rejectedCount, 'change')}.`,
            isError: true,
          },
    );
  }
  const retry = useMutation({
    mutationFn: retryRejectedOps,
    onError: showErrorToast,
    onSettled: onClose,
  });

  return (
    <Sheet
      title="Changes not synced"
      onClose={onClose}
      footer={<Button label="Try again" isBusy={retry.isPending} onPress={() => retry.mutate()} />}
    >
      <Text variant="detail" color="quiet">
        The server refused these changes. They are safe on this device, and everything else still
        syncs.
      </Text>
      {query.data ? (
        <RowGroup>
          {query.data.map((op) => (
            <Row
              key={op.record.opId}
              label={describeRecord(op)}
              isTaskTitle
              description={op.reason}
            />
          ))}
          {hiddenCount > 0 && <Row label={`And ${formatCount(hiddenCount, 'other change')}`} />}
        </RowGroup>
      ) : (
        <QueryStatus query={query} />
      )}
    </Sheet>
  );
}

function describeRecord({ entity, record }: RejectedOp): string {
  const name = ('title' in record && record.title) || ('name' in record && record.name);
  return name ? `${ENTITY_LABELS[entity]}: ${name}` : ENTITY_LABELS[entity];
}
