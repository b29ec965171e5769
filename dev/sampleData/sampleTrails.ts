import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
} from '../../src/domain/geodesy/greatCircle';
import type { TrackPoint } from '../../src/domain/track/TrackPoint';
import { getElement } from '../../src/utils/arrays';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../src/utils/timeConstants';
import { DEFAULT_POSITION } from '../fakes/FakeLocationSource';

const POINT_SPACING_M = 15;
const WALKING_SPEED_MPS = 0.9;
const REST_PER_LEG_MS = 4 * MS_PER_MINUTE;

/** The corners of an invented trail. */
export type Trail = readonly (readonly [
  lat: number,
  lon: number,
  altM: number,
])[];

/** Ends at `DEFAULT_POSITION`, so that a recording can continue from there. */
export const APPROACH_TRAIL: Trail = [
  [36.4742, -84.2921, 544],
  [36.4781, -84.2838, 647],
  [36.4851, -84.2822, 665],
  [36.4884, -84.2747, 911],
  [36.4849, -84.2668, 779],
  [36.4893, -84.2592, 639],
  [DEFAULT_POSITION.lat, DEFAULT_POSITION.lon, 812],
];

export const TRAVERSE_TRAIL: Trail = [
  [36.4712, -84.2905, 507],
  [36.4808, -84.2861, 564],
  [36.4842, -84.2738, 890],
  [36.4941, -84.2701, 638],
  [36.4962, -84.2573, 694],
  [36.4889, -84.2471, 626],
  [36.4925, -84.2338, 992],
  [36.5037, -84.2316, 958],
  [36.5085, -84.2187, 738],
];

export const LOOP_TRAIL: Trail = [
  [36.5402, -84.2311, 910],
  [36.5469, -84.2368, 830],
  [36.5561, -84.2339, 824],
  [36.5587, -84.2224, 555],
  [36.5519, -84.2147, 602],
  [36.5472, -84.2216, 610],
  [36.5411, -84.2203, 748],
  [36.5402, -84.2311, 910],
];

export const CREEK_TRAIL: Trail = [
  [36.6121, -84.3312, 429],
  [36.6068, -84.3251, 459],
  [36.5996, -84.3274, 572],
  [36.5934, -84.3203, 587],
  [36.5921, -84.3118, 722],
];

export const RIDGE_TRAIL: Trail = [
  [36.6402, -84.2204, 558],
  [36.6561, -84.2139, 540],
  [36.6688, -84.1981, 563],
  [36.6603, -84.1797, 442],
  [36.6671, -84.1602, 529],
  [36.6529, -84.1478, 357],
  [36.6381, -84.1553, 346],
];

/** Sideways offset of a winding path, 0 at both ends of a leg. */
function computeWindingOffsetM(
  legFraction: number,
  pointIndex: number,
): number {
  const offsetM =
    70 * Math.sin(pointIndex / 11) + 22 * Math.sin(pointIndex / 3.7);
  return offsetM * Math.sin(Math.PI * legFraction);
}

/** A winding walk along `trail`, with a rest at each corner, that ends at `endMs`. */
export function createTrailPoints(trail: Trail, endMs: number): TrackPoint[] {
  const corners = trail.map(([lat, lon, altM]) => ({ lat, lon, altM }));
  const points: TrackPoint[] = [];
  let elapsedMs = 0;
  for (const [legIndex, to] of corners.slice(1).entries()) {
    const from = getElement(corners, legIndex);
    const bearingDeg = computeBearingDeg(from, to);
    const lengthM = computeDistanceM(from, to);
    const stepCount = Math.ceil(lengthM / POINT_SPACING_M);
    elapsedMs += REST_PER_LEG_MS;
    for (let stepIndex = 1; stepIndex <= stepCount; stepIndex++) {
      const fraction = stepIndex / stepCount;
      const { lat, lon } = computeDestination(
        computeDestination(from, bearingDeg, fraction * lengthM),
        bearingDeg + 90,
        computeWindingOffsetM(fraction, points.length),
      );
      const easedFraction = fraction - Math.sin(2 * Math.PI * fraction) / 10;
      elapsedMs += Math.round(
        (POINT_SPACING_M / WALKING_SPEED_MPS) * MS_PER_SECOND,
      );
      points.push({
        lat: Number(lat.toFixed(7)),
        lon: Number(lon.toFixed(7)),
        timeMs: elapsedMs,
        altM: from.altM + easedFraction * (to.altM - from.altM),
        accuracyM: 4,
        segmentIndex: 0,
      });
    }
  }
  return points.map((point) => ({
    ...point,
    timeMs: point.timeMs + endMs - elapsedMs,
  }));
}
