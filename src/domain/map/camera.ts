import { clamp } from '../../utils/numbers';
import { normalizeSignedAngle, toDegrees, toRadians } from '../geodesy/angles';
import { EARTH_RADIUS_M } from '../geodesy/greatCircle';
import type { LatLon } from '../geodesy/LatLon';
import type { PlanePoint, PlaneSize } from '../track/planeProjection';
import type { Bounds } from './bounds';

export const TILE_SIZE_PX = 512;
export const MIN_CAMERA_ZOOM = 1;
export const MAX_CAMERA_ZOOM = 18;
/** Shows about 2 km across a phone. */
export const WALKING_ZOOM = 13.5;
/** The latitude at which the Web Mercator projection ends. */
export const MAX_MAP_LATITUDE = 85.0511;
const MAX_FIT_ZOOM = 16;

export interface Camera {
  center: LatLon;
  zoom: number;
  /** The direction at the top of the map, clockwise from true north. */
  bearingDeg: number;
}

export const WORLD_CAMERA: Camera = {
  center: { lat: 30, lon: -40 },
  zoom: MIN_CAMERA_ZOOM,
  bearingDeg: 0,
};

export function createCamera(
  { lat, lon }: LatLon,
  zoom = WALKING_ZOOM,
): Camera {
  return { center: { lat, lon }, zoom, bearingDeg: 0 };
}

/** Web Mercator pixels from the north-west corner of the world. */
export function projectToPixel({ lat, lon }: LatLon, zoom: number): PlanePoint {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  const latRad = toRadians(clamp(lat, -MAX_MAP_LATITUDE, MAX_MAP_LATITUDE));
  return {
    x: worldSizePx * (0.5 + lon / 360),
    y: worldSizePx * (0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI)),
  };
}

/** The inverse of `projectToPixel`. It does not wrap the longitude. */
export function unprojectPixel({ x, y }: PlanePoint, zoom: number): LatLon {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  return {
    lat: toDegrees(Math.atan(Math.sinh(2 * Math.PI * (0.5 - y / worldSizePx)))),
    lon: 360 * (x / worldSizePx - 0.5),
  };
}

export function unprojectBounds(
  topLeft: PlanePoint,
  bottomRight: PlanePoint,
  zoom: number,
): Bounds {
  const { lat: maxLat, lon: minLon } = unprojectPixel(topLeft, zoom);
  const { lat: minLat, lon: maxLon } = unprojectPixel(bottomRight, zoom);
  return { minLat, minLon, maxLat, maxLon };
}

export function computeMetresPerPixel(lat: number, zoom: number): number {
  const parallelLengthM =
    2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(lat));
  return parallelLengthM / (TILE_SIZE_PX * 2 ** zoom);
}

/** The north-up camera at which `bounds` fills a centred area of the given size. */
export function fitCamera(
  bounds: Bounds,
  { width, height }: PlaneSize,
): Camera {
  const topLeft = projectToPixel({ lat: bounds.maxLat, lon: bounds.minLon }, 0);
  const bottomRight = projectToPixel(
    { lat: bounds.minLat, lon: bounds.maxLon },
    0,
  );
  const { lat, lon } = unprojectPixel(
    { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 },
    0,
  );
  const scale = Math.min(
    Math.max(1, width) / (bottomRight.x - topLeft.x),
    Math.max(1, height) / (bottomRight.y - topLeft.y),
  );
  return createCamera(
    { lat, lon: normalizeSignedAngle(lon) },
    clamp(Math.log2(scale), MIN_CAMERA_ZOOM, MAX_FIT_ZOOM),
  );
}
