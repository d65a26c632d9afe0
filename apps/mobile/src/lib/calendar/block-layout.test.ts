import { sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { layOutBlocks, MIN_BLOCK_MIN } from './block-layout';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const spansArbitrary = fc.array(
  fc.record({
    startMin: fc.integer({ min: 0, max: 1439 }),
    durationMin: fc.integer({ min: 1, max: 300 }),
  }),
  { maxLength: 30, size: 'max' },
);
const columnLimitArbitrary = fc.integer({ min: 1, max: 6 });

function createSpan(startHour, endHour) {
  return { startMin: startHour * 60, durationMin: (endHour - startHour) * 60 };
}

/** Returns the left and right edge of each block, as fractions of the day's width. */
function getEdges({ columnIndex, columnSpan, columnCount }) {
  return [columnIndex / columnCount, (columnIndex + columnSpan) / columnCount];
}

function listEdges(spans) {
  return layOutBlocks(spans, 6).blocks.map(getEdges);
}

function doBlocksIntersect(first, second) {
  const [firstLeft, firstRight] = getEdges(first);
  const [secondLeft, secondRight] = getEdges(second);
  const sharesTime = first.startMin < second.endMin && second.startMin < first.endMin;
  return sharesTime && firstLeft < secondRight && secondLeft < firstRight;
}

test('consecutive blocks take the full width', () => {
  expect(listEdges([createSpan(9, 10), createSpan(10, 11)])).toEqual([
    [0, 1],
    [0, 1],
  ]);
});

test('overlapping blocks share the width', () => {
  expect(listEdges([createSpan(9, 11), createSpan(10, 12)])).toEqual([
    [0, 0.5],
    [0.5, 1],
  ]);
});

test('a block widens into the columns that are free beside it', () => {
  const spans = [createSpan(9, 13), createSpan(9, 10), createSpan(9, 10), createSpan(11, 12)];
  expect(listEdges(spans).at(-1)).toEqual([1 / 3, 1]);
});

test('a short span is drawn at the minimum length', () => {
  const [block] = layOutBlocks([{ startMin: 540, durationMin: 5 }], 6).blocks;
  expect(block.endMin).toBe(540 + MIN_BLOCK_MIN);
});

test('a span that crosses midnight is cut there', () => {
  const [block] = layOutBlocks([createSpan(22, 27)], 6).blocks;
  expect(block.endMin).toBe(1440);
});

test.each([
  [2, 2],
  [3, 1],
])('%d overlapping entries make %d blocks when a marker takes a column', (entryCount, expected) => {
  const layout = layOutBlocks(Array(entryCount).fill(createSpan(9, 10)), 2, 1);
  expect(layout.blocks).toHaveLength(expected);
});

test('the entries beyond the column limit become one marker', () => {
  const layout = layOutBlocks(Array(1000).fill(createSpan(9, 10)), 3);
  expect(layout.overflowMarkers).toEqual([{ startMin: 540, entryCount: 997 }]);
});

test('no two blocks intersect', () => {
  fc.assert(
    fc.property(spansArbitrary, columnLimitArbitrary, (spans, columnLimit) => {
      const { blocks } = layOutBlocks(spans, columnLimit);
      const intersecting = blocks.filter((block) =>
        blocks.some((other) => other !== block && doBlocksIntersect(block, other)),
      );
      expect(intersecting).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('each entry is either a block or counted by a marker', () => {
  fc.assert(
    fc.property(spansArbitrary, columnLimitArbitrary, (spans, columnLimit) => {
      const { blocks, overflowMarkers } = layOutBlocks(spans, columnLimit);
      const hiddenCount = sumBy(overflowMarkers, (marker) => marker.entryCount);
      expect(blocks.length + hiddenCount).toBe(spans.length);
    }),
    PROPERTY_OPTIONS,
  );
});
