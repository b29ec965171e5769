import {
  expectArrival,
  findOffTrailPosition,
  NOISE,
  simulateWalker,
} from '../support/guidance/simulateWalker';
import { recordTrack } from '../support/track/recordTrack';
import { HIKE_FILE_NAMES, readHikeFixes } from './readHikeFixes';

describe.each(HIKE_FILE_NAMES)('a simulated walker on %s', (fileName) => {
  let importedPoints;
  let recordedPoints;

  beforeAll(async () => {
    const segments = await readHikeFixes(fileName);
    importedPoints = segments.flatMap((fixes, segmentIndex) =>
      fixes.map((fix) => ({ ...fix, segmentIndex })),
    );
    recordedPoints = recordTrack(segments.flat()).points;
  });

  describe.each([0.4, 0.7, 1])('after %d of the recording', (fraction) => {
    const getReturnPoints = () =>
      recordedPoints
        .slice(0, Math.round(fraction * recordedPoints.length))
        .reverse();

    it('retraces to the start', async () => {
      expectArrival(
        await simulateWalker(getReturnPoints(), { skipsLoops: true, ...NOISE }),
      );
    });

    it('retraces from 200 m off the trail', async () => {
      const points = getReturnPoints();
      const start = findOffTrailPosition(points, 0, 200);

      expectArrival(
        await simulateWalker(points, { skipsLoops: true, start, ...NOISE }),
      );
    });
  });

  it('retraces the unfiltered track', async () => {
    expectArrival(
      await simulateWalker(importedPoints.toReversed(), {
        skipsLoops: true,
        ...NOISE,
      }),
    );
  });

  it('follows the unfiltered track forwards for most of its length', async () => {
    const walk = await simulateWalker(importedPoints, {
      skipsLoops: false,
      ...NOISE,
    });

    expectArrival(walk);
    expect(walk.walkedM / walk.trailLengthM).toBeGreaterThan(0.75);
  });
});
