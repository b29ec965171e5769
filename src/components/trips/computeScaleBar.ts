import type { UnitSystem } from '../../utils/Formatter';
import { formatNumber } from '../../utils/numbers';
import { selectLengthUnit } from './lengthUnits';

/** Rounds down to 1, 2 or 5 times a power of ten. */
function floorToRoundNumber(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return (
    magnitude *
    ([5, 2].find((multiplier) => multiplier * magnitude <= value) ?? 1)
  );
}

/** The longest round distance that fits in `maxLengthPx`. */
export function computeScaleBar(
  units: UnitSystem,
  metresPerPixel: number,
  maxLengthPx: number,
): { label: string; lengthPx: number } {
  const maxLengthM = maxLengthPx * metresPerPixel;
  const unit = selectLengthUnit(units, maxLengthM);
  const unitCount = floorToRoundNumber(maxLengthM / unit.lengthM);
  return {
    label: `${formatNumber(unitCount)} ${unit.symbol}`,
    lengthPx: (unitCount * unit.lengthM) / metresPerPixel,
  };
}
