import { computeDistanceM } from '../../geodesy/greatCircle';
import type { TrackPoint } from '../TrackPoint';

/** `accuracyM` is a 68 % radius, which is 1.5 standard deviations per axis. */
const ACCURACY_PER_SIGMA = 1.5;
/** Receivers that report a smaller radius still drift by this much. */
const MIN_ACCURACY_M = 4;
const DRIFT_CORRELATION_TIME_MS = 60_000;
/** Shorter intervals use this one's limit, since multipath error is abrupt. */
const MIN_DRIFT_INTERVAL_MS = 15_000;
const MOVING_LIMIT_SIGMAS = 4;
/** Higher, because hours at rest repeat the test thousands of times. */
const STATIONARY_LIMIT_SIGMAS = 6.5;
/** When a rest ends, pending points this close to it are dropped as drift. */
const REST_RADIUS_SIGMAS = 3;
const WINDOW_MS = 180_000;

/**
 * Holds points until the position has moved further than GPS drift explains,
 * and then releases them all. Points that leave the time window first are
 * discarded as drift.
 */
export class MovementDetector {
  /** Committed and pending points of the last `WINDOW_MS`. */
  private recentPoints: TrackPoint[] = [];
  private lastMovementTimeMs = -Infinity;

  constructor(private lastCommittedPoint: TrackPoint) {}

  /** Returns the points that `point` confirms as movement, oldest first. */
  addPoint(point: TrackPoint): TrackPoint[] {
    this.recentPoints = this.recentPoints.filter(
      ({ timeMs }) => point.timeMs - timeMs <= WINDOW_MS,
    );
    const wasMoving = this.isMoving(point.timeMs);
    const limitSigmas = wasMoving
      ? MOVING_LIMIT_SIGMAS
      : STATIONARY_LIMIT_SIGMAS;
    const hasMoved = [this.lastCommittedPoint, ...this.recentPoints].some(
      (earlierPoint) =>
        computeDistanceSigmas(earlierPoint, point) > limitSigmas,
    );
    this.recentPoints.push(point);
    if (!hasMoved) {
      return [];
    }
    const points = this.getPendingPoints().filter(
      (pendingPoint) =>
        wasMoving ||
        pendingPoint === point ||
        computeDistanceSigmas(this.lastCommittedPoint, pendingPoint) >
          REST_RADIUS_SIGMAS,
    );
    this.lastCommittedPoint = point;
    this.lastMovementTimeMs = point.timeMs;
    return points;
  }

  getPendingPoints(): TrackPoint[] {
    return this.recentPoints.filter(
      ({ timeMs }) => timeMs > this.lastCommittedPoint.timeMs,
    );
  }

  isMoving(timeMs: number): boolean {
    return timeMs - this.lastMovementTimeMs <= WINDOW_MS;
  }
}

/**
 * Returns the distance in standard deviations of the drift between the two
 * times. Drift is modelled as a first-order Gauss–Markov process on each axis.
 */
function computeDistanceSigmas(from: TrackPoint, to: TrackPoint): number {
  const sigmaM =
    Math.max(from.accuracyM, to.accuracyM, MIN_ACCURACY_M) / ACCURACY_PER_SIGMA;
  const intervalMs = Math.max(to.timeMs - from.timeMs, MIN_DRIFT_INTERVAL_MS);
  const correlation = Math.exp(-intervalMs / DRIFT_CORRELATION_TIME_MS);
  const driftSigmaM = sigmaM * Math.sqrt(2 * (1 - correlation));
  return computeDistanceM(from, to) / driftSigmaM;
}
