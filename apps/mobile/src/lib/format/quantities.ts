import { MINUTES_PER_HOUR } from '@fernday/core/dates';

const countFormatter = new Intl.NumberFormat('en-US');

/** Returns "1 task" or "1,200 tasks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${countFormatter.format(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "45 min", "2 h" or "1 h 30 min". */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / MINUTES_PER_HOUR);
  const minutes = durationMin % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns "67%", or a dash when `total` is 0. */
export function formatPercentage(count: number, total: number): string {
  return total === 0 ? '—' : `${Math.round((count / total) * 100)}%`;
}
