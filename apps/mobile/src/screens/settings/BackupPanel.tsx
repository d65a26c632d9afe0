import { type ReactNode, useState } from 'react';

import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { lastRestoreAt } from '@/lib/backup/safety-snapshot';
import { lastBackupAt } from '@/lib/backup/upload-backup';
import { useManualBackup } from '@/lib/backup/useManualBackup';
import { useRestoreFlow } from '@/lib/backup/useRestoreFlow';
import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { useTimestampFormatter } from '@/lib/format/useTimestampFormatter';
import { useAccount } from '@/lib/sync/useSyncClient';

import { ProgressRow } from './ProgressRow';
import { RestoreSheet } from './RestoreSheet';

export function BackupPanel(): ReactNode {
  const account = useAccount();
  const formatTimestamp = useTimestampFormatter();
  const { fraction, startBackup } = useManualBackup();
  const [isRestoreOpen, setIsRestoreOpen] = useState(false);
  const flow = useRestoreFlow(() => setIsRestoreOpen(false));
  const { data: times } = useLiveQuery({
    queryKey: ['backupTimes'],
    tables: ['deviceState'],
    query: async (orm) => ({
      backedUpAt: await lastBackupAt.read(orm),
      restoredAt: await lastRestoreAt.read(orm),
    }),
  });

  /** Work that was running when the sheet was dismissed continues, and is shown again. */
  function openRestore(startFlow: () => void): void {
    if (flow.state.step === 'choose' || flow.state.step === 'preview') startFlow();
    setIsRestoreOpen(true);
  }

  return (
    <Panel title="Backup">
      <RowGroup>
        {account ? (
          <ProgressRow
            icon="cloud-upload-outline"
            label="Backup now"
            description={
              times?.backedUpAt
                ? `Last backup: ${formatTimestamp(times.backedUpAt)}`
                : 'Fernday also backs up by itself once a day'
            }
            fraction={fraction}
            onPress={startBackup}
          />
        ) : (
          <Row
            icon="cloud-offline-outline"
            label="Automatic backup is off"
            description="With an account, your tasks are backed up every day"
          />
        )}
        <Row
          icon="time-outline"
          label="Restore"
          description={account ? 'From a daily backup or a file' : 'From an exported file'}
          onPress={() => openRestore(flow.resetFlow)}
        />
        {times?.restoredAt != null && (
          <Row
            icon="arrow-undo-outline"
            label="Undo last restore"
            description={formatTimestamp(times.restoredAt)}
            onPress={() => openRestore(flow.chooseSafetySnapshot)}
          />
        )}
      </RowGroup>
      {isRestoreOpen && <RestoreSheet flow={flow} onClose={() => setIsRestoreOpen(false)} />}
    </Panel>
  );
}
