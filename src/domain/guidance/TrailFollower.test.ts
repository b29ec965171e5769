import {
  createPathPoints,
  toPosition,
  TRAIL_SHAPES,
} from '../../../test/support/guidance/trailShapes';
import { normalizeSignedAngle } from '../geodesy/angles';
import { buildTrail } from './buildTrail';
import { TrailFollower } from './TrailFollower';

// prettier-ignore
const HILL = [[0, 0, 100], [0, 500, 200], [0, 1000, 150]];
// prettier-ignore
const TWO_WAY_TRAIL = [[0, 0], [0, 1000], [6, 1000], [6, 0]];

/** A leg of `TRAIL_SHAPES.switchbacks` runs 80 m east and 15 m north. */
const FIRST_HAIRPIN_ALONG_M = Math.ceil(Math.hypot(80, 15));

/** Returns a function that adds a fix at metres east and north of the origin. */
async function followPoints(points, skipsLoops = false) {
  const follower = new TrailFollower(await buildTrail(points), { skipsLoops });
  return (eastM, northM, accuracyM = 4) =>
    follower.addFix({ ...toPosition(eastM, northM), accuracyM });
}

function followCorners(corners, skipsLoops = false) {
  return followPoints(createPathPoints(corners), skipsLoops);
}

function expectBearing({ bearingDeg }, expectedDeg) {
  expect(Math.abs(normalizeSignedAngle(bearingDeg - expectedDeg))).toBeLessThan(
    20,
  );
}

describe('on the trail', () => {
  it('aims 25 m further along', async () => {
    const addFix = await followCorners(HILL);

    expect(addFix(0, 300).target.alongM).toBeCloseTo(325, 0);
  });

  it('reports the distance and the climb left', async () => {
    const addFix = await followCorners(HILL);

    expect(addFix(0, 300)).toMatchObject({
      remainingDistanceM: expect.closeTo(700, 0),
      remainingClimbM: expect.closeTo(40, 0),
    });
  });

  it('reports no climb for a trail without elevations', async () => {
    const addFix = await followPoints(
      createPathPoints(HILL).map((point) => ({ ...point, altM: null })),
    );

    expect(addFix(0, 0).remainingClimbM).toBeNull();
  });

  it('counts the distance up again when the user walks the wrong way', async () => {
    const addFix = await followCorners(HILL);
    addFix(0, 500);

    expect(addFix(0, 450).remainingDistanceM).toBeCloseTo(550, 0);
  });

  it.each([30, 35, 40, 60])(
    'aims forwards after %d m without a fix',
    async (northM) => {
      const addFix = await followCorners(HILL);
      addFix(0, 0, 25);

      expectBearing(addFix(0, northM, 25), 0);
    },
  );

  it('stays on its leg of a switchback when a fix drifts towards the next leg', async () => {
    const addFix = await followCorners(TRAIL_SHAPES.switchbacks, true);
    addFix(38, 7);

    const guidance = addFix(40, 18);

    expect(guidance.target.alongM).toBeLessThan(FIRST_HAIRPIN_ALONG_M);
  });

  it('stays on its leg while steady fixes drift onto the next leg', async () => {
    const addFix = await followCorners(TRAIL_SHAPES.switchbacks, true);
    addFix(8, 2);
    addFix(10, 10);
    addFix(12, 18);

    const guidance = addFix(14, 26);

    expect(guidance.target.alongM).toBeLessThan(FIRST_HAIRPIN_ALONG_M);
  });

  it('aims at a hairpin bend instead of across it', async () => {
    const addFix = await followCorners(TRAIL_SHAPES.switchbacks, true);

    expectBearing(addFix(68, 13), 80);
  });

  it('moves to the next leg of a switchback once the user is on it', async () => {
    const addFix = await followCorners(TRAIL_SHAPES.switchbacks, true);
    addFix(20, 4);

    expectBearing(addFix(20, 26), 280);
  });

  it('marks a target between two distant segments as a gap', async () => {
    const addFix = await followPoints([
      ...createPathPoints([
        [0, 0],
        [0, 100],
      ]),
      ...createPathPoints(
        [
          [0, 400],
          [0, 500],
        ],
        { segmentIndex: 1 },
      ),
    ]);

    const flags = [20, 200, 420].map(
      (northM) => addFix(0, northM).target.isInGap,
    );

    expect(flags).toEqual([false, true, false]);
  });
});

describe('off the trail', () => {
  it('aims at the nearest point, also between distant vertices', async () => {
    const addFix = await followPoints(
      createPathPoints(HILL, { spacingM: 500 }),
    );

    expect(addFix(200, 250)).toMatchObject({
      status: 'offTrail',
      bearingDeg: expect.closeTo(270, 0),
      distanceToTrailM: expect.closeTo(200, 0),
      remainingDistanceM: expect.closeTo(950, 0),
    });
  });

  it('starts beyond 30 m and ends within 15 m', async () => {
    const addFix = await followCorners(HILL);

    const statuses = [28, 32, 20, 14].map((eastM) => addFix(eastM, 100).status);

    expect(statuses).toEqual(['onTrail', 'offTrail', 'offTrail', 'onTrail']);
  });

  it('is not reported when the error of the fix explains the distance', async () => {
    const addFix = await followCorners(HILL);

    expect(addFix(70, 100, 60).status).toBe('onTrail');
  });

  it('is not cleared by an inaccurate fix', async () => {
    const addFix = await followCorners(HILL);
    addFix(70, 100);

    expect(addFix(70, 100, 200).status).toBe('offTrail');
  });
});

describe('where the trail overlaps itself', () => {
  it('takes the pass nearest the end when skipping loops', async () => {
    const addFix = await followCorners(TWO_WAY_TRAIL, true);

    expectBearing(addFix(0, 400), 180);
  });

  it('keeps to the outbound pass of a route although the return pass is nearer', async () => {
    const addFix = await followCorners(TWO_WAY_TRAIL);

    expectBearing(addFix(7, 400), 0);
  });

  it('keeps to the return pass of a route after a detour', async () => {
    const addFix = await followCorners(TWO_WAY_TRAIL);
    addFix(3, 1000);
    addFix(6, 700);
    addFix(-200, 600);

    expectBearing(addFix(0, 500), 180);
  });

  it('takes the return pass of a route when the user turns back early', async () => {
    const addFix = await followCorners(TWO_WAY_TRAIL);
    addFix(0, 600);

    expectBearing(addFix(0, 450), 180);
  });

  it('leads to the start of a circular route from beside its end', async () => {
    const addFix = await followCorners([
      [0, 0],
      [0, 500],
      [500, 500],
      [50, 0],
    ]);

    expect(addFix(50, 0).remainingDistanceM).toBeGreaterThan(1600);
  });
});

describe('arrival', () => {
  it.each([
    ['arrived', 992, 4],
    ['onTrail', 985, 4],
    ['arrived', 985, 20],
    ['onTrail', 1000, 80],
  ])(
    'is %s at %d of 1000 m with an accuracy of %d m',
    async (status, northM, accuracyM) => {
      const addFix = await followCorners(HILL);

      expect(addFix(0, northM, accuracyM).status).toBe(status);
    },
  );

  it('aims at a trail of one point', async () => {
    const addFix = await followCorners([[0, 0]]);

    expectBearing(addFix(100, 0), 270);
  });
});
