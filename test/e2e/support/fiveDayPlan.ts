import { text } from 'node:stream/consumers';
import { DEFAULT_TIME_MS } from '../../../dev/fakes/FakeClock';
import {
  createTrailPoints,
  RIDGE_TRAIL,
} from '../../../dev/sampleData/sampleTrails';
import { computeDistanceM } from '../../../src/domain/geodesy/greatCircle';
import { writeGpx } from '../../../src/domain/gpx/writeGpx';
import { toGpxFile } from './actions';

/** The points of each day. A day starts at the camp where the previous one ended. */
export const DAILY_POINTS = [0, 1, 2, 3, 4].map((dayIndex) =>
  createTrailPoints(RIDGE_TRAIL.slice(dayIndex, dayIndex + 2), DEFAULT_TIME_MS),
);

/** A route planner's file, with one route for each day. */
export async function createPlanFile() {
  const routes = DAILY_POINTS.map((points, dayIndex) => ({
    name: `Day ${dayIndex + 1}`,
    pointBatches: [points],
  }));
  return toGpxFile(await text(writeGpx({ routes })));
}

export async function createReplayFile(points) {
  const xml = await text(
    writeGpx({ tracks: [{ name: 'Replay', pointBatches: [points] }] }),
  );
  return toGpxFile(xml);
}

export function computeLengthM(points) {
  return points
    .slice(1)
    .reduce(
      (sumM, point, index) => sumM + computeDistanceM(points[index], point),
      0,
    );
}
