import { type ReactNode, useState } from 'react';

import { RejectedChangesSheet } from '@/components/sync/RejectedChangesSheet';
import { Panel } from '@/components/ui/Panel';
import { Row, type RowProps } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { formatCount } from '@/lib/format/quantities';
import { useTimestampFormatter } from '@/lib/format/useTimestampFormatter';
import { syncCheckpoint } from '@/lib/sync/checkpoint';
import { useManualSync } from '@/lib/sync/manual-sync';
import { countUnreadableRecords } from '@/lib/sync/pulled-records';
import type { SyncStatus } from '@/lib/sync/sync-client';
import { usePendingCount, useRejectedCount } from '@/lib/sync/useOutboxCounts';
import { useAccount, useSyncStatus } from '@/lib/sync/useSyncClient';

import { BackupNowRow } from './BackupNowRow';

export function SyncPanel(): ReactNode {
  return useAccount() && <SignedInSyncPanel />;
}

function SignedInSyncPanel(): ReactNode {
  const status = useSyncStatus((current) => current);
  const { runManualSync } = useManualSync();
  const pendingCount = usePendingCount();
  const rejectedCount = useRejectedCount();
  const formatTimestamp = useTimestampFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: { syncedAt, unreadableCount = 0 } = {} } = useLiveQuery({
    queryKey: ['syncSummary'],
    tables: ['deviceState'],
    query: async (orm) => ({
      ...(await syncCheckpoint.read(orm)),
      unreadableCount: await countUnreadableRecords(orm),
    }),
  });

  return (
    <Panel title="Sync and backup">
      <RowGroup>
        <Row label="Status" {...describeStatus(status, pendingCount + rejectedCount)} />
        {rejectedCount > 0 && (
          <Row
            icon="alert-circle-outline"
            label={`${formatCount(rejectedCount, 'change')} could not be synced`}
            isDestructive
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {unreadableCount > 0 && (
          <Row
            icon="arrow-up-circle-outline"
            label="Update Fernday"
            description={`This version cannot show ${formatCount(unreadableCount, 'item')} from your other devices.`}
          />
        )}
        <Row
          icon="sync-outline"
          label="Sync now"
          description={syncedAt ? `Last synced: ${formatTimestamp(syncedAt)}` : undefined}
          indicator={null}
          onPress={() => void runManualSync?.()}
        />
        <BackupNowRow />
      </RowGroup>
      {isSheetOpen && <RejectedChangesSheet onClose={() => setIsSheetOpen(false)} />}
    </Panel>
  );
}

function describeStatus(
  { isSyncing, isOffline, errorMessage }: SyncStatus,
  unsentCount: number,
): Partial<RowProps> {
  const waitingText = unsentCount > 0 ? `${formatCount(unsentCount, 'change')} waiting` : undefined;
  if (isOffline)
    return { icon: 'cloud-offline-outline', value: 'Offline', description: waitingText };
  if (isSyncing) return { icon: 'cloud-outline', value: 'Syncing…' };
  if (errorMessage) {
    return {
      icon: 'warning-outline',
      iconColor: 'warning',
      label: 'Not syncing',
      description: errorMessage,
    };
  }
  if (waitingText) return { icon: 'cloud-upload-outline', value: waitingText };
  return { icon: 'cloud-done-outline', value: 'Up to date' };
}
