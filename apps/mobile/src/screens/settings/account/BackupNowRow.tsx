import type { ReactNode } from 'react';

import { lastBackupAt } from '@/lib/backup/upload-backup';
import { useManualBackup } from '@/lib/backup/useManualBackup';
import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { useTimestampFormatter } from '@/lib/format/useTimestampFormatter';

import { ProgressRow } from '../ProgressRow';

export function BackupNowRow(): ReactNode {
  const formatTimestamp = useTimestampFormatter();
  const { fraction, startBackup } = useManualBackup();
  const { data: backedUpAt } = useLiveQuery({
    queryKey: ['lastBackupAt'],
    tables: ['deviceState'],
    query: (orm) => lastBackupAt.read(orm),
  });
  return (
    <ProgressRow
      icon="cloud-upload-outline"
      label="Backup now"
      description={
        backedUpAt
          ? `Last backup: ${formatTimestamp(backedUpAt)}`
          : 'Fernday also backs up by itself once a day'
      }
      busyText="Backing up…"
      fraction={fraction}
      onPress={startBackup}
    />
  );
}
