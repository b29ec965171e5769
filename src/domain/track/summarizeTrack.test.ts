import { createWalkPoints } from '../../../test/support/trips/createWalkPoints';
import { summarizeTrack } from './summarizeTrack';

describe('summarizeTrack', () => {
  it('sums distance and time within segments only', async () => {
    const summary = await summarizeTrack(
      createWalkPoints(100, (index) => ({ segmentIndex: index < 50 ? 0 : 1 })),
    );

    expect(summary).toMatchObject({
      distanceM: expect.closeTo(98),
      durationMs: 98_000,
      movingTimeMs: 98_000,
      segmentCount: 2,
    });
  });

  it('counts a gradual climb and descent', async () => {
    const summary = await summarizeTrack(
      createWalkPoints(141, (index) => ({ altM: 100 - Math.abs(100 - index) })),
    );

    expect(summary).toMatchObject({ gainM: 100, lossM: 40 });
  });

  it('ignores altitude noise of 3 m', async () => {
    const summary = await summarizeTrack(
      createWalkPoints(100, (index) => ({ altM: 3 * (index % 2) })),
    );

    expect(summary).toMatchObject({ gainM: 0, lossM: 0 });
  });
});
