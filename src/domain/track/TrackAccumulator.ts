import { MS_PER_SECOND } from '../../utils/timeConstants';
import { computeDistanceM } from '../geodesy/greatCircle';
import type { LocationFix } from '../geodesy/LocationFix';
import { FixValidator } from './filter/FixValidator';
import { getReportedSpeedMps } from './filter/PositionSmoother';
import { SegmentFilter } from './filter/SegmentFilter';
import { computeMovingTimeMs } from './movingTime';
import type { TrackPoint } from './TrackPoint';

/** The derived speed is 0 once no point has been committed for this long. */
const SPEED_TIMEOUT_MS = 45_000;

/** What a relaunch needs to continue a trip in a new segment. */
export interface TrackAccumulatorState {
  distanceM: number;
  gainM: number;
  lossM: number;
  movingTimeMs: number;
  nextSegmentIndex: number;
}

const INITIAL_STATE: TrackAccumulatorState = {
  distanceM: 0,
  gainM: 0,
  lossM: 0,
  movingTimeMs: 0,
  nextSegmentIndex: 0,
};

/**
 * Converts raw fixes into track points and totals. `distanceM` is the haversine
 * sum over the returned points within each segment. See docs/track-filter.md.
 */
export class TrackAccumulator {
  private readonly state: TrackAccumulatorState;
  private validator = new FixValidator();
  private segment: SegmentFilter | null = null;
  private lastFix: LocationFix | null = null;
  private lastPoint: TrackPoint | null = null;
  private lastStepSpeedMps = 0;

  constructor(savedState: TrackAccumulatorState = INITIAL_STATE) {
    this.state = { ...savedState };
  }

  get distanceM(): number {
    return this.state.distanceM;
  }

  get gainM(): number {
    return this.state.gainM;
  }

  get lossM(): number {
    return this.state.lossM;
  }

  get movingTimeMs(): number {
    return this.state.movingTimeMs;
  }

  /** The speed at the last accepted fix: the receiver's, or else the track's. */
  get speedMps(): number {
    const { lastFix, lastPoint } = this;
    if (lastFix === null || lastPoint === null) {
      return 0;
    }
    const hasStopped = lastFix.timeMs - lastPoint.timeMs > SPEED_TIMEOUT_MS;
    return (
      getReportedSpeedMps(lastFix) ?? (hasStopped ? 0 : this.lastStepSpeedMps)
    );
  }

  /**
   * Returns the points that `fix` commits. A segment's first point is returned
   * once a second fix confirms it. `barometricAltM` needs no calibration.
   */
  addFix(fix: LocationFix, barometricAltM: number | null = null): TrackPoint[] {
    return this.validator
      .addFix(fix)
      .flatMap((accepted) =>
        this.segment === null || accepted.startsSegment
          ? this.startSegment(accepted.fix, barometricAltM)
          : this.extendSegment(this.segment, accepted.fix, barometricAltM),
      );
  }

  /** Returns the pending points. The next fix starts a new segment. */
  endSegment(): TrackPoint[] {
    this.validator = new FixValidator();
    return this.closeSegment();
  }

  /** Returns the pending points and totals up to the last fix, for a periodic save. The segment continues. */
  previewSegmentEnd(): { points: TrackPoint[]; state: TrackAccumulatorState } {
    const points = this.segment?.getCheckpointPoints() ?? [];
    const copy = new TrackAccumulator(this.state);
    copy.lastPoint = this.lastPoint;
    copy.commitPoints(points);
    return { points, state: copy.state };
  }

  getState(): TrackAccumulatorState {
    return { ...this.state };
  }

  private startSegment(
    fix: LocationFix,
    barometricAltM: number | null,
  ): TrackPoint[] {
    const finalPoints = this.closeSegment();
    this.segment = new SegmentFilter(
      this.state.nextSegmentIndex,
      fix,
      barometricAltM,
    );
    this.state.nextSegmentIndex += 1;
    return [...finalPoints, ...this.commitPoints([this.segment.firstPoint])];
  }

  private extendSegment(
    segment: SegmentFilter,
    fix: LocationFix,
    barometricAltM: number | null,
  ): TrackPoint[] {
    const { points, elevationChangeM } = segment.addFix(fix, barometricAltM);
    this.lastFix = fix;
    this.state.gainM += Math.max(0, elevationChangeM);
    this.state.lossM += Math.max(0, -elevationChangeM);
    return this.commitPoints(points);
  }

  private closeSegment(): TrackPoint[] {
    const points = this.commitPoints(this.segment?.getFinalPoints() ?? []);
    this.segment = null;
    this.lastFix = null;
    this.lastPoint = null;
    this.lastStepSpeedMps = 0;
    return points;
  }

  private commitPoints(points: TrackPoint[]): TrackPoint[] {
    for (const point of points) {
      if (this.lastPoint !== null) {
        this.addStep(this.lastPoint, point);
      }
      this.lastPoint = point;
    }
    return points;
  }

  private addStep(from: TrackPoint, to: TrackPoint): void {
    const distanceM = computeDistanceM(from, to);
    const durationMs = to.timeMs - from.timeMs;
    this.state.distanceM += distanceM;
    this.state.movingTimeMs += computeMovingTimeMs(distanceM, durationMs);
    this.lastStepSpeedMps = (distanceM / durationMs) * MS_PER_SECOND;
  }
}
