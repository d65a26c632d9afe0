import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { refreshReminders, useReminderStatus } from '@/lib/reminders/refresh-reminders';
import { useServices } from '@/lib/services/services';

export function SchedulingFailureBanner(): ReactNode {
  const services = useServices();
  const hasFailed = useReminderStatus((status) => status.hasFailed);
  if (!hasFailed) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      tone="danger"
      title="Some reminders could not be set"
      message="Fernday keeps trying while it is open. Check that this device has free space."
      action={{ label: 'Try again', onPress: () => void refreshReminders(services) }}
    />
  );
}
