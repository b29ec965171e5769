import { DEFAULT_TIME_MS } from '../../../dev/fakes/FakeClock';
import { createPressureSamples } from '../../../dev/sampleData/seedConditions';
import { MS_PER_HOUR } from '../../utils/timeConstants';
import { assessPressure } from './assessPressure';

function createSamples(durationH, getFields = undefined) {
  return createPressureSamples(DEFAULT_TIME_MS, durationH, getFields);
}

function createLinearFall(fallHpa, durationH, climbM = 0) {
  return createSamples(durationH, (ageH) => ({
    hPa: 1021.1 + (fallHpa * ageH) / durationH,
    altM: 100 - (climbM * ageH) / durationH,
  }));
}

function assessNow(samples) {
  return assessPressure(samples, DEFAULT_TIME_MS);
}

describe('storm', () => {
  it.each([
    [3, 3, 0, true],
    [2.9, 3, 0, false],
    [3, 1, 0, true],
    [5, 6, 0, false],
    [3.5, 3, 19, true],
    [3.5, 3, 20, false],
    [3.5, 3, -20, false],
    [-4, 3, 0, false],
  ])(
    'for %d hPa in %d h with a climb of %d m is %s',
    (fallHpa, durationH, climbM, isExpected) => {
      const { storm } = assessNow(createLinearFall(fallHpa, durationH, climbM));

      expect(storm !== null).toBe(isExpected);
    },
  );

  it('measures the fall from a peak inside the window', () => {
    const samples = createSamples(3, (ageH) => ({
      hPa: 1000 - 2 * Math.abs(ageH - 2),
    }));

    expect(assessNow(samples).storm.fallHpa).toBe(4);
  });

  it.each([
    [4, 4, true],
    [3.5, 4, false],
    [9, 7, false],
  ])(
    'for %d hPa across a gap of %d h is %s',
    (fallHpa, durationH, isExpected) => {
      const samples = createLinearFall(fallHpa, durationH);

      const { storm } = assessNow([samples[0], samples.at(-1)]);

      expect(storm !== null).toBe(isExpected);
    },
  );

  it('is reported with an unknown altitude', () => {
    const samples = createLinearFall(3.5, 3).map((sample) => ({
      ...sample,
      altM: null,
    }));

    expect(assessNow(samples).storm.isAltitudeKnown).toBe(false);
  });

  it('is null when one sample of a climb has no altitude', () => {
    const samples = createLinearFall(70, 3, 600);
    samples.at(-1).altM = null;

    expect(assessNow(samples).storm).toBeNull();
  });

  it('is null when GPS measures a climb of 30 m from camp as 15 m', () => {
    const samples = createSamples(3, (ageH) =>
      ageH === 0 ? { hPa: 916.1, altM: 827 } : {},
    );

    expect(assessNow(samples).storm).toBeNull();
  });

  it('is reported for a fall since the end of a climb', () => {
    const samples = createSamples(3, (ageH) =>
      ageH > 1.5 ? { hPa: 950, altM: 550 } : { hPa: 916 + 2.2 * ageH },
    );

    expect(assessNow(samples).storm.fallHpa).toBe(3.3);
  });

  it('is null when the samples are 2 hours old', () => {
    const { storm } = assessPressure(
      createLinearFall(5, 3),
      DEFAULT_TIME_MS + 2 * MS_PER_HOUR,
    );

    expect(storm).toBeNull();
  });

  it.each([
    [3, true],
    [1, false],
  ])(
    'after earlier falls of %d hPa at this hour has matchesDailyCycle %s',
    (earlierFallHpa, isExpected) => {
      const samples = createSamples(80, (ageH) => ({
        hPa:
          970 +
          ((ageH < 24 ? 3.5 : earlierFallHpa) * Math.min(ageH % 24, 3)) / 3,
      }));

      expect(assessNow(samples).storm.matchesDailyCycle).toBe(isExpected);
    },
  );
});

describe('trend', () => {
  it.each([
    [3.5, 'fallingFast'],
    [1.5, 'falling'],
    [0.5, 'steady'],
    [-1.5, 'rising'],
    [-3.5, 'risingFast'],
  ])('for a fall of %d hPa in 3 hours is %s', (fallHpa, expectedTrend) => {
    expect(assessNow(createLinearFall(fallHpa, 3)).trend).toBe(expectedTrend);
  });

  it('is null during a climb', () => {
    expect(assessNow(createLinearFall(24, 3, 200)).trend).toBeNull();
  });
});

describe('coverage', () => {
  it.each([
    ['tooLittleHistory', 'no samples', []],
    ['tooLittleHistory', '2.75 hours of samples', createSamples(2.75)],
    ['complete', '3 hours of samples', createSamples(3)],
    ['altitudeChanged', 'a climb of 200 m', createLinearFall(24, 3, 200)],
  ])('is %s for %s', (expectedCoverage, _description, samples) => {
    expect(assessNow(samples).coverage).toBe(expectedCoverage);
  });
});
