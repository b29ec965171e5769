import { DEFAULT_POSITION } from '../../../dev/fakes/FakeLocationSource';
import { computeDestination } from '../geodesy/greatCircle';
import { ReturnPath } from './ReturnPath';

const STEP_M = 7;

/** Each leg is `[bearingDeg, lengthM, riseM]`. */
function computeReturnLeg(...legs) {
  let point = { ...DEFAULT_POSITION, altM: 1000 };
  const path = new ReturnPath(point);
  for (const [bearingDeg, lengthM, riseM = 0] of legs) {
    for (let walkedM = 0; walkedM < lengthM; walkedM += STEP_M) {
      point = {
        ...computeDestination(point, bearingDeg, STEP_M),
        altM: point.altM + (riseM * STEP_M) / lengthM,
      };
      path.addPoint(point);
    }
  }
  return path.leg;
}

it('follows the trail instead of the straight line', () => {
  expect(computeReturnLeg([0, 1000], [90, 1000]).distanceM).toBeCloseTo(
    2000,
    -2,
  );
});

it('counts the descent of the way out as the climb of the way back', () => {
  expect(computeReturnLeg([0, 1400, -300], [0, 700, 50]).climbM).toBeCloseTo(
    300,
    -1,
  );
});

it('shortens as the user walks back', () => {
  const leg = computeReturnLeg([0, 2000], [180, 1500]);

  expect(leg).toMatchObject({
    distanceM: expect.closeTo(500, -2),
    isReturning: true,
  });
});

it('leaves out a finished side trip', () => {
  const leg = computeReturnLeg([0, 1000], [90, 700], [270, 700], [0, 1000]);

  expect(leg).toMatchObject({
    distanceM: expect.closeTo(1975, -2),
    isReturning: false,
  });
});

it('keeps most of 700 m of bends that are smaller than the node spacing', () => {
  const bends = Array.from({ length: 100 }, (_, index) => [
    index % 2 === 0 ? 45 : 315,
    STEP_M,
  ]);

  expect(computeReturnLeg(...bends).distanceM).toBeGreaterThan(660);
});

it('does not cut the corner of a switchback', () => {
  expect(computeReturnLeg([85, 300], [275, 300]).distanceM).toBeGreaterThan(
    550,
  );
});
