import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { notifier } from '@/lib/platform/notifications/notifier';
import { openSystemSettings, requestNotificationPermission } from '@/lib/reminders/permission';
import { useReminderStatus } from '@/lib/reminders/refresh-reminders';
import { useServices } from '@/lib/services/services';

/** Explains how to grant the notification permission. Render it only while that is missing. */
export function PermissionBanner({ onDismiss }: { onDismiss?: () => void }): ReactNode {
  const services = useServices();
  const isRequestable = useReminderStatus(({ permission }) => permission === 'requestable');
  const { openSettings, permissionInstructions } = notifier;

  const requestAction = {
    label: 'Allow notifications',
    onPress: () => void requestNotificationPermission(services),
  };
  const settingsAction = openSettings && {
    label: 'Open Settings',
    onPress: () => openSystemSettings(openSettings),
  };
  const instructions = isRequestable
    ? 'Allow notifications to enable them.'
    : permissionInstructions;

  return (
    <Banner
      icon="notifications-off-outline"
      title="Notifications are off"
      message={`Your tasks are saved, but reminders cannot notify you. ${instructions}`}
      action={isRequestable ? requestAction : settingsAction}
      onDismiss={onDismiss}
    />
  );
}
