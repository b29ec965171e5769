/** Items with the same ISO 8601 timestamp keep their order. */
export function sortNewestFirst<Item>(
  items: readonly Item[],
  getTimestamp: (item: Item) => string,
): Item[] {
  return items
    .map((item) => ({ item, timeMs: Date.parse(getTimestamp(item)) }))
    .sort((first, second) => second.timeMs - first.timeMs)
    .map(({ item }) => item);
}
