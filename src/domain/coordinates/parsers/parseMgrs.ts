import { computeDistanceM } from '../../geodesy/greatCircle';
import type { LatLon } from '../../geodesy/LatLon';
import { CoordinateParseError } from '../CoordinateParseError';
import { convertFromMgrs, SQUARE_SIZE_M } from '../mgrs';
import { NOTATION_NAMES } from '../notations';
import { convertToUtm } from '../utm';
import { parseBand, parseZone } from './parseGridZone';
import type { RecognizedCoordinate } from './RecognizedCoordinate';

const MGRS_PATTERN = /^(\d ?\d?) ?([A-Z]) ?([A-Z]) ?([A-Z]) ?([\d ,]*)$/;
const ZONELESS_PATTERN = /^([A-Z]) ?([A-Z]) ?(\d[\d ]{3,})$/;
/** A polar grid, or an easting and northing with no square. */
const OTHER_GRID_PATTERN = /^[ABYZ] ?[A-Z]{2} ?\d[\d ]{3,}$|^\d{3,5} \d{3,5}$/;

const MAX_ZONELESS_DISTANCE_M = 50_000;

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

/** Null when the zone and band contain no such square. */
function locateCell(
  { zone, band }: { zone: number; band: string },
  [columnLetter = '', rowLetter = '', digits = '']: string[],
): RecognizedCoordinate | null {
  const [easting, northing] = splitDigits(digits);
  const cellSizeM = SQUARE_SIZE_M / 10 ** easting.length;
  const position = convertFromMgrs({
    zone,
    band,
    columnLetter,
    rowLetter,
    eastingM: (Number(easting) + 0.5) * cellSizeM,
    northingM: (Number(northing) + 0.5) * cellSizeM,
  });
  return position && { position, formatName: NOTATION_NAMES.mgrs, cellSizeM };
}

/** Teams omit their own zone. A national grid has the same shape, so the cell must be nearby. */
function locateNearbyCell(
  parts: string[],
  reference?: LatLon,
): RecognizedCoordinate {
  const gridZone = reference && convertToUtm(reference);
  const cell = gridZone && locateCell(gridZone, parts);
  if (
    !reference ||
    !cell ||
    computeDistanceM(reference, cell.position) > MAX_ZONELESS_DISTANCE_M
  ) {
    throw new CoordinateParseError('missingZone');
  }
  return { ...cell, formatName: 'MGRS, in your own zone' };
}

/** Null when `text` does not have the shape of an MGRS reference. */
export function parseMgrs(
  text: string,
  reference?: LatLon,
): RecognizedCoordinate | null {
  if (OTHER_GRID_PATTERN.test(text)) {
    throw new CoordinateParseError('missingZone');
  }
  const zonelessMatch = ZONELESS_PATTERN.exec(text);
  if (zonelessMatch !== null) {
    return locateNearbyCell(zonelessMatch.slice(1), reference);
  }
  const [, zone, band, ...parts] = MGRS_PATTERN.exec(text) ?? [];
  if (zone === undefined || band === undefined) {
    return null;
  }
  const cell = locateCell(
    { zone: parseZone(zone.replace(' ', '')), band: parseBand(band) },
    parts,
  );
  if (cell === null) {
    throw new CoordinateParseError('invalidMgrsSquare');
  }
  return cell;
}
