import { computeDistanceM } from '../geodesy/greatCircle';
import type { LatLon } from '../geodesy/LatLon';

const COMBINING_MARKS = /[\u0300-\u036F]/g;

/** Computes each key once, because a comparator runs many times per item. */
function sortByKey<Item, Key extends number | string>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => {
      if (first.key === second.key) {
        return 0;
      }
      return first.key < second.key ? -1 : 1;
    })
    .map(({ item }) => item);
}

function toSearchText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** Nearest to `origin` first, or by name when `origin` is null. */
export function sortWaypoints<Item extends LatLon & { name: string }>(
  waypoints: readonly Item[],
  origin: LatLon | null,
): Item[] {
  return origin === null
    ? sortByKey(waypoints, ({ name }) => toSearchText(name))
    : sortByKey(waypoints, (waypoint) => computeDistanceM(origin, waypoint));
}

/** Keeps the waypoints whose name contains `query`, ignoring case and accents. */
export function filterWaypoints<Item extends { name: string }>(
  waypoints: readonly Item[],
  query: string,
): readonly Item[] {
  const searchText = toSearchText(query.trim());
  return searchText === ''
    ? waypoints
    : waypoints.filter(({ name }) => toSearchText(name).includes(searchText));
}
