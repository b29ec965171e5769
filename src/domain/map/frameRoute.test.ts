import { computeDistanceM } from '../geodesy/greatCircle';
import { frameRoute, ROUTE_MARGIN_M } from './frameRoute';
import { computeBoxBounds, MIN_BOX_SIZE_PX } from './selectionBox';

const ROUTE_BOUNDS = { minLat: 60, minLon: 7, maxLat: 60.2, maxLon: 7.8 };
const CENTER = { lat: 60.1, lon: 7.4 };

describe('frameRoute', () => {
  it.each([
    ['minLat', 'lat'],
    ['maxLat', 'lat'],
    ['minLon', 'lon'],
    ['maxLon', 'lon'],
  ])('extends %s by the margin', (edge, axis) => {
    const { box, camera } = frameRoute(ROUTE_BOUNDS, 200);

    const [routeEdgeM, boxEdgeM] = [
      ROUTE_BOUNDS,
      computeBoxBounds(box, camera),
    ].map((bounds) =>
      computeDistanceM(CENTER, { ...CENTER, [axis]: bounds[edge] }),
    );

    expect(boxEdgeM - routeEdgeM).toBeCloseTo(ROUTE_MARGIN_M, 0);
  });

  it('keeps the handles of a long straight route apart', () => {
    const { box } = frameRoute(
      { ...ROUTE_BOUNDS, maxLat: 60, maxLon: 10 },
      200,
    );

    expect(box.bottom - box.top).toBe(MIN_BOX_SIZE_PX);
  });
});
