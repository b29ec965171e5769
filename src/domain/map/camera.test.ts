import fc from 'fast-check';
import { LONDON } from '../../../test/support/positions';
import { computeLineBounds } from './bounds';
import {
  computeMetresPerPixel,
  fitCamera,
  projectToPixel,
  TILE_SIZE_PX,
  unprojectPixel,
} from './camera';

describe('projectToPixel', () => {
  it('puts Big Ben in tile 8186, 5448 at zoom 14', () => {
    const { x, y } = projectToPixel(LONDON, 14);

    expect([x, y].map((pixel) => Math.floor(pixel / TILE_SIZE_PX))).toEqual([
      8186, 5448,
    ]);
  });

  it('is inverted by unprojectPixel', () => {
    const position = fc.record({
      lat: fc.double({ min: -85, max: 85, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    fc.assert(
      fc.property(position, ({ lat, lon }) => {
        const result = unprojectPixel(projectToPixel({ lat, lon }, 12), 12);

        expect(result.lat).toBeCloseTo(lat, 8);
        expect(result.lon).toBeCloseTo(lon, 8);
      }),
    );
  });
});

describe('computeMetresPerPixel', () => {
  it.each([
    [0, 4.77],
    [60, 2.39],
  ])('at latitude %i and zoom 14 is %f', (lat, expected) => {
    expect(computeMetresPerPixel(lat, 14)).toBeCloseTo(expected, 2);
  });
});

describe('fitCamera', () => {
  const SIZE = { width: 256, height: 600 };

  it('fits the limiting dimension', () => {
    const bounds = { minLat: -1, minLon: 0, maxLat: 1, maxLon: 22.5 };

    expect(fitCamera(bounds, SIZE).zoom).toBeCloseTo(3);
  });

  it('shows a single position at a finite zoom', () => {
    const bounds = computeLineBounds([[{ lat: 10, lon: 20 }]]);

    expect(fitCamera(bounds, SIZE).zoom).toBe(16);
  });

  it('centres a line that crosses 180° on that line', () => {
    const bounds = computeLineBounds([
      [
        { lat: -16.8, lon: 179.99 },
        { lat: -16.8, lon: -179.95 },
      ],
    ]);

    expect(fitCamera(bounds, SIZE).center.lon).toBeCloseTo(-179.98, 6);
  });
});
