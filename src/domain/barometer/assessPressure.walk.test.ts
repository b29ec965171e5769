import { createGaussianGenerator } from '../../../test/support/track/createGaussianGenerator';
import { assessPressure } from './assessPressure';
import { computeStandardPressureHpa } from './barometricAltitude';
import { SAMPLE_INTERVAL_MS } from './PressureSample';

const WALK_COUNT = 500;
const SAMPLES_PER_HOUR = 4;
const WALK_DURATION_H = 8;
const GPS_SIGMA_M = 6;

/** The terrain is a random walk with `terrainSigmaM` per sample. */
function simulateWalk(seed, terrainSigmaM, fallHpaPerHour) {
  const generateGaussian = createGaussianGenerator(seed);
  let altM = 800;
  return Array.from(
    { length: WALK_DURATION_H * SAMPLES_PER_HOUR },
    (_, index) => {
      altM += terrainSigmaM * generateGaussian();
      const fallDurationH = Math.max(
        0,
        index / SAMPLES_PER_HOUR - WALK_DURATION_H / 2,
      );
      return {
        timeMs: index * SAMPLE_INTERVAL_MS,
        hPa: computeStandardPressureHpa(altM) - fallHpaPerHour * fallDurationH,
        altM: altM + GPS_SIGMA_M * generateGaussian(),
      };
    },
  );
}

function measureWarnedPct(terrainSigmaM, fallHpaPerHour) {
  const warnedWalks = Array.from({ length: WALK_COUNT }, (_, index) =>
    simulateWalk(index + 1, terrainSigmaM, fallHpaPerHour),
  ).filter((samples) =>
    samples.some(({ timeMs }) => assessPressure(samples, timeMs).storm),
  );
  return (100 * warnedWalks.length) / WALK_COUNT;
}

it.each([
  [8, 5],
  [20, 1],
  [50, 1],
])(
  'in steady weather on terrain of %d m a sample warns on under %d %% of walks',
  (terrainSigmaM, maxPct) => {
    expect(measureWarnedPct(terrainSigmaM, 0)).toBeLessThan(maxPct);
  },
);

it('warns on over 95 % of level walks when pressure falls 1.3 hPa an hour', () => {
  expect(measureWarnedPct(0, 1.3)).toBeGreaterThan(95);
});
