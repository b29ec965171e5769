import { TimeSlicer } from '../../utils/TimeSlicer';
import { buildElevationProfile, type ProfileSample } from './elevationProfile';
import type { PathPoint } from './PathPoint';
import { simplifyTrack, type Polyline } from './simplifyTrack';

/** What a screen needs to show a track, so that it does not retain the points. */
export interface TrackOverview {
  lines: Polyline[];
  profile: ProfileSample[];
  pointCount: number;
}

export async function buildTrackOverview(
  points: readonly PathPoint[],
): Promise<TrackOverview> {
  const timeSlicer = new TimeSlicer();
  return {
    lines: await simplifyTrack(points, timeSlicer),
    profile: await buildElevationProfile(points, timeSlicer),
    pointCount: points.length,
  };
}
