import { useEffect } from 'react';

import type { CommandRunner } from '@/lib/commands/command-runner';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { showToast, type ToastAction } from '@/lib/feedback/toast';
import { openTask } from '@/lib/navigation/open-task';
import { CATEGORY_BUTTONS, SNOOZE_DURATION_MIN } from '@/lib/platform/notifications/categories';
import { notifier } from '@/lib/platform/notifications/notifier';
import type {
  NotificationRequest,
  ReminderAction,
  ReminderResponse,
} from '@/lib/platform/notifications/notifier.types';

import { applyReminderAction } from './commands';

const ACTION_MESSAGES: Record<ReminderAction, string> = {
  done: 'Task completed',
  snooze: `Snoozed for ${SNOOZE_DURATION_MIN} minutes`,
};

function handleResponse(
  { runCommand }: CommandRunner,
  { action, payload }: ReminderResponse,
): void {
  if (action === 'open') {
    openTask(payload.taskId);
    return;
  }
  void runCommand(
    (transaction) => applyReminderAction(transaction, action, payload),
    ACTION_MESSAGES[action],
  );
}

function createToastActions(runner: CommandRunner, request: NotificationRequest): ToastAction[] {
  const { id, category, payload } = request;
  if (!category || !payload) return [];
  return CATEGORY_BUTTONS[category].map(({ action, label }) => ({
    label,
    onPress: () => handleResponse(runner, { id, payload, action }),
  }));
}

/** Handles taps and button presses on notifications while the app's interface is running. */
export function useReminderResponses(): void {
  const runner = useCommandRunner();

  useEffect(
    () => notifier.subscribeToResponses((response) => handleResponse(runner, response)),
    [runner],
  );
  useEffect(
    () =>
      notifier.subscribeToDeliveries?.((request) =>
        showToast({
          message: `Reminder: ${request.title}`,
          actions: createToastActions(runner, request),
        }),
      ),
    [runner],
  );
}
