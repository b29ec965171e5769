import {
  measureMeanErrors,
  RECEIVERS,
} from '../../../test/support/track/measureAccuracy';
import { recordTrack } from '../../../test/support/track/recordTrack';
import {
  EIGHT_HOUR_REST,
  HIKE_WITH_RESTS,
  ROLLING_HILLS,
  TUNING_ROUTES,
} from '../../../test/support/track/simulatedRoutes';
import { simulateFixes } from '../../../test/support/track/simulateFixes';

describe('accuracy on simulated fixes', () => {
  it("has at most a third of the 10 m rule's mean distance error", () => {
    const simulations = TUNING_ROUTES.flatMap((route) =>
      RECEIVERS.map((receiver, index) =>
        simulateFixes(route, { ...receiver, seed: 101 + index }),
      ),
    );

    const errors = measureMeanErrors(simulations);

    expect(errors.distancePct).toBeLessThan(errors.baselineDistancePct / 3);
  });

  it.each([3, 6])(
    'measures GPS-only gain within 15 %% at %d m of error',
    (sigmaM) => {
      const simulation = simulateFixes(ROLLING_HILLS, { sigmaM });

      expect(measureMeanErrors([simulation]).gainPct).toBeLessThan(15);
    },
  );

  it('measures distance within 5 % from one fix every 30 s', () => {
    const simulation = simulateFixes(HIKE_WITH_RESTS, {
      sigmaM: 3,
      intervalS: 30,
    });

    expect(measureMeanErrors([simulation]).distancePct).toBeLessThan(5);
  });

  it.each([true, false])(
    'adds under 25 m of distance and 10 m of gain in 8 hours at rest (hasVelocity %s)',
    (hasVelocity) => {
      const { fixes } = simulateFixes(EIGHT_HOUR_REST, {
        sigmaM: 6,
        hasVelocity,
      });

      const { distanceM, gainM } = recordTrack(fixes);

      expect(distanceM).toBeLessThan(25);
      expect(gainM).toBeLessThan(10);
    },
  );
});
