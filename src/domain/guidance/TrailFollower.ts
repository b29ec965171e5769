import { getElement } from '../../utils/arrays';
import { computeBearingDeg, computeDistanceM } from '../geodesy/greatCircle';
import type { LatLon } from '../geodesy/LatLon';
import { hasArrived, type GuidanceFix } from './arrival';
import {
  computeOverlapToleranceM,
  findLastPass,
  findOverlappingPasses,
} from './overlappingPasses';
import {
  selectNearestMatch,
  type Trail,
  type TrailMatch,
  type TrailPoint,
} from './Trail';

const LOOKAHEAD_M = 25;
const LOOKAHEAD_STEP_M = 2.5;

/** A longer move between two fixes is matched against the whole trail. */
const MAX_STEP_M = 75;

/** The bearing to a nearer target would be mostly position error. */
const MIN_TARGET_DISTANCE_M = 8;

const MIN_OFF_TRAIL_DISTANCE_M = 30;
const OFF_TRAIL_DISTANCE_PER_ACCURACY = 2;
const REJOIN_DISTANCE_M = 15;

const MAX_TRACKING_STEP_M = 10;
const MAX_TRACKING_LAG_M = 10;
const MAX_TRACKING_OFFSET_M = 25;

/** While tracking, a shorter loop is more likely a hairpin whose legs GPS error has joined. */
const MIN_LOOP_LENGTH_M = 200;

/** Another stretch must be this much nearer than the current one to replace it. */
const MIN_REMATCH_MARGIN_M = 10;
const REMATCH_MARGIN_PER_ACCURACY = 1.5;

/** Going back further than this along a two-way stretch selects its return pass. */
const MAX_BACKTRACK_M = 100;

/** Within this distance of its start, a route that is not yet begun cannot match its end. */
const TRAILHEAD_RADIUS_M = 100;

export interface Guidance {
  status: 'onTrail' | 'offTrail' | 'arrived';
  /** Where the arrow points. */
  target: TrailPoint;
  /** From the fix to `target`, clockwise from true north. */
  bearingDeg: number;
  distanceToTrailM: number;
  /** Distance along the trail from its first point. */
  progressM: number;
  /** Includes the distance to the trail when off it. */
  remainingDistanceM: number;
  /** Null for a trail without elevations. */
  remainingClimbM: number | null;
}

/** Tracks progress along a trail, and aims at a point further along it. */
export class TrailFollower {
  private progress: TrailPoint;
  private target: TrailPoint;
  private maxProgressM: number;
  private previousPosition: LatLon | null = null;
  private isOffTrail = false;

  /** With `skipsLoops`, wherever the trail meets itself it continues on the pass nearest its end. */
  constructor(
    private readonly trail: Trail,
    private readonly options: { skipsLoops: boolean },
    initialProgressM = 0,
  ) {
    this.progress = trail.getPointAt(initialProgressM);
    this.maxProgressM = this.progress.alongM;
    this.target = this.findTarget();
  }

  addFix(fix: GuidanceFix): Guidance {
    const { start, end, hasElevation } = this.trail;
    // A first fix at the start begins a new walk, whatever `initialProgressM` was.
    if (this.previousPosition === null && hasArrived(fix, start)) {
      this.progress = start;
      this.maxProgressM = 0;
      this.target = this.findTarget();
    }
    const candidates = findOverlappingPasses(
      this.trail,
      fix,
      this.getSearchLimitM(fix),
    );
    const nearest = selectNearestMatch(candidates);
    const isTracking = this.isTracking(fix);
    const match = isTracking
      ? this.matchLookahead(fix)
      : this.selectMatch(fix, nearest, candidates);
    this.updateProgress(match.point, isTracking ? MIN_LOOP_LENGTH_M : 0);
    this.previousPosition = fix;
    this.updateOffTrailState(fix, nearest.distanceM);

    const target = this.isOffTrail ? nearest.point : this.target;
    const approachM = this.isOffTrail ? nearest.distanceM : 0;
    return {
      status: this.getStatus(fix),
      target,
      bearingDeg: computeBearingDeg(fix, target),
      distanceToTrailM: nearest.distanceM,
      progressM: this.progress.alongM,
      remainingDistanceM: Math.max(
        approachM + end.alongM - this.progress.alongM,
        computeDistanceM(fix, end),
      ),
      remainingClimbM: hasElevation ? end.climbM - this.progress.climbM : null,
    };
  }

