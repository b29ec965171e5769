import { computeAreaKm2 } from './bounds';
import { createCamera } from './camera';
import {
  computeBoxBounds,
  computeInitialZoom,
  createCenteredBox,
  drawBox,
  MIN_BOX_SIZE_PX,
  moveCorner,
} from './selectionBox';

const BOX = createCenteredBox(200, 200);
const LIMITS = createCenteredBox(300, 400);
const TOP_RIGHT = { xEdge: 'right', yEdge: 'top' };

describe('moveCorner', () => {
  it('moves only the two edges of the corner', () => {
    expect(moveCorner(BOX, TOP_RIGHT, { x: 20, y: 30 }, LIMITS)).toEqual({
      ...BOX,
      right: 120,
      top: -70,
    });
  });

  it('stops at the limits', () => {
    expect(moveCorner(BOX, TOP_RIGHT, { x: 999, y: -999 }, LIMITS)).toEqual({
      ...BOX,
      right: 150,
      top: -200,
    });
  });

  it('stops short of the opposite corner', () => {
    const { left, top, right, bottom } = moveCorner(
      BOX,
      TOP_RIGHT,
      { x: -999, y: 999 },
      LIMITS,
    );

    expect([right - left, bottom - top]).toEqual([
      MIN_BOX_SIZE_PX,
      MIN_BOX_SIZE_PX,
    ]);
  });
});

describe('drawBox', () => {
  it('accepts a drag up and to the left', () => {
    expect(drawBox({ x: 100, y: 100 }, { x: -100, y: -100 }, LIMITS)).toEqual(
      BOX,
    );
  });

  it('keeps a short drag at the edge inside the limits', () => {
    expect(drawBox({ x: 160, y: 0 }, { x: 162, y: 1 }, LIMITS)).toEqual({
      left: 102,
      top: 0,
      right: 150,
      bottom: 48,
    });
  });
});

describe('computeBoxBounds', () => {
  it('maps the top right quadrant to the north-east of the centre', () => {
    const box = { left: 0, top: -100, right: 100, bottom: 0 };

    const bounds = computeBoxBounds(box, createCamera({ lat: -45, lon: 170 }));

    expect(bounds.minLat).toBeCloseTo(-45, 8);
    expect(bounds.minLon).toBeCloseTo(170, 8);
    expect(bounds.maxLat).toBeGreaterThan(-45);
    expect(bounds.maxLon).toBeGreaterThan(170);
  });
});

describe('computeInitialZoom', () => {
  it.each([0, 36.5, 69])(
    'selects 20 km² from a close view at latitude %f',
    (lat) => {
      const center = { lat, lon: 10 };
      const zoom = computeInitialZoom({ center, zoom: 15 }, 390, 200);

      const bounds = computeBoxBounds(BOX, createCamera(center, zoom));

      expect(Math.round(computeAreaKm2(bounds))).toBe(20);
    },
  );

  it('zooms a wide view out until its width fits the box', () => {
    expect(
      computeInitialZoom({ center: { lat: 0, lon: 0 }, zoom: 9 }, 400, 200),
    ).toBe(8);
  });
});
