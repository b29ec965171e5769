import { describeTurn } from './describeTurn';

describe('describeTurn', () => {
  it.each([
    [204, 238, 'Turn right 34°'],
    [350, 20, 'Turn right 30°'],
    [20, 350, 'Turn left 30°'],
    [358, 2, 'Straight ahead'],
    [90, 265, 'Turn around'],
  ])(
    'describes heading %d° and bearing %d° as "%s"',
    (headingDeg, bearingDeg, expectedText) => {
      expect(describeTurn(headingDeg, bearingDeg)).toBe(expectedText);
    },
  );
});
