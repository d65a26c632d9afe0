import type { ReactNode } from 'react';

import { PermissionBanner } from '@/components/reminders/PermissionBanner';
import { SchedulingFailureBanner } from '@/components/reminders/SchedulingFailureBanner';
import { Button } from '@/components/ui/Button';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Panel } from '@/components/ui/Panel';
import { Spinner } from '@/components/ui/QueryStatus';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/lib/feedback/toast';
import { notifier } from '@/lib/platform/notifications/notifier';
import { useReminderStatus } from '@/lib/reminders/refresh-reminders';
import { createTestNotification, TEST_DELAY_SEC } from '@/lib/reminders/test-notification';
import { useServices } from '@/lib/services/services';
import { useSettings } from '@/lib/settings/settings';

import { SystemProblems } from './SystemProblems';
import { UpcomingAlerts } from './UpcomingAlerts';

export function ReminderCheckScreen(): ReactNode {
  const { clock } = useServices();
  const { permission, plan, hasFailed } = useReminderStatus();
  const isGranted = permission === 'granted';

  async function sendTest(): Promise<void> {
    try {
      await notifier.scheduleNotification(
        createTestNotification(useSettings.getState(), clock.getNow()),
      );
      showToast({ message: `The test will ring in ${TEST_DELAY_SEC} seconds` });
    } catch {
      showToast({ message: 'The test could not be sent. Try again.', isError: true });
    }
  }

  return (
    <Screen>
      <NavigationBar title="Reminder check" />
      <ScreenScrollView>
        <Panel title="This device">
          {permission === null && !hasFailed && <Spinner />}
          {permission !== null && (isGranted ? <SystemProblems /> : <PermissionBanner />)}
          <SchedulingFailureBanner />
          <Text variant="detail" color="quiet">
            {notifier.deliveryNote}
          </Text>
          <Button
            icon="notifications-outline"
            label="Send a test"
            disabled={!isGranted}
            onPress={() => void sendTest()}
          />
        </Panel>
        {plan && <UpcomingAlerts plan={plan} />}
      </ScreenScrollView>
    </Screen>
  );
}
