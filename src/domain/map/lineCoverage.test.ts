import { getLineCoverage } from './lineCoverage';

const EASTWARD_LINE = [
  { lat: 46, lon: 7 },
  { lat: 46, lon: 8 },
];

function createArea([minLon, maxLon]) {
  return { minLat: 45, maxLat: 47, minLon, maxLon };
}

describe('getLineCoverage', () => {
  it.each([
    ['full', 'one area around the line', [[6.9, 8.1]]],
    [
      'full',
      'two overlapping areas',
      [
        [6.9, 7.31],
        [7.3, 8.1],
      ],
    ],
    [
      'partial',
      'a gap between two vertices',
      [
        [6.9, 7.3],
        [7.31, 8.1],
      ],
    ],
    ['partial', 'an area around the start', [[6.9, 7.5]]],
    ['none', 'an area elsewhere', [[9, 10]]],
    ['none', 'no area', []],
  ])('returns %s for %s', (expected, _description, lonRanges) => {
    expect(getLineCoverage(lonRanges.map(createArea), [EASTWARD_LINE])).toBe(
      expected,
    );
  });
});
