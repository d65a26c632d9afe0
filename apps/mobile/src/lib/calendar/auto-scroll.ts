import type { Rect } from './geometry';

/** The pointer's vertical position, and its extremes since the drag started. */
export type PointerTrack = { y: number; minY: number; maxY: number };

const EDGE_SIZE = 56;
const MIN_APPROACH_DISTANCE = 12;
const MAX_POINTS_PER_MS = 0.7;

/**
 * Returns the scroll velocity in points per millisecond, negative for upward. An edge scrolls only
 * after the pointer has moved toward it, so a drag that enters through that edge does not scroll.
 */
export function getAutoScrollVelocity({ y, minY, maxY }: PointerTrack, viewport: Rect): number {
  const topDepth = viewport.y + EDGE_SIZE - y;
  if (topDepth > 0 && maxY - y >= MIN_APPROACH_DISTANCE) return -getSpeed(topDepth);

  const bottomDepth = y - (viewport.y + viewport.height - EDGE_SIZE);
  if (bottomDepth > 0 && y - minY >= MIN_APPROACH_DISTANCE) return getSpeed(bottomDepth);

  return 0;
}

function getSpeed(edgeDepth: number): number {
  return (edgeDepth / EDGE_SIZE) * MAX_POINTS_PER_MS;
}
