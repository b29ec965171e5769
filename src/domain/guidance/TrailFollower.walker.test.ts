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

    it('covers the whole route forwards', async () => {
      const walk = await simulateWalker(points, { skipsLoops: false });

      const maxSkipM = Math.max(
        ...walk.steps.map(
          (step, index) =>
            (walk.steps[index - 1]?.remainingDistanceM ?? walk.trailLengthM) -
            step.remainingDistanceM,
        ),
      );
      expectArrival(walk);
      expect(maxSkipM).toBeLessThan(30);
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
        intervalS: 3,
        hasVelocity: true,
      })
        .fixes.filter((fix) => fix.speedMps > 0.5)
        .reverse();

      let backwardRunM = 0;
      const backwardRunsM = returnFixes.map((fix) => {
        // `courseDeg` is the outbound direction.
        const angleDeg = normalizeSignedAngle(
          follower.addFix(fix).bearingDeg - fix.courseDeg,
        );
        backwardRunM =
          Math.abs(angleDeg) < 60 ? backwardRunM + 3 * fix.speedMps : 0;
        return backwardRunM;
      });

      expect(Math.max(...backwardRunsM)).toBeLessThan(25);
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
