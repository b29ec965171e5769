import { toRecordsByKey } from '../../src/storage/CollectionRepository';
import {
  MAP_REGION_COLLECTION,
  type MapRegion,
} from '../../src/storage/records/mapRegion';
import { MS_PER_DAY } from '../../src/utils/timeConstants';
import { toIsoString } from '../../src/utils/timeFormat';
import type { FakeServices } from '../fakes/createFakeServices';
import { DEFAULT_TIME_MS } from '../fakes/FakeClock';
import { describePack } from '../fakes/FakeTileStore';
import { seedRecords } from './seedRecords';

/** Contains `DEFAULT_POSITION`, the sample waypoints and the sample routes. */
export const SAMPLE_REGION: MapRegion = {
  id: 'cross-mountain',
  name: 'Cross Mountain',
  bounds: { minLat: 36.46, minLon: -84.32, maxLat: 36.57, maxLon: -84.2 },
  minZoom: 10,
  maxZoom: 16,
  sizeBytes: 0,
  state: 'ready',
  progress: 1,
  createdAt: toIsoString(DEFAULT_TIME_MS - 7 * MS_PER_DAY),
  failureReason: null,
};

/** Seeds a region and a tile pack with the same progress, which determines the size. */
export function seedRegion(
  services: FakeServices,
  overrides: Partial<Omit<MapRegion, 'sizeBytes'>> = {},
): MapRegion {
  const pack = { ...SAMPLE_REGION, ...overrides };
  const region = { ...pack, sizeBytes: describePack(pack).sizeBytes };
  services.tiles.packs.set(pack.id, pack);
  seedRecords(services, toRecordsByKey(MAP_REGION_COLLECTION, [region]));
  return region;
}

export function seedSampleRegions(services: FakeServices): void {
  seedRegion(services);
  seedRegion(services, {
    id: 'walnut-ridge',
    name: 'Walnut Ridge',
    bounds: { minLat: 36.62, minLon: -84.24, maxLat: 36.68, maxLon: -84.13 },
    createdAt: toIsoString(DEFAULT_TIME_MS - 30 * MS_PER_DAY),
  });
}
