import { useState } from 'react';

import type { ProgressListener } from './snapshot';

const STEP_COUNT = 20;

/** Holds a fraction in coarse steps, so that frequent reports cause few renders. */
export function useProgress(): [fraction: number, onProgress: ProgressListener] {
  const [fraction, setFraction] = useState(0);
  return [fraction, (value) => setFraction(Math.floor(value * STEP_COUNT) / STEP_COUNT)];
}
