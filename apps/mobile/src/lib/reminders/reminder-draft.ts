import type { Reminder, Settings } from '@fernday/core/records';

import type { ReminderDraft } from '@/lib/tasks/create-tasks';

/** Exactly one of the two fields is set. */
export type ReminderTiming = Pick<Reminder, 'offsetMin' | 'fireAt'>;

export function createReminderDraft(
  timing: ReminderTiming,
  settings: Pick<Settings, 'defaultTone' | 'defaultAlarm'>,
): ReminderDraft {
  return { ...timing, tone: settings.defaultTone, alarm: settings.defaultAlarm };
}

/** Returns the reminder that a task receives together with its due time, or null for none. */
export function getDefaultReminderTiming({
  defaultReminderMin,
}: Pick<Settings, 'defaultReminderMin'>): ReminderTiming | null {
  return defaultReminderMin === null ? null : { offsetMin: defaultReminderMin, fireAt: null };
}
