// Prints the simulated accuracy figures of docs/track-filter.md.
import {
  measureMeanErrors,
  RECEIVERS,
} from '../test/support/track/measureAccuracy';
import { recordTrack } from '../test/support/track/recordTrack';
import {
  EIGHT_HOUR_REST,
  ROLLING_HILLS,
  type SimulatedRoute,
  TUNING_ROUTES,
} from '../test/support/track/simulatedRoutes';
import {
  simulateFixes,
  type SimulationOptions,
} from '../test/support/track/simulateFixes';

/** Tune on seeds up to 1,000, so that these stay held out. */
const SEEDS = Array.from({ length: 30 }, (_, index) => 1001 + index);
const BATTERY_SAVER_RECEIVERS = [
  { sigmaM: 3, intervalS: 30 },
  { sigmaM: 6, intervalS: 30 },
];

function simulateSeeds(route: SimulatedRoute, receiver: SimulationOptions) {
  return SEEDS.map((seed) => simulateFixes(route, { ...receiver, seed }));
}

function evaluateRoutes(
  routes: SimulatedRoute[],
  receivers: SimulationOptions[],
) {
  const errors = measureMeanErrors(
    routes.flatMap((route) =>
      receivers.flatMap((receiver) => simulateSeeds(route, receiver)),
    ),
  );
  return {
    distancePct: errors.distancePct.toFixed(1),
    baselinePct: errors.baselineDistancePct.toFixed(1),
    gainPct: Number.isFinite(errors.gainPct) ? errors.gainPct.toFixed(1) : '',
  };
}

function evaluateRest(receiver: SimulationOptions) {
  const tracks = simulateSeeds(EIGHT_HOUR_REST, receiver).map(({ fixes }) =>
    recordTrack(fixes),
  );
  return {
    ...receiver,
    maxDistanceM: Math.max(...tracks.map((track) => track.distanceM)),
    maxGainM: Math.max(...tracks.map((track) => track.gainM)),
  };
}

const allReceivers = [...RECEIVERS, ...BATTERY_SAVER_RECEIVERS];
console.table(
  [...TUNING_ROUTES, ROLLING_HILLS].flatMap((route) =>
    allReceivers.map((receiver) => ({
      route: route.name,
      ...receiver,
      ...evaluateRoutes([route], [receiver]),
    })),
  ),
);
console.table({
  'Tuning routes at 1 Hz': evaluateRoutes(TUNING_ROUTES, RECEIVERS),
});
console.table(allReceivers.map(evaluateRest));
