import { MIN_BLOCK_MIN } from '@/lib/calendar/block-layout';

import { CHIP_GAP } from '../chip-metrics';
import { getGridMetrics } from './grid-metrics';

function getWeekMetrics(width) {
  return getGridMetrics({ width, dayCount: 7, fontScale: 1 });
}

test("the shortest block of a tablet's week is 44 tall", () => {
  expect(MIN_BLOCK_MIN * getWeekMetrics(744).minuteHeight - CHIP_GAP).toBeCloseTo(44);
});

test.each([
  [576, { maxColumnCount: 1, overflowColumnCount: 1 }],
  [800, { maxColumnCount: 2, overflowColumnCount: 1 }],
  [1100, { maxColumnCount: 2, overflowColumnCount: 2 }],
])('a week %d wide has only as many columns as fit targets of 44', (width, expected) => {
  expect(getWeekMetrics(width)).toMatchObject(expected);
});
