import type { TilePack } from '../../services/TileStore';
import {
  MAP_REGION_COLLECTION,
  type MapRegion,
} from '../../storage/records/mapRegion';
import { logError } from '../../utils/logError';
import type { AppStores } from '../AppStores';

/** Returns the fields of `region` that its pack determines. */
export function reconcileRegion(
  region: MapRegion,
  packs: readonly TilePack[],
): Partial<MapRegion> {
  const pack = packs.find(({ id }) => id === region.id);
  const measurements = {
    progress: pack?.progress ?? 0,
    sizeBytes: pack?.sizeBytes ?? 0,
  };
  if (pack?.isComplete) {
    return { ...measurements, state: 'ready', failureReason: null };
  }
  switch (region.state) {
    case 'ready':
      return { ...measurements, state: 'failed', failureReason: 'missing' };
    case 'downloading':
      return { ...measurements, state: 'queued' };
    case 'queued':
    case 'failed':
      return measurements;
  }
}

/** Returns `regions` in the states that their packs show, and deletes each pack that has no record. */
export async function reconcileRegions(
  regions: readonly MapRegion[],
  { database, services }: Pick<AppStores, 'database' | 'services'>,
): Promise<MapRegion[]> {
  const { tiles } = services;
  // With no region there is nothing to compare, and Mapbox need not start.
  const packs =
    regions.length > 0 && tiles.isConfigured ? await tiles.listPacks() : [];
  const orphanedPacks = packs.filter(
    ({ id }) =>
      !regions.some((region) => region.id === id) &&
      !database.unreadableKeys.has(MAP_REGION_COLLECTION.keyPrefix + id),
  );
  for (const { id } of orphanedPacks) {
    await tiles
      .deletePack(id)
      .catch((error: unknown) => logError(`Deleting tile pack ${id}`, error));
  }
  return regions.map((region) => ({
    ...region,
    ...reconcileRegion(region, packs),
  }));
}
