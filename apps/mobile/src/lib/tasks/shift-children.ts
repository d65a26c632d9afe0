import { addDays, parseLocalDateTime, toLocalDateTime } from '@fernday/core/dates';
import type { Reminder, SubTask } from '@fernday/core/records';

// Dated sub-tasks and fixed-time reminders keep their distance from the task's due date.

export function shiftSubTask(subTask: SubTask, dayCount: number): SubTask {
  return { ...subTask, dueDate: subTask.dueDate && addDays(subTask.dueDate, dayCount) };
}

/** Also clears the snooze, which belonged to the previous schedule. */
export function shiftReminder(reminder: Reminder, dayCount: number): Reminder {
  if (reminder.fireAt === null) return { ...reminder, snoozedUntil: null };

  const { date, time } = parseLocalDateTime(reminder.fireAt);
  const fireAt = toLocalDateTime({ date: addDays(date, dayCount), time });
  return { ...reminder, fireAt, snoozedUntil: null };
}
