import { clamp } from 'es-toolkit';

/** Seven columns cannot grow with the text size. The agenda shows the same tasks at full size. */
export const GRID_MAX_TEXT_SCALE = 1.5;

/** Returns the factor by which the dimensions of a grid grow for the user's `fontScale`. */
export function getGridTextScale(fontScale: number): number {
  return clamp(fontScale, 1, GRID_MAX_TEXT_SCALE);
}
