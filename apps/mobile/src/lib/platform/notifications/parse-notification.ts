import type {
  NotificationContent,
  NotificationRequest,
  NotificationResponse,
} from 'expo-notifications';

import type { ReminderNotification, ReminderPayload, ReminderResponse } from './notifier.types';

/** An Android background task receives the content unparsed, with `dataString` in place of `data`. */
type RawContent = NotificationContent & { dataString?: string };

/** Returns null for a notification that is not a reminder. */
export function parseNotification(request: NotificationRequest): ReminderNotification | null {
  const content: RawContent = request.content;
  const data = content.data ?? (JSON.parse(content.dataString ?? '{}') as object);
  return 'reminderId' in data ? { id: request.identifier, payload: data as ReminderPayload } : null;
}

export function parseResponse(response: NotificationResponse): ReminderResponse | null {
  const { actionIdentifier } = response;
  const isButton = actionIdentifier === 'done' || actionIdentifier === 'snooze';
  const notification = parseNotification(response.notification.request);
  return notification && { ...notification, action: isButton ? actionIdentifier : 'open' };
}
