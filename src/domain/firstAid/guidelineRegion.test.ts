import { getGuidelineRegion } from './guidelineRegion';

describe('getGuidelineRegion', () => {
  it.each([
    ['GB', 'europe'],
    ['NO', 'europe'],
    ['AU', 'australasia'],
    ['NZ', 'australasia'],
    ['US', 'default'],
    ['JP', 'default'],
    ['', 'default'],
  ])('maps %j to %s', (countryCode, expectedRegion) => {
    expect(getGuidelineRegion(countryCode)).toBe(expectedRegion);
  });
});
