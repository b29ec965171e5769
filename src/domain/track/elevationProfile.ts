import { findMinBy, splitIntoBatches } from '../../utils/arrays';
import { TimeSlicer } from '../../utils/TimeSlicer';
import { computeDistanceM } from '../geodesy/greatCircle';
import type { LatLon } from '../geodesy/LatLon';
import type { PathPoint } from './PathPoint';

const BUCKET_COUNT = 150;

export interface ProfileSample {
  /** Along the track, without the gaps between segments. */
  distanceM: number;
  altM: number;
  position: LatLon;
}

/** `samples` must not be empty. */
export function findHighestSample(
  samples: readonly ProfileSample[],
): ProfileSample {
  return findMinBy(samples, (sample) => -sample.altM);
}

/** `samples` must not be empty. */
export function findLowestSample(
  samples: readonly ProfileSample[],
): ProfileSample {
  return findMinBy(samples, (sample) => sample.altM);
}

/** `samples` must not be empty. */
export function findNearestSample(
  samples: readonly ProfileSample[],
  distanceM: number,
): ProfileSample {
  return findMinBy(samples, (sample) => Math.abs(sample.distanceM - distanceM));
}

/** Keeps both ends and both extremes, so that no summit or valley is cut off. */
function reduceBucket(samples: readonly ProfileSample[]): ProfileSample[] {
  if (samples.length === 0) {
    return [];
  }
  const lowest = findLowestSample(samples);
  const highest = findHighestSample(samples);
  return samples.filter(
    (sample, index) =>
      index === 0 ||
      index === samples.length - 1 ||
      sample === lowest ||
      sample === highest,
  );
}

/** Returns at most 600 samples, and none for points without an altitude. */
export async function buildElevationProfile(
  points: readonly PathPoint[],
  timeSlicer = new TimeSlicer(),
): Promise<ProfileSample[]> {
  const profile: ProfileSample[] = [];
  let distanceM = 0;
  let previous: PathPoint | undefined;
  for (const bucket of splitIntoBatches(
    points,
    Math.ceil(points.length / BUCKET_COUNT),
  )) {
    const samples: ProfileSample[] = [];
    for (const point of bucket) {
      if (previous?.segmentIndex === point.segmentIndex) {
        distanceM += computeDistanceM(previous, point);
      }
      if (point.altM !== null) {
        samples.push({ distanceM, altM: point.altM, position: point });
      }
      previous = point;
    }
    profile.push(...reduceBucket(samples));
    await timeSlicer.yieldIfDue();
  }
  return profile;
}
