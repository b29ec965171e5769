import { MS_PER_MINUTE } from '../../utils/timeConstants';
import { appendSample, splitAtGaps } from './PressureSample';

const WEEK_MIN = 7 * 24 * 60;

function createSample(timeMin) {
  return { timeMs: timeMin * MS_PER_MINUTE, hPa: 1000, altM: null };
}

it('drops samples older than 7 days', () => {
  const samples = appendSample(
    [0, 15].map(createSample),
    createSample(WEEK_MIN + 15),
  );

  expect(samples).toEqual([15, WEEK_MIN + 15].map(createSample));
});

it('drops later samples after the clock is set back', () => {
  const samples = appendSample([0, 60].map(createSample), createSample(30));

  expect(samples).toEqual([0, 30].map(createSample));
});

it('starts a segment after more than one missed sample', () => {
  const segments = splitAtGaps([0, 15, 45, 90, 105].map(createSample));

  expect(segments.map((segment) => segment.length)).toEqual([3, 2]);
});
