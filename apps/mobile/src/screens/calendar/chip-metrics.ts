import { hasTouchScreen } from '@/lib/platform/touch-screen';
import { MIN_TARGET_SIZE } from '@/theme/tokens';

import { getGridTextScale } from './grid-text';

/** `dense` chips are too small for a finger. */
export type Density = 'regular' | 'dense';

/** The density of the week and the month, which have seven columns. */
export const WIDE_GRID_DENSITY: Density = hasTouchScreen ? 'regular' : 'dense';

export const CHIP_GAP = 2;
export const CHIP_RADIUS = 6;
/** The smallest target that WCAG 2.2 allows. */
export const DENSE_TARGET_SIZE = 24;

export function getChipHeight(density: Density, fontScale: number): number {
  return (density === 'dense' ? DENSE_TARGET_SIZE : MIN_TARGET_SIZE) * getGridTextScale(fontScale);
}
