import { CoordinateParseError } from '../CoordinateParseError';
import { BAND_LETTERS, ZONE_COUNT } from '../utm';

export function parseZone(text: string): number {
  const zone = Number(text);
  if (zone < 1 || zone > ZONE_COUNT) {
    throw new CoordinateParseError('invalidZone');
  }
  return zone;
}

export function parseBand(letter: string): string {
  if (!BAND_LETTERS.includes(letter)) {
    throw new CoordinateParseError('invalidBand');
  }
  return letter;
}
