import { createContext } from 'react';

import type { TaskSummary } from '@/lib/tasks/task-summaries';

type RowLayout = { y: number; height: number };

export type RowDrag = {
  task: TaskSummary;
  fromIndex: number;
  toIndex: number;
  rowHeight: number;
  /** The distance from the top of the row to the pointer. */
  grabOffsetY: number;
};

/** Null while no row is being dragged. */
export const RowDragContext = createContext<RowDrag | null>(null);

/** Returns the index of the row at `y`, or of the nearest of the first `rowCount` rows. */
export function findRowIndex(
  y: number,
  rowCount: number,
  getLayout: (index: number) => RowLayout | undefined,
): number {
  let index = 0;
  while (index + 1 < rowCount && (getLayout(index + 1)?.y ?? Infinity) <= y) index++;
  return index;
}

/** Returns how far the row at `index` moves to open a gap at the drag's `toIndex`. */
export function getRowShift(
  index: number,
  { fromIndex, toIndex, rowHeight }: Pick<RowDrag, 'fromIndex' | 'toIndex' | 'rowHeight'>,
): number {
  if (index > fromIndex && index <= toIndex) return -rowHeight;
  if (index < fromIndex && index >= toIndex) return rowHeight;
  return 0;
}
