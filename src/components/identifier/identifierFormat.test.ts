import { formatConfidence } from './identifierFormat';

describe('formatConfidence', () => {
  it.each([
    [0.004, '<1 %'],
    [0.499, '49 %'],
    [0.5, '50 %'],
    [0.999, '99 %'],
  ])('formats %f as %s', (confidence, expected) => {
    expect(formatConfidence(confidence)).toBe(expected);
  });
});
