import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { notifier } from '@/lib/platform/notifications/notifier';
import { useAppState } from '@/lib/platform/useAppState';
import { openSystemSettings } from '@/lib/reminders/permission';

/** Lists the system settings that silence reminders although the permission is granted. */
export function SystemProblems(): ReactNode {
  const query = useQuery({
    // The app state is in the key so that returning from the system settings repeats the check.
    queryKey: ['notificationProblems', useAppState()],
    queryFn: () => notifier.listProblems(),
    staleTime: 0,
    placeholderData: keepPreviousData,
  });

  if (!query.data) return <QueryStatus query={query} />;
  if (query.data.length === 0) {
    return (
      <RowGroup>
        <Row icon="checkmark-circle" label="Notifications are allowed" />
      </RowGroup>
    );
  }
  return query.data.map(({ title, message, openSettings }) => (
    <Banner
      key={title}
      icon="volume-mute-outline"
      title={title}
      message={message}
      action={{ label: 'Open Settings', onPress: () => openSystemSettings(openSettings) }}
    />
  ));
}
