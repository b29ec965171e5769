import {
  computeDestination,
  computeDistanceM,
} from '../../../src/domain/geodesy/greatCircle';
import { buildTrail } from '../../../src/domain/guidance/buildTrail';
import { TrailFollower } from '../../../src/domain/guidance/TrailFollower';
import { createGaussianGenerator } from '../track/createGaussianGenerator';
import { toPosition } from './trailShapes';

/** A fix every 3 s, with errors that are correlated over a minute. */
const STEP_M = 4;
const ERROR_CORRELATION = Math.exp(-3 / 60);

export const NOISE = { positionSigmaM: 5, headingSigmaDeg: 10 };

/**
 * Walks where the arrow points, one fix per step, until the guidance reports
 * arrival or the walk is twice as long as the trail and the approach to it.
 */
export async function simulateWalker(
  points,
  {
    skipsLoops,
    start = points[0],
    positionSigmaM = 0,
    headingSigmaDeg = 0,
    seed = 1,
  },
) {
  const trail = await buildTrail(points);
  const follower = new TrailFollower(trail, { skipsLoops });
  const generateGaussian = createGaussianGenerator(seed);
  const advanceErrorM = (errorM) =>
    ERROR_CORRELATION * errorM +
    positionSigmaM * Math.sqrt(1 - ERROR_CORRELATION ** 2) * generateGaussian();
  const maxWalkedM =
    2 * (trail.end.alongM + computeDistanceM(start, trail.start));
  const accuracyM = Math.max(4, 1.5 * positionSigmaM);
  const steps = [];
  let position = start;
  let errorsM = [0, 0];

  while (
    steps.at(-1)?.status !== 'arrived' &&
    steps.length * STEP_M <= maxWalkedM
  ) {
    errorsM = errorsM.map(advanceErrorM);
    const guidance = follower.addFix({
      ...toPosition(...errorsM, position),
      accuracyM,
    });
    steps.push(guidance);
    position = computeDestination(
      position,
      guidance.bearingDeg + headingSigmaDeg * generateGaussian(),
      STEP_M,
    );
  }
  return {
    steps,
    status: steps.at(-1).status,
    distanceToEndM: computeDistanceM(position, points.at(-1)),
    walkedM: steps.length * STEP_M,
    trailLengthM: trail.end.alongM,
  };
}

/** Returns the first position east of `points[index]` that is `distanceM` from every point. */
export function findOffTrailPosition(points, index, distanceM) {
  let position = points[index];
  while (
    points.some((point) => computeDistanceM(point, position) < distanceM)
  ) {
    position = computeDestination(position, 90, 10);
  }
  return position;
}

export function expectArrival(walk) {
  expect(walk.status).toBe('arrived');
  expect(walk.distanceToEndM).toBeLessThan(30);
}
