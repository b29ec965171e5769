import { MS_PER_SECOND } from '../../../utils/timeConstants';
import { computeDestination } from '../../geodesy/greatCircle';
import { interpolatePosition } from '../../geodesy/interpolatePosition';
import type { LatLon } from '../../geodesy/LatLon';
import type { LocationFix } from '../../geodesy/LocationFix';
import { computeSampleWeight } from './ExponentialAverage';
import { MAX_SPEED_MPS } from './FixValidator';
import { isFiniteNumber } from './isFiniteNumber';

/** One velocity sample does not describe a longer interval. */
const MAX_PREDICTION_INTERVAL_MS = 3000;
const PREDICTED_TIME_CONSTANT_MS = 15_000;
const TIME_CONSTANT_MS_PER_ACCURACY_M = 200;

/**
 * Advances the position by the receiver's speed and course, when it reports
 * them, and then moves it a fraction of the way to the measured position.
 */
export class PositionSmoother {
  private position: LatLon;
  private timeMs: number;

  constructor(firstFix: LocationFix) {
    this.position = firstFix;
    this.timeMs = firstFix.timeMs;
  }

  addFix(fix: LocationFix): LatLon {
    const intervalMs = fix.timeMs - this.timeMs;
    const prediction = predictPosition(this.position, fix, intervalMs);
    const timeConstantMs = prediction
      ? PREDICTED_TIME_CONSTANT_MS
      : TIME_CONSTANT_MS_PER_ACCURACY_M * fix.accuracyM;
    const weight = computeSampleWeight(intervalMs, timeConstantMs);
    this.position = interpolatePosition(
      prediction ?? this.position,
      fix,
      weight,
    );
    this.timeMs = fix.timeMs;
    return this.position;
  }
}

/** Returns null when `speedMps` is absent, negative, NaN or implausible. */
export function getReportedSpeedMps({ speedMps }: LocationFix): number | null {
  return speedMps !== null && speedMps >= 0 && speedMps <= MAX_SPEED_MPS
    ? speedMps
    : null;
}

function predictPosition(
  position: LatLon,
  fix: LocationFix,
  intervalMs: number,
): LatLon | null {
  const speedMps = getReportedSpeedMps(fix);
  if (speedMps === null || intervalMs > MAX_PREDICTION_INTERVAL_MS) {
    return null;
  }
  if (!isFiniteNumber(fix.courseDeg)) {
    // A receiver at rest reports no course.
    return speedMps === 0 ? position : null;
  }
  const distanceM = (speedMps * intervalMs) / MS_PER_SECOND;
  return computeDestination(position, fix.courseDeg, distanceM);
}
