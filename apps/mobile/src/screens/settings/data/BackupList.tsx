import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Spinner } from '@/components/ui/QueryStatus';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { getErrorMessage } from '@/lib/api/backend-error';
import { formatCount } from '@/lib/format/quantities';
import { useTimestampFormatter } from '@/lib/format/useTimestampFormatter';
import { useSyncClient } from '@/lib/sync/useSyncClient';

/** The backups that the server keeps for the signed-in account. */
export function BackupList({ onSelect }: { onSelect: (day: string) => void }): ReactNode {
  const { session } = useSyncClient();
  const formatTimestamp = useTimestampFormatter();
  const query = useQuery({
    queryKey: ['backups'],
    queryFn: () => session.callBackend((backend, credentials) => backend.listBackups(credentials)),
    gcTime: 0,
  });

  if (query.isPending) return <Spinner />;
  if (query.isError) {
    return (
      <Banner
        icon="cloud-offline-outline"
        title="Your backups could not be listed"
        message={getErrorMessage(query.error)}
        action={{ label: 'Try again', onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <RowGroup>
      {query.data.length === 0 && (
        <Row
          icon="cloud-outline"
          label="No daily backups yet"
          description="The first is made once you have a task"
        />
      )}
      {query.data.map(({ day, createdAt, taskCount }) => (
        <Row
          key={day}
          icon="cloud-outline"
          label={formatTimestamp(createdAt)}
          value={formatCount(taskCount, 'task')}
          onPress={() => onSelect(day)}
        />
      ))}
    </RowGroup>
  );
}
