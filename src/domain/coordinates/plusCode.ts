import { clamp } from '../../utils/numbers';
import { normalizeSignedAngle } from '../geodesy/angles';
import type { LatLon } from '../geodesy/LatLon';

const ALPHABET = '23456789CFGHJMPQRVWX';
const BASE = ALPHABET.length;
const SEPARATOR_INDEX = 8;
const PAIRED_DIGIT_COUNT = 10;
const MAX_DIGIT_COUNT = 15;
const GRID_ROW_COUNT = 5;
const GRID_COLUMN_COUNT = 4;

/** A 10-digit code names a cell of 1/8000 degree. */
const CELLS_PER_DEGREE = 8000;
const LAT_CELL_COUNT = 180 * CELLS_PER_DEGREE;
const LON_CELL_COUNT = 360 * CELLS_PER_DEGREE;

/** Indexed by latitude digit × 20 + longitude digit. */
const DIGIT_PAIRS = [...ALPHABET].flatMap((latDigit) =>
  [...ALPHABET].map((lonDigit) => latDigit + lonDigit),
);

const PAIR = `(?:[${ALPHABET}]{2})`;
const SUFFIX = `\\+(?:[${ALPHABET}]{2,})?`;
const FULL_CODE_PATTERN = new RegExp(
  `^[2-9C][2-9CFGHJMPQRV](?:${PAIR}{3}${SUFFIX}|(?:${PAIR}{2}00|${PAIR}0000|000000)\\+)$`,
);
const SHORT_CODE_PATTERN = new RegExp(`^${PAIR}{0,3}${SUFFIX}$`);

/** The centre and height of the cell that a code names. */
export interface PlusCodeCell extends LatLon {
  heightDeg: number;
}

/** The 10-digit code, such as `9C3XGV2G+75`. */
export function encodePlusCode({ lat, lon }: LatLon): string {
  let row = clamp(
    Math.floor(lat * CELLS_PER_DEGREE) + LAT_CELL_COUNT / 2,
    0,
    LAT_CELL_COUNT - 1,
  );
  let column =
    (Math.floor(lon * CELLS_PER_DEGREE) + LON_CELL_COUNT / 2) % LON_CELL_COUNT;
  if (column < 0) {
    column += LON_CELL_COUNT;
  }

  let code = '';
  for (let index = SEPARATOR_INDEX; index >= 0; index -= 2) {
    const latDigit = row % BASE;
    const lonDigit = column % BASE;
    const pair = DIGIT_PAIRS[latDigit * BASE + lonDigit];
    code = index === SEPARATOR_INDEX ? '+' + pair : pair + code;
    row = (row - latDigit) / BASE;
    column = (column - lonDigit) / BASE;
  }
  return code;
}

/** `code` is in upper case, here and below. */
export function isFullPlusCode(code: string): boolean {
  return FULL_CODE_PATTERN.test(code);
}

export function isShortPlusCode(code: string): boolean {
  return code !== '+' && SHORT_CODE_PATTERN.test(code);
}

export function decodePlusCode(fullCode: string): PlusCodeCell {
  const paddingIndex = fullCode.indexOf('0');
  const digitCount =
    paddingIndex >= 0
      ? paddingIndex
      : Math.min(fullCode.length - 1, MAX_DIGIT_COUNT);
  const digits = fullCode.replace('+', '');
  let row = 0;
  let column = 0;
  let heightDeg = BASE * BASE;
  let index = 0;

  for (; index < digitCount && index < PAIRED_DIGIT_COUNT; index += 2) {
    row = row * BASE + ALPHABET.indexOf(digits.charAt(index));
    column = column * BASE + ALPHABET.indexOf(digits.charAt(index + 1));
    heightDeg /= BASE;
  }
  let widthDeg = heightDeg;
  for (; index < digitCount; index++) {
    const digit = ALPHABET.indexOf(digits.charAt(index));
    row = row * GRID_ROW_COUNT + Math.floor(digit / GRID_COLUMN_COUNT);
    column = column * GRID_COLUMN_COUNT + (digit % GRID_COLUMN_COUNT);
    heightDeg /= GRID_ROW_COUNT;
    widthDeg /= GRID_COLUMN_COUNT;
  }
  return {
    lat: (row + 0.5) * heightDeg - 90,
    lon: (column + 0.5) * widthDeg - 180,
    heightDeg,
  };
}

/** Of the cells that share `shortCode`, returns the nearest to `reference`. */
export function decodeShortPlusCode(
  shortCode: string,
  reference: LatLon,
): PlusCodeCell {
  const omittedDigitCount = SEPARATOR_INDEX - shortCode.indexOf('+');
  const periodDeg = BASE ** (2 - omittedDigitCount / 2);
  const cell = decodePlusCode(
    encodePlusCode(reference).slice(0, omittedDigitCount) + shortCode,
  );
  const roundToPeriod = (offsetDeg: number) =>
    Math.round(offsetDeg / periodDeg) * periodDeg;
  const lat = cell.lat + roundToPeriod(reference.lat - cell.lat);
  const lon =
    cell.lon + roundToPeriod(normalizeSignedAngle(reference.lon - cell.lon));
  return {
    lat: Math.abs(lat) <= 90 ? lat : cell.lat,
    lon: normalizeSignedAngle(lon),
    heightDeg: cell.heightDeg,
  };
}
