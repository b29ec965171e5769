import { MS_PER_HOUR } from '../../utils/timeConstants';

/** Naismith's rule: an hour for every 5 km, plus an hour for every 600 m of climb. */
const DEFAULT_PACE_MS_PER_M = MS_PER_HOUR / 5000;
const FLAT_METRES_PER_CLIMB_METRE = 5000 / 600;

/** A pace faster than 9 km/h was not walked, so it does not predict a walk. */
const MIN_PACE_MS_PER_M = MS_PER_HOUR / 9000;

/** The default pace counts as this much walking, so a trip's first steps change little. */
const DEFAULT_PACE_WEIGHT_M = 500;

export interface WalkingLeg {
  distanceM: number;
  climbM: number;
}

/** What the user has already walked. A `Trip` has these fields. */
export interface PaceSample {
  distanceM: number;
  gainM: number;
  movingTimeMs: number;
}

function computeFlatEquivalentM({ distanceM, climbM }: WalkingLeg): number {
  return distanceM + climbM * FLAT_METRES_PER_CLIMB_METRE;
}

function computePaceMsPerM(sample: PaceSample): number {
  const walkedM = computeFlatEquivalentM({
    distanceM: sample.distanceM,
    climbM: sample.gainM,
  });
  if (sample.movingTimeMs < walkedM * MIN_PACE_MS_PER_M) {
    return DEFAULT_PACE_MS_PER_M;
  }
  const weightedTimeMs =
    sample.movingTimeMs + DEFAULT_PACE_WEIGHT_M * DEFAULT_PACE_MS_PER_M;
  const scaledPaceMsPerM = weightedTimeMs / (walkedM + DEFAULT_PACE_WEIGHT_M);
  const groundPaceMsPerM =
    weightedTimeMs / (sample.distanceM + DEFAULT_PACE_WEIGHT_M);
  // Climbing fast does not show that the user can exceed the default on the flat.
  return Math.max(
    scaledPaceMsPerM,
    Math.min(groundPaceMsPerM, DEFAULT_PACE_MS_PER_M),
  );
}

/** Moving time without rests: Naismith's rule, scaled to the pace of `paceSample`. */
export function estimateWalkingTimeMs(
  leg: WalkingLeg,
  paceSample: PaceSample | null = null,
): number {
  const paceMsPerM =
    paceSample === null ? DEFAULT_PACE_MS_PER_M : computePaceMsPerM(paceSample);
  return Math.round(computeFlatEquivalentM(leg) * paceMsPerM);
}
