import simplify from 'simplify-js';
import { splitIntoBatches } from '../../utils/arrays';
import { TimeSlicer } from '../../utils/TimeSlicer';
import type { LatLon } from '../geodesy/LatLon';
import type { PathPoint } from './PathPoint';
import { createPlaneProjection } from './planeProjection';

const DEFAULT_TOLERANCE_M = 1.5;
export const MAX_TAIL_POINT_COUNT = 200;

export type Polyline = readonly LatLon[];

/** A track for drawing. Within a segment, each part starts where the previous one ends. */
export interface SimplifiedTrack {
  /** Keeps its identity until the tail is full or a segment ends. */
  finishedParts: readonly Polyline[];
  /** The newest points, not simplified. */
  tail: readonly PathPoint[];
}

export const EMPTY_TRACK: SimplifiedTrack = { finishedParts: [], tail: [] };

function simplifyPolyline(line: Polyline, toleranceM: number): Polyline {
  const [origin] = line;
  if (origin === undefined) {
    return line;
  }
  const project = createPlaneProjection(origin);
  const vertices = line.map((position) => {
    const { x, y } = project(position);
    return { x, y, lat: position.lat, lon: position.lon };
  });
  // simplify-js returns a subset of the objects that it receives.
  const keptVertices = simplify(vertices, toleranceM) as typeof vertices;
  return keptVertices.map(({ lat, lon }) => ({ lat, lon }));
}

export function extendTrack(
  track: SimplifiedTrack,
  points: readonly PathPoint[],
  toleranceM = DEFAULT_TOLERANCE_M,
): SimplifiedTrack {
  const newParts: Polyline[] = [];
  let tail = [...track.tail];
  for (const point of points) {
    const lastPoint = tail[tail.length - 1];
    if (lastPoint && lastPoint.segmentIndex !== point.segmentIndex) {
      newParts.push(simplifyPolyline(tail, toleranceM));
      tail = [];
    } else if (lastPoint && tail.length >= MAX_TAIL_POINT_COUNT) {
      newParts.push(simplifyPolyline(tail, toleranceM));
      tail = [lastPoint];
    }
    tail.push(point);
  }
  return {
    finishedParts:
      newParts.length === 0
        ? track.finishedParts
        : track.finishedParts.concat(newParts),
    tail,
  };
}

/** Simplifies a whole track without blocking the JS thread. */
export async function simplifyTrack(
  points: readonly PathPoint[],
  timeSlicer = new TimeSlicer(),
  toleranceM = DEFAULT_TOLERANCE_M,
): Promise<Polyline[]> {
  let track = EMPTY_TRACK;
  for (const batch of splitIntoBatches(points, MAX_TAIL_POINT_COUNT)) {
    track = extendTrack(track, batch, toleranceM);
    await timeSlicer.yieldIfDue();
  }
  return points.length === 0
    ? []
    : [...track.finishedParts, simplifyPolyline(track.tail, toleranceM)];
}
