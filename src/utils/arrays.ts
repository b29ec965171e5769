export function splitIntoBatches<Item>(
  items: readonly Item[],
  batchSize: number,
): Item[][] {
  const batches: Item[][] = [];
  for (let start = 0; start < items.length; start += batchSize) {
    batches.push(items.slice(start, start + batchSize));
  }
  return batches;
}

/** Bounds-checked element access, for an index that must be in range. */
export function getElement<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(
      `index must be between 0 and ${items.length - 1}, received ${index}`,
    );
  }
  return item;
}
