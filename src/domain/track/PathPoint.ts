import type { TrackPoint } from './TrackPoint';

/** A point of a track or route. An imported one may lack time and accuracy. */
export interface PathPoint extends Omit<TrackPoint, 'timeMs' | 'accuracyM'> {
  timeMs: number | null;
  accuracyM: number | null;
}
