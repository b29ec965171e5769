import { CoordinateParseError } from '../CoordinateParseError';
import { convertFromMgrs, SQUARE_SIZE_M } from '../mgrs';
import { NOTATION_NAMES } from '../notations';
import { parseBand, parseZone } from './parseGridZone';
import type { RecognizedCoordinate } from './RecognizedCoordinate';

const MGRS_PATTERN = /^(\d ?\d?) ?([A-Z]) ?([A-Z]) ?([A-Z]) ?([\d ,]*)$/;
const ZONELESS_PATTERN = /^(?:[ABYZ] ?)?[A-Z]{2} ?\d[\d ]{3,}$/;

/** Spaces may fall anywhere, provided that one divides the digits in half. */
function splitDigits(text: string): [easting: string, northing: string] {
  const groups = text.split(/[ ,]+/);
  const digits = groups.join('');
  const axisLength = digits.length / 2;
  const isEvenlySplit =
    groups.length === 1 ||
    groups.some(
      (_, index) => groups.slice(0, index).join('').length === axisLength,
    );
  if (
    !Number.isInteger(axisLength) ||
    axisLength < 2 ||
    axisLength > 5 ||
    !isEvenlySplit
  ) {
    throw new CoordinateParseError('invalidMgrsDigits');
  }
  return [digits.slice(0, axisLength), digits.slice(axisLength)];
}

/** Null when `text` does not have the shape of an MGRS reference. */
export function parseMgrs(text: string): RecognizedCoordinate | null {
  const match = MGRS_PATTERN.exec(text);
  if (match === null) {
    if (ZONELESS_PATTERN.test(text)) {
      throw new CoordinateParseError('missingZone');
    }
    return null;
  }
  const [
    ,
    zone = '',
    band = '',
    columnLetter = '',
    rowLetter = '',
    digits = '',
  ] = match;
  const [easting, northing] = splitDigits(digits);
  const cellSizeM = SQUARE_SIZE_M / 10 ** easting.length;
  const position = convertFromMgrs({
    zone: parseZone(zone.replace(' ', '')),
    band: parseBand(band),
    columnLetter,
    rowLetter,
    eastingM: (Number(easting) + 0.5) * cellSizeM,
    northingM: (Number(northing) + 0.5) * cellSizeM,
  });
  if (position === null) {
    throw new CoordinateParseError('invalidMgrsSquare');
  }
  return { position, formatName: NOTATION_NAMES.mgrs, cellSizeM };
}
