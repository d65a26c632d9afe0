import { clamp } from 'es-toolkit';

import { MIN_BLOCK_MIN } from '@/lib/calendar/block-layout';
import type { CalendarDay } from '@/lib/calendar/queries';
import { formatTime } from '@/lib/format/dates';
import { MIN_TARGET_SIZE, spacing } from '@/theme/tokens';

import { CHIP_GAP, type Density, getChipHeight, WIDE_GRID_DENSITY } from '../chip-metrics';
import { getGridTextScale } from '../grid-text';
import type { CalendarNavigation } from '../useCalendarNavigation';

export type GridMetrics = {
  density: Density;
  minuteHeight: number;
  /** The width of the hour labels. */
  gutterWidth: number;
  dayWidth: number;
  /** How many overlapping blocks fit side by side in a day. */
  maxColumnCount: number;
  /** How many fit beside the button that counts the rest. */
  overflowColumnCount: number;
};

export type GridProps = {
  days: readonly CalendarDay[];
  metrics: GridMetrics;
  navigation: CalendarNavigation;
};

type GridSpace = { width: number; dayCount: number; fontScale: number };

/** The space between a day's blocks and each of its edges. */
export const SIDE_INSET = 3;

const MIN_BLOCK_HEIGHTS: Record<Density, number> = { regular: MIN_TARGET_SIZE, dense: 26 };
const MIN_BLOCK_WIDTH = 84;
const MAX_COLUMN_COUNT = 6;
const LABEL_CHARACTER_WIDTH = 7.2;

export function getGridMetrics({ width, dayCount, fontScale }: GridSpace): GridMetrics {
  const textScale = getGridTextScale(fontScale);
  const density = dayCount === 1 ? 'regular' : WIDE_GRID_DENSITY;
  // A 12-hour locale has longer labels.
  const labelWidth = formatTime('22:00').length * LABEL_CHARACTER_WIDTH * textScale;
  const gutterWidth = Math.ceil(labelWidth) + spacing.lg;
  const dayWidth = (width - gutterWidth) / dayCount;
  const maxColumnCount = clamp(
    Math.floor(dayWidth / textScale / MIN_BLOCK_WIDTH),
    2,
    MAX_COLUMN_COUNT,
  );
  // The smallest target is as wide as a chip is tall.
  const targetCount = Math.floor(
    (dayWidth - 2 * SIDE_INSET) / (getChipHeight(density, fontScale) + CHIP_GAP),
  );
  return {
    density,
    minuteHeight: (MIN_BLOCK_HEIGHTS[density] * textScale + CHIP_GAP) / MIN_BLOCK_MIN,
    gutterWidth,
    dayWidth,
    maxColumnCount: clamp(targetCount, 1, maxColumnCount),
    overflowColumnCount: clamp(targetCount - 1, 1, maxColumnCount),
  };
}
