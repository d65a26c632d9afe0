export type Sortable = { id: string; sortOrder: number };

/** The distance between adjacent values. It allows 10 insertions at one index without renumbering. */
export const SORT_ORDER_GAP = 1024;

/** Returns a value above those of all records created before `now`. `index` orders a batch. */
export function createSortOrder(now: number, index = 0): number {
  return (now + index) * SORT_ORDER_GAP;
}

/**
 * Returns the updates that move `items[fromIndex]` to `toIndex`. Only the moved item changes while
 * a free value exists between its neighbours, because each rewrite can conflict with another device.
 */
export function planReorder(
  items: readonly Sortable[],
  fromIndex: number,
  toIndex: number,
): Sortable[] {
  const moved = items[fromIndex];
  if (!moved || fromIndex === toIndex || !items[toIndex]) return [];

  const others = items.filter((item) => item !== moved);
  const previous = others[toIndex - 1];
  const following = others.slice(toIndex);
  const next = following[0];
  if (!previous) return [{ id: moved.id, sortOrder: (next?.sortOrder ?? 0) - SORT_ORDER_GAP }];
  if (next && next.sortOrder - previous.sortOrder > 1) {
    return [{ id: moved.id, sortOrder: Math.floor((previous.sortOrder + next.sortOrder) / 2) }];
  }

  let sortOrder = previous.sortOrder + SORT_ORDER_GAP;
  const updates = [{ id: moved.id, sortOrder }];
  for (const item of following) {
    if (item.sortOrder > sortOrder) break;
    sortOrder += SORT_ORDER_GAP / 2;
    updates.push({ id: item.id, sortOrder });
  }
  return updates;
}
