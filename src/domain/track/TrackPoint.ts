import type { LatLon } from '../geodesy/LatLon';

export interface TrackPoint extends LatLon {
  timeMs: number;
  /** Smoothed height above sea level. */
  altM: number | null;
  accuracyM: number;
  /** No distance is counted, and no line is drawn, between two segments. */
  segmentIndex: number;
}
