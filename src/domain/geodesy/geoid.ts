import { normalizeBearing } from './angles';
import { GEOID_HEIGHT_OFFSET_M, GEOID_ROWS } from './geoidGrid.generated';
import type { LatLon } from './LatLon';

function interpolateAtIndex(
  index: number,
  getValue: (index: number) => number,
) {
  const lowerValue = getValue(Math.floor(index));
  return lowerValue + (getValue(Math.ceil(index)) - lowerValue) * (index % 1);
}

/**
 * Height of the EGM96 geoid above the WGS 84 ellipsoid. Subtract it from an
 * ellipsoid height to get the height above sea level. NaN for an invalid position.
 */
export function getGeoidHeightM({ lat, lon }: LatLon): number {
  const columnIndex = normalizeBearing(lon + 180);
  const offsetHeightM = interpolateAtIndex(lat + 90, (rowIndex) => {
    const row = atob(GEOID_ROWS[rowIndex] ?? '');
    return interpolateAtIndex(columnIndex, (index) =>
      row.charCodeAt(index % 360),
    );
  });
  return offsetHeightM - GEOID_HEIGHT_OFFSET_M;
}
