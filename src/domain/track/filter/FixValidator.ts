import { MS_PER_MINUTE, MS_PER_SECOND } from '../../../utils/timeConstants';
import { computeDistanceM } from '../../geodesy/greatCircle';
import {
  isValidFix,
  type LocationFix,
  MAX_ACCURACY_M,
  MAX_FIX_AGE_MS,
} from '../../geodesy/LocationFix';

export const MAX_SPEED_MPS = 50;
const SEGMENT_GAP_MS = 10 * MS_PER_MINUTE;

/** Consistent fixes needed at the start and after a gap. */
const START_FIX_COUNT = 2;
/** Consistent fixes needed when they contradict the last accepted fix. */
const RECOVERY_FIX_COUNT = 5;

export interface AcceptedFix {
  fix: LocationFix;
  startsSegment: boolean;
}

/**
 * Drops invalid, inaccurate, repeated and implausible fixes. A fix that does
 * not continue the track is held until later fixes agree with it, so that one
 * wrong position or timestamp cannot block the fixes after it.
 */
export class FixValidator {
  private lastFix: LocationFix | null = null;
  private candidates: LocationFix[] = [];

  /** Returns the fixes accepted because of `fix`, oldest first. */
  addFix(fix: LocationFix): AcceptedFix[] {
    const { lastFix } = this;
    if (!isValidFix(fix) || fix.accuracyM > MAX_ACCURACY_M) {
      return [];
    }
    const lastCandidate = this.candidates[this.candidates.length - 1];
    if (isOutOfOrder(lastFix, fix) || isOutOfOrder(lastCandidate, fix)) {
      return [];
    }
    if (isContinuous(lastFix, fix)) {
      this.lastFix = fix;
      this.candidates = [];
      return [{ fix, startsSegment: false }];
    }

    const candidates = isContinuous(lastCandidate, fix)
      ? [...this.candidates, fix]
      : [fix];
    const contradictsTrack =
      lastFix !== null &&
      candidates.some((candidate) => !isReachable(lastFix, candidate));
    const requiredCount = contradictsTrack
      ? RECOVERY_FIX_COUNT
      : START_FIX_COUNT;
    if (candidates.length < requiredCount) {
      this.candidates = candidates;
      return [];
    }
    this.lastFix = fix;
    this.candidates = [];
    return candidates.map((candidate, index) => ({
      fix: candidate,
      startsSegment: index === 0,
    }));
  }
}

type OptionalFix = LocationFix | null | undefined;

/** A timestamp more than `MAX_FIX_AGE_MS` earlier is a clock change instead. */
function isOutOfOrder(previous: OptionalFix, fix: LocationFix): boolean {
  if (!previous) {
    return false;
  }
  const ageMs = previous.timeMs - fix.timeMs;
  return ageMs >= 0 && ageMs <= MAX_FIX_AGE_MS;
}

function isContinuous(previous: OptionalFix, fix: LocationFix): boolean {
  if (!previous) {
    return false;
  }
  return (
    fix.timeMs - previous.timeMs < SEGMENT_GAP_MS && isReachable(previous, fix)
  );
}

function isReachable(previous: LocationFix, fix: LocationFix): boolean {
  const intervalS = (fix.timeMs - previous.timeMs) / MS_PER_SECOND;
  return computeDistanceM(previous, fix) <= MAX_SPEED_MPS * intervalS;
}
