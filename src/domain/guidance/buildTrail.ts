import { getElement, splitIntoBatches } from '../../utils/arrays';
import { TimeSlicer } from '../../utils/TimeSlicer';
import { computeDistanceM } from '../geodesy/greatCircle';
import { Hysteresis } from '../track/filter/Hysteresis';
import type { PathPoint } from '../track/PathPoint';
import { ELEVATION_HYSTERESIS_M } from '../track/summarizeTrack';
import { Trail, type TrailPoint } from './Trail';

/** Drops the jitter that an imported track records at rest. */
const MIN_EDGE_LENGTH_M = 2;

/** A shorter break between two segments is within sight, and needs no warning. */
const MIN_GAP_LENGTH_M = 50;
const BATCH_POINT_COUNT = 500;

/** `points` is in the direction of travel and must not be empty. Straight lines join its segments. */
export async function buildTrail(
  points: readonly PathPoint[],
  timeSlicer = new TimeSlicer(),
): Promise<Trail> {
  const hysteresis = new Hysteresis();
  let previous = getElement(points, 0);
  let alongM = 0;
  let climbM = 0;
  let hasElevation = false;
  const start = {
    lat: previous.lat,
    lon: previous.lon,
    alongM,
    climbM,
    isInGap: false,
  };
  const vertices: TrailPoint[] = [start];

  for (const batch of splitIntoBatches(points, BATCH_POINT_COUNT)) {
    for (const point of batch) {
      if (point.altM !== null) {
        hasElevation = true;
        climbM += Math.max(
          0,
          hysteresis.addAltitude(point.altM, ELEVATION_HYSTERESIS_M),
        );
      }
      const lengthM = computeDistanceM(previous, point);
      if (lengthM >= MIN_EDGE_LENGTH_M) {
        const isInGap =
          point.segmentIndex !== previous.segmentIndex &&
          lengthM >= MIN_GAP_LENGTH_M;
        alongM += lengthM;
        vertices.push({
          lat: point.lat,
          lon: point.lon,
          alongM,
          climbM,
          isInGap,
        });
        previous = point;
      }
    }
    await timeSlicer.yieldIfDue();
  }
  return new Trail(
    vertices.length > 1 ? vertices : [start, start],
    hasElevation,
  );
}
