// The series and symbols are those of Snyder, "Map Projections: A Working
// Manual" (USGS, 1987), with the meridian arc expanded in the third flattening.
// The inverse adds a seventh-order term for the wide zones of Svalbard.
import { RADIANS_PER_DEGREE } from '../geodesy/angles';
import type { LatLon } from '../geodesy/LatLon';

const FLATTENING = 1 / 298.257223563;
/** The WGS 84 semi-major axis times UTM's central scale factor. */
const SCALED_AXIS_M = 6_378_137 * 0.9996;
/** First eccentricity squared. */
const E2 = FLATTENING * (2 - FLATTENING);
/** Second eccentricity squared. */
const EP2 = E2 / (1 - E2);
/** Third flattening. */
const N = FLATTENING / (2 - FLATTENING);

const RECTIFYING_RADIUS_M =
  (SCALED_AXIS_M / (1 + N)) * (1 + N ** 2 / 4 + N ** 4 / 64);
const ARC_SIN_2 = (-3 * N) / 2 + (9 * N ** 3) / 16;
const ARC_SIN_4 = (15 * N ** 2) / 16 - (15 * N ** 4) / 32;
const ARC_SIN_6 = (-35 * N ** 3) / 48;
const FOOTPOINT_SIN_2 = (3 * N) / 2 - (27 * N ** 3) / 32;
const FOOTPOINT_SIN_4 = (21 * N ** 2) / 16 - (55 * N ** 4) / 32;
const FOOTPOINT_SIN_6 = (151 * N ** 3) / 96;

/** Metres east of the central meridian and north of the equator. */
export interface ProjectedPoint {
  xM: number;
  yM: number;
}

export function projectPosition(
  latDeg: number,
  lonOffsetDeg: number,
): ProjectedPoint {
  const lat = latDeg * RADIANS_PER_DEGREE;
  const sinLat = Math.sin(lat);
  const cosLat = Math.cos(lat);
  const tanLat = sinLat / cosLat;
  const radiusM = SCALED_AXIS_M / Math.sqrt(1 - E2 * sinLat * sinLat);
  const t = tanLat * tanLat;
  const c = EP2 * cosLat * cosLat;
  const a = lonOffsetDeg * RADIANS_PER_DEGREE * cosLat;
  const a2 = a * a;

  const term3 = (1 - t + c) / 6;
  const term4 = (5 - t + c * (9 + 4 * c)) / 24;
  const term5 = (5 + t * (t - 18) + 72 * c - 58 * EP2) / 120;
  const term6 = (61 + t * (t - 58) + 600 * c - 330 * EP2) / 720;
  const meridianArcM =
    RECTIFYING_RADIUS_M *
    (lat +
      ARC_SIN_2 * Math.sin(2 * lat) +
      ARC_SIN_4 * Math.sin(4 * lat) +
      ARC_SIN_6 * Math.sin(6 * lat));

  return {
    xM: radiusM * a * (1 + a2 * (term3 + a2 * term5)),
    yM:
      meridianArcM + radiusM * tanLat * a2 * (0.5 + a2 * (term4 + a2 * term6)),
  };
}

/** The returned `lon` is the offset from the central meridian. */
export function unprojectPoint(xM: number, yM: number): LatLon {
  const mu = yM / RECTIFYING_RADIUS_M;
  const footpointLat =
    mu +
    FOOTPOINT_SIN_2 * Math.sin(2 * mu) +
    FOOTPOINT_SIN_4 * Math.sin(4 * mu) +
    FOOTPOINT_SIN_6 * Math.sin(6 * mu);
  const sinLat = Math.sin(footpointLat);
  const cosLat = Math.cos(footpointLat);
  const tanLat = sinLat / cosLat;
  const w2 = 1 - E2 * sinLat * sinLat;
  const t = tanLat * tanLat;
  const c = EP2 * cosLat * cosLat;
  const d = (xM * Math.sqrt(w2)) / SCALED_AXIS_M;
  const d2 = d * d;

  const term3 = (1 + 2 * t + c) / 6;
  const term4 = (5 + 3 * t + c * (10 - 4 * c) - 9 * EP2) / 24;
  const term5 = (5 + t * (28 + 24 * t) - c * (2 + 3 * c) + 8 * EP2) / 120;
  const term6 = (61 + t * (90 + 45 * t) + c * (298 - 3 * c) - 252 * EP2) / 720;
  const term7 = (61 + t * (662 + t * (1320 + 720 * t))) / 5040;
  const latCorrection =
    ((tanLat * w2) / (1 - E2)) * d2 * (0.5 - d2 * (term4 - d2 * term6));
  const lonOffset =
    (d * (1 - d2 * (term3 - d2 * (term5 - d2 * term7)))) / cosLat;

  return {
    lat: (footpointLat - latCorrection) / RADIANS_PER_DEGREE,
    lon: lonOffset / RADIANS_PER_DEGREE,
  };
}
