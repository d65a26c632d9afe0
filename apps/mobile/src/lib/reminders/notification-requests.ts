import { toWallClock } from '@fernday/core/dates';
import { deriveId } from '@fernday/core/ids';
import type { Alert, ReminderPlan } from '@fernday/core/reminders';

import { formatDue } from '@/lib/format/dates';
import type { NotificationRequest } from '@/lib/platform/notifications/notifier.types';
import { getReminderSound } from '@/lib/platform/notifications/tones';

import { createPayload, type RequestOptions } from './payload';

const HIDDEN_TITLE = 'You have a reminder';
const TRUNCATION_NOTICE = 'Open Fernday so that your later reminders can ring.';

/** The text is relative to the day on which the alert fires. */
function describeDue({ dueDate, dueTime, timestamp }: Alert, timeZone: string): string {
  if (dueDate === null) return 'Reminder';
  return `Due: ${formatDue(dueDate, dueTime, toWallClock(timestamp, timeZone).date)}`;
}

/** Each id is a hash of the request, so two requests are equal exactly when their ids are. */
export function createNotificationRequests(
  { alerts, isTruncated }: ReminderPlan,
  options: RequestOptions,
): NotificationRequest[] {
  const { timeZone, hidesTitle } = options;
  return alerts.map((alert) => {
    const { reminder, task } = alert.source;
    const dueText = describeDue(alert, timeZone);
    const content: Omit<NotificationRequest, 'id'> = {
      timestamp: alert.timestamp,
      title: hidesTitle ? HIDDEN_TITLE : task.title,
      body: isTruncated && alert === alerts.at(-1) ? `${dueText}. ${TRUNCATION_NOTICE}` : dueText,
      sound: getReminderSound(reminder),
      // For a projected occurrence, Done would complete the earlier one that is still open.
      category: hidesTitle || alert.isProjected ? 'snoozeOnly' : 'doneAndSnooze',
      payload: createPayload(alert, options),
    };
    return { ...content, id: deriveId(reminder.id, JSON.stringify(content)) };
  });
}
