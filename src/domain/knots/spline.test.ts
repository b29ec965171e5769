import { computeDistance, parsePoints } from './ropePoints';
import { sampleSpline } from './spline';

const POINTS = parsePoints('0,0 20,10,4 30,40,-4 0,50');
const SPACING = 0.5;

it('passes within one interval of each control point', () => {
  const { samples, sampleIndexes } = sampleSpline(POINTS, SPACING);

  const distances = POINTS.map((point, index) =>
    computeDistance(point, samples[sampleIndexes[index]]),
  );

  expect(Math.max(...distances)).toBeLessThan(SPACING);
});

it('spaces its samples evenly', () => {
  const { samples } = sampleSpline(POINTS, SPACING);

  const errors = samples
    .slice(1)
    .map((sample, index) =>
      Math.abs(computeDistance(sample, samples[index]) - SPACING),
    );

  expect(Math.max(...errors)).toBeLessThan(0.01);
});
