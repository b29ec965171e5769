import type { ItemType } from '../../storage/backup/backupFormat';
import type { AppStores } from '../AppStores';

/** The mean size of a stored point. Measuring would mean reading every track. */
const BYTES_PER_POINT = 45;

export type StorageUse = Record<
  ItemType,
  { itemCount: number; sizeBytes: number }
>;

type Dependencies = Pick<
  AppStores,
  'anchors' | 'regions' | 'routes' | 'sightings' | 'trips' | 'waypoints'
>;

function estimatePointBytes(paths: readonly { pointCount: number }[]): number {
  return paths.reduce(
    (sum, { pointCount }) => sum + pointCount * BYTES_PER_POINT,
    0,
  );
}

function measureItems(items: readonly object[], attachmentBytes = 0) {
  const recordBytes = items.length === 0 ? 0 : JSON.stringify(items).length;
  return { itemCount: items.length, sizeBytes: recordBytes + attachmentBytes };
}

export async function measureStorageUse(
  stores: Dependencies,
): Promise<StorageUse> {
  const { anchors, regions, routes, sightings, trips, waypoints } = stores;
  const repositories = [
    anchors,
    regions,
    routes,
    sightings,
    trips,
    waypoints,
  ].map(({ repository }) => repository);
  await Promise.all(repositories.map((repository) => repository.load()));
  if (repositories.some(({ status }) => status === 'failed')) {
    throw new Error('Loading a collection failed');
  }
  const photoBytes = await sightings.measurePhotoBytes();
  const { items: tripItems } = trips.repository;
  const { items: routeItems } = routes.repository;
  return {
    mapRegion: measureItems(regions.repository.items, regions.totalSizeBytes),
    trip: measureItems(tripItems, estimatePointBytes(tripItems)),
    route: measureItems(routeItems, estimatePointBytes(routeItems)),
    sighting: measureItems(sightings.repository.items, photoBytes),
    waypoint: measureItems(waypoints.repository.items),
    anchor: measureItems(anchors.repository.items),
  };
}

export function sumStorageBytes(storageUse: StorageUse): number {
  return Object.values(storageUse).reduce(
    (sum, { sizeBytes }) => sum + sizeBytes,
    0,
  );
}
