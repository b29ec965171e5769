import type { LatLon } from '../../geodesy/LatLon';
import type { LocationFix } from '../../geodesy/LocationFix';
import type { TrackPoint } from '../TrackPoint';
import { ElevationFilter } from './ElevationFilter';
import { MovementDetector } from './MovementDetector';
import { PathSimplifier } from './PathSimplifier';
import { PositionSmoother } from './PositionSmoother';

/** Storage and GPX keep 7 decimals, so distance is measured on those values. */
const COORDINATE_SCALE = 1e7;

export interface SegmentUpdate {
  points: TrackPoint[];
  elevationChangeM: number;
}

/** Converts the accepted fixes of one segment into track points. */
export class SegmentFilter {
  readonly firstPoint: TrackPoint;
  private readonly elevation = new ElevationFilter();
  private readonly smoother: PositionSmoother;
  private readonly simplifier: PathSimplifier;
  private readonly movement: MovementDetector;
  private lastFix: LocationFix;

  constructor(
    private readonly segmentIndex: number,
    firstFix: LocationFix,
    barometricAltM: number | null,
  ) {
    this.lastFix = firstFix;
    this.elevation.addFix(firstFix, barometricAltM, false);
    this.firstPoint = this.createPoint(firstFix);
    this.smoother = new PositionSmoother(firstFix);
    this.simplifier = new PathSimplifier(this.firstPoint);
    this.movement = new MovementDetector(this.firstPoint);
  }

  addFix(fix: LocationFix, barometricAltM: number | null): SegmentUpdate {
    const isMoving = this.movement.isMoving(this.lastFix.timeMs);
    this.lastFix = fix;
    const elevationChangeM = this.elevation.addFix(
      fix,
      barometricAltM,
      isMoving,
    );
    const position = this.smoother.addFix(fix);
    const points = this.simplifier
      .addPoint(this.createPoint(position))
      .flatMap((vertex) => this.movement.addPoint(vertex));
    return { points, elevationChangeM };
  }

  /** Ends at the measured position, because the smoothed one lags behind it. */
  getFinalPoints(): TrackPoint[] {
    if (!this.movement.isMoving(this.lastFix.timeMs)) {
      return [];
    }
    return [
      ...this.movement.getPendingPoints(),
      ...this.simplifier.getVerticesTo(this.createPoint(this.lastFix)),
    ];
  }

  /** Ends at the last fix even at rest, since movement may have begun and be unconfirmed. */
  getCheckpointPoints(): TrackPoint[] {
    return this.movement.isMoving(this.lastFix.timeMs)
      ? this.getFinalPoints()
      : [this.createPoint(this.lastFix)];
  }

  private createPoint({ lat, lon }: LatLon): TrackPoint {
    return {
      lat: roundCoordinate(lat),
      lon: roundCoordinate(lon),
      timeMs: this.lastFix.timeMs,
      altM: this.elevation.altM,
      accuracyM: this.lastFix.accuracyM,
      segmentIndex: this.segmentIndex,
    };
  }
}

function roundCoordinate(angleDeg: number): number {
  return Math.round(angleDeg * COORDINATE_SCALE) / COORDINATE_SCALE;
}
