import type { Formatter } from '../../utils/Formatter';
import { getBackByMs, getOverdueAtMs, type CheckIn } from '../checkIn/checkIn';
import type { CoordinateFormat } from '../coordinates/CoordinateFormat';
import {
  formatCoordinateTitle,
  formatPreferredCoordinate,
} from '../coordinates/notations';
import type { LocationFix } from '../geodesy/LocationFix';
import type { WidgetSnapshot } from './WidgetSnapshot';

export function createCheckInSection(
  checkIn: CheckIn,
): WidgetSnapshot['checkIn'] {
  return {
    backByMs: getBackByMs(checkIn),
    overdueAtMs: getOverdueAtMs(checkIn),
  };
}

export function createPositionSection(
  fix: LocationFix,
  coordOrder: readonly CoordinateFormat[],
  formatter: Formatter,
): WidgetSnapshot['position'] {
  const coordinate = formatPreferredCoordinate(fix, coordOrder);
  return {
    formatName: formatCoordinateTitle(coordinate),
    coordinate: coordinate.value,
    accuracy: formatter.formatAccuracy(fix.accuracyM),
    fixTimeMs: fix.timeMs,
  };
}
