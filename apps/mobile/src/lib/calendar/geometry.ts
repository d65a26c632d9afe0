export type Point = { x: number; y: number };
export type Rect = Point & { width: number; height: number };

export function containsPoint({ x, y, width, height }: Rect, point: Point): boolean {
  return point.x >= x && point.x < x + width && point.y >= y && point.y < y + height;
}

/** Returns the cell at `point`, where `cells` fill `rect` row by row in cells of equal size. */
export function findCell<Cell>(
  cells: readonly Cell[],
  columnCount: number,
  rect: Rect,
  point: Point,
): Cell | undefined {
  if (!containsPoint(rect, point)) return undefined;

  const rowCount = cells.length / columnCount;
  const columnIndex = Math.floor(((point.x - rect.x) / rect.width) * columnCount);
  const rowIndex = Math.floor(((point.y - rect.y) / rect.height) * rowCount);
  return cells[rowIndex * columnCount + columnIndex];
}
