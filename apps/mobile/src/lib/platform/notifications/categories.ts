import type { NotificationCategory, ReminderAction } from './notifier.types';

type ActionButton = { action: ReminderAction; label: string };

export const SNOOZE_DURATION_MIN = 10;

const DONE_BUTTON: ActionButton = { action: 'done', label: 'Done' };
const SNOOZE_BUTTON: ActionButton = {
  action: 'snooze',
  label: `Snooze ${SNOOZE_DURATION_MIN} min`,
};

export const CATEGORY_BUTTONS: Record<NotificationCategory, ActionButton[]> = {
  doneAndSnooze: [DONE_BUTTON, SNOOZE_BUTTON],
  snoozeOnly: [SNOOZE_BUTTON],
};
