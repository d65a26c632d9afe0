import { TOMBSTONE_RETENTION_DAYS } from '@fernday/core/constants';
import type { CalendarDate } from '@fernday/core/dates';

import { showDialog } from '@/lib/feedback/dialog';
import { formatDate } from '@/lib/format/dates';

/** The tasks that a change applies to. Each dialog resolves with null when it is cancelled. */
export type ChangeScope = 'single' | 'future';

export function askRescheduleScope(): Promise<ChangeScope | null> {
  return showDialog({
    title: 'Change a repeating task',
    message: 'Should the new date or time apply to this one only, or to all future ones too?',
    choices: [
      { value: 'single', label: 'This one' },
      { value: 'future', label: 'All future', variant: 'secondary' },
    ],
  });
}

export function confirmDateRemoval(): Promise<ChangeScope | null> {
  return showDialog({
    title: 'Remove the date?',
    message: 'Without a date, this task will stop repeating.',
    choices: [{ value: 'single', label: 'Remove date', variant: 'danger' }],
  });
}

/** Names `dueDate`, because a future repeat in the calendar opens the series' current occurrence. */
export function askDeleteScope(dueDate: CalendarDate): Promise<ChangeScope | null> {
  return showDialog({
    title: 'Delete a repeating task',
    message: `Delete only the one on ${formatDate(dueDate, 'long')}, or all future ones too? Those you have already done are kept.`,
    choices: [
      { value: 'single', label: 'This one', variant: 'danger' },
      { value: 'future', label: 'All future', variant: 'danger' },
    ],
  });
}

export function confirmDelete(): Promise<ChangeScope | null> {
  return showDialog({
    title: 'Delete this task?',
    message: `You can restore it from the Trash for ${TOMBSTONE_RETENTION_DAYS} days.`,
    choices: [{ value: 'single', label: 'Delete', variant: 'danger' }],
  });
}
