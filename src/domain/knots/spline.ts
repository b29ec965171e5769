import { getElement } from '../../utils/arrays';
import type { RopePoint } from './KnotDiagram';
import {
  computeDistance,
  interpolatePoint,
  translatePoint,
} from './ropePoints';

/** Bézier handle length per chord length. It is close to that of a circular arc. */
const HANDLE_RATIO = 0.37;
const ORIGIN: RopePoint = { x: 0, y: 0, depth: 0 };

export interface SampledSpline {
  samples: RopePoint[];
  /** The index in `samples` of each control point. */
  sampleIndexes: number[];
}

/** The unit tangent of the circle through a control point and its neighbours. */
function computeTangent(
  points: readonly RopePoint[],
  index: number,
): RopePoint {
  const point = getElement(points, index);
  const previous = points[index - 1];
  const next = points[index + 1];
  let sum = ORIGIN;
  if (previous) {
    sum = translatePoint(
      sum,
      previous,
      point,
      computeDistance(previous, point) ** -2,
    );
  }
  if (next) {
    sum = translatePoint(sum, point, next, computeDistance(point, next) ** -2);
  }
  return interpolatePoint(ORIGIN, sum, 1 / computeDistance(ORIGIN, sum));
}

/** The vertices after control point `index`, up to and including the next one. */
function flattenSegment(
  points: readonly RopePoint[],
  index: number,
  spacing: number,
): RopePoint[] {
  const start = getElement(points, index);
  const end = getElement(points, index + 1);
  const chordLength = computeDistance(start, end);
  const handleLength = HANDLE_RATIO * chordLength;
  const startTangent = computeTangent(points, index);
  const endTangent = computeTangent(points, index + 1);
  const vertexCount = Math.ceil(chordLength / spacing);

  return Array.from({ length: vertexCount }, (_, vertexIndex) => {
    const t = (vertexIndex + 1) / vertexCount;
    const handleWeight = 3 * handleLength * t * (1 - t);
    const chordPoint = interpolatePoint(start, end, t * t * (3 - 2 * t));
    const bentPoint = translatePoint(
      chordPoint,
      ORIGIN,
      startTangent,
      handleWeight * (1 - t),
    );
    return translatePoint(bentPoint, ORIGIN, endTangent, -handleWeight * t);
  });
}

/** Samples a smooth curve through `points`, at intervals of `spacing` along it. */
export function sampleSpline(
  points: readonly RopePoint[],
  spacing: number,
): SampledSpline {
  let position = getElement(points, 0);
  let distanceToSample = spacing;
  const samples = [position];
  const sampleIndexes = [0];

  for (let index = 0; index < points.length - 1; index++) {
    for (const vertex of flattenSegment(points, index, spacing)) {
      let distanceToVertex = computeDistance(position, vertex);
      while (distanceToVertex >= distanceToSample) {
        position = interpolatePoint(
          position,
          vertex,
          distanceToSample / distanceToVertex,
        );
        samples.push(position);
        distanceToVertex -= distanceToSample;
        distanceToSample = spacing;
      }
      distanceToSample -= distanceToVertex;
      position = vertex;
    }
    sampleIndexes.push(samples.length - 1);
  }
  return { samples, sampleIndexes };
}
