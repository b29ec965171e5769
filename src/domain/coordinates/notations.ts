import type { LatLon } from '../geodesy/LatLon';
import type { CoordinateFormat } from './CoordinateFormat';
import { formatDecimalDegrees, formatDecimalMinutes } from './degrees';
import { formatMgrs } from './mgrs';
import { encodePlusCode } from './plusCode';
import { convertToUtm, formatUtm } from './utm';

/** Decimal minutes have no entry in `coordOrder`: they follow `latLon`. */
export type Notation = CoordinateFormat | 'decimalMinutes';

export const NOTATION_NAMES: Record<Notation, string> = {
  plusCode: 'Plus Code',
  mgrs: 'MGRS',
  utm: 'UTM',
  latLon: 'Latitude, longitude',
  decimalMinutes: 'Degrees and minutes',
};

const FORMATTERS: Record<Notation, (position: LatLon) => string | null> = {
  plusCode: encodePlusCode,
  mgrs: formatMgrs,
  utm: formatUtm,
  latLon: formatDecimalDegrees,
  decimalMinutes: formatDecimalMinutes,
};

export interface FormattedCoordinate {
  notation: Notation;
  name: string;
  value: string;
  /** Set when `value` alone could be misread. Show it with the value. */
  qualifier: string | null;
}

/** Null for MGRS and UTM in the UPS regions. */
export function formatCoordinate(
  position: LatLon,
  notation: Notation,
): FormattedCoordinate | null {
  const value = FORMATTERS[notation](position);
  if (value === null) {
    return null;
  }
  // Band S spans 32°N to 40°N, but many tools write S for "south".
  const isBandS = notation === 'utm' && convertToUtm(position)?.band === 'S';
  return {
    notation,
    name: NOTATION_NAMES[notation],
    value,
    qualifier: isBandS ? 'northern hemisphere' : null,
  };
}

/** Every notation that exists at `position`, in the user's order. */
export function formatAllCoordinates(
  position: LatLon,
  coordOrder: readonly CoordinateFormat[],
): FormattedCoordinate[] {
  return coordOrder
    .flatMap<Notation>((format) =>
      format === 'latLon' ? [format, 'decimalMinutes'] : format,
    )
    .map((notation) => formatCoordinate(position, notation))
    .filter((coordinate) => coordinate !== null);
}

/** The first format in `coordOrder` that exists at `position`. */
export function formatPreferredCoordinate(
  position: LatLon,
  coordOrder: readonly CoordinateFormat[],
): FormattedCoordinate {
  const [coordinate] = formatAllCoordinates(position, coordOrder);
  if (coordinate === undefined) {
    throw new RangeError(
      `coordOrder [${coordOrder.join(', ')}] has no format for lat ${position.lat}`,
    );
  }
  return coordinate;
}

/** `MGRS` or `UTM · northern hemisphere`. */
export function formatCoordinateTitle({
  name,
  qualifier,
}: FormattedCoordinate): string {
  return qualifier === null ? name : `${name} · ${qualifier}`;
}
