import { computeDistanceM } from '../../geodesy/greatCircle';
import type { LatLon } from '../../geodesy/LatLon';
import { CoordinateParseError } from '../CoordinateParseError';
import { NOTATION_NAMES } from '../notations';
import { createPosition } from './createPosition';
import { parseAngle } from './parseAngle';
import type { RecognizedCoordinate } from './RecognizedCoordinate';
import { HEMISPHERE_PATTERN, splitAxes } from './splitAxes';

/** Applied in order. */
const SYMBOL_REPLACEMENTS: [RegExp, string][] = [
  [/(\d) ?D ?(\d+) ?M ?([\d.,]+) ?S(?= ?[NSEW])/g, '$1°$2\'$3"'],
  [/[º˚]|DEG(?:REES?)?/g, '°'],
  [/[′’‘´`ʹʼ]|MIN(?:UTES?)?/g, "'"],
  [/[″”“ʺ]|''|SEC(?:ONDS?)?/g, '"'],
  [/(N)ORTH|(S)OUTH|(E)AST|(W)EST/g, '$1$2$3$4'],
  [/LAT(?:ITUDE)?/g, 'LAT'],
  [/LONGITUDE|LONG|LNG/g, 'LON'],
  [/(LAT|LON)\.(?!\d)/g, '$1'],
  [/^LAT[ ,/]*LON/, ''],
  [/[()[\]:=]/g, ' '],
  [/\//g, ';'],
  [/ ?([°'"])/g, '$1 '],
  [/ +/g, ' '],
  [/^ |[ ,;.]+$/g, ''],
  [/ (?:AND|BY) /, ' '],
  // Aviation writes 5130.04N 00007.48W and 513003N 0000729W.
  [/^(\d\d)(\d\d(?:\.\d+)? ?[NS][ ,]*\d{3})(?=\d\d\D)/, '$1 $2 '],
  [/^(\d\d)(\d\d)(\d\d ?[NS][ ,]*\d{3})(\d\d)(?=\d\d\D)/, '$1 $2 $3 $4 '],
];

const LAT_FIRST_PATTERN = /^LAT ?([^LEW]+?)[ ,;]*LON ?([^LNS]+)$/;
const LON_FIRST_PATTERN = /^LON ?([^LNS]+?)[ ,;]*LAT ?([^LEW]+)$/;
const ANGLE_CHARACTERS_PATTERN = /^[\d NSEW°'".,;+-]+$/;

const NEARBY_DISTANCE_M = 100_000;
const DISTANT_DISTANCE_M = 500_000;

/** Replaces decimal commas with points, so that the rest are separators. */
function resolveCommas(text: string): string {
  if (!/\d,\d/.test(text) || text.includes('.')) {
    return text;
  }
  // Three or more digits after a comma cannot be minutes.
  const unspacedPair = /^([+-]?\d+),(\d{3,}),(\d+),(\d{3,})$/;
  if (unspacedPair.test(text)) {
    return text.replace(unspacedPair, '$1.$2,$3.$4');
  }
  const isSingleComma = text.match(/\d,(?=\d)/g)?.length === 1;
  if (
    /\d,\d+,\d/.test(text) ||
    (isSingleComma && !HEMISPHERE_PATTERN.test(text))
  ) {
    throw new CoordinateParseError('ambiguousComma');
  }
  return text.replace(/(\d),(?=\d)/g, '$1.');
}

/** True when `position` is distant and `alternative` is nearby. */
function isMorePlausible(
  alternative: LatLon,
  position: LatLon,
  reference?: LatLon,
): boolean {
  return (
    reference !== undefined &&
    computeDistanceM(reference, position) > DISTANT_DISTANCE_M &&
    computeDistanceM(reference, alternative) < NEARBY_DISTANCE_M
  );
}

function areAxesSwapped(position: LatLon, reference?: LatLon): boolean {
  const { lat, lon } = position;
  if (Math.abs(lon) > 90 || Math.abs(lat) > 180) {
    return false;
  }
  return (
    Math.abs(lat) > 90 ||
    isMorePlausible({ lat: lon, lon: lat }, position, reference)
  );
}

/** Speakers often omit the sign that every position in their region has. */
function isSignMissing(position: LatLon, reference?: LatLon): boolean {
  const { lat, lon } = position;
  return [
    { lat, lon: -Math.abs(lon) },
    { lat: -Math.abs(lat), lon },
    { lat: -Math.abs(lat), lon: -Math.abs(lon) },
  ].some((alternative) => isMorePlausible(alternative, position, reference));
}

function getFormatName(componentCount: number): string {
  if (componentCount === 1) {
    return 'Decimal degrees';
  }
  return componentCount === 2
    ? NOTATION_NAMES.decimalMinutes
    : 'Degrees, minutes and seconds';
}

/** Null when `text` holds anything but angles and their labels. */
export function parseLatLon(
  text: string,
  reference?: LatLon,
): RecognizedCoordinate | null {
  const symbolText = SYMBOL_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
  const anglesText = symbolText
    .replace(LAT_FIRST_PATTERN, '$1;$2')
    .replace(LON_FIRST_PATTERN, '$2;$1');
  if (!ANGLE_CHARACTERS_PATTERN.test(anglesText) || !/\d/.test(anglesText)) {
    return null;
  }
  const [latText, lonText] = splitAxes(resolveCommas(anglesText));
  const lat = parseAngle(latText);
  const lon = parseAngle(lonText);

  const hasHemispheres = HEMISPHERE_PATTERN.test(anglesText);
  const areAxesNamed = anglesText !== symbolText || hasHemispheres;
  const areDegreesMarked = latText.includes('°') && lonText.includes('°');
  if (
    !areAxesNamed &&
    !areDegreesMarked &&
    lat.componentCount !== lon.componentCount
  ) {
    throw new CoordinateParseError('ambiguousAxes');
  }
  if (
    !areAxesNamed &&
    areAxesSwapped({ lat: lat.valueDeg, lon: lon.valueDeg }, reference)
  ) {
    throw new CoordinateParseError('swappedAxes');
  }
  const position = createPosition(lat.valueDeg, lon.valueDeg);
  if (!hasHemispheres && isSignMissing(position, reference)) {
    throw new CoordinateParseError('missingSign');
  }
  return {
    position,
    formatName: getFormatName(Math.max(lat.componentCount, lon.componentCount)),
    cellSizeM: 0,
  };
}
