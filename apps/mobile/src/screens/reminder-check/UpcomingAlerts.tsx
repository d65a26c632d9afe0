import type { ReminderPlan } from '@fernday/core/reminders';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { formatAlertTime } from '@/lib/format/reminder';
import { openTask } from '@/lib/navigation/open-task';
import { formatSound, getReminderSound } from '@/lib/platform/notifications/tones';
import { useCurrentTime } from '@/lib/time/current-time';

const VISIBLE_ALERT_COUNT = 5;

export function UpcomingAlerts({
  plan: { alerts, isTruncated },
}: {
  plan: ReminderPlan;
}): ReactNode {
  const currentTime = useCurrentTime();
  const lastAlert = alerts.at(-1);
  if (!lastAlert) {
    return (
      <EmptyState
        icon="notifications-outline"
        title="No reminders ahead"
        message="Open a task and choose Add reminder."
      />
    );
  }

  const lastAlertTime = formatAlertTime(lastAlert.timestamp, currentTime);
  return (
    <Panel title="Rings next">
      <RowGroup>
        {alerts.slice(0, VISIBLE_ALERT_COUNT).map(({ source: { reminder, task }, timestamp }) => (
          <Row
            key={`${reminder.id}/${timestamp}`}
            icon={reminder.alarm ? 'alarm-outline' : 'notifications-outline'}
            label={task.title}
            isTaskTitle
            description={`${formatAlertTime(timestamp, currentTime)} · ${formatSound(getReminderSound(reminder))}`}
            onPress={() => openTask(task.id)}
          />
        ))}
      </RowGroup>
      <Text variant="detail" color="quiet">
        {isTruncated
          ? `The next ${alerts.length} are set, up to ${lastAlertTime}. Later ones are added each time Fernday runs.`
          : `All your reminders are set, up to ${lastAlertTime}.`}
      </Text>
    </Panel>
  );
}
