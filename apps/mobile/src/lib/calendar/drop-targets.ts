import { DEFAULT_DURATION_MIN } from '@fernday/core/constants';
import type { CalendarDate } from '@fernday/core/dates';
import type { TimeSpan } from '@fernday/core/planner';

import type { TaskItem } from './calendar-items';
import type { Point, Rect } from './geometry';
import { getTimeSpan, moveSpan, resizeSpan, roundToStep } from './time-spans';

export type DragMode = 'move' | 'resize';

export type Drag = {
  /** Identifies the view that is being dragged. */
  sourceId: string;
  item: TaskItem;
  mode: DragMode;
  /** Where the pointer was pressed, in window coordinates. */
  origin: Point;
  /** The visible region. The part of a zone that has scrolled out of it accepts no drop. */
  bounds: Rect;
  /** The distance from the pointer down to the dragged edge: the top to move, the bottom to resize. */
  edgeOffsetY: number;
};

export type SlotTarget = TimeSpan & { kind: 'slot'; date: CalendarDate };

/** A drop on `day` keeps the task's time, and a drop on `allDay` clears it. */
export type DropTarget = SlotTarget | { kind: 'day' | 'allDay'; date: CalendarDate };

/** The pointer on the hour grid. `y` is its distance below the midnight line. */
type GridPosition = { date: CalendarDate; y: number; minuteHeight: number };

export function getSlotTarget(
  { item, mode, edgeOffsetY }: Drag,
  { date, y, minuteHeight }: GridPosition,
): SlotTarget {
  const span = getTimeSpan(item);
  if (span === null) {
    const newSpan = { startMin: 0, durationMin: item.durationMin ?? DEFAULT_DURATION_MIN };
    return { kind: 'slot', date, ...moveSpan(newSpan, roundToStep(y / minuteHeight)) };
  }

  const edgeMin = roundToStep((y + edgeOffsetY) / minuteHeight);
  return mode === 'resize'
    ? { kind: 'slot', date: item.dueDate, ...resizeSpan(span, edgeMin - span.startMin) }
    : { kind: 'slot', date, ...moveSpan(span, edgeMin) };
}
