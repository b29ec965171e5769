import type { MoonPhase } from '../../../domain/astronomy/moonPhase';

export const MOON_RADIUS = 50;

/** A waxing moon is lit from the right in the north, and from the left in the south. */
export function getLitSide(
  { cycleFraction }: MoonPhase,
  lat: number,
): 'left' | 'right' {
  const isWaxing = cycleFraction < 0.5;
  const isNorthern = lat >= 0;
  return isWaxing === isNorthern ? 'right' : 'left';
}

/** SVG path data, centred on the origin: down the lit limb, then up the terminator. */
export function createLitAreaPath(
  illuminatedFraction: number,
  litSide: 'left' | 'right',
): string {
  const terminatorRadius = MOON_RADIUS * Math.abs(2 * illuminatedFraction - 1);
  const limbSweepFlag = litSide === 'right' ? 1 : 0;
  const terminatorSweepFlag =
    illuminatedFraction > 0.5 ? limbSweepFlag : 1 - limbSweepFlag;
  return [
    `M0 ${-MOON_RADIUS}`,
    `A${MOON_RADIUS} ${MOON_RADIUS} 0 0 ${limbSweepFlag} 0 ${MOON_RADIUS}`,
    `A${terminatorRadius.toFixed(2)} ${MOON_RADIUS} 0 0 ${terminatorSweepFlag} 0 ${-MOON_RADIUS}Z`,
  ].join('');
}
