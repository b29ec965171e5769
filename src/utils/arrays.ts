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

/** Returns the first item with the lowest value. `items` must not be empty. */
export function findMinBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item {
  let minItem = getElement(items, 0);
  let minValue = Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value < minValue) {
      minItem = item;
      minValue = value;
    }
  }
  return minItem;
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
