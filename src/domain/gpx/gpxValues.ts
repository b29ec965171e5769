import { GpxParseError } from './GpxParseError';

/** Beyond this, a value is a receiver's marker for "unknown", such as Garmin's 1e25. */
const MAX_ELEVATION_M = 100_000;
const REPLACEMENT_CHARACTER = '\uFFFD';
const DATE_TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(?:Z|([+-]\d\d):?(\d\d)?)?$/;

/** `Number` alone reads blank text as 0, which is a valid coordinate. */
function parseDecimal(text: string): number {
  const value = Number(text);
  return value === 0 && text.trim() === '' ? NaN : value;
}

export function parseLatitude(text: string, line: number): number {
  const lat = parseDecimal(text);
  if (!(lat >= -90 && lat <= 90)) {
    throw new GpxParseError('invalidLatitude', line, text);
  }
  return lat;
}

export function parseLongitude(text: string, line: number): number {
  const lon = parseDecimal(text);
  if (!(lon >= -180 && lon <= 180)) {
    throw new GpxParseError('invalidLongitude', line, text);
  }
  return lon;
}

/** Returns null for the values that exporters write for an unknown elevation. */
export function parseElevationM(text: string, line: number): number | null {
  const elevationM = parseDecimal(text);
  if (Math.abs(elevationM) <= MAX_ELEVATION_M) {
    return elevationM;
  }
  if (Number.isNaN(elevationM) && !/^(|nan|null|none)$/i.test(text.trim())) {
    throw new GpxParseError('invalidElevation', line, text);
  }
  return null;
}

/**
 * GPX times are UTC, whereas `Date.parse` reads one without a zone as local.
 * Navigation uses no imported time, so one that is not ISO 8601 gives null.
 */
export function parseTimeMs(text: string): number | null {
  let isoText = text.trim();
  if (isoText[10] !== 'T' || !isoText.endsWith('Z')) {
    const match = DATE_TIME_PATTERN.exec(isoText);
    if (match === null) {
      return null;
    }
    const [, date, time, offsetHours = '+00', offsetMinutes = '00'] = match;
    isoText = `${date}T${time}${offsetHours}:${offsetMinutes}`;
  }
  const timeMs = Date.parse(isoText);
  return Number.isNaN(timeMs) ? null : timeMs;
}

/** Rejects text whose bytes were not UTF-8, so that no name is saved garbled. */
export function parseText(text: string, line: number): string {
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new GpxParseError('invalidUtf8', line, text);
  }
  return text.trim();
}
