import { MINUTE_MS } from '@fernday/core/dates';
import type { Settings } from '@fernday/core/records';

import type { Transaction } from '@/lib/db/transaction';
import { SNOOZE_DURATION_MIN } from '@/lib/platform/notifications/categories';
import type { ReminderAction, ReminderPayload } from '@/lib/platform/notifications/notifier.types';
import { completeTasks } from '@/lib/tasks/complete-tasks';
import type { ReminderDraft } from '@/lib/tasks/create-tasks';
import { listReminders } from '@/lib/tasks/queries';

import { isPayloadCurrent } from './payload';
import { getReminderSources } from './queries';
import { createReminderDraft, getDefaultReminderTiming } from './reminder-draft';

/** Returns the id of the new reminder, or of the task's existing reminder with the same timing. */
export async function addReminder(
  transaction: Transaction,
  taskId: string,
  draft: ReminderDraft,
): Promise<string> {
  const { offsetMin = null, fireAt = null } = draft;
  const duplicate = (await listReminders(transaction.orm, [taskId])).find(
    (reminder) => reminder.offsetMin === offsetMin && reminder.fireAt === fireAt,
  );
  if (duplicate) return duplicate.id;

  const id = transaction.createId();
  await transaction.putRecords('reminder', [{ ...draft, id, taskId }]);
  return id;
}

/** Does nothing when `settings` has no default reminder or the task already has a reminder. */
export async function addDefaultReminder(
  transaction: Transaction,
  taskId: string,
  settings: Settings,
): Promise<void> {
  const timing = getDefaultReminderTiming(settings);
  if (!timing || (await listReminders(transaction.orm, [taskId])).length > 0) return;
  await addReminder(transaction, taskId, createReminderDraft(timing, settings));
}

async function snoozeReminder(transaction: Transaction, payload: ReminderPayload): Promise<void> {
  const sources = await getReminderSources(transaction.orm, [payload.reminderId]);
  if (!isPayloadCurrent(payload, sources)) return;

  const snoozedUntil = transaction.now + SNOOZE_DURATION_MIN * MINUTE_MS;
  await transaction.updateRecords('reminder', [{ id: payload.reminderId, snoozedUntil }]);
}

/** Idempotent, because Android delivers one press to both the background task and the listener. */
export async function applyReminderAction(
  transaction: Transaction,
  action: ReminderAction,
  payload: ReminderPayload,
): Promise<void> {
  if (action === 'done') await completeTasks(transaction, [payload.taskId]);
  else await snoozeReminder(transaction, payload);
}
