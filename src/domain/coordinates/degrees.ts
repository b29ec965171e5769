import type { LatLon } from '../geodesy/LatLon';

const DEGREE_FRACTION_DIGITS = 5;
const MILLIMINUTES_PER_DEGREE = 60_000;

function formatDegrees(angleDeg: number): string {
  // Rounding first avoids "-0.00000".
  return Number(angleDeg.toFixed(DEGREE_FRACTION_DIGITS)).toFixed(
    DEGREE_FRACTION_DIGITS,
  );
}

function formatDegreesAndMinutes(magnitudeDeg: number): string {
  // Rounding the total carries 59.9996' into the degrees.
  const milliminutes = Math.round(magnitudeDeg * MILLIMINUTES_PER_DEGREE);
  const degrees = Math.floor(milliminutes / MILLIMINUTES_PER_DEGREE);
  const minutes = (milliminutes % MILLIMINUTES_PER_DEGREE) / 1000;
  return `${degrees}°${minutes.toFixed(3).padStart(6, '0')}'`;
}

function formatWithHemispheres(
  { lat, lon }: LatLon,
  formatMagnitude: (magnitudeDeg: number) => string,
): string {
  const latText = formatMagnitude(Math.abs(lat)) + (lat < 0 ? 'S' : 'N');
  const lonText = formatMagnitude(Math.abs(lon)) + (lon < 0 ? 'W' : 'E');
  return `${latText} ${lonText}`;
}

/** `51.50070, -0.12460`. */
export function formatDecimalDegrees({ lat, lon }: LatLon): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lon)}`;
}

/** `51.50070°N 0.12460°W`, for speech, where a minus sign is easily missed. */
export function formatHemisphereDegrees(position: LatLon): string {
  return formatWithHemispheres(
    position,
    (magnitudeDeg) => `${formatDegrees(magnitudeDeg)}°`,
  );
}

/** `51°30.042'N 0°07.476'W`. */
export function formatDecimalMinutes(position: LatLon): string {
  return formatWithHemispheres(position, formatDegreesAndMinutes);
}
