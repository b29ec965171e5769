import { J2000, JDEToJulianYear } from 'astronomia/base';
import { Equatorial } from 'astronomia/coord';
import { Coord } from 'astronomia/globe';
import { Precessor } from 'astronomia/precess';
import { saemundsson } from 'astronomia/refraction';
import { mean as computeSiderealTimeS } from 'astronomia/sidereal';
import type { Star } from '../../data/sky/namedStars';
import { MS_PER_DAY } from '../../utils/timeConstants';
import { normalizeBearing, toDegrees, toRadians } from '../geodesy/angles';
import type { LatLon } from '../geodesy/LatLon';
import type { SkyDirection } from './skyDirection';

const CATALOGUE_EPOCH_YEAR = 2000;
const J2000_MS = Date.UTC(2000, 0, 1, 12);

/**
 * Returns a function that locates a star, with precession and refraction.
 * Nutation, aberration and proper motion, together under 0.05°, are omitted.
 */
export function createStarLocator(
  { lat, lon }: LatLon,
  timeMs: number,
): (star: Star) => SkyDirection {
  const julianDay = J2000 + (timeMs - J2000_MS) / MS_PER_DAY;
  const precessor = new Precessor(
    CATALOGUE_EPOCH_YEAR,
    JDEToJulianYear(julianDay),
  );
  const siderealTimeS = computeSiderealTimeS(julianDay);
  // astronomia measures longitude westwards, and azimuth from the south.
  const observer = new Coord(toRadians(lat), toRadians(-lon));

  return ([rightAscensionDeg, declinationDeg]) => {
    const { az, alt } = precessor
      .precess(
        new Equatorial(toRadians(rightAscensionDeg), toRadians(declinationDeg)),
      )
      .toHorizontal(observer, siderealTimeS);
    return {
      azimuthDeg: normalizeBearing(toDegrees(az) + 180),
      altitudeDeg: toDegrees(alt > 0 ? alt + saemundsson(alt) : alt),
    };
  };
}
