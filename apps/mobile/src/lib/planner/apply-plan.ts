import { toTimeOfDay } from '@fernday/core/dates';
import { compact } from 'es-toolkit';

import type { Transaction } from '@/lib/db/transaction';
import { formatCount } from '@/lib/format/quantities';
import { rescheduleTasks } from '@/lib/tasks/reschedule-tasks';

import type { PlanPreview, UnplacedTask } from './preview';

function listMovedTasks(preview: PlanPreview): UnplacedTask[] {
  return preview.unplacedTasks.filter(({ isMoved }) => isMoved);
}

/** Saves the times, the moves and the durations of `preview`. A moved task becomes all-day. */
export async function applyPlan(transaction: Transaction, preview: PlanPreview): Promise<void> {
  const { date, placements, unplacedTasks } = preview;
  await rescheduleTasks(transaction, [
    ...placements.map(({ task, startMin }) => ({
      id: task.id,
      dueDate: date,
      dueTime: toTimeOfDay(startMin),
    })),
    ...listMovedTasks(preview).map(({ task, suggestedDate }) => ({
      id: task.id,
      dueDate: suggestedDate,
      dueTime: null,
    })),
  ]);
  await transaction.updateRecords(
    'task',
    [...placements, ...unplacedTasks].map(({ task: { id, durationMin } }) => ({ id, durationMin })),
  );
}

/** Returns "5 tasks planned, 1 task moved", or null when no task would be rescheduled. */
export function describeChanges(preview: PlanPreview): string | null {
  const plannedCount = preview.placements.length;
  const movedCount = listMovedTasks(preview).length;
  const phrases = compact([
    plannedCount > 0 && `${formatCount(plannedCount, 'task')} planned`,
    movedCount > 0 && `${formatCount(movedCount, 'task')} moved`,
  ]);
  return phrases.length === 0 ? null : phrases.join(', ');
}
