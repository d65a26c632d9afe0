import { type ReactNode, useState } from 'react';

import { PermissionBanner } from '@/components/reminders/PermissionBanner';
import { SchedulingFailureBanner } from '@/components/reminders/SchedulingFailureBanner';
import { useReminderStatus } from '@/lib/reminders/refresh-reminders';

export function NotificationNotice(): ReactNode {
  const isBlocked = useReminderStatus((status) => status.isBlocked);
  // Not stored: the banner returns at the next launch for as long as reminders cannot fire.
  const [isDismissed, setIsDismissed] = useState(false);
  return (
    <>
      {isBlocked && !isDismissed && <PermissionBanner onDismiss={() => setIsDismissed(true)} />}
      <SchedulingFailureBanner />
    </>
  );
}
