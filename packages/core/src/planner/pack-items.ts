export type PackingItem = { size: number; value: bigint };

/** A step limit, unlike a time limit, gives the same result on every device. */
const MAX_STEP_COUNT = 20_000;

/**
 * Solves the multiple knapsack problem by branch and bound, and returns the items of each bin.
 *
 * The first solution is first fit in the order of `items`, and only a greater value replaces it, so
 * earlier items get earlier bins. Packing an item is tried before omitting it, so no omitted item
 * fits the remaining space even when the search stops at `MAX_STEP_COUNT`.
 */
export function packItems<Item extends PackingItem>(
  items: readonly Item[],
  capacities: readonly number[],
): Item[][] {
  const maxCapacity = Math.max(0, ...capacities);
  const candidates = items.filter((item) => item.size <= maxCapacity);
  const bins = capacities.map((space) => ({ space, contents: [] as Item[] }));
  let bestContents: Item[][] = [];
  let bestOmittedValue: bigint | null = null;
  let stepCount = 0;

  function shouldPrune(omittedValue: bigint): boolean {
    if (bestOmittedValue === null) return false;
    return omittedValue >= bestOmittedValue || stepCount >= MAX_STEP_COUNT;
  }

  function searchFrom(startIndex: number, initialOmittedValue: bigint): void {
    let omittedValue = initialOmittedValue;
    for (let index = startIndex; index < candidates.length; index++) {
      if (shouldPrune(omittedValue)) return;
      stepCount++;

      const item = candidates[index]!;
      // Bins with equal space are interchangeable, so only the first is tried.
      const triedSpaces: number[] = [];
      for (const bin of bins) {
        if (bin.space < item.size || triedSpaces.includes(bin.space)) continue;
        triedSpaces.push(bin.space);
        bin.space -= item.size;
        bin.contents.push(item);
        searchFrom(index + 1, omittedValue);
        bin.contents.pop();
        bin.space += item.size;
      }
      omittedValue += item.value;
    }

    if (shouldPrune(omittedValue)) return;
    bestOmittedValue = omittedValue;
    bestContents = bins.map((bin) => [...bin.contents]);
  }

  searchFrom(0, 0n);
  return bestContents;
}
