import { normalizeBearing } from '../geodesy/angles';
import {
  isStaleFix,
  MAX_ACCURACY_M,
  type LocationFix,
} from '../geodesy/LocationFix';
import { computeHeadingDeg, offsetHeading } from './attitude';
import type { Quaternion } from './quaternion';

/** Below a slow walk, a receiver's course is noise or its previous value. */
const MIN_COURSE_SPEED_MPS = 0.5;

export type NorthReference = 'true' | 'magnetic';

export interface Heading {
  /** Clockwise from `north`, in [0, 360). */
  headingDeg: number;
  north: NorthReference;
}

export interface HeadingSample extends Heading {
  /**
   * Rotates device axes into east, true north, up. Null for a magnetic heading
   * and for a GPS course.
   */
  trueAttitude: Quaternion | null;
}

/** `declinationDeg` is null when no position is known. */
export function createCompassSample(
  magneticAttitude: Quaternion,
  declinationDeg: number | null,
): HeadingSample {
  if (declinationDeg === null) {
    return {
      headingDeg: computeHeadingDeg(magneticAttitude),
      north: 'magnetic',
      trueAttitude: null,
    };
  }
  const trueAttitude = offsetHeading(magneticAttitude, declinationDeg);
  return {
    headingDeg: computeHeadingDeg(trueAttitude),
    north: 'true',
    trueAttitude,
  };
}

/** Returns null when `fix` does not show a direction of travel. */
export function createCourseSample(
  fix: LocationFix,
  nowMs: number,
): HeadingSample | null {
  if (
    fix.courseDeg === null ||
    (fix.speedMps ?? 0) < MIN_COURSE_SPEED_MPS ||
    fix.accuracyM > MAX_ACCURACY_M ||
    isStaleFix(fix, nowMs)
  ) {
    return null;
  }
  return {
    headingDeg: normalizeBearing(fix.courseDeg),
    north: 'true',
    trueAttitude: null,
  };
}

export function roundHeading({ headingDeg, north }: Heading): Heading {
  return { headingDeg: normalizeBearing(Math.round(headingDeg)), north };
}
