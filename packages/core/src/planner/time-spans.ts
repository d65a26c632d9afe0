import { sortBy } from 'es-toolkit';

import { type CalendarDate, toMinuteOfDay, type WallClock } from '../dates';
import type { Settings } from '../records';

/** `startMin` counts from midnight. A span can end on the next day. */
export type TimeSpan = { startMin: number; durationMin: number };

export type PlanningHours = Pick<Settings, 'planningStartTime' | 'planningEndTime'>;

const START_STEP_MIN = 5;

export function getEndMin({ startMin, durationMin }: TimeSpan): number {
  return startMin + durationMin;
}

/** Returns the part of the planning hours on `date` that is after `now`. It can be empty. */
export function getPlanningWindow(
  date: CalendarDate,
  hours: PlanningHours,
  now: WallClock,
): TimeSpan {
  const endMin = toMinuteOfDay(hours.planningEndTime);
  if (date < now.date) return { startMin: endMin, durationMin: 0 };

  const nextStepMin = (Math.floor(toMinuteOfDay(now.time) / START_STEP_MIN) + 1) * START_STEP_MIN;
  const earliestMin = date === now.date ? nextStepMin : 0;
  const startMin = Math.max(toMinuteOfDay(hours.planningStartTime), earliestMin);
  return { startMin, durationMin: Math.max(endMin - startMin, 0) };
}

/** Returns the parts of `window` that no span covers, in order. `busySpans` may overlap. */
export function listGaps(window: TimeSpan, busySpans: readonly TimeSpan[]): TimeSpan[] {
  const windowEndMin = getEndMin(window);
  const gaps: TimeSpan[] = [];
  let { startMin } = window;
  for (const span of sortBy(busySpans, ['startMin'])) {
    gaps.push({ startMin, durationMin: Math.min(span.startMin, windowEndMin) - startMin });
    startMin = Math.max(startMin, getEndMin(span));
  }
  gaps.push({ startMin, durationMin: windowEndMin - startMin });
  return gaps.filter((gap) => gap.durationMin > 0);
}
