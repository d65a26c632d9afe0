import type { Alert, ReminderSource } from '@fernday/core/reminders';

import type { ReminderPayload } from '@/lib/platform/notifications/notifier.types';

export type RequestOptions = Pick<ReminderPayload, 'timeZone' | 'hidesTitle'>;

function getScheduleKey({ task, reminder }: ReminderSource): string {
  return [task.dueDate, task.dueTime, reminder.offsetMin, reminder.fireAt].join('/');
}

export function createPayload(
  { source, timestamp }: Alert,
  options: RequestOptions,
): ReminderPayload {
  return {
    ...options,
    taskId: source.task.id,
    reminderId: source.reminder.id,
    timestamp,
    scheduleKey: getScheduleKey(source),
  };
}

/** False once the alert's task is completed, moved or deleted, or the alert is snoozed. */
export function isPayloadCurrent(
  payload: ReminderPayload,
  sources: readonly ReminderSource[],
): boolean {
  const source = sources.find(({ reminder }) => reminder.id === payload.reminderId);
  if (!source) return false;

  const isSnoozed = (source.reminder.snoozedUntil ?? 0) > payload.timestamp;
  return !isSnoozed && getScheduleKey(source) === payload.scheduleKey;
}
