import { writeGpx } from '../../src/domain/gpx/writeGpx';
import { joinChunks } from '../joinChunks';
import { RIDGE_TRAIL } from './sampleTrails';
import { createRoutePoints } from './seedRoutes';

export const SAMPLE_GPX_FILE_NAME = 'walnut-ridge-weekend.gpx';

const WAYPOINT_ROWS = [
  ['Trailhead parking', 'Parking Area', 36.6402, -84.2204, 558],
  ['Ridge camp', 'Campground', 36.6603, -84.1797, 442],
  ['Piped spring', 'Drinking Water', 36.6529, -84.1478, 357],
] as const;

/** A planned weekend: one route for each of two days, and three waypoints. */
export function createSampleGpx(): Promise<string> {
  const chunks = writeGpx({
    waypoints: WAYPOINT_ROWS.map(([name, symbol, lat, lon, altM]) => ({
      name,
      symbol,
      lat,
      lon,
      altM,
      timeMs: null,
    })),
    routes: [RIDGE_TRAIL.slice(0, 4), RIDGE_TRAIL.slice(3)].map(
      (trail, index) => ({
        name: `Walnut Ridge, day ${index + 1}`,
        pointBatches: [createRoutePoints(trail)],
      }),
    ),
  });
  return joinChunks(chunks);
}
