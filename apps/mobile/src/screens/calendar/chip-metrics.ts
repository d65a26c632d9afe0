import { MIN_TARGET_SIZE } from '@/theme/tokens';

import { getGridTextScale } from './grid-text';

/** `dense` is for grids of seven columns. */
export type Density = 'regular' | 'dense';

export const CHIP_GAP = 2;
export const CHIP_RADIUS = 6;
/** The smallest target that WCAG 2.2 allows. */
export const DENSE_TARGET_SIZE = 24;

export function getChipHeight(density: Density, fontScale: number): number {
  return (density === 'dense' ? DENSE_TARGET_SIZE : MIN_TARGET_SIZE) * getGridTextScale(fontScale);
}
