import { DEFAULT_DURATION_MIN } from '@fernday/core/constants';
import { MINUTES_PER_DAY, type TimeOfDay, toMinuteOfDay } from '@fernday/core/dates';
import type { TimeSpan } from '@fernday/core/planner';
import { clamp } from 'es-toolkit';

export const STEP_MIN = 15;

/** Returns null for an all-day item. */
export function getTimeSpan(item: {
  dueTime: TimeOfDay | null;
  durationMin: number | null;
}): TimeSpan | null {
  if (item.dueTime === null) return null;
  return {
    startMin: toMinuteOfDay(item.dueTime),
    durationMin: item.durationMin ?? DEFAULT_DURATION_MIN,
  };
}

export function roundToStep(minute: number): number {
  return Math.round(minute / STEP_MIN) * STEP_MIN;
}

/** Keeps the start within the day. */
export function moveSpan(span: TimeSpan, startMin: number): TimeSpan {
  return { ...span, startMin: clamp(startMin, 0, MINUTES_PER_DAY - STEP_MIN) };
}

/** Keeps the duration between one step and 24 hours. */
export function resizeSpan(span: TimeSpan, durationMin: number): TimeSpan {
  return { ...span, durationMin: clamp(durationMin, STEP_MIN, MINUTES_PER_DAY) };
}
