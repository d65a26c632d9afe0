import type { DeviceSession } from '@fernday/core/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/QueryStatus';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { getErrorMessage } from '@/lib/api/backend-error';
import { showDialog } from '@/lib/feedback/dialog';
import { showErrorToast } from '@/lib/feedback/error-toast';
import { useTimestampFormatter } from '@/lib/format/useTimestampFormatter';
import { useSyncClient } from '@/lib/sync/useSyncClient';

export function DevicesSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { callBackend } = useSyncClient().session;
  const {
    data: devices,
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['deviceSessions'],
    queryFn: () => callBackend((backend, credentials) => backend.listSessions(credentials)),
    // The list is fetched afresh each time the sheet opens.
    gcTime: 0,
  });

  return (
    <Sheet title="Signed-in devices" onClose={onClose}>
      {isPending && <Spinner />}
      {error && (
        <EmptyState
          icon="cloud-offline-outline"
          title="Your devices could not be loaded"
          message={getErrorMessage(error)}
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
      {devices && !error && (
        <RowGroup>
          {devices.map((device) => (
            <DeviceRow key={device.id} device={device} onSignedOut={() => refetch()} />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}

type DeviceRowProps = { device: DeviceSession; onSignedOut: () => Promise<unknown> };

function DeviceRow({ device, onSignedOut }: DeviceRowProps): ReactNode {
  const { id, deviceName, isCurrent, lastSeenAt } = device;
  const { callBackend } = useSyncClient().session;
  const formatTimestamp = useTimestampFormatter();
  const revocation = useMutation({
    mutationFn: () => callBackend((backend, credentials) => backend.revokeSession(credentials, id)),
    onSuccess: onSignedOut,
    onError: showErrorToast,
  });

  async function confirmSignOut(): Promise<void> {
    const choice = await showDialog({
      title: `Sign out ${deviceName}?`,
      message: 'It stops syncing, and keeps the tasks that it already has.',
      choices: [{ value: 'signOut', label: 'Sign out device', variant: 'danger' }],
    });
    if (choice) revocation.mutate();
  }

  return (
    <Row
      label={deviceName}
      description={isCurrent ? 'This device' : `Last active: ${formatTimestamp(lastSeenAt)}`}
      control={
        !isCurrent && (
          <Button
            variant="dangerText"
            label="Sign out"
            accessibleName={`Sign out ${deviceName}`}
            isBusy={revocation.isPending}
            onPress={() => void confirmSignOut()}
          />
        )
      }
    />
  );
}
