import { MINUTES_PER_DAY } from '@fernday/core/dates';
import type { TimeSpan } from '@fernday/core/planner';
import { sortBy } from 'es-toolkit';

/** A shorter span is drawn at this length, so that its block stays large enough to press. */
export const MIN_BLOCK_MIN = 30;

type Interval<Entry> = { entry: Entry; startMin: number; endMin: number };

/** A block covers `columnSpan` of `columnCount` equal columns, starting at `columnIndex`. */
export type Block<Entry> = Interval<Entry> & {
  columnIndex: number;
  columnSpan: number;
  columnCount: number;
  /** True when the columns must leave room for overflow markers. */
  hasOverflow: boolean;
};

/** Counts the entries that found no column. Each marker is `MIN_BLOCK_MIN` long. */
type OverflowMarker = { startMin: number; entryCount: number };

type BlockLayout<Entry> = { blocks: Block<Entry>[]; overflowMarkers: OverflowMarker[] };

function toInterval<Entry extends TimeSpan>(entry: Entry): Interval<Entry> {
  const { startMin, durationMin } = entry;
  const visibleMin = Math.min(durationMin, MINUTES_PER_DAY - startMin);
  return { entry, startMin, endMin: startMin + Math.max(visibleMin, MIN_BLOCK_MIN) };
}

function areOverlapping(first: Interval<unknown>, second: Interval<unknown>): boolean {
  return first.startMin < second.endMin && second.startMin < first.endMin;
}

/** Splits sorted `intervals` wherever none is in progress. */
function splitIntoClusters<Entry>(intervals: readonly Interval<Entry>[]): Interval<Entry>[][] {
  const clusters: Interval<Entry>[][] = [];
  let clusterEndMin = 0;
  for (const interval of intervals) {
    if (interval.startMin >= clusterEndMin) clusters.push([]);
    clusters.at(-1)?.push(interval);
    clusterEndMin = Math.max(clusterEndMin, interval.endMin);
  }
  return clusters;
}

function createOverflowMarkers(intervals: readonly Interval<unknown>[]): OverflowMarker[] {
  const markers: OverflowMarker[] = [];
  for (const { startMin } of intervals) {
    const lastMarker = markers.at(-1);
    if (lastMarker && startMin < lastMarker.startMin + MIN_BLOCK_MIN) lastMarker.entryCount++;
    else markers.push({ startMin, entryCount: 1 });
  }
  return markers;
}

function layOutCluster<Entry>(
  cluster: readonly Interval<Entry>[],
  maxColumnCount: number,
): BlockLayout<Entry> {
  const columnEndMins: number[] = [];
  const placed: (Interval<Entry> & { columnIndex: number })[] = [];
  const overflowing: Interval<Entry>[] = [];
  for (const interval of cluster) {
    const freeIndex = columnEndMins.findIndex((endMin) => endMin <= interval.startMin);
    const columnIndex = freeIndex === -1 ? columnEndMins.length : freeIndex;
    if (columnIndex < maxColumnCount) {
      columnEndMins[columnIndex] = interval.endMin;
      placed.push({ ...interval, columnIndex });
    } else {
      overflowing.push(interval);
    }
  }

  const columnCount = columnEndMins.length;
  const blocks = placed.map((block) => {
    const occupiedIndexes = placed
      .filter((other) => other.columnIndex > block.columnIndex && areOverlapping(block, other))
      .map((other) => other.columnIndex);
    const columnSpan = Math.min(columnCount, ...occupiedIndexes) - block.columnIndex;
    return { ...block, columnSpan, columnCount, hasOverflow: overflowing.length > 0 };
  });
  return { blocks, overflowMarkers: createOverflowMarkers(overflowing) };
}

/**
 * Places one day's overlapping entries side by side, in order of start time. A group that needs more
 * than `maxColumnCount` columns gets `overflowColumnCount` columns and overflow markers.
 */
export function layOutBlocks<Entry extends TimeSpan>(
  entries: readonly Entry[],
  maxColumnCount: number,
  overflowColumnCount: number = maxColumnCount,
): BlockLayout<Entry> {
  const intervals = sortBy(entries.map(toInterval), ['startMin', ({ endMin }) => -endMin]);
  const layouts = splitIntoClusters(intervals).map((cluster) => {
    const layout = layOutCluster(cluster, maxColumnCount);
    return layout.overflowMarkers.length > 0 ? layOutCluster(cluster, overflowColumnCount) : layout;
  });
  return {
    blocks: layouts.flatMap((layout) => layout.blocks),
    overflowMarkers: layouts.flatMap((layout) => layout.overflowMarkers),
  };
}
