import type { Settings } from '@fernday/core/records';

import type { NotificationRequest } from '@/lib/platform/notifications/notifier.types';

/** Long enough to lock the phone or leave the app. */
export const TEST_DELAY_SEC = 5;

export function createTestNotification(
  { defaultTone, defaultAlarm }: Pick<Settings, 'defaultTone' | 'defaultAlarm'>,
  now: number,
): NotificationRequest {
  return {
    id: 'test',
    timestamp: now + TEST_DELAY_SEC * 1000,
    title: 'Test from Fernday',
    body: 'This is how your reminders look and sound.',
    sound: { tone: defaultTone, isAlarm: defaultAlarm },
  };
}
