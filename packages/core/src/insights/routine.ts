import { addDays, type CalendarDate } from '../dates';
import { type Occurrence, projectDueDates, type Recurrence } from '../repeats';

/** A run is a sequence of done occurrences with none skipped, deleted, replaced or overdue. */
export type RoutineSummary = {
  currentRun: number;
  bestRun: number;
  keptCount: number;
  totalCount: number;
};

/** `movedFromDate` is the series' own date of an occurrence that the user moved. */
export type RoutineOccurrence = Occurrence & { movedFromDate: CalendarDate | null };

/** Counts the series' dates that follow `origin`, up to and including `end`. */
function countDatesUntil(rule: Recurrence, origin: Occurrence, end: CalendarDate): number {
  let dateCount = 0;
  for (const date of projectDueDates(rule, origin, origin.dueDate)) {
    if (date > end) break;
    dateCount++;
  }
  return dateCount;
}

function countOverdueOccurrences(rule: Recurrence, open: Occurrence, today: CalendarDate): number {
  return open.dueDate < today ? 1 + countDatesUntil(rule, open, addDays(today, -1)) : 0;
}

/** An occurrence that is postponed onto or past later dates of its series replaces them. */
function countReplacedOccurrences(
  rule: Recurrence,
  { dueDate, movedFromDate, occurrencesMade }: RoutineOccurrence,
  today: CalendarDate,
): number {
  if (!movedFromDate) return 0;
  const end = dueDate < today ? dueDate : today;
  return countDatesUntil(rule, { dueDate: movedFromDate, occurrencesMade }, end);
}

/** `done` holds the done occurrences before `open`, in ascending order of `occurrencesMade`. */
export function summarizeRoutine(
  rule: Recurrence,
  open: RoutineOccurrence,
  done: readonly RoutineOccurrence[],
  today: CalendarDate,
): RoutineSummary {
  let runLength = 0;
  let bestRun = 0;
  let previousIndex = -1;
  let replacedTotal = 0;
  for (const occurrence of done) {
    const replacedCount = countReplacedOccurrences(rule, occurrence, today);
    const continuesRun = occurrence.occurrencesMade === previousIndex + 1 && replacedCount === 0;
    runLength = continuesRun ? runLength + 1 : 1;
    bestRun = Math.max(bestRun, runLength);
    previousIndex = occurrence.occurrencesMade;
    replacedTotal += replacedCount;
  }

  const missedCount =
    countReplacedOccurrences(rule, open, today) + countOverdueOccurrences(rule, open, today);
  const isRunUnbroken = open.occurrencesMade === previousIndex + 1 && missedCount === 0;
  return {
    currentRun: isRunUnbroken ? runLength : 0,
    bestRun,
    keptCount: done.length,
    totalCount: open.occurrencesMade + replacedTotal + missedCount,
  };
}
