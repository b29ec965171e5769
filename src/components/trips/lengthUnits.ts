import {
  METRES_PER_FOOT,
  METRES_PER_MILE,
  type UnitSystem,
} from '../../utils/Formatter';

/** A unit for axes and scale bars, whose ticks must be round numbers of it. */
export interface LengthUnit {
  symbol: string;
  lengthM: number;
}

export const LENGTH_UNITS: Record<
  UnitSystem,
  { short: LengthUnit; long: LengthUnit }
> = {
  metric: {
    short: { symbol: 'm', lengthM: 1 },
    long: { symbol: 'km', lengthM: 1000 },
  },
  imperial: {
    short: { symbol: 'ft', lengthM: METRES_PER_FOOT },
    long: { symbol: 'mi', lengthM: METRES_PER_MILE },
  },
};

export function selectLengthUnit(
  units: UnitSystem,
  distanceM: number,
): LengthUnit {
  const { short, long } = LENGTH_UNITS[units];
  return distanceM >= long.lengthM ? long : short;
}
