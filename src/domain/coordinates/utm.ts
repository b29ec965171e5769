import { normalizeSignedAngle } from '../geodesy/angles';
import type { LatLon } from '../geodesy/LatLon';
import { projectPosition, unprojectPoint } from './transverseMercator';

export const BAND_LETTERS = 'CDEFGHJKLMNPQRSTUVWX';
export const ZONE_COUNT = 60;

const MIN_LAT = -80;
const MAX_LAT = 84;
const BAND_HEIGHT_DEG = 8;
const FALSE_EASTING_M = 500_000;
const FALSE_NORTHING_M = 10_000_000;
/** The widest zones, in Norway and Svalbard, reach 6° from their meridian. */
const MAX_LON_OFFSET_DEG = 6.5;
/** The centre of a 1 km square can lie this far beyond the edge that cuts it. */
const EDGE_TOLERANCE_DEG = 0.01;

export interface UtmCoordinate {
  zone: number;
  band: string;
  eastingM: number;
  northingM: number;
}

function getZone(lat: number, lon: number): number {
  if (lat >= 56 && lat < 64 && lon >= 3 && lon < 12) {
    return 32; // South-west Norway.
  }
  if (lat >= 72 && lon >= 0 && lon < 42) {
    return 31 + 2 * Math.floor((lon + 3) / 12); // Svalbard.
  }
  return Math.floor((Math.floor(lon) + 180) / 6) + 1;
}

function getCentralMeridianDeg(zone: number): number {
  return zone * 6 - 183;
}

/** Truncates to whole metres, as MGRS does. Null in the UPS regions. */
export function convertToUtm(position: LatLon): UtmCoordinate | null {
  const { lat } = position;
  if (lat < MIN_LAT || lat >= MAX_LAT) {
    return null;
  }
  const lon = normalizeSignedAngle(position.lon);
  const zone = getZone(lat, lon);
  const { xM, yM } = projectPosition(lat, lon - getCentralMeridianDeg(zone));
  const bandIndex = Math.floor((Math.floor(lat) - MIN_LAT) / BAND_HEIGHT_DEG);
  return {
    zone,
    // Band X is 12° high.
    band: BAND_LETTERS[bandIndex] ?? 'X',
    eastingM: FALSE_EASTING_M + Math.floor(xM),
    northingM:
      lat < 0
        ? FALSE_NORTHING_M + Math.min(Math.floor(yM), -1)
        : Math.floor(yM),
  };
}

/** Null when the point lies well outside `zone` or in a UPS region. */
export function convertFromUtm(
  zone: number,
  isNorthern: boolean,
  eastingM: number,
  northingM: number,
): LatLon | null {
  const { lat, lon: lonOffsetDeg } = unprojectPoint(
    eastingM - FALSE_EASTING_M,
    isNorthern ? northingM : northingM - FALSE_NORTHING_M,
  );
  const isOnGrid =
    northingM <= FALSE_NORTHING_M &&
    lat >= MIN_LAT - EDGE_TOLERANCE_DEG &&
    lat <= MAX_LAT + EDGE_TOLERANCE_DEG &&
    Math.abs(lonOffsetDeg) <= MAX_LON_OFFSET_DEG;
  return isOnGrid
    ? {
        lat,
        lon: normalizeSignedAngle(getCentralMeridianDeg(zone) + lonOffsetDeg),
      }
    : null;
}

export function isNorthernBand(band: string): boolean {
  return band >= 'N';
}

function getBandSouthLat(band: string): number {
  return MIN_LAT + BAND_LETTERS.indexOf(band) * BAND_HEIGHT_DEG;
}

/** The northing of a band's middle, to within 300 km. */
export function estimateBandNorthingM(band: string): number {
  const middleLat = getBandSouthLat(band) + BAND_HEIGHT_DEG / 2;
  const yM = (middleLat / 90) * FALSE_NORTHING_M;
  return yM < 0 ? yM + FALSE_NORTHING_M : yM;
}

export function isInBand(lat: number, band: string): boolean {
  const southLat = getBandSouthLat(band);
  const northLat = band === 'X' ? MAX_LAT : southLat + BAND_HEIGHT_DEG;
  return (
    lat >= southLat - EDGE_TOLERANCE_DEG && lat <= northLat + EDGE_TOLERANCE_DEG
  );
}

/** `30U` or `04Q`. */
export function formatGridZone({ zone, band }: UtmCoordinate): string {
  return (zone < 10 ? '0' : '') + zone + band;
}

/** `30U 699567 5709427`, or null in the UPS regions. */
export function formatUtm(position: LatLon): string | null {
  const utm = convertToUtm(position);
  if (utm === null) {
    return null;
  }
  return `${formatGridZone(utm)} ${utm.eastingM} ${String(utm.northingM).padStart(7, '0')}`;
}
