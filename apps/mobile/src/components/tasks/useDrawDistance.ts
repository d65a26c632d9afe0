import { useDeferredValue } from 'react';

const DRAW_DISTANCE = 250;

/** Returns a list's `drawDistance`, which is 0 until its first visible rows have been painted. */
export function useDrawDistance(hasRows: boolean): number {
  return useDeferredValue(hasRows, false) ? DRAW_DISTANCE : 0;
}
