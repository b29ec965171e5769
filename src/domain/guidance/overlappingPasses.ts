import type { LatLon } from '../geodesy/LatLon';
import {
  selectNearestMatch,
  type Trail,
  type TrailMatch,
  type TrailPoint,
} from './Trail';

/**
 * Two passes count as the same path when their separation is small against the
 * length of trail between them. The legs of a switchback diverge faster.
 */
const OVERLAP_TOLERANCE_PER_ALONG_M = 0.02;
const MAX_OVERLAP_TOLERANCE_M = 15;

export function computeOverlapToleranceM(
  first: TrailMatch,
  second: TrailMatch,
): number {
  return Math.min(
    MAX_OVERLAP_TOLERANCE_M,
    OVERLAP_TOLERANCE_PER_ALONG_M *
      Math.abs(first.point.alongM - second.point.alongM),
  );
}

/** Returns the pass nearest to `position` and those that overlap it, in trail order. */
export function findOverlappingPasses(
  trail: Trail,
  position: LatLon,
  maxAlongM = Infinity,
): TrailMatch[] {
  const matches = trail.findPasses(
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

/** Returns where the trail passes `point` for the last time, which can be `point` itself. */
export function findLastPass(trail: Trail, point: TrailPoint): TrailPoint {
  return findOverlappingPasses(trail, point).reduce(
    (last, match) => (match.point.alongM > last.alongM ? match.point : last),
    point,
  );
}
