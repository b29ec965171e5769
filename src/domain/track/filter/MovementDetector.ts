import { computeDistanceM } from '../../geodesy/greatCircle';
import type { TrackPoint } from '../TrackPoint';

/** `accuracyM` is a 68 % radius, which is 1.5 standard deviations per axis. */
const ACCURACY_PER_SIGMA = 1.5;
/** Receivers that report a smaller radius still drift by this much. */
const MIN_ACCURACY_M = 4;
const DRIFT_CORRELATION_TIME_MS = 60_000;
/** Shorter intervals use this one's limit, since multipath error is abrupt. */
const MIN_DRIFT_INTERVAL_MS = 15_000;
const DRIFT_LIMIT_SIGMAS = 5;
const WINDOW_MS = 100_000;

const MIN_SPACING_M = 4;
const SPACING_PER_ACCURACY = 1;

/**
 * Holds points until the position has moved further than GPS drift explains,
 * and then releases them all, which preserves corners. Points that leave the
 * time window first are discarded as drift.
 */
export class MovementDetector {
  private lastCommittedPoint: TrackPoint;
  private lastPoint: TrackPoint;
  /** Committed and pending points of the last `WINDOW_MS`. */
  private recentPoints: TrackPoint[] = [];
  private lastMovementTimeMs = -Infinity;

  constructor(firstPoint: TrackPoint) {
    this.lastCommittedPoint = firstPoint;
    this.lastPoint = firstPoint;
  }

  /** Returns the points that `point` confirms as movement, oldest first. */
  addPoint(point: TrackPoint, usesVelocity: boolean): TrackPoint[] {
    const spacingM = usesVelocity
      ? MIN_SPACING_M
      : Math.max(MIN_SPACING_M, SPACING_PER_ACCURACY * point.accuracyM);
    if (computeDistanceM(this.lastPoint, point) < spacingM) {
      return [];
    }
    this.appendPoint(point);
    const hasMoved =
      exceedsDrift(this.lastCommittedPoint, point) ||
      this.recentPoints.some((recentPoint) => exceedsDrift(recentPoint, point));
    return hasMoved ? this.commitPendingPoints() : [];
  }

  /** Commits up to `finalPoint`, unless the segment ends at rest. */
  flushPoints(finalPoint: TrackPoint): TrackPoint[] {
    if (!this.isMoving(finalPoint.timeMs)) {
      return [];
    }
    if (finalPoint.timeMs > this.lastPoint.timeMs) {
      this.appendPoint(finalPoint);
    }
    return this.commitPendingPoints();
  }

  isMoving(timeMs: number): boolean {
    return timeMs - this.lastMovementTimeMs <= WINDOW_MS;
  }

  private appendPoint(point: TrackPoint): void {
    this.recentPoints = this.recentPoints.filter(
      ({ timeMs }) => point.timeMs - timeMs <= WINDOW_MS,
    );
    this.recentPoints.push(point);
    this.lastPoint = point;
  }

  private commitPendingPoints(): TrackPoint[] {
    const points = this.recentPoints.filter(
      ({ timeMs }) => timeMs > this.lastCommittedPoint.timeMs,
    );
    this.lastCommittedPoint = this.lastPoint;
    this.lastMovementTimeMs = this.lastPoint.timeMs;
    return points;
  }
}

/** Models drift as a first-order Gauss–Markov process on each axis. */
function exceedsDrift(from: TrackPoint, to: TrackPoint): boolean {
  const sigmaM =
    Math.max(from.accuracyM, to.accuracyM, MIN_ACCURACY_M) / ACCURACY_PER_SIGMA;
  const intervalMs = Math.max(to.timeMs - from.timeMs, MIN_DRIFT_INTERVAL_MS);
  const correlation = Math.exp(-intervalMs / DRIFT_CORRELATION_TIME_MS);
  const driftSigmaM = sigmaM * Math.sqrt(2 * (1 - correlation));
  return computeDistanceM(from, to) > DRIFT_LIMIT_SIGMAS * driftSigmaM;
}
