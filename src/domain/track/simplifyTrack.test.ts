import { createWalkPoints } from '../../../test/support/trips/createWalkPoints';
import {
  EMPTY_TRACK,
  extendTrack,
  MAX_TAIL_POINT_COUNT,
  simplifyTrack,
} from './simplifyTrack';

describe('simplifyTrack', () => {
  it('reduces a straight line to its ends', async () => {
    const points = createWalkPoints(100);

    const [line] = await simplifyTrack(points);

    expect(line.map(({ lat }) => lat)).toEqual([points[0].lat, points[99].lat]);
  });

  it('keeps a detour', async () => {
    const [line] = await simplifyTrack(
      createWalkPoints(100, (index) => (index === 50 ? { lon: -84.256 } : {})),
    );

    expect(line.map(({ lon }) => lon)).toContain(-84.256);
  });

  it('joins the parts of one segment', async () => {
    const [first, second] = await simplifyTrack(createWalkPoints(300));

    expect(second[0]).toEqual(first.at(-1));
  });

  it('leaves a gap between segments', async () => {
    const points = createWalkPoints(100, (index) => ({
      segmentIndex: index < 50 ? 0 : 1,
    }));

    const [first, second] = await simplifyTrack(points);

    expect([first.at(-1).lat, second[0].lat]).toEqual([
      points[49].lat,
      points[50].lat,
    ]);
  });
});

describe('extendTrack', () => {
  it('bounds the tail', () => {
    const { tail } = extendTrack(EMPTY_TRACK, createWalkPoints(5000));

    expect(tail.length).toBeLessThanOrEqual(MAX_TAIL_POINT_COUNT);
  });

  it('keeps the identity of finishedParts while the tail grows', () => {
    const points = createWalkPoints(301);
    const track = extendTrack(EMPTY_TRACK, points.slice(0, 300));

    const { finishedParts } = extendTrack(track, points.slice(300));

    expect(finishedParts).toBe(track.finishedParts);
  });
});
