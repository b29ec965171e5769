import { computeAxisTicks } from './computeAxisTicks';

describe('computeAxisTicks', () => {
  it('encloses the range in round steps', () => {
    expect(computeAxisTicks(487, 1012, 3, 10)).toEqual([
      400, 600, 800, 1000, 1200,
    ]);
  });

  it('gives a constant series a non-empty range', () => {
    expect(computeAxisTicks(920, 920, 3, 1)).toEqual([920, 921]);
  });
});
