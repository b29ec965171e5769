import { COORDINATE_FORMATS } from '../../src/domain/coordinates/CoordinateFormat';
import type { Entitlement } from '../../src/domain/entitlement/entitlement';
import { PRODUCT_IDS } from '../../src/domain/entitlement/products';
import type { PathPoint } from '../../src/domain/track/PathPoint';
import type { RecordsByKey } from '../../src/storage/Database';
import { ENTITLEMENT_RECORD } from '../../src/storage/records/entitlement';
import {
  CHUNK_POINT_COUNT,
  encodeChunk,
  getChunkKey,
} from '../../src/storage/records/pointChunk';
import {
  SETTINGS_RECORD,
  type Settings,
} from '../../src/storage/records/settings';
import { splitIntoBatches } from '../../src/utils/arrays';
import { MS_PER_DAY } from '../../src/utils/timeConstants';
import { toIsoString } from '../../src/utils/timeFormat';
import type { FakeServices } from '../fakes/createFakeServices';

/** Writes records as an earlier launch would have. Call it before the launch. */
export function seedRecords(
  { storage }: FakeServices,
  records: RecordsByKey,
): void {
  for (const [key, record] of Object.entries(records)) {
    storage.entries.set(key, JSON.stringify(record));
  }
}

/** Seeds the points of a trip or a route, and returns the number of chunks. */
export function seedPointChunks(
  services: FakeServices,
  parentKey: string,
  points: readonly PathPoint[],
): number {
  const batches = splitIntoBatches(points, CHUNK_POINT_COUNT);
  batches.forEach((batch, chunkIndex) =>
    seedRecords(services, {
      [getChunkKey(parentKey, chunkIndex)]: encodeChunk(batch),
    }),
  );
  return batches.length;
}

export function seedSettings(
  services: FakeServices,
  overrides: Partial<Settings> = {},
): void {
  const settings: Settings = {
    units: 'metric',
    coordOrder: [...COORDINATE_FORMATS],
    strobeOn: true,
    soundOn: true,
    theme: 'system',
    batterySaverOn: false,
    hasSeenIntroduction: true,
    ...overrides,
  };
  seedRecords(services, { [SETTINGS_RECORD.key]: settings });
}

export function seedProEntitlement(
  services: FakeServices,
  overrides: Partial<Entitlement> = {},
): void {
  const nowMs = services.clock.getNowMs();
  const entitlement: Entitlement = {
    isPro: true,
    productId: PRODUCT_IDS.year,
    expiresAt: toIsoString(nowMs + 200 * MS_PER_DAY),
    lastVerifiedAt: toIsoString(nowMs),
    willRenew: true,
    ...overrides,
  };
  seedRecords(services, { [ENTITLEMENT_RECORD.key]: entitlement });
}

export function seedExpiredEntitlement(
  services: FakeServices,
  daysSinceExpiry: number,
): void {
  const expiryMs = services.clock.getNowMs() - daysSinceExpiry * MS_PER_DAY;
  seedProEntitlement(services, {
    expiresAt: toIsoString(expiryMs),
    lastVerifiedAt: toIsoString(expiryMs - MS_PER_DAY),
  });
}
