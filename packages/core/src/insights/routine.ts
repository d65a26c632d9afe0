import type { CalendarDate } from '../dates';
import { type Occurrence, projectDueDates, type Recurrence } from '../repeats';

/** A run is a sequence of done occurrences with none skipped, deleted or still overdue. */
export type RoutineSummary = {
  currentRun: number;
  bestRun: number;
  keptCount: number;
  totalCount: number;
};

function countOverdueOccurrences(rule: Recurrence, open: Occurrence, today: CalendarDate): number {
  if (open.dueDate >= today) return 0;

  let overdueCount = 1;
  for (const date of projectDueDates(rule, open, open.dueDate)) {
    if (date >= today) break;
    overdueCount++;
  }
  return overdueCount;
}

/** `doneIndexes` holds `occurrencesMade` of each done occurrence before `open`, ascending. */
export function summarizeRoutine(
  rule: Recurrence,
  open: Occurrence,
  doneIndexes: readonly number[],
  today: CalendarDate,
): RoutineSummary {
  let runLength = 0;
  let bestRun = 0;
  let previousIndex = -1;
  for (const index of doneIndexes) {
    runLength = index === previousIndex + 1 ? runLength + 1 : 1;
    bestRun = Math.max(bestRun, runLength);
    previousIndex = index;
  }

  const totalCount = open.occurrencesMade + countOverdueOccurrences(rule, open, today);
  const currentRun = previousIndex === totalCount - 1 ? runLength : 0;
  return { currentRun, bestRun, keptCount: doneIndexes.length, totalCount };
}
