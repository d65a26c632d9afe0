import type { RepeatPattern } from '@fernday/core/repeats';

export type RepeatUnit = 'day' | 'week' | 'month' | 'year';

export const MONTHS_PER_YEAR = 12;

const FREQUENCY_UNITS = { daily: 'day', weekly: 'week', monthly: 'month' } as const;

/** Returns the interval as the user reads it: a multiple of 12 months counts in years. */
export function getRepeatPeriod({ freq, interval }: RepeatPattern): {
  unit: RepeatUnit;
  unitCount: number;
} {
  if (freq === 'monthly' && interval % MONTHS_PER_YEAR === 0) {
    return { unit: 'year', unitCount: interval / MONTHS_PER_YEAR };
  }
  return { unit: FREQUENCY_UNITS[freq], unitCount: interval };
}
