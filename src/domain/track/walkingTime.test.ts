import { MS_PER_HOUR, MS_PER_MINUTE } from '../../utils/timeConstants';
import { estimateWalkingTimeMs } from './walkingTime';

const FLAT_LEG = { distanceM: 5000, climbM: 0 };

describe('estimateWalkingTimeMs', () => {
  it('allows an hour for 5 km without a pace sample', () => {
    expect(estimateWalkingTimeMs(FLAT_LEG)).toBe(MS_PER_HOUR);
  });

  it('adds an hour for 600 m of climb', () => {
    const timeMs = estimateWalkingTimeMs({ distanceM: 5000, climbM: 600 });

    expect(timeMs).toBe(2 * MS_PER_HOUR);
  });

  it('follows the pace of a long sample', () => {
    const sample = {
      distanceM: 10_000,
      gainM: 0,
      movingTimeMs: 4 * MS_PER_HOUR,
    };

    const timeMs = estimateWalkingTimeMs(FLAT_LEG, sample);

    expect(timeMs / MS_PER_HOUR).toBeCloseTo(1.95, 2);
  });

  it('does not count the climb of the sample as a slow pace', () => {
    const sample = {
      distanceM: 5000,
      gainM: 600,
      movingTimeMs: 2 * MS_PER_HOUR,
    };

    expect(estimateWalkingTimeMs(FLAT_LEG, sample)).toBe(MS_PER_HOUR);
  });

  it('does not infer a fast flat pace from a fast climb', () => {
    const sample = { distanceM: 3000, gainM: 500, movingTimeMs: MS_PER_HOUR };

    expect(estimateWalkingTimeMs(FLAT_LEG, sample)).toBe(MS_PER_HOUR);
  });

  it('stays near the default pace after a few slow steps', () => {
    const sample = { distanceM: 15, gainM: 0, movingTimeMs: MS_PER_MINUTE };

    const timeMs = estimateWalkingTimeMs(FLAT_LEG, sample);

    expect(timeMs).toBeLessThan(1.15 * MS_PER_HOUR);
  });

  it.each([
    ['a drive', 20 * MS_PER_MINUTE],
    ['a track without times', 0],
  ])('ignores the pace of %s', (_name, movingTimeMs) => {
    const sample = { distanceM: 20_000, gainM: 0, movingTimeMs };

    expect(estimateWalkingTimeMs(FLAT_LEG, sample)).toBe(MS_PER_HOUR);
  });
});
