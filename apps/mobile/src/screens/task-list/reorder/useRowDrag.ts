import { type RefObject, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { TaskListRef } from '@/components/tasks/TaskList';
import { getAutoScrollVelocity, type PointerTrack } from '@/lib/calendar/auto-scroll';
import { playHapticFeedback } from '@/lib/platform/haptics';
import { startFrameLoop } from '@/lib/time/frame-loop';

import { findRowIndex, type RowDrag } from './row-drag';
import type { ManualOrder } from './useManualOrder';

/** Each `y` is measured from the top of the list's viewport. */
type RowDragControls = {
  drag: RowDrag | null;
  /** Keeps its identity across renders. */
  isDragging(): boolean;
  /** Does nothing unless a task of the manual section is at `y`. */
  startDrag(y: number): void;
  moveDrag(y: number): void;
  /** `isCompleted` is false when the system cancelled the gesture. */
  endDrag(isCompleted: boolean): void;
};

/** The Add button covers this much of the list, so scrolling starts above it. */
const COVERED_HEIGHT = 72;

export function useRowDrag(
  listRef: RefObject<TaskListRef | null>,
  { entries, taskCount, dropTask }: ManualOrder,
): RowDragControls {
  const [drag, setDrag] = useState<RowDrag | null>(null);
  // Several gesture events can arrive between two renders, so they read this instead of `drag`.
  const gestureRef = useRef<{ drag: RowDrag; pointer: PointerTrack } | null>(null);
  const isDragging = useCallback(() => gestureRef.current !== null, []);
  const rowCount = Math.min(taskCount, entries.length);

  function startDrag(y: number): void {
    const list = listRef.current;
    if (!list) return;

    const contentY = toContentY(list, y);
    const index = findRowIndex(contentY, rowCount, list.getLayout);
    const layout = list.getLayout(index);
    const task = entries[index]?.task;
    if (!task || !layout || contentY > layout.y + layout.height) return;

    const rowDrag = {
      task,
      fromIndex: index,
      toIndex: index,
      rowHeight: layout.height,
      grabOffsetY: contentY - layout.y,
    };
    gestureRef.current = { drag: rowDrag, pointer: { y, minY: y, maxY: y } };
    setDrag(rowDrag);
    playHapticFeedback();
  }

  function moveDrag(y: number): void {
    const gesture = gestureRef.current;
    const list = listRef.current;
    if (!gesture || !list) return;

    const { minY, maxY } = gesture.pointer;
    gesture.pointer = { y, minY: Math.min(y, minY), maxY: Math.max(y, maxY) };
    const centerY = y - gesture.drag.grabOffsetY + gesture.drag.rowHeight / 2;
    const toIndex = findRowIndex(toContentY(list, centerY), rowCount, list.getLayout);
    if (toIndex === gesture.drag.toIndex) return;

    gesture.drag = { ...gesture.drag, toIndex };
    setDrag(gesture.drag);
  }

  function endDrag(isCompleted: boolean): void {
    const endedDrag = gestureRef.current?.drag;
    gestureRef.current = null;
    setDrag(null);
    if (!endedDrag || !isCompleted || endedDrag.toIndex === endedDrag.fromIndex) return;

    playHapticFeedback();
    void dropTask(endedDrag.task.id, endedDrag.toIndex);
  }

  const runAutoScroll = useEffectEvent((elapsedMs: number) => {
    const pointer = gestureRef.current?.pointer;
    const list = listRef.current;
    if (!pointer || !list) return;

    const { width, height } = list.getWindowSize();
    const viewport = { x: 0, y: 0, width, height: height - COVERED_HEIGHT };
    const distance = getAutoScrollVelocity(pointer, viewport) * elapsedMs;
    if (distance === 0) return;

    const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + distance);
    list.scrollToOffset({ offset, animated: false });
    moveDrag(pointer.y);
  });
  const hasDrag = drag !== null;
  useEffect(
    () => (hasDrag ? startFrameLoop((elapsedMs) => runAutoScroll(elapsedMs)) : undefined),
    [hasDrag],
  );

  return { drag, isDragging, startDrag, moveDrag, endDrag };
}

/** Converts a viewport coordinate to the coordinates of the list's row layouts. */
function toContentY(list: TaskListRef, y: number): number {
  return y + list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
}
