import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getAutoScrollVelocity, type PointerTrack } from './auto-scroll';
import type { Drag, DropTarget } from './drop-targets';
import { containsPoint, type Point, type Rect } from './geometry';

// All points and rectangles in this file are in window coordinates.

export type DropZone = {
  measureRect(): Rect;
  findTarget(point: Point, drag: Drag): DropTarget | null;
  /** Makes the zone scroll while the pointer is near its top or bottom edge. */
  scrollBy?(distance: number): void;
};

export type ZoneLayer = 'front' | 'back';

export type DragState = { drag: Drag | null; target: DropTarget | null };

/** One drag runs at a time. `sourceId` tells its events from those of a second finger. */
export type DragController = {
  store: StoreApi<DragState>;
  /** Adds `zone` in front of the others, or behind them. Returns a function that removes it. */
  addZone(zone: DropZone, layer: ZoneLayer): () => void;
  startDrag(drag: Drag): void;
  moveDrag(sourceId: string, translation: Point): void;
  /** Call this once per frame during a drag. */
  runAutoScroll(elapsedMs: number): void;
  /** Returns true while the drag of `sourceId` runs and has not left its origin. */
  isStationary(sourceId: string): boolean;
  /** Returns the drop, or null if the pointer was over no target. */
  endDrag(sourceId: string): { drag: Drag; target: DropTarget } | null;
};

/** A long press that moves less than this has no target, even if one appears under the finger. */
const MIN_DRAG_DISTANCE = 10;

export function createDragController(): DragController {
  const store = createStore<DragState>(() => ({
    drag: null,
    target: null,
  }));
  let zones: DropZone[] = [];
  let pointer: (Point & PointerTrack) | null = null;

  function findZone(point: Point): DropZone | undefined {
    const { drag } = store.getState();
    if (!drag || !containsPoint(drag.bounds, point)) return undefined;
    return zones.find((zone) => containsPoint(zone.measureRect(), point));
  }

  function updateTarget(point: Point): void {
    const { drag, target: previousTarget } = store.getState();
    const target = drag && (findZone(point)?.findTarget(point, drag) ?? null);
    if (!isEqual(target, previousTarget)) store.setState({ target });
  }

  return {
    store,

    addZone(zone, layer) {
      zones = layer === 'front' ? [zone, ...zones] : [...zones, zone];
      return () => {
        zones = zones.filter((other) => other !== zone);
      };
    },

    startDrag(drag) {
      if (store.getState().drag === null) store.setState({ drag });
    },

    moveDrag(sourceId, translation) {
      const { drag } = store.getState();
      if (drag?.sourceId !== sourceId) return;
      if (!pointer && Math.hypot(translation.x, translation.y) < MIN_DRAG_DISTANCE) return;

      const { origin } = drag;
      const y = origin.y + translation.y;
      pointer = {
        x: origin.x + translation.x,
        y,
        minY: Math.min(y, pointer?.minY ?? origin.y),
        maxY: Math.max(y, pointer?.maxY ?? origin.y),
      };
      updateTarget(pointer);
    },

    runAutoScroll(elapsedMs) {
      const zone = pointer && findZone(pointer);
      if (!pointer || !zone?.scrollBy) return;

      const velocity = getAutoScrollVelocity(pointer, zone.measureRect());
      if (velocity === 0) return;
      zone.scrollBy(velocity * elapsedMs);
      updateTarget(pointer);
    },

    isStationary: (sourceId) => store.getState().drag?.sourceId === sourceId && pointer === null,

    endDrag(sourceId) {
      const { drag, target } = store.getState();
      if (drag?.sourceId !== sourceId) return null;

      pointer = null;
      store.setState({ drag: null, target: null });
      return target && { drag, target };
    },
  };
}
