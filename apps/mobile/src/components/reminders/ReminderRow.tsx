import type { Reminder, Task } from '@fernday/core/records';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { formatTime } from '@/lib/format/dates';
import { formatAlertTime, formatReminder } from '@/lib/format/reminder';
import { formatSound, getReminderSound } from '@/lib/platform/notifications/tones';
import { useServices } from '@/lib/services/services';
import { useSettings } from '@/lib/settings/settings';
import { useCurrentTime } from '@/lib/time/current-time';

type Props = Pick<Task, 'dueDate' | 'dueTime'> & { reminder: Reminder; onPress: () => void };

export function ReminderRow({ reminder, dueDate, dueTime, onPress }: Props): ReactNode {
  const { runCommand } = useCommandRunner();
  const { clock } = useServices();
  const currentTime = useCurrentTime();
  const allDayReminderTime = useSettings((settings) => settings.allDayReminderTime);

  const label = formatReminder(reminder, currentTime.date);
  const isOffset = reminder.offsetMin !== null;
  const snoozedUntil = reminder.snoozedUntil ?? 0;
  const details = compact([
    snoozedUntil > clock.getNow() && `Snoozed until ${formatAlertTime(snoozedUntil, currentTime)}`,
    isOffset && dueTime === null && `Counted from ${formatTime(allDayReminderTime)}`,
    formatSound(getReminderSound(reminder)),
    reminder.ringAgain && 'Rings again',
  ]);

  function removeReminder(): void {
    void runCommand(
      (transaction) => transaction.deleteRecords('reminder', [reminder.id]),
      'Reminder removed',
    );
  }

  return (
    <Row
      icon={reminder.alarm ? 'alarm-outline' : 'notifications-outline'}
      label={label}
      description={
        isOffset && dueDate === null ? 'Needs a date before it can ring' : details.join(' · ')
      }
      onPress={onPress}
      control={
        <IconButton
          icon="close"
          iconSize={18}
          color="quiet"
          label={`Remove reminder: ${label}`}
          onPress={removeReminder}
        />
      }
    />
  );
}
