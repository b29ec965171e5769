import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
} from './greatCircle';

describe('computeDistanceM', () => {
  it('measures one degree across the antimeridian', () => {
    expect(
      computeDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }),
    ).toBeCloseTo(111_195, 0);
  });
});

describe('computeBearingDeg', () => {
  it.each([
    [{ lat: 1, lon: 180 }, 0],
    [{ lat: 0, lon: -179 }, 90],
    [{ lat: -1, lon: 180 }, 180],
    [{ lat: 0, lon: 179 }, 270],
  ])('points from 0, 180 to %p at %d°', (target, expectedBearingDeg) => {
    expect(computeBearingDeg({ lat: 0, lon: 180 }, target)).toBeCloseTo(
      expectedBearingDeg,
    );
  });
});

describe('computeDestination', () => {
  it('inverts distance and bearing', () => {
    const origin = { lat: 61.2, lon: -149.9 };

    const destination = computeDestination(origin, 238, 1240);

    expect(computeDistanceM(origin, destination)).toBeCloseTo(1240);
    expect(computeBearingDeg(origin, destination)).toBeCloseTo(238);
  });
});
