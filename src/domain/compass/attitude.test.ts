import fc from 'fast-check';
import { normalizeSignedAngle } from '../geodesy/angles';
import {
  computeAttitudeFromVectors,
  computeHeadingDeg,
  createAttitude,
} from './attitude';
import { invertRotation, rotateVector } from './quaternion';

const GRAVITY = { x: 0, y: 0, z: 9.81 };

function computeErrorDeg(attitude, expectedDeg) {
  return Math.abs(
    normalizeSignedAngle(computeHeadingDeg(attitude) - expectedDeg),
  );
}

/** The absolute dot product of two unit quaternions is 1 for the same rotation. */
function computeSimilarity({ w, x, y, z }, expected) {
  return Math.abs(
    w * expected.w + x * expected.x + y * expected.y + z * expected.z,
  );
}

const createAngleArbitrary = (min, max) => fc.integer({ min, max });

describe('computeHeadingDeg', () => {
  it.each([
    ['flat, top edge north', [1, 0, 0, 0], 0],
    ['flat, top edge west', [Math.SQRT1_2, 0, 0, Math.SQRT1_2], 270],
    ['upright, camera north', [Math.SQRT1_2, Math.SQRT1_2, 0, 0], 0],
    ['upright, camera east', [0.5, 0.5, -0.5, -0.5], 90],
    ['on its right edge, camera west', [Math.SQRT1_2, 0, Math.SQRT1_2, 0], 270],
  ])('reads a phone held %s', (_, [w, x, y, z], expectedDeg) => {
    expect(computeErrorDeg({ w, x, y, z }, expectedDeg)).toBeCloseTo(0);
  });

  it('is unchanged by any pitch and by up to 50° of roll', () => {
    const angles = fc.record({
      headingDeg: createAngleArbitrary(0, 360),
      pitchDeg: createAngleArbitrary(-180, 180),
      rollDeg: createAngleArbitrary(-50, 50),
    });

    fc.assert(
      fc.property(angles, (value) => {
        expect(
          computeErrorDeg(createAttitude(value), value.headingDeg),
        ).toBeCloseTo(0);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it.each([30, 60, 70, 90, -90])(
    'follows the camera of an upright phone rolled by %d°',
    (rollDeg) => {
      const attitude = createAttitude({
        headingDeg: 238,
        pitchDeg: 90,
        rollDeg,
      });

      expect(computeHeadingDeg(attitude)).toBeCloseTo(238);
    },
  );
});

describe('computeAttitudeFromVectors', () => {
  it.each([
    ['northern', { x: 0, y: 20, z: -45 }],
    ['southern', { x: 0, y: 20, z: 45 }],
  ])('recovers any attitude in the %s hemisphere', (_, fieldUt) => {
    const angle = createAngleArbitrary(-180, 180);

    fc.assert(
      fc.property(
        fc.record({ headingDeg: angle, pitchDeg: angle, rollDeg: angle }),
        (angles) => {
          const expected = createAttitude(angles);
          const toDevice = invertRotation(expected);

          const attitude = computeAttitudeFromVectors(
            rotateVector(toDevice, GRAVITY),
            rotateVector(toDevice, fieldUt),
          );

          expect(computeSimilarity(attitude, expected)).toBeCloseTo(1, 9);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  it.each([
    ['in free fall', { x: 0, y: 0, z: 0 }, { x: 0, y: 20, z: -45 }],
    ['for a vertical field', GRAVITY, { x: 0, y: 0, z: -55 }],
    ['for a NaN field', GRAVITY, { x: NaN, y: 20, z: -45 }],
  ])('returns null %s', (_, acceleration, fieldUt) => {
    expect(computeAttitudeFromVectors(acceleration, fieldUt)).toBeNull();
  });
});
