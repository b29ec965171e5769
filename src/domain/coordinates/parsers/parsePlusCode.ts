import { METRES_PER_DEGREE_LATITUDE } from '../../geodesy/greatCircle';
import type { LatLon } from '../../geodesy/LatLon';
import { CoordinateParseError } from '../CoordinateParseError';
import { NOTATION_NAMES } from '../notations';
import {
  decodePlusCode,
  decodeShortPlusCode,
  isFullPlusCode,
  isShortPlusCode,
  type PlusCodeCell,
} from '../plusCode';
import type { RecognizedCoordinate } from './RecognizedCoordinate';

/** Captures a code, which may contain spaces, and any place name after it. */
const CODE_PATTERN =
  /^([A-Z\d ]*\+ ?[A-Z\d]*(?: [A-Z\d])*)(?:[ ,]+([^\d\s+,.-].*))?$/;
/** `45 +23` is a latitude and a signed longitude. */
const SIGNED_PAIR_PATTERN = /^\d{1,2} \+/;

function describeCell(
  { lat, lon, heightDeg }: PlusCodeCell,
  formatName: string,
): RecognizedCoordinate {
  return {
    position: { lat, lon },
    formatName,
    cellSizeM: heightDeg * METRES_PER_DEGREE_LATITUDE,
  };
}

/** Null when `text` does not have the shape of a Plus Code. */
export function parsePlusCode(
  text: string,
  reference?: LatLon,
): RecognizedCoordinate | null {
  const match = CODE_PATTERN.exec(text);
  if (match === null || SIGNED_PAIR_PATTERN.test(text)) {
    return null;
  }
  const [, spacedCode = '', placeName] = match;
  const code = spacedCode.replaceAll(' ', '');
  if (isFullPlusCode(code)) {
    return describeCell(decodePlusCode(code), NOTATION_NAMES.plusCode);
  }
  if (!isShortPlusCode(code)) {
    throw new CoordinateParseError('invalidPlusCode');
  }
  // The code is relative to the named place, which may be far from `reference`.
  if (placeName !== undefined) {
    throw new CoordinateParseError('placeName');
  }
  if (reference === undefined) {
    throw new CoordinateParseError('missingReference');
  }
  return describeCell(
    decodeShortPlusCode(code, reference),
    'Short Plus Code, nearest match',
  );
}
