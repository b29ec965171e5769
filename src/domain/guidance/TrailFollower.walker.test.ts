import fc from 'fast-check';
import {
  expectArrival,
  findOffTrailPosition,
  NOISE,
  simulateWalker,
} from '../../../test/support/guidance/simulateWalker';
import {
  createPathPoints,
  TRAIL_SHAPES,
} from '../../../test/support/guidance/trailShapes';
import { recordTrack } from '../../../test/support/track/recordTrack';
import { TUNING_ROUTES } from '../../../test/support/track/simulatedRoutes';
import { simulateFixes } from '../../../test/support/track/simulateFixes';
import { normalizeSignedAngle } from '../geodesy/angles';
import { buildTrail } from './buildTrail';
import { TrailFollower } from './TrailFollower';

const FIX_INTERVAL_S = 3;

/** The largest fall of the remaining distance in one step. */
function measureLongestSkipM({ steps, trailLengthM }) {
  const remainingM = [
    trailLengthM,
    ...steps.map((step) => step.remainingDistanceM),
  ];
  return Math.max(
    ...steps.map((_, index) => remainingM[index] - remainingM[index + 1]),
  );
}

/** The longest distance over which the bearing is within 60° of `courseDeg`, the outbound direction. */
function measureLongestBackwardRunM(follower, returnFixes) {
  let runM = 0;
  let longestRunM = 0;
  for (const fix of returnFixes) {
    const angleDeg = normalizeSignedAngle(
      follower.addFix(fix).bearingDeg - fix.courseDeg,
    );
    runM = Math.abs(angleDeg) < 60 ? runM + FIX_INTERVAL_S * fix.speedMps : 0;
    longestRunM = Math.max(longestRunM, runM);
  }
  return longestRunM;
}

describe.each(Object.entries(TRAIL_SHAPES))(
  'a simulated walker on %s',
  (_name, corners) => {
    const points = createPathPoints(corners);
    const reversedPoints = points.toReversed();

    it('retraces to the start', async () => {
      expectArrival(await simulateWalker(reversedPoints, { skipsLoops: true }));
    });

    it.each([1, 2, 3])(
      'retraces from 200 m off the trail with noise seed %d',
      async (seed) => {
        const start = findOffTrailPosition(
          points,
          Math.floor((seed * points.length) / 4),
          200,
        );

        expectArrival(
          await simulateWalker(reversedPoints, {
            skipsLoops: true,
            start,
            seed,
            ...NOISE,
          }),
        );
      },
    );

    it('follows the route forwards without skipping 30 m of it', async () => {
      const walk = await simulateWalker(points, { skipsLoops: false });

      expectArrival(walk);
      expect(measureLongestSkipM(walk)).toBeLessThan(30);
    });

    it('stays within 10 m of the route', async () => {
      const { steps } = await simulateWalker(points, { skipsLoops: false });

      expect(
        Math.max(...steps.map((step) => step.distanceToTrailM)),
      ).toBeLessThan(10);
    });

    it('follows forwards from 200 m off the route with noise', async () => {
      const start = findOffTrailPosition(points, 0, 200);

      expectArrival(
        await simulateWalker(points, { skipsLoops: false, start, ...NOISE }),
      );
    });
  },
);

describe('a simulated walker', () => {
  it.each([
    ['outAndBack', 206],
    ['lollipop', 300],
    ['figureEight', 849],
  ])('skips the loop of %s and walks under %d m', async (name, maxWalkedM) => {
    const points = createPathPoints(TRAIL_SHAPES[name]).toReversed();

    const walk = await simulateWalker(points, { skipsLoops: true });

    expect(walk.walkedM).toBeLessThan(maxWalkedM);
  });

  it.each(TUNING_ROUTES)(
    'retraces a noisy recording of $name',
    async (route) => {
      const { points } = recordTrack(simulateFixes(route, { sigmaM: 5 }).fixes);

      expectArrival(
        await simulateWalker(points.toReversed(), {
          skipsLoops: true,
          ...NOISE,
        }),
      );
    },
  );

  it.each([
    ['the antimeridian', { lat: -16.8, lon: 179.9995 }],
    ['Svalbard', { lat: 79, lon: 15 }],
  ])('follows a route across %s', async (_name, origin) => {
    const points = createPathPoints(TRAIL_SHAPES.figureEight, { origin });

    expectArrival(await simulateWalker(points, { skipsLoops: false }));
  });

  it.each(TUNING_ROUTES)(
    'who keeps to the true path of $name is never pointed backwards for 25 m',
    async (route) => {
      const { points } = recordTrack(simulateFixes(route, { sigmaM: 3 }).fixes);
      const follower = new TrailFollower(
        await buildTrail(points.toReversed()),
        { skipsLoops: true },
      );
      const returnFixes = simulateFixes(route, {
        sigmaM: 3,
        seed: 2,
        intervalS: FIX_INTERVAL_S,
        hasVelocity: true,
      })
        .fixes.filter((fix) => fix.speedMps > 0.5)
        .reverse();

      expect(measureLongestBackwardRunM(follower, returnFixes)).toBeLessThan(
        25,
      );
    },
  );

  it('reaches the end of any trail', async () => {
    const coordinate = fc.integer({ min: -150, max: 150 });
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(coordinate, coordinate), {
          minLength: 1,
          maxLength: 12,
        }),
        fc.constantFrom(3, 10, 1000),
        fc.boolean(),
        async (corners, spacingM, skipsLoops) =>
          expectArrival(
            await simulateWalker(createPathPoints(corners, { spacingM }), {
              skipsLoops,
            }),
          ),
      ),
      { seed: 4, numRuns: 60 },
    );
  });
});
