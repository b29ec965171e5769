import { EMPTY_PATH, tracePath } from './tracePath';

const SOURCE = {
  shape: 'line',
  fragments: ['a', 'b', 'c', 'd', 'e', 'f', 'g'],
  ranges: [{ startIndex: 2, endIndex: 6 }],
  revealRange: { startIndex: 2, endIndex: 6 },
  overlapCount: 0,
  isBight: false,
};

it.each([
  ['reveals a line up to the progress', {}, 0.5, 'McLdLe'],
  ['moves a tip with the end', { tipSampleCount: 1 }, 0.75, 'MeLf'],
  ['reveals a bight from both sides', { isBight: true }, 0.5, 'McLdMfLg'],
  ['joins a complete bight', { isBight: true }, 1, 'McLdLeLfLg'],
  ['concatenates marks', { shape: 'marks' }, 1, 'cdefg'],
  ['extends a range by overlapCount', { overlapCount: 1 }, 0.25, 'MbLcLd'],
  [
    'draws nothing before the end reaches a range',
    { ranges: [{ startIndex: 5, endIndex: 6 }] },
    0.5,
    EMPTY_PATH,
  ],
])('%s', (_, overrides, progress, expected) => {
  expect(tracePath({ ...SOURCE, ...overrides }, progress)).toBe(expected);
});
