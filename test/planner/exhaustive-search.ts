// A reference for the planner that shares no code with it.
import { PRIORITIES } from '@fernday/core/constants';
import {
  type PlannableTask,
  planDay,
  type PlanRequest,
  type TimeSpan,
} from '@fernday/core/planner';
import { isEqual, range, sumBy } from 'es-toolkit';
import fc from 'fast-check';

type Request = PlanRequest<PlannableTask>;

const durationArbitrary = fc.oneof(
  fc.constantFrom(15, 30, 45, 60, 90, 120, 180),
  fc.integer({ min: 1, max: 240 }),
);

export function createRequestArbitrary(minTaskCount: number, maxTaskCount: number) {
  return fc.record({
    tasks: fc.array(
      fc.record({
        durationMin: fc.option(durationArbitrary),
        priority: fc.constantFrom(...PRIORITIES),
        urgent: fc.constantFrom(false, false, false, true),
      }),
      { minLength: minTaskCount, maxLength: maxTaskCount, size: 'max' },
    ),
    busySpans: fc.array(
      fc.record({ startMin: fc.integer({ min: 300, max: 1200 }), durationMin: durationArbitrary }),
      { maxLength: 8 },
    ),
    window: fc.record({
      startMin: fc.integer({ min: 360, max: 720 }),
      durationMin: fc.integer({ min: 0, max: 719 }),
    }),
  });
}

/** Returns the length of each run of free minutes in `window`. */
export function measureFreeRuns(window: TimeSpan, spans: readonly TimeSpan[]): number[] {
  const isBusy = (minute: number) =>
    spans.some(
      ({ startMin, durationMin }) => minute >= startMin && minute < startMin + durationMin,
    );
  const runs = [0];
  for (const minute of range(window.startMin, window.startMin + window.durationMin)) {
    if (isBusy(minute)) runs.push(0);
    else runs[runs.length - 1]! += 1;
  }
  return runs.filter((length) => length > 0);
}

export function getDurationMin(task: PlannableTask): number {
  return task.durationMin ?? 30;
}

/** Returns 0 for an urgent task of high priority, and 7 for a task with neither marker. */
export function getRank({ urgent, priority }: PlannableTask): number {
  return (urgent ? 0 : 4) + ['high', 'medium', 'low', 'none'].indexOf(priority);
}

/** Returns the number of tasks of each rank, followed by their total minutes. */
function scoreTasks(tasks: PlannableTask[]): number[] {
  const counts = range(8).map((rank) => tasks.filter((task) => getRank(task) === rank).length);
  return [...counts, sumBy(tasks, getDurationMin)];
}

function isBetterScore(score: number[], other: number[]): boolean {
  const index = score.findIndex((value, valueIndex) => value !== other[valueIndex]);
  return index !== -1 && score[index]! > other[index]!;
}

function canFitAll([task, ...others]: PlannableTask[], runs: number[]): boolean {
  if (!task) return true;
  return runs.some((length, index) => {
    const remainder = length - getDurationMin(task);
    return remainder >= 0 && canFitAll(others, runs.with(index, remainder));
  });
}

function findBestScore({ tasks, busySpans, window }: Request): number[] {
  const runs = measureFreeRuns(window, busySpans);
  let bestScore = scoreTasks([]);
  for (const mask of range(2 ** tasks.length)) {
    const subset = tasks.filter((_, index) => mask & (1 << index));
    const score = scoreTasks(subset);
    if (isBetterScore(score, bestScore) && canFitAll(subset, runs)) bestScore = score;
  }
  return bestScore;
}

/** Returns the share of random days of 5 to 8 tasks on which no subset beats the planner's. */
export function measureOptimalShare(seed: number, dayCount: number): number {
  const requests = fc.sample(createRequestArbitrary(5, 8), {
    seed,
    numRuns: dayCount,
    unbiased: true,
  });
  const optimalRequests = requests.filter((request) => {
    const placedTasks = planDay(request).placements.map(({ task }) => task);
    return isEqual(scoreTasks(placedTasks), findBestScore(request));
  });
  return optimalRequests.length / dayCount;
}
