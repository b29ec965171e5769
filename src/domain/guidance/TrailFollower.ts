import { getElement } from '../../utils/arrays';
import { computeBearingDeg, computeDistanceM } from '../geodesy/greatCircle';
import type { LatLon } from '../geodesy/LatLon';
import { hasArrived, type GuidanceFix } from './arrival';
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

/** Another stretch must be this much nearer than the current one to replace it. */
const MIN_REMATCH_MARGIN_M = 10;
const REMATCH_MARGIN_PER_ACCURACY = 1.5;

/**
 * Two passes count as the same path when their separation is small against the
 * length of trail between them. The legs of a switchback diverge faster.
 */
const OVERLAP_TOLERANCE_PER_ALONG_M = 0.02;
const MAX_OVERLAP_TOLERANCE_M = 15;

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
  /** Includes the distance to the trail when off it. */
  remainingDistanceM: number;
  /** Null for a trail without elevations. */
  remainingClimbM: number | null;
}

function computeOverlapToleranceM(
  first: TrailMatch,
  second: TrailMatch,
): number {
  return Math.min(
    MAX_OVERLAP_TOLERANCE_M,
    OVERLAP_TOLERANCE_PER_ALONG_M *
      Math.abs(first.point.alongM - second.point.alongM),
  );
}

/** Tracks progress along a trail, and aims at a point further along it. */
export class TrailFollower {
  private progress: TrailPoint;
  private target: TrailPoint;
  private maxProgressM = 0;
  private isOffTrail = false;

  /** With `skipsLoops`, wherever the trail meets itself it continues on the pass nearest its end. */
  constructor(
    private readonly trail: Trail,
    private readonly options: { skipsLoops: boolean },
  ) {
    this.progress = trail.start;
    this.target = this.findTarget();
  }

  addFix(fix: GuidanceFix): Guidance {
    const { end, hasElevation } = this.trail;
    const candidates = this.findCandidates(fix, this.getSearchLimitM(fix));
    const nearest = selectNearestMatch(candidates);
    this.updateProgress(this.matchFix(fix, nearest, candidates));
    this.updateOffTrailState(fix, nearest.distanceM);

    const target = this.isOffTrail ? nearest.point : this.target;
    const approachM = this.isOffTrail ? nearest.distanceM : 0;
    return {
      status: this.getStatus(fix),
      target,
      bearingDeg: computeBearingDeg(fix, target),
      distanceToTrailM: nearest.distanceM,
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

  /** Returns the nearest match and those of the passes that overlap it, in trail order. */
  private findCandidates(position: LatLon, maxAlongM = Infinity): TrailMatch[] {
    const matches = this.trail.findPasses(
      position,
      MAX_OVERLAP_TOLERANCE_M,
      maxAlongM,
    );
    const nearest = selectNearestMatch(matches);
    return matches.filter(
      (match) =>
        match.distanceM <=
        nearest.distanceM + computeOverlapToleranceM(match, nearest),
    );
  }

  private matchFix(
    fix: GuidanceFix,
    nearest: TrailMatch,
    candidates: readonly TrailMatch[],
  ): TrailPoint {
    const { progress, target, trail } = this;
    // After an interval without fixes the user can be beyond the target.
    const maxAlongM = Math.max(
      target.alongM,
      progress.alongM + Math.min(computeDistanceM(progress, fix), MAX_STEP_M),
    );
    const current = trail.matchStretch(fix, progress.alongM, maxAlongM);
    const marginM =
      Math.max(
        MIN_REMATCH_MARGIN_M,
        REMATCH_MARGIN_PER_ACCURACY * fix.accuracyM,
      ) + computeOverlapToleranceM(current, nearest);
    if (current.distanceM <= nearest.distanceM + marginM) {
      return current.point;
    }
    const nextMatch = candidates.find(
      ({ point }) => point.alongM >= this.maxProgressM - MAX_BACKTRACK_M,
    );
    return (nextMatch ?? getElement(candidates, 0)).point;
  }

  private updateProgress(point: TrailPoint): void {
    this.progress = this.options.skipsLoops ? this.findLastPass(point) : point;
    this.target = this.findTarget();
    const { alongM } = this.progress;
    if (
      alongM > this.maxProgressM ||
      alongM < this.maxProgressM - MAX_BACKTRACK_M
    ) {
      this.maxProgressM = alongM;
    }
  }

  private findLastPass(point: TrailPoint): TrailPoint {
    return this.findCandidates(point).reduce(
      (last, match) => (match.point.alongM > last.alongM ? match.point : last),
      point,
    );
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
