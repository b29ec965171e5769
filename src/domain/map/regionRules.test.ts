import { computeAreaKm2 } from './bounds';
import {
  estimateSizeBytes,
  findExceededLimit,
  getCoverage,
  STORAGE_RESERVE_BYTES,
} from './regionRules';

const KM_PER_DEGREE = 111.195;
/** Enough for the largest region. */
const FREE_SPACE_BYTES = 64e9;

/** A square on the equator. */
function createExtent(sideKm, { minLon = 0, minZoom = 10, maxZoom = 16 } = {}) {
  const sideDeg = sideKm / KM_PER_DEGREE;
  return {
    bounds: { minLat: 0, minLon, maxLat: sideDeg, maxLon: minLon + sideDeg },
    minZoom,
    maxZoom,
  };
}

describe('computeAreaKm2', () => {
  it('is within 1 % of the 269,837 km² of Colorado', () => {
    const bounds = { minLat: 37, minLon: -109.05, maxLat: 41, maxLon: -102.05 };

    expect(Math.abs(computeAreaKm2(bounds) / 269_837 - 1)).toBeLessThan(0.01);
  });
});

describe('estimateSizeBytes', () => {
  it.each([
    [16, 65],
    [15, 65],
    [14, 54],
  ])('for 100 km² up to zoom %i is %i MB', (maxZoom, expectedMb) => {
    expect(estimateSizeBytes(createExtent(10, { maxZoom })) / 1e6).toBeCloseTo(
      expectedMb,
    );
  });
});

describe('findExceededLimit', () => {
  it.each([
    [99.9, null],
    [100.1, 'area'],
  ])('for a square of %f km is %p', (sideKm, expected) => {
    expect(findExceededLimit(createExtent(sideKm), FREE_SPACE_BYTES)).toBe(
      expected,
    );
  });

  it.each([
    [0, null],
    [-1, 'storage'],
  ])(
    'with %i bytes beyond the estimate and the reserve is %p',
    (spareBytes, expected) => {
      const extent = createExtent(10);
      const freeSpaceBytes =
        estimateSizeBytes(extent) + STORAGE_RESERVE_BYTES + spareBytes;

      expect(findExceededLimit(extent, freeSpaceBytes)).toBe(expected);
    },
  );

  it('allows a download when the free space is unknown', () => {
    expect(findExceededLimit(createExtent(10), null)).toBeNull();
  });

  it.each([179.95, -180.05])(
    'rejects a box from longitude %f across 180°',
    (minLon) => {
      expect(
        findExceededLimit(createExtent(10, { minLon }), FREE_SPACE_BYTES),
      ).toBe('longitude');
    },
  );

  it('reports the latitude of a box beyond 85°', () => {
    const bounds = { minLat: 85, maxLat: 85.1, minLon: 15, maxLon: 16 };

    expect(
      findExceededLimit({ ...createExtent(10), bounds }, FREE_SPACE_BYTES),
    ).toBe('latitude');
  });
});

describe('getCoverage', () => {
  it.each([
    [0.05, 10, 14, 'covered'],
    [0.05, 10, 6, 'covered'],
    [0.05, 10, 5.9, 'belowMinZoom'],
    [0.05, 16, 14, 'belowMinZoom'],
    [0.1, 10, 14, 'none'],
  ])(
    'at latitude %f with minZoom %i at zoom %f is %s',
    (lat, minZoom, zoom, expected) => {
      const regions = [createExtent(10, { minZoom })];

      expect(getCoverage(regions, { lat, lon: 0.05 }, zoom)).toBe(expected);
    },
  );
});
