import { recordTrack } from './recordTrack';
import type { Simulation } from './simulateFixes';
import { sumDistanceM } from './sumDistanceM';

/** The baseline counts a fix once it is 10 m from the last counted one. */
const BASELINE_SPACING_M = 10;

export const RECEIVERS = [
  { sigmaM: 3, hasVelocity: true },
  { sigmaM: 3, hasVelocity: false },
  { sigmaM: 6, hasVelocity: true },
  { sigmaM: 6, hasVelocity: false },
];

export function computeErrorPct(actual: number, expected: number): number {
  return (100 * Math.abs(actual - expected)) / expected;
}

/** Mean absolute errors. `gainPct` is defined only for routes that climb. */
export function measureMeanErrors(simulations: Simulation[]) {
  const errors = { distancePct: 0, baselineDistancePct: 0, gainPct: 0 };
  const count = simulations.length;
  for (const { fixes, trueDistanceM, trueGainM } of simulations) {
    const { distanceM, gainM } = recordTrack(fixes);
    const baselineM = sumDistanceM(fixes, BASELINE_SPACING_M);
    errors.distancePct += computeErrorPct(distanceM, trueDistanceM) / count;
    errors.baselineDistancePct +=
      computeErrorPct(baselineM, trueDistanceM) / count;
    errors.gainPct += computeErrorPct(gainM, trueGainM) / count;
  }
  return errors;
}
