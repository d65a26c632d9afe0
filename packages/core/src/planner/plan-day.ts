import { difference, orderBy } from 'es-toolkit';

import { DEFAULT_DURATION_MIN, PRIORITIES } from '../constants';
import type { Task } from '../records';
import { packItems } from './pack-items';
import { listGaps, type TimeSpan } from './time-spans';

export type PlannableTask = Pick<Task, 'durationMin' | 'priority' | 'urgent'>;

export type PlanRequest<T extends PlannableTask> = {
  /** Their order breaks ties between tasks of equal importance. */
  tasks: readonly T[];
  busySpans: readonly TimeSpan[];
  window: TimeSpan;
};

export type DayPlan<T extends PlannableTask> = {
  /** In order of time. */
  placements: (TimeSpan & { task: T })[];
  /** In order of importance. */
  unplacedTasks: T[];
  /** The time that is still free. */
  gaps: TimeSpan[];
};

/** 2^11 exceeds the minutes in a day, and therefore the number of tasks that a day can hold. */
const BITS_PER_IMPORTANCE = 11;

/** Urgency outranks priority, as it does on Today. */
function getImportance({ urgent, priority }: PlannableTask): number {
  return (urgent ? PRIORITIES.length : 0) + PRIORITIES.indexOf(priority);
}

/**
 * Places `tasks` in the free time of `window`. One task outweighs any number of less important
 * ones. Of equally important tasks it places as many as possible, and then fills the most time.
 */
export function planDay<T extends PlannableTask>(request: PlanRequest<T>): DayPlan<T> {
  const { tasks, busySpans, window } = request;
  const items = tasks.map((task, index) => {
    const importance = getImportance(task);
    const size = task.durationMin ?? DEFAULT_DURATION_MIN;
    const value = (1n << BigInt(BITS_PER_IMPORTANCE * (importance + 1))) + BigInt(size);
    return { task, index, importance, size, value };
  });
  const sortByImportance = (subset: typeof items): typeof items =>
    orderBy(subset, ['importance', 'index'], ['desc', 'asc']);

  const gaps = listGaps(window, busySpans);
  const itemsByGap = packItems(
    orderBy(items, ['importance', 'size', 'index'], ['desc', 'asc', 'asc']),
    gaps.map((gap) => gap.durationMin),
  );

  const placements: DayPlan<T>['placements'] = [];
  for (const [gapIndex, gap] of gaps.entries()) {
    let { startMin } = gap;
    for (const { task, size } of sortByImportance(itemsByGap[gapIndex]!)) {
      placements.push({ task, startMin, durationMin: size });
      startMin += size;
    }
  }

  const unplacedItems = sortByImportance(difference(items, itemsByGap.flat()));
  return {
    placements,
    unplacedTasks: unplacedItems.map((item) => item.task),
    gaps: listGaps(window, [...busySpans, ...placements]),
  };
}
