import { getMoonIllumination } from 'suncalc';
import { getElement } from '../../utils/arrays';
import { MS_PER_DAY } from '../../utils/timeConstants';

export const SYNODIC_MONTH_DAYS = 29.530589;
const SYNODIC_MONTH_MS = SYNODIC_MONTH_DAYS * MS_PER_DAY;

/** Each iteration reduces the error about fivefold, from at most a day. */
const PHASE_SEARCH_ITERATION_COUNT = 6;

const PRINCIPAL_PHASES = [
  'new',
  'firstQuarter',
  'full',
  'lastQuarter',
] as const;
const INTERMEDIATE_PHASES = [
  'waxingCrescent',
  'waxingGibbous',
  'waningGibbous',
  'waningCrescent',
] as const;

export type PrincipalPhase = (typeof PRINCIPAL_PHASES)[number];
export type MoonPhaseName =
  PrincipalPhase | (typeof INTERMEDIATE_PHASES)[number];

export interface MoonPhase {
  name: MoonPhaseName;
  illuminatedFraction: number;
  /** From 0 to 1, where 0 is new and 0.5 is full. */
  cycleFraction: number;
}

function computeCycleFraction(timeMs: number): number {
  return getMoonIllumination(new Date(timeMs)).phase;
}

/** The phase at the middle of a day. A principal phase names only the day of its instant. */
export function computeMoonPhase(startMs: number, endMs: number): MoonPhase {
  const startQuarterIndex = Math.floor(computeCycleFraction(startMs) * 4);
  const endQuarterIndex = Math.floor(computeCycleFraction(endMs) * 4);
  const { fraction, phase } = getMoonIllumination(
    new Date((startMs + endMs) / 2),
  );
  return {
    name:
      startQuarterIndex === endQuarterIndex
        ? getElement(INTERMEDIATE_PHASES, endQuarterIndex)
        : getElement(PRINCIPAL_PHASES, endQuarterIndex),
    illuminatedFraction: fraction,
    cycleFraction: phase,
  };
}

export function findNextPhaseMs(
  phase: PrincipalPhase,
  afterMs: number,
): number {
  const targetFraction = PRINCIPAL_PHASES.indexOf(phase) / 4;
  const remainingFraction =
    (targetFraction - computeCycleFraction(afterMs) + 1) % 1;
  let timeMs = afterMs + remainingFraction * SYNODIC_MONTH_MS;
  for (let count = 0; count < PHASE_SEARCH_ITERATION_COUNT; count++) {
    const difference = targetFraction - computeCycleFraction(timeMs);
    timeMs += (difference - Math.round(difference)) * SYNODIC_MONTH_MS;
  }
  return Math.round(timeMs);
}
