import type { LatLon } from '../geodesy/LatLon';
import type { PathPoint } from '../track/PathPoint';

/** Text fields here and in routes and tracks are empty when the file omits them. */
export interface GpxWaypoint extends LatLon {
  altM: number | null;
  timeMs: number | null;
  name: string;
  description: string;
  symbol: string;
}

export interface GpxRoute {
  name: string;
  points: PathPoint[];
}

export interface GpxTrack {
  name: string;
  segments: PathPoint[][];
}

/** Includes empty routes, tracks and segments. */
export interface GpxDocument {
  name: string;
  waypoints: GpxWaypoint[];
  routes: GpxRoute[];
  tracks: GpxTrack[];
}
