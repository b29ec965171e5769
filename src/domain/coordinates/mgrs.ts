import type { LatLon } from '../geodesy/LatLon';
import {
  convertFromUtm,
  convertToUtm,
  estimateBandNorthingM,
  formatGridZone,
  isInBand,
  isNorthernBand,
} from './utm';

export const SQUARE_SIZE_M = 100_000;

const COLUMN_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const COLUMNS_PER_ZONE = 8;
const ROW_LETTERS = 'ABCDEFGHJKLMNPQRSTUV';
const ROW_COUNT = ROW_LETTERS.length;
const ROW_CYCLE_M = ROW_COUNT * SQUARE_SIZE_M;

export interface MgrsCoordinate {
  zone: number;
  band: string;
  columnLetter: string;
  rowLetter: string;
  /** From the west edge of the 100 km square. */
  eastingM: number;
  /** From the south edge of the 100 km square. */
  northingM: number;
}

function getFirstColumnIndex(zone: number): number {
  return ((zone - 1) % 3) * COLUMNS_PER_ZONE;
}

function getFirstRowIndex(zone: number): number {
  return zone % 2 === 0 ? 5 : 0;
}

function formatSquareOffset(distanceM: number): string {
  return String(distanceM % SQUARE_SIZE_M).padStart(5, '0');
}

/** `30U XC 99567 09427`, truncated to 1 m, or null in the UPS regions. */
export function formatMgrs(position: LatLon): string | null {
  const utm = convertToUtm(position);
  if (utm === null) {
    return null;
  }
  const { zone, eastingM, northingM } = utm;
  const columnIndex =
    getFirstColumnIndex(zone) + Math.floor(eastingM / SQUARE_SIZE_M) - 1;
  const rowIndex =
    (getFirstRowIndex(zone) + Math.floor(northingM / SQUARE_SIZE_M)) %
    ROW_COUNT;
  const square =
    COLUMN_LETTERS.charAt(columnIndex) + ROW_LETTERS.charAt(rowIndex);
  return `${formatGridZone(utm)} ${square} ${formatSquareOffset(eastingM)} ${formatSquareOffset(northingM)}`;
}

/** Null when the zone and band contain no such square. */
export function convertFromMgrs(mgrs: MgrsCoordinate): LatLon | null {
  const { zone, band } = mgrs;
  const columnIndex =
    COLUMN_LETTERS.indexOf(mgrs.columnLetter) - getFirstColumnIndex(zone);
  const rowIndex = ROW_LETTERS.indexOf(mgrs.rowLetter);
  if (columnIndex < 0 || columnIndex >= COLUMNS_PER_ZONE || rowIndex < 0) {
    return null;
  }
  // Row letters repeat every 2,000 km, and the band selects the repetition.
  const cycleNorthingM =
    (rowIndex - getFirstRowIndex(zone)) * SQUARE_SIZE_M + mgrs.northingM;
  const cycleCount = Math.round(
    (estimateBandNorthingM(band) - cycleNorthingM) / ROW_CYCLE_M,
  );
  const position = convertFromUtm(
    zone,
    isNorthernBand(band),
    (columnIndex + 1) * SQUARE_SIZE_M + mgrs.eastingM,
    cycleNorthingM + cycleCount * ROW_CYCLE_M,
  );
  return position !== null && isInBand(position.lat, band) ? position : null;
}
