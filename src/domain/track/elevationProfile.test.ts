import { createWalkPoints } from '../../../test/support/trips/createWalkPoints';
import { buildElevationProfile, findHighestSample } from './elevationProfile';

describe('buildElevationProfile', () => {
  it('reduces a long track to at most 600 samples', async () => {
    const profile = await buildElevationProfile(
      createWalkPoints(20_000, (index) => ({ altM: index % 50 })),
    );

    expect(profile.length).toBeLessThanOrEqual(600);
  });

  it('keeps a one-point summit of a long track', async () => {
    const profile = await buildElevationProfile(
      createWalkPoints(20_000, (index) =>
        index === 12_345 ? { altM: 950 } : {},
      ),
    );

    expect(findHighestSample(profile)).toMatchObject({
      altM: 950,
      distanceM: expect.closeTo(12_345, 1),
    });
  });

  it('adds no distance between segments', async () => {
    const profile = await buildElevationProfile(
      createWalkPoints(20, (index) =>
        index < 10 ? {} : { lon: -84, segmentIndex: 1 },
      ),
    );

    expect(profile.at(-1).distanceM).toBeCloseTo(18);
  });

  it.each([
    ['no points', []],
    ['no altitudes', createWalkPoints(10, () => ({ altM: null }))],
  ])('is empty for %s', async (_, points) => {
    expect(await buildElevationProfile(points)).toEqual([]);
  });
});
