import dayjs from 'dayjs';
import type { Formatter } from '../../utils/Formatter';
import { formatAge } from '../../utils/timeFormat';
import type { LatLon } from '../geodesy/LatLon';
import {
  isStaleFix,
  MAX_ACCURACY_M,
  type LocationFix,
} from '../geodesy/LocationFix';
import type { CoordinateFormat } from './CoordinateFormat';
import { formatAllCoordinates, type FormattedCoordinate } from './notations';

/** The labels of the share text's lines that hold no coordinate. */
export const DETAIL_LABELS = {
  stale: 'STALE',
  accuracy: 'Accuracy',
  elevation: 'Elevation',
  time: 'Time of fix',
  datum: 'Datum',
};

export const DATUM_LINE = `${DETAIL_LABELS.datum}: WGS 84`;

/** `3 s ago`, or `age unknown` when the clock was set back after the fix. */
export function formatFixAge(fix: LocationFix, nowMs: number): string {
  return fix.timeMs > nowMs && isStaleFix(fix, nowMs)
    ? 'age unknown'
    : formatAge(nowMs - fix.timeMs);
}

function formatQualifiedValue({
  value,
  qualifier,
}: FormattedCoordinate): string {
  return qualifier === null ? value : `${value} (${qualifier})`;
}

export function listCoordinateLines(
  position: LatLon,
  coordOrder: readonly CoordinateFormat[],
): string[] {
  return formatAllCoordinates(position, coordOrder).map(
    (coordinate) => `${coordinate.name}: ${formatQualifiedValue(coordinate)}`,
  );
}

export function listElevationLines(
  elevationM: number | null,
  formatter: Formatter,
): string[] {
  return elevationM === null
    ? []
    : [
        `${DETAIL_LABELS.elevation}: ${formatter.formatLength(elevationM).text}`,
      ];
}

function formatStaleWarning(fix: LocationFix, nowMs: number): string {
  return `${DETAIL_LABELS.stale}: last GPS fix ${formatFixAge(fix, nowMs)}`;
}

function formatAccuracyDetail(fix: LocationFix, formatter: Formatter): string {
  return `${DETAIL_LABELS.accuracy}: ${formatter.formatAccuracy(fix.accuracyM)}`;
}

/** One value, followed by a warning when the fix is stale or poor. */
export function formatCopyText(
  coordinate: FormattedCoordinate,
  fix: LocationFix,
  formatter: Formatter,
  nowMs: number,
): string {
  const parts = [formatQualifiedValue(coordinate)];
  if (isStaleFix(fix, nowMs)) {
    parts.push(`(${formatStaleWarning(fix, nowMs)})`);
  }
  if (fix.accuracyM > MAX_ACCURACY_M) {
    parts.push(`(${formatAccuracyDetail(fix, formatter)})`);
  }
  return parts.join(' ');
}

/** The time is absolute, because a message can arrive hours after it is sent. */
export function formatShareText(
  fix: LocationFix,
  coordOrder: readonly CoordinateFormat[],
  formatter: Formatter,
  nowMs: number,
): string {
  const titleLines = isStaleFix(fix, nowMs)
    ? ['Last known position', formatStaleWarning(fix, nowMs)]
    : ['My position'];
  return [
    ...titleLines,
    ...listCoordinateLines(fix, coordOrder),
    formatAccuracyDetail(fix, formatter),
    ...listElevationLines(fix.altM, formatter),
    `${DETAIL_LABELS.time}: ${dayjs(fix.timeMs).format('D MMM YYYY HH:mm [UTC]Z')}`,
    DATUM_LINE,
  ].join('\n');
}