  private getStatus(fix: GuidanceFix): Guidance['status'] {
    if (this.target === this.trail.end && hasArrived(fix, this.trail.end)) {
      return 'arrived';
    }
    return this.isOffTrail ? 'offTrail' : 'onTrail';
  }

  private getSearchLimitM(fix: GuidanceFix): number {
    const isAtTrailhead =
      !this.options.skipsLoops &&
      this.maxProgressM < TRAILHEAD_RADIUS_M &&
      computeDistanceM(fix, this.trail.start) < TRAILHEAD_RADIUS_M;
    return isAtTrailhead
      ? Math.max(this.trail.end.alongM / 2, 2 * TRAILHEAD_RADIUS_M)
      : Infinity;
  }

  /**
   * True while the user moves steadily beside the current stretch. A nearer
   * stretch, such as the next leg of a switchback, is then only GPS error.
   */
  private isTracking(fix: GuidanceFix): boolean {
    const { previousPosition, progress, target, trail } = this;
    if (
      previousPosition === null ||
      computeDistanceM(previousPosition, fix) > MAX_TRACKING_STEP_M
    ) {
      return false;
    }
    const minAlongM = progress.alongM - MAX_TRACKING_LAG_M;
    const { point, distanceM } = trail.matchStretch(
      fix,
      minAlongM,
      target.alongM,
    );
    return point.alongM > minAlongM && distanceM <= MAX_TRACKING_OFFSET_M;
  }

  private matchLookahead(fix: GuidanceFix): TrailMatch {
    const { progress, target, trail } = this;
    // After an interval without fixes the user can be beyond the target.
    const maxAlongM = Math.max(
      target.alongM,
      progress.alongM + Math.min(computeDistanceM(progress, fix), MAX_STEP_M),
    );
    return trail.matchStretch(fix, progress.alongM, maxAlongM);
  }

  private selectMatch(
    fix: GuidanceFix,
    nearest: TrailMatch,
    candidates: readonly TrailMatch[],
  ): TrailMatch {
    const current = this.matchLookahead(fix);
    const marginM =
      Math.max(
        MIN_REMATCH_MARGIN_M,
        REMATCH_MARGIN_PER_ACCURACY * fix.accuracyM,
      ) + computeOverlapToleranceM(current, nearest);
    if (current.distanceM <= nearest.distanceM + marginM) {
      return current;
    }
    const nextMatch = candidates.find(
      ({ point }) => point.alongM >= this.maxProgressM - MAX_BACKTRACK_M,
    );
    return nextMatch ?? getElement(candidates, 0);
  }

  private updateProgress(point: TrailPoint, minLoopLengthM: number): void {
    const lastPass = this.options.skipsLoops
      ? findLastPass(this.trail, point)
      : point;
    this.progress =
      lastPass.alongM - point.alongM >= minLoopLengthM ? lastPass : point;
    this.target = this.findTarget();
    const { alongM } = this.progress;
    if (
      alongM > this.maxProgressM ||
      alongM < this.maxProgressM - MAX_BACKTRACK_M
    ) {
      this.maxProgressM = alongM;
    }
  }

  /**
   * Returns the point of the lookahead stretch that is furthest in a straight
   * line. Before a hairpin that is the bend itself, not the leg across the slope.
   */
  private findTarget(): TrailPoint {
    const { progress, trail } = this;
    const remainingM = trail.end.alongM - progress.alongM;
    let target = progress;
    let targetDistanceM = 0;
    for (
      let aheadM = LOOKAHEAD_STEP_M;
      aheadM < remainingM;
      aheadM += LOOKAHEAD_STEP_M
    ) {
      const point = trail.getPointAt(progress.alongM + aheadM);
      const distanceM = computeDistanceM(progress, point);
      if (distanceM > targetDistanceM) {
        target = point;
        targetDistanceM = distanceM;
      }
      if (aheadM >= LOOKAHEAD_M && targetDistanceM >= MIN_TARGET_DISTANCE_M) {
        return target;
      }
    }
    return trail.end;
  }

  private updateOffTrailState(
    fix: GuidanceFix,
    distanceToTrailM: number,
  ): void {
    const thresholdM = this.isOffTrail
      ? REJOIN_DISTANCE_M
      : Math.max(
          MIN_OFF_TRAIL_DISTANCE_M,
          OFF_TRAIL_DISTANCE_PER_ACCURACY * fix.accuracyM,
        );
    this.isOffTrail = distanceToTrailM > thresholdM;
  }
}
