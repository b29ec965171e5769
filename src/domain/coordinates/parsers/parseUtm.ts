import { computeDistanceM } from '../../geodesy/greatCircle';
import type { LatLon } from '../../geodesy/LatLon';
import { CoordinateParseError } from '../CoordinateParseError';
import { convertFromUtm, isInBand } from '../utm';
import { parseBand, parseZone } from './parseGridZone';
import type { RecognizedCoordinate } from './RecognizedCoordinate';

const UTM_PATTERN =
  /^(?:ZONE ?)?(\d{1,2})(?: ?(NORTH|SOUTH|[A-Z])[ ,]*| )((?:E:? ?)?\d{5}.*)$/;
const HEMISPHERE_SUFFIX_PATTERN =
  /[ ,]*\(?(NORTH|SOUTH)(?:ERN HEMISPHERE|ERN| HEMISPHERE)\)?$/;

const EASTING = '(0?[1-8]\\d{5}(?:[.,]\\d{1,4})?)';
const NORTHING = '(\\d{1,8}(?:[.,]\\d{1,4})?)';
const AXES_PATTERNS = [
  new RegExp(
    `^${EASTING}(?: ?M? ?(?:E|EAST)[ ,]*|(?: ?M)?[ ,;/]+)${NORTHING} ?M? ?(?:N|NORTH)?$`,
  ),
  new RegExp(`^E:? ?${EASTING}[ ,]*N:? ?${NORTHING}$`),
  /^([1-8]\d{5})(\d{7})$/,
];

/** The two readings of an S are about 10,000 km apart. */
const MAX_REFERENCE_DISTANCE_M = 1_000_000;

/** A whole number was truncated, so it stands for the middle of its metre. */
function parseMetres(text: string): number {
  return /[.,]/.test(text)
    ? Number(text.replace(',', '.'))
    : Number(text) + 0.5;
}

function parseAxes(text: string): [eastingM: number, northingM: number] {
  for (const pattern of AXES_PATTERNS) {
    const [, easting, northing] = pattern.exec(text) ?? [];
    if (easting !== undefined && northing !== undefined) {
      return [parseMetres(easting), parseMetres(northing)];
    }
  }
  throw new CoordinateParseError('invalidUtmDigits');
}

/** `designator` is a band letter or a hemisphere. N and S can be either. */
function matchesDesignator({ lat }: LatLon, designator: string): boolean {
  switch (designator) {
    case 'N':
    case 'NORTH':
      return lat >= 0;
    case 'SOUTH':
      return lat < 0;
    case 'S':
      return lat < 0 || isInBand(lat, 'S');
    default:
      return isInBand(lat, parseBand(designator));
  }
}

function selectCandidate(candidates: LatLon[], reference?: LatLon): LatLon {
  const [firstCandidate] = candidates;
  if (firstCandidate === undefined) {
    throw new CoordinateParseError('outsideGridZone');
  }
  if (candidates.length === 1) {
    return firstCandidate;
  }
  const nearbyCandidate =
    reference &&
    candidates.find(
      (candidate) =>
        computeDistanceM(reference, candidate) <= MAX_REFERENCE_DISTANCE_M,
    );
  if (!nearbyCandidate) {
    throw new CoordinateParseError('ambiguousBandS');
  }
  return nearbyCandidate;
}

/** Null when `text` does not have the shape of a UTM coordinate. */
export function parseUtm(
  text: string,
  reference?: LatLon,
): RecognizedCoordinate | null {
  const [, zoneText, band, axesText] = UTM_PATTERN.exec(text) ?? [];
  if (zoneText === undefined || axesText === undefined) {
    return null;
  }
  const zone = parseZone(zoneText);
  const [eastingM, northingM] = parseAxes(
    axesText.replace(HEMISPHERE_SUFFIX_PATTERN, ''),
  );
  const hemisphere = HEMISPHERE_SUFFIX_PATTERN.exec(axesText)?.[1];
  const designators = [band, hemisphere].filter((value) => value !== undefined);
  if (designators.length === 0) {
    throw new CoordinateParseError('missingBand');
  }
  const candidates = [true, false]
    .map((isNorthern) => convertFromUtm(zone, isNorthern, eastingM, northingM))
    .filter((candidate) => candidate !== null)
    .filter((candidate) =>
      designators.every((designator) =>
        matchesDesignator(candidate, designator),
      ),
    );
  const position = selectCandidate(candidates, reference);
  return {
    position,
    formatName: `UTM, ${position.lat < 0 ? 'southern' : 'northern'} hemisphere`,
    cellSizeM: 1,
  };
}
