import { CoordinateParseError } from '../CoordinateParseError';
import { createPosition } from './createPosition';
import type { RecognizedCoordinate } from './RecognizedCoordinate';

const NUMBER = '[+-]?\\d+(?:\\.\\d+)?';
const PAIR = `(${NUMBER})(?:,|%2C)(?: |%20)?(${NUMBER})`;
const PATH_PATTERN = new RegExp(`^GEO: ?${PAIR}(?:,${NUMBER})?(?:[;?]|$)`);
/** Android's form, `geo:0,0?q=lat,lon(label)`, where the query is the marker. */
const QUERY_PATTERN = new RegExp(`[?&]Q=${PAIR}(?: |%20)?(?:[(&]|%28|$)`);
const OTHER_DATUM_PATTERN = /;CRS=(?!WGS84\b)/;

/** Null when `text` is not a `geo:` URI. */
export function parseGeoUri(text: string): RecognizedCoordinate | null {
  if (!text.startsWith('GEO:')) {
    return null;
  }
  if (OTHER_DATUM_PATTERN.test(text)) {
    throw new CoordinateParseError('unsupportedDatum');
  }
  const match = QUERY_PATTERN.exec(text) ?? PATH_PATTERN.exec(text);
  if (match === null) {
    throw new CoordinateParseError('invalidGeoUri');
  }
  const position = createPosition(Number(match[1]), Number(match[2]));
  if (position.lat === 0 && position.lon === 0 && text.includes('Q=')) {
    throw new CoordinateParseError('placeName');
  }
  return { position, formatName: 'Map link', cellSizeM: 0 };
}
